import { holdsDate } from '@/lib/fields/fieldTypes';
import type { FieldDef } from '@/types/template';

import type { SourceLine } from './splitLines';
import { LONGEST_FIGURE } from './tableFields';

export const OPEN_END = String.raw`현재|(?:재직|재학|진행)\s?중?`;
/** The (2년 6개월) after a period. */
export const TIME_SERVED = String.raw`\s*\((?:\d+\s?(?:년|개월)\s?)+\)`;

// A bare hyphen parts two dates only where it is not also inside them.
const PERIOD = new RegExp(
  String.raw`^(\d{2,4}\s?[./년-][\d./년월일 -]*?)\s*(?:[~∼～–]|\s-\s|(?<=[./]\s?\d+\.?)-)\s*(?:(\d[\d./년월일 -]*?)|${OPEN_END})?(?:${TIME_SERVED})?$`,
);

const periodIn = (cell = '') => (cell.length <= LONGEST_FIGURE ? PERIOD.exec(cell) : null);

/** A column of 2015.03 ~ 2019.02 as two, where the table has a field for each end. 현재 is no end. */
export function splitPeriods(lines: SourceLine[], fields: FieldDef[]): SourceLine[] {
  const [from, to] = fields.filter(holdsDate);
  if (!from || !to) return lines;
  const at = lines.map(({ cells }) => cells.findIndex((cell) => periodIn(cell))).find((found) => found >= 0);
  if (at === undefined) return lines;

  const endsOf = (cell: string): string[] => {
    if (/기\s*간$/.test(cell)) return [from.label, to.label];
    const [, start = cell, end = ''] = periodIn(cell) ?? [];
    return [start, end];
  };
  return lines.map((line) => ({
    ...line,
    cells: line.cells.flatMap((cell, column) => (column === at ? endsOf(cell) : cell)),
  }));
}
