import { isMultiline } from '@/lib/fields/fieldTypes';
import { withGap, type Block, keepTogether, keepWithPrevious } from '@/lib/page/blocks/block';
import { framed, stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { isNumberedAsTyped } from '@/lib/page/wording/numbering';
import type { SectionOf } from '@/types/template';

import { gridStyle, valueCell } from './cells';
import { entriesOf, type Entry, scopesOf } from './entries';
import { gridRows } from './grid';

const BOX_LINES = 6;

export const PARAGRAPH: TextStyle = { size: 14, leading: 1.7, align: 'justify', hanging: true };

export const heading = (content: string, width: number): Block =>
  keepTogether(text(content, width, { size: 14.5, padY: 2, face: 'sansBold', role: 'heading' }));

const shadedHeading = (paper: Paper, content: string): Block =>
  keepTogether(
    text(content, paper.width, {
      ...gridStyle(paper),
      minHeight: 30,
      border: 'cell',
      shaded: true,
      tone: 'label',
      face: 'sansBold',
      role: 'heading',
    }),
  );

const box = (paper: Paper, entry: Entry): Block =>
  valueCell(paper, entry, paper.width, { ...gridStyle(paper), padX: 12, alignTop: true }, BOX_LINES);

/** A label with a # words the number: 제#호 의안: */
function boxHeading(entry: Entry | undefined, number?: number): string {
  const { label = '', text: typed = '' } = entry ?? {};
  if (number === undefined || isNumberedAsTyped(number, typed)) return typed;
  const wording = label.includes('#') ? label : '#.';
  return `${wording.replace('#', String(number))} ${typed}`;
}

/** The first entry heads the box. The others keep their labels, unless the template prints none. */
function rowBox(paper: Paper, [first, ...entries]: Entry[], number?: number): Block {
  const parts = entries.flatMap((entry) => {
    if (entry.label !== '') return gridRows(paper, [[entry]]);
    if (entry.field && isMultiline(entry.field)) return box(paper, entry);
    return keepTogether(
      text(entry.text, paper.width, { padX: 12, minHeight: 30, face: 'sansBold', role: 'heading' }),
    );
  });
  const leadsIn = (at: number) =>
    at < 0 || (entries[at]?.label === '' && !(entries[at].field && isMultiline(entries[at].field)));
  return framed([
    shadedHeading(paper, boxHeading(first, number)),
    ...parts.map((part, at) => (leadsIn(at - 1) ? keepWithPrevious(part) : part)),
  ]);
}

/** Shaded headings over boxes that grow with their text and run across sheets. */
export function printProse(paper: Paper, section: SectionOf<'prose'>): Block | undefined {
  if (section.repeat) {
    const boxes = scopesOf(paper, section).map((scope, at) =>
      withGap(
        stretchBetween(paper, 10, 14),
        rowBox(paper, entriesOf(paper, scope), section.numbered ? at + 1 : undefined),
      ),
    );
    return stack(boxes);
  }
  const boxes = entriesOf(paper, { section }).flatMap((entry) =>
    entry.label === ''
      ? box(paper, entry)
      : [shadedHeading(paper, entry.label), keepWithPrevious(box(paper, entry))],
  );
  return boxes.length > 0 ? framed(boxes) : undefined;
}

/** Running text without rules, as in a letter. Only a `printLabel` is printed, as a heading. */
export function printText(paper: Paper, section: SectionOf<'text'>): Block | undefined {
  const entries = scopesOf(paper, section).flatMap((scope) => entriesOf(paper, scope));
  const paragraphs = entries.map(({ label, text: content, field, lines = 1, align = PARAGRAPH.align }) => {
    const minHeight = stretchBetween(paper, 0, lines * 24);
    const body = text(content, paper.width, { ...PARAGRAPH, minHeight, align, alignTop: true });
    const headed = label !== '' && (!field || field.printLabel !== undefined);
    return withGap(
      stretchBetween(paper, 10, 18),
      headed ? stack([heading(label, paper.width), withGap(2, keepWithPrevious(body))]) : body,
    );
  });
  return paragraphs.length > 0 ? stack(paragraphs) : undefined;
}
