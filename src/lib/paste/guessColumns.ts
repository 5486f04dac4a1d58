// What the columns of a table with no header are, from what they hold and the order that they stand in.
import { holdsNumber, typeOf } from '@/lib/fields/fieldTypes';
import { isDepartment, isPosition } from '@/lib/fields/personWords';
import { productInWon } from '@/lib/money/rounding';
import type { FieldDef } from '@/types/template';

import { isUnitWord, isHeadingFor } from './columnWords';
import type { Assignment } from './findHeader';
import {
  figureIn,
  isBlank,
  isTypedText,
  LONGEST_FIGURE,
  mainFieldOf,
  type PricedFields,
  pricedFieldsOf,
  splitCount,
  fieldAccepts,
  unitFieldOf,
} from './tableFields';

type Column = { at: number; cells: string[]; filled: string[]; figures: (bigint | undefined)[] };

type Pairing = { column: Column | undefined; field: FieldDef };

const ROWS_SAMPLED = 20;
/** In hundredths. Few things cost less, and few are ordered by more. */
export const LEAST_LIKELY_PRICE = 100_00n;

const mostly = <Item>(items: Item[], holds: (item: Item) => boolean) =>
  items.length > 0 && items.filter(holds).length * 2 >= items.length;

// Also those that no field would take, such as 15.000: their lines must be refused, not read as words.
const looksLikeFigure = (cell: string) =>
  figureIn(cell) !== undefined || /^[-(₩\\$]*\d[\d.,\s]*[원)]?$/.test(cell);

const holdsDays = (column?: Column) =>
  mostly(column?.filled ?? [], (cell) => /^(\d{4}[./-]\s?)?\d{1,2}[./월-]\s?\d{1,2}[.일]?$/.test(cell));

const isSerial = ({ figures }: Column, next?: Column) =>
  next !== undefined &&
  !mostly(next.filled, (cell) => /^[\d,]+$/.test(cell)) &&
  (figures.length > 1 || figures[0] === 100n) &&
  figures.every((figure, row) => figure !== undefined && figure === (figures[0] ?? 0n) + BigInt(row * 100));

/** Whether a cell can be told to be this field's by its looks alone. */
function isTypicalOf(field: FieldDef, fields: FieldDef[], cell: string, today: Date): boolean {
  const { looksLike } = typeOf(field);
  if (looksLike) return looksLike(cell, field) && fieldAccepts(field, cell, today);
  if (field === unitFieldOf(fields)) return isUnitWord(cell);
  return (
    (isHeadingFor('직위', field) && isPosition(cell)) || (isHeadingFor('소속', field) && isDepartment(cell))
  );
}

function multiplyOut(a: Column, b: Column, product: Column): boolean {
  return mostly([...product.figures.entries()], ([row, figure]) => {
    const first = a.figures[row];
    const second = b.figures[row];
    return first !== undefined && second !== undefined && productInWon(first, second) * 100n === figure;
  });
}

/** The 20kg of a sack of rice, once another column is its quantity. */
const holdsSizes = ({ filled }: Column) => filled.some((cell) => splitCount(cell).unit);
const isMoney = ({ filled }: Column) => mostly(filled, (cell) => /[원₩\\]/.test(cell));
const isSmall = ({ figures }: Column) => figures.every((figure = 0n) => figure < LEAST_LIKELY_PRICE);

function pairPriced(columns: Column[], { quantity, price, amount }: PricedFields): Pairing[] {
  const start = columns.findIndex((a, at) => {
    const [b, product] = columns.slice(at + 1);
    return b && product && multiplyOut(a, b, product);
  });
  const [first, second, third] = columns.slice(Math.max(0, start));
  if (!first) return [];
  if (!second) return [{ column: first, field: isSmall(first) && !isMoney(first) ? quantity : price }];
  const isPriceFirst = !isMoney(second) && (isMoney(first) || (isSmall(second) && !isSmall(first)));
  return [
    { column: first, field: isPriceFirst ? price : quantity },
    { column: second, field: isPriceFirst ? quantity : price },
    { column: third, field: amount },
  ];
}

/** With too few columns, those fields that must be filled. Nothing tells a lone 수입 from a 지출. */
function pairFigures(columns: Column[], fields: FieldDef[]): Pairing[] {
  const typed = fields.filter(({ derive }) => !derive);
  // A ledger's line has money in or money out, so a second figure on every line is the balance.
  const isFull = columns.every(({ cells, filled }) => filled.length === cells.length);
  const holdsBalance =
    columns.length === 2 && isFull && fields.some(({ derive }) => derive?.op === 'balance');
  const chosen =
    columns.length < typed.length || holdsBalance ? typed.filter(({ required }) => required) : fields;
  return chosen.map((field, at) => ({ column: columns[at], field }));
}

export function guessColumns(rows: string[][], fields: FieldDef[], today: Date): Assignment {
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  const sample = rows.slice(0, ROWS_SAMPLED);
  const all = Array.from({ length: width }, (_, at): Column => {
    const cells = sample.map((row) => row[at] ?? '');
    return { at, cells, filled: cells.filter((cell) => !isBlank(cell)), figures: cells.map(figureIn) };
  });
  const [first, second] = all.filter(({ filled }) => filled.length > 0);
  const columns = all.filter((column) => column !== first || !isSerial(column, second));

  const assigned: Assignment = all.map(() => undefined);
  const freeColumns = () => columns.filter(({ at, filled }) => !assigned[at] && filled.length > 0);
  const freeFields = () => fields.filter((field) => !assigned.includes(field));
  const assign = (column: Column | undefined, field?: FieldDef) => column && (assigned[column.at] = field);

  for (const column of freeColumns()) {
    const isTypical = (field: FieldDef) =>
      mostly(
        column.filled,
        (cell) => cell.length <= LONGEST_FIGURE && isTypicalOf(field, fields, cell, today),
      );
    assign(column, freeFields().find(isTypical));
  }

  const figures = freeColumns().filter(({ filled }) => mostly(filled, looksLikeFigure));
  const figureFields = fields.filter(holdsNumber);
  const priced = pricedFieldsOf(fields);
  // A ledger of nothing but 지출 has an empty 수입 column beside it.
  const withGaps = columns.filter(
    (column) =>
      figures.includes(column) ||
      (column.filled.length === 0 && figures.some(({ at }) => Math.abs(at - column.at) === 1)),
  );
  const lacksColumns = figures.length < figureFields.length && !figureFields.some(({ required }) => required);
  const pairs = priced
    ? pairPriced(figures, priced)
    : pairFigures(lacksColumns ? withGaps : figures, figureFields);
  for (const { column, field } of pairs) assign(column, field);

  const unplaced = freeColumns().filter(
    (column) => figureFields.length === 0 || !figures.includes(column) || holdsSizes(column),
  );
  // Days before the names, where the table has no place for them. Further on, 1/2 may be a size.
  const words = unplaced.slice(unplaced.length > 1 && holdsDays(unplaced[0]) ? 1 : 0);
  const wordFields = freeFields().filter((field) => isTypedText(field) && field !== unitFieldOf(fields));
  const needed = wordFields.filter((field) => field.required || field === mainFieldOf(fields));
  const optional = wordFields.filter((field) => !needed.includes(field));
  const chosen = [...needed, ...optional].slice(0, words.length);
  wordFields.filter((field) => chosen.includes(field)).forEach((field, at) => assign(words[at], field));
  return assigned;
}
