// Lines that come along with a table and are none of its rows.
import type { FieldDef } from '@/types/template';

import { isSumWord } from './columnWords';
import type { SourceLine } from './splitLines';
import { figureIn, isBlank, pricedFieldsOf } from './tableFields';

const LONGEST_SUM = 100;

export const filledCells = ({ cells }: SourceLine) => cells.filter((cell) => !isBlank(cell));

/** 합계 with nothing but figures after it. A row may well be named 부가세, but then it has a date or more. */
export function isSum(line: SourceLine, fields: FieldDef[]): boolean {
  const cells = filledCells(line);
  const [word = '', ...rest] =
    cells.length > 1 ? cells : (cells[0] ?? '').slice(0, LONGEST_SUM).split(/[\s:]+(?=[₩\\]?\d)/);
  const mayBeRow = !pricedFieldsOf(fields) && /세/.test(word);
  return (
    !mayBeRow && isSumWord(word) && rest.every((cell) => figureIn(cell) !== undefined || isSumWord(cell))
  );
}

/** An unused line of a ruled sheet: its number, and the zeros of its formulas. */
export const isRuling = (line: SourceLine) =>
  filledCells(line).every((cell) => cell === '0' || (cell === line.cells[0] && /^\d{1,3}$/.test(cell)));
