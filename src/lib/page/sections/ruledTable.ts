import {
  blank,
  type Block,
  keepTogether,
  divideByWeights,
  keepWithPrevious,
  totalOf,
} from '@/lib/page/blocks/block';
import { ruledRow } from '@/lib/page/blocks/row';
import { framed } from '@/lib/page/blocks/stack';
import { text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import { compactRow, type Paper, stretchBetween } from '@/lib/page/paper';

import { labelCell, SMALLEST_SIZE } from './cells';

export type Column = {
  label: string;
  weight: number;
  align: TextStyle['align'];
  /** A figure or a date: its column widens, and then its type shrinks, before it is broken. */
  unbroken?: boolean;
  strong?: boolean;
  /** Names what each row is about, so 이하 여백 goes under it. */
  namesRow?: boolean;
  /** Its cell in the sum row. */
  sum?: string;
  /** Its cells in the rows of subtotals. */
  subtotals?: string[];
};

type Table = {
  columns: Column[];
  rows: string[][];
  ruledRows: number;
  sumLabel: string;
  /** Of the rows above the sum row. */
  subtotalLabels?: string[];
  endMark?: boolean;
  /** Lines of room in each row, for a signature say. */
  lines?: number;
};

const TALLEST_UNBROKEN_ROW = 420;
const WIDEST_FIGURE = 136;
// A column of words keeps room for two syllables, and figures leave it about twice that on average.
const NARROWEST_TEXT = 40;
const NARROW_COLUMN = 80;
const FEWEST_ROWS_FOR_THE_PEN = 3;

export const NUMBER_COLUMN: Column = { label: 'No.', weight: 0.01, align: 'center', unbroken: true };

function columnWidths({ columns, rows }: Table, width: number, style: TextStyle): number[] {
  const unitShare = width / totalOf(columns.map(({ weight }) => weight));
  const needs = columns.map(({ unbroken, strong, sum = '', subtotals = [], label, weight }, at) => {
    const bold: TextStyle = { ...style, face: 'sansBold' };
    const widest = Math.max(
      widthFor(sum, bold),
      ...subtotals.map((subtotal) => widthFor(subtotal, style)),
      ...rows.map((cells) => widthFor(cells[at] ?? '', strong ? bold : style)),
    );
    const labelWidth = label.length <= 4 ? widthFor(label, style) : 0;
    const need = Math.max(labelWidth, widest);
    if (unbroken) return Math.min(WIDEST_FIGURE, need);
    // Words widen their column only when a little more saves a wrapped line.
    const share = weight * unitShare;
    return need > share && need < Math.min(WIDEST_FIGURE, share * 1.35) ? need : 0;
  });
  const affordable = width - NARROW_COLUMN * needs.filter((need) => need === 0).length;
  const scale = Math.min(1, Math.max(affordable, width / 2) / (totalOf(needs) || 1));
  const least = needs.map(
    (need) => Math.floor(need * scale) || Math.min(NARROWEST_TEXT, width / 2 / columns.length),
  );

  // A column whose share is too little takes what it needs, and the others share the rest.
  let weights = columns.map(({ weight }) => weight);
  for (;;) {
    const taken = totalOf(least.filter((_, at) => weights[at] === 0));
    const unit = (width - taken) / totalOf(weights);
    const next = weights.map((weight, at) => (weight * unit < (least[at] ?? 0) ? 0 : weight));
    if (totalOf(next) === totalOf(weights) || totalOf(next) === 0) {
      return divideByWeights(
        width,
        weights.map((weight, at) => weight * unit || (least[at] ?? 0)),
      );
    }
    weights = next;
  }
}

function sumRows(table: Table, widths: number[], styles: TextStyle[], style: TextStyle): Block[] {
  const { columns, sumLabel, subtotalLabels = [] } = table;
  const first = columns.findIndex(({ sum }) => sum !== undefined);
  if (first < 0) return [];
  const sumRow = (name: string, face: TextStyle['face'], cellOf: (column: Column) => string | undefined) => {
    const sums = columns.map((column, at) =>
      text(cellOf(column) ?? '', widths[at] ?? 0, { ...styles[at], border: 'cell', face }),
    );
    const label = first > 0 ? [labelCell(name, totalOf(widths.slice(0, first)), style)] : [];
    return keepWithPrevious(ruledRow([...label, ...sums.slice(first)]));
  };
  return [
    ...subtotalLabels.map((name, at) => sumRow(name, 'sans', ({ subtotals }) => subtotals?.[at])),
    sumRow(sumLabel, 'sansBold', ({ sum }) => sum),
  ];
}

/** A table whose header repeats on every sheet and whose sums come once, after the blank rows. */
export function ruledTable(paper: Paper, table: Table): Block {
  const { columns, rows, ruledRows, lines = 1 } = table;
  const style = paper.compact
    ? { size: 11, leading: 1.3, padX: 4, ...compactRow(paper, 21) }
    : { size: 12.5, leading: 1.4, padX: 6, padY: 4, minHeight: stretchBetween(paper, 27, 29) };
  const widths = columnWidths(table, paper.width, style);
  const minHeight = style.minHeight + (lines - 1) * stretchBetween(paper, 6, 14);
  const styles = columns.map(({ align, unbroken, strong }, at): TextStyle => {
    const shrinks = unbroken || (widths[at] ?? 0) < NARROW_COLUMN;
    const fit = shrinks ? { lines: unbroken ? 1 : 2, smallest: SMALLEST_SIZE } : undefined;
    return {
      ...style,
      minHeight,
      align,
      fit,
      hanging: align === 'left',
      border: 'cell',
      face: strong ? 'sansBold' : 'sans',
    };
  });
  const cellsOf = (cells: string[]) =>
    widths.map((width, at) =>
      cells[at] ? text(cells[at], width, styles[at]) : blank(width, minHeight, 'cell'),
    );

  const unusedRows = Math.max(0, ruledRows - rows.length);
  const fewest = rows.length === 0 ? Math.min(unusedRows, FEWEST_ROWS_FOR_THE_PEN) : 0;
  const blanks = Array.from({ length: stretchBetween(paper, fewest, unusedRows) }, () => cellsOf([]));
  if (table.endMark && rows.length > 0 && blanks[0]) {
    const named = columns.findIndex(({ namesRow }) => namesRow);
    const at = named < 0 ? columns.findIndex(({ unbroken }) => !unbroken) : named;
    const fit = { lines: 1, smallest: SMALLEST_SIZE };
    const mark: TextStyle = { ...style, padX: 0, fit, align: 'center', border: 'cell', tone: 'muted' };
    blanks[0][at] = text('- 이하 여백 -', widths[at] ?? 0, mark);
  }

  const header = ruledRow(columns.map(({ label }, at) => labelCell(label, widths[at] ?? 0, style, 3)));
  return framed(
    [
      ...rows.map((cells) => keepTogether(ruledRow(cellsOf(cells)), TALLEST_UNBROKEN_ROW)),
      ...blanks.map((cells) => keepWithPrevious(ruledRow(cells))),
      ...sumRows(table, widths, styles, style),
    ],
    header,
  );
}
