import {
  withGap,
  type Block,
  keepTogether,
  divideEqually,
  divideByWeights,
  totalOf,
} from '@/lib/page/blocks/block';
import { portrait } from '@/lib/page/blocks/picture';
import { ruledRow } from '@/lib/page/blocks/row';
import { framed, stack } from '@/lib/page/blocks/stack';
import type { TextStyle } from '@/lib/page/blocks/text';
import { imageNamed, type Paper, stretchBetween } from '@/lib/page/paper';
import { fillSentence } from '@/lib/page/wording/sentence';
import type { SectionOf } from '@/types/template';

import { gridStyle, labelCell, sideLabel, SMALLEST_SIZE, valueCell } from './cells';
import { type Entry, entryRowsOf, scopesOf } from './entries';

// 30 mm and the rule.
const PORTRAIT_WIDTH = 115;
const NARROW = 420;
/** A row's grid moves to the next sheet in one piece, unless that would leave a third of a sheet empty. */
const TALLEST_KEPT_WHOLE = 320;
const CROWDED_LABEL_WIDTH = 80;

/** Of the first label in a row, and of the others. */
type LabelWidths = { first: number; others: number };

const PARTY_WIDTHS = {
  compact: { side: 20, labels: { first: 58, others: 33 } },
  narrow: { side: 26, labels: { first: 76, others: 40 } },
  wide: { side: 32, labels: { first: 92, others: 92 } },
};

export const labelWidthOf = (paper: Paper) => (paper.compact ? 68 : 108);

/** Label, value, label, value. */
function gridRow(paper: Paper, entries: Entry[], style: TextStyle, { first, others }: LabelWidths): Block {
  const laterWidth = entries.length > 2 ? Math.min(others, CROWDED_LABEL_WIDTH) : others;
  const labels = entries.map((_, at) => (at === 0 ? first : laterWidth));
  const values = divideByWeights(
    paper.width - totalOf(labels),
    entries.map(({ weight }) => weight ?? 1),
  );
  return ruledRow(
    entries.flatMap((entry, at) => {
      const labelWidth = labels[at] ?? 0;
      const valueWidth = values[at] ?? 0;
      if (entry.label === '') return valueCell(paper, entry, labelWidth + valueWidth, style);
      return [labelCell(entry.label, labelWidth, style), valueCell(paper, entry, valueWidth, style)];
    }),
  );
}

export const gridRows = (
  paper: Paper,
  rows: Entry[][],
  style = gridStyle(paper),
  labelWidth = labelWidthOf(paper),
): Block[] =>
  rows.map((entries) => gridRow(paper, entries, style, { first: labelWidth, others: labelWidth }));

export function printGrid(paper: Paper, section: SectionOf<'grid'>): Block | undefined {
  const photo = section.portrait && imageNamed(paper, paper.form.read(section.portrait).text);
  const style: TextStyle = { ...gridStyle(paper), ...(section.prominent && { size: 15, face: 'sansBold' }) };
  const grids = scopesOf(paper, section).flatMap((scope) => {
    const rows = entryRowsOf(paper, scope);
    if (rows.length === 0) return [];
    if (!photo) {
      const grid = framed(gridRows(paper, rows, style));
      return withGap(10, section.repeat ? keepTogether(grid, TALLEST_KEPT_WHOLE) : grid);
    }
    // Tight rows, which the photo then stretches to its own height.
    const tight = { ...style, padY: 3, minHeight: 0 };
    const beside = gridRows({ ...paper, width: paper.width - PORTRAIT_WIDTH }, rows, tight, 84);
    return framed([ruledRow([portrait(photo, PORTRAIT_WIDTH), stack(beside, { stretches: true })])]);
  });
  return grids.length > 0 ? stack(grids) : undefined;
}

/** A party's details behind its name written downwards, as the 공급자 box is. */
function partyRow(paper: Paper, section: SectionOf<'party'>): Block {
  const narrow = paper.width < NARROW;
  const fullSize = narrow ? PARTY_WIDTHS.narrow : PARTY_WIDTHS.wide;
  const widths = paper.compact ? PARTY_WIDTHS.compact : fullSize;
  const base = gridStyle(paper);
  const small = paper.compact
    ? base
    : { size: 12, leading: 1.3, padX: 6, padY: 3, minHeight: stretchBetween(paper, 28, 32) };
  const style = narrow
    ? { ...small, fit: { lines: 1, smallest: paper.compact ? SMALLEST_SIZE : 10.5 } }
    : base;
  const inner = { ...paper, width: paper.width - widths.side };
  const rows = entryRowsOf(paper, { section }).map((entries) =>
    gridRow(inner, entries, style, widths.labels),
  );
  const name = fillSentence(paper.form, section.heading ?? section.title);
  return ruledRow([sideLabel(name, widths.side, style.size ?? 0), stack(rows, { stretches: true })]);
}

/** One party across the width, or two side by side. */
export function printParties(paper: Paper, sections: SectionOf<'party'>[]): Block {
  const widths = divideEqually(paper.width, sections.length);
  return framed([
    ruledRow(sections.map((section, at) => partyRow({ ...paper, width: widths[at] ?? 0 }, section))),
  ]);
}
