import { penSpace } from '@/lib/fields/penBlanks';
import { withGap, blank, type Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { SIGNATURE, withSignature } from '@/lib/page/blocks/signature';
import { stack } from '@/lib/page/blocks/stack';
import { BODY_SIZE, text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import { emsOf } from '@/lib/page/fonts/measureText';
import { SEAL_SIZES } from '@/lib/page/paper';
import type { Face } from '@/types/marks';

import { letterSpacingFor } from './cells';
import type { Entry } from './entries';

// Keeps a seal off the address or telephone number above it.
const SEAL_HEADROOM = 15;
const SIGNED_PADDING = 10;

const labelEmsOf = (entries: Entry[], face?: Face) =>
  Math.min(9, Math.max(2, ...entries.map(({ label }) => emsOf(label, { face }))));
const colonWidthOf = (size: number) => Math.round(size * 0.6) + 6;
const labelWidthOf = (entries: Entry[], size: number, face?: Face) =>
  Math.ceil(labelEmsOf(entries, face) * size) + 3;

/** A place to sign holds a whole seal, which would otherwise reach into the margin or the next party. */
const markWidthOf = ({ mark, seal, signature }: Entry, size: number) =>
  mark
    ? Math.max(
        widthFor(mark, { size, padX: 6 }),
        signature ? SIGNATURE.width : (seal?.size ?? SEAL_SIZES.plain),
      )
    : 0;

/** The marks line up just after the longest name, or after room to write one. */
const nameWidthOf = (entries: Entry[], size: number) =>
  Math.max(0, ...entries.map(({ text: name, mark }) => (mark ? widthFor(name || penSpace(7), { size }) : 0)));

/** The width at which no line of a list wraps. */
export function listWidthFor(entries: Entry[], size: number): number {
  const nameWidth = nameWidthOf(entries, size);
  const values = entries.map((entry) =>
    entry.mark ? nameWidth + markWidthOf(entry, size) : widthFor(entry.text, { size }),
  );
  return labelWidthOf(entries, size) + colonWidthOf(size) + Math.max(0, ...values);
}

const placeToSign = ({ mark = '', seal, signature }: Entry, width: number, style: TextStyle): Block =>
  signature ? withSignature(blank(width), signature) : text(mark, width, { ...style, seal, align: 'center' });

/** Unruled lines with their colons aligned. */
export function alignedList(entries: Entry[], width: number, style: TextStyle): Block {
  const { size = BODY_SIZE, face } = style;
  const labelWidth = labelWidthOf(entries, size, face);
  const colonWidth = colonWidthOf(size);
  const nameWidth = nameWidthOf(entries, size);
  return stack(
    entries.map((entry, at) => {
      const { label, text: value, mark, signature } = entry;
      const line = { ...style, alignTop: true, ...(signature && { padY: SIGNED_PADDING }) };
      const markWidth = markWidthOf(entry, size);
      const room = width - labelWidth - colonWidth - markWidth;
      const valueWidth = mark ? Math.min(room, nameWidth) : room;
      const cells = row([
        text(label, labelWidth, {
          ...line,
          spacing: letterSpacingFor(label, labelEmsOf(entries, face), face),
        }),
        text(label && ':', colonWidth, { ...line, padX: 2 }),
        text(value, valueWidth, { ...line, hanging: true }),
        ...(mark ? [placeToSign(entry, markWidth, line), blank(room - valueWidth)] : []),
      ]);
      return mark && !entries[at - 1]?.mark ? withGap(SEAL_HEADROOM, cells) : cells;
    }),
  );
}
