import { below, type Block, shareEqually, shareOut, totalOf } from '@/lib/page/blocks/block';
import { portrait } from '@/lib/page/blocks/picture';
import { ruledRow } from '@/lib/page/blocks/row';
import { framed, stack } from '@/lib/page/blocks/stack';
import type { TextStyle } from '@/lib/page/blocks/text';
import { imageNamed, type Paper, stretchBetween } from '@/lib/page/paper';
import { say } from '@/lib/page/wording/sentence';
import type { Section } from '@/types/template';

import { gridStyle, labelCell, sideLabel, SMALLEST_SIZE, valueCell } from './cells';
import { type Entry, entryRowsOf, scopesOf } from './entries';

// 30 mm and the rule.
const PORTRAIT_WIDTH = 115;
const NARROW = 420;

export const labelWidthOf = (paper: Paper) => (paper.compact ? 68 : 108);

/** Label, value, label, value. `labelWidths` are the first label's and the others'. */
function gridRow(paper: Paper, entries: Entry[], style: TextStyle, labelWidths: [number, number]): Block {
  const [first, others] = labelWidths;
  const labels = entries.map((_, at) =>
    entries.length > 2 && at > 0 ? Math.min(others, 80) : at ? others : first,
  );
  const values = shareOut(
    paper.width - totalOf(labels),
    entries.map(({ weight }) => weight ?? 1),
  );
  return ruledRow(
    entries.flatMap((entry, at) => {
      const [labelWidth = 0, valueWidth = 0] = [labels[at], values[at]];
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
): Block[] => rows.map((entries) => gridRow(paper, entries, style, [labelWidth, labelWidth]));

export function printGrid(paper: Paper, section: Section): Block | undefined {
  const photo = section.portrait && imageNamed(paper, paper.form.read(section.portrait).text);
  const style: TextStyle = { ...gridStyle(paper), ...(section.prominent && { size: 15, face: 'sansBold' }) };
  const grids = scopesOf(paper, section).flatMap((scope) => {
    const rows = entryRowsOf(paper, scope);
    if (rows.length === 0) return [];
    if (!photo) return below(10, framed(gridRows(paper, rows, style)));
    // Tight rows, which the photo then stretches to its own height.
    const tight = { ...style, padY: 3, minHeight: 0 };
    const beside = gridRows({ ...paper, width: paper.width - PORTRAIT_WIDTH }, rows, tight, 84);
    return framed([ruledRow([portrait(photo, PORTRAIT_WIDTH), stack(beside, { stretches: true })])]);
  });
  return grids.length > 0 ? stack(grids) : undefined;
}

/** A party's details behind its name written downwards, as the 공급자 box is. */
function partyRow(paper: Paper, section: Section): Block {
  const narrow = paper.width < NARROW;
  const sideWidth = paper.compact ? 20 : narrow ? 26 : 32;
  const base = gridStyle(paper);
  const small = paper.compact
    ? base
    : { size: 12, leading: 1.3, padX: 6, padY: 3, minHeight: stretchBetween(paper, 28, 32) };
  const style = narrow
    ? { ...small, fit: { lines: 1, smallest: paper.compact ? SMALLEST_SIZE : 10.5 } }
    : base;
  const labelWidths: [number, number] = paper.compact ? [58, 33] : narrow ? [76, 40] : [92, 92];
  const inner = { ...paper, width: paper.width - sideWidth };
  const rows = entryRowsOf(paper, { section }).map((entries) => gridRow(inner, entries, style, labelWidths));
  const name = say(paper.form, section.heading ?? section.title);
  return ruledRow([sideLabel(name, sideWidth, style.size ?? 0), stack(rows, { stretches: true })]);
}

/** One party across the width, or two side by side. */
export function printParties(paper: Paper, sections: Section[]): Block {
  const widths = shareEqually(paper.width, sections.length);
  return framed([
    ruledRow(sections.map((section, at) => partyRow({ ...paper, width: widths[at] ?? 0 }, section))),
  ]);
}
