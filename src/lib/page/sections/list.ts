import type { Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { BODY_SIZE, text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import { emsOf } from '@/lib/page/blocks/textWidth';

import { spreadTo } from './cells';
import type { Entry } from './entries';

const labelEmsOf = (entries: Entry[]) =>
  Math.min(9, Math.max(2, ...entries.map(({ label }) => emsOf(label))));
const colonWidthOf = (size: number) => Math.round(size * 0.6) + 6;
const labelWidthOf = (entries: Entry[], size: number) => Math.ceil(labelEmsOf(entries) * size) + 3;
const markWidthOf = (mark: string | undefined, size: number) =>
  mark ? widthFor(mark, { size, padX: 4 }) : 0;

/** The width at which no line of a list wraps. */
export function listWidthFor(entries: Entry[], size: number): number {
  const values = entries.map((entry) => widthFor(entry.text, { size }) + markWidthOf(entry.mark, size));
  return labelWidthOf(entries, size) + colonWidthOf(size) + Math.max(0, ...values);
}

/** Unruled lines with their colons aligned. */
export function alignedList(entries: Entry[], width: number, style: TextStyle): Block {
  const { size = BODY_SIZE } = style;
  const [labelWidth, colonWidth] = [labelWidthOf(entries, size), colonWidthOf(size)];
  const line = { ...style, top: true };
  return stack(
    entries.map(({ label, text: value, mark, seal }) => {
      const markWidth = markWidthOf(mark, size);
      return row([
        text(label, labelWidth, { ...line, spacing: spreadTo(label, labelEmsOf(entries)) }),
        text(label && ':', colonWidth, { ...line, padX: 2 }),
        text(value, width - labelWidth - colonWidth - markWidth, { ...line, hanging: true }),
        ...(mark ? [text(mark, markWidth, { ...line, align: 'right', seal })] : []),
      ]);
    }),
  );
}
