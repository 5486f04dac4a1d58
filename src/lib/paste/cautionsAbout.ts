import { holdsNumber } from '@/lib/fields/fieldTypes';
import { formatWon } from '@/lib/money/digits';
import type { FieldDef, VatMode } from '@/types/template';

import { isSerialHeading } from './columnWords';
import { LEAST_LIKELY_PRICE } from './guessColumns';
import { isSum } from './otherLines';
import type { Paste, PastedColumn } from './pasteTypes';
import type { Row } from './readRow';
import { figureIn, type PricedFields, pricedFieldsOf } from './tableFields';

const figureOf = ({ cells }: Row, { key }: FieldDef) => figureIn(String(cells[key] ?? ''));

/** A column of figures that goes nowhere, while a field for figures gets nothing. */
function leavesFiguresOut({ columns, rows }: Paste, fields: FieldDef[]): boolean {
  const isEmpty = (field: FieldDef) => rows.every(({ cells }) => cells[field.key] === undefined);
  const isSerial = ({ at, heading, sample }: PastedColumn) =>
    isSerialHeading(heading) || (at === 0 && sample === '1');
  return (
    fields.some((field) => holdsNumber(field) && !field.derive && isEmpty(field)) &&
    columns.some((column) => !column.field && !isSerial(column) && figureIn(column.sample))
  );
}

/** 1,000 screws at 50 won look like 50 at 1,000, and a price and an amount look like a large order. */
function mayBeOtherFigures({ columns, rows }: Paste, { quantity, price, amount }: PricedFields): boolean {
  const placeOf = (one: FieldDef) => columns.findIndex(({ field }) => field === one);
  const quantities = rows.map((row) => figureOf(row, quantity) ?? 0n);
  return (
    placeOf(price) < placeOf(quantity) ||
    rows.some((row, at) => (quantities[at] ?? 0n) > (figureOf(row, price) || Infinity)) ||
    (placeOf(amount) < 0 && quantities.every((figure) => figure >= LEAST_LIKELY_PRICE))
  );
}

/** With no header, only their order tells 수입 from 지출. */
function guessedOrder(paste: Paste, fields: FieldDef[]): string | undefined {
  const priced = pricedFieldsOf(fields);
  const guessed = paste.columns.flatMap(({ field }) =>
    field && holdsNumber(field) && !field.derive ? field.label : [],
  );
  const choices = fields.filter((field) => holdsNumber(field) && !field.derive).length;
  const isDoubtful = priced ? guessed.length > 1 && mayBeOtherFigures(paste, priced) : choices > 1;
  return !paste.header && isDoubtful && guessed.length > 0 ? guessed.join(', ') : undefined;
}

/** The sum of the rows, if a 합계 came along that does not hold it. */
function disputedSum({ rows, skipped, refused, overflow }: Paste, fields: FieldDef[]): bigint | undefined {
  const sum = rows.reduce((total, { amount = 0n }) => total + amount, 0n);
  const stated = skipped
    .filter((line) => isSum(line, fields))
    .flatMap(({ cells }) => cells.flatMap((cell) => figureIn(cell.replace(/^[^\d₩\\-]+/, '')) ?? []));
  const isWhole = refused.length + overflow.length === 0;
  return isWhole && stated.length > 0 && !stated.includes(sum * 100n) ? sum : undefined;
}

/** 단가(VAT 포함) on a paper that adds VAT would be taxed twice. */
function otherVatBasis({ columns, skipped }: Paste, { price }: PricedFields, vatMode?: VatMode) {
  const heading = columns.find(({ field }) => field === price)?.heading;
  const around = [heading, ...skipped.map(({ source }) => source).filter((line) => line.includes('단가'))];
  const stated = /(?:vat|부가세)\s?(포함|별도)/i.exec(around.join(' '))?.[1];
  return vatMode === (stated === '포함' ? 'separate' : 'included') ? stated : undefined;
}

/** What the user should check about a paste as a whole. */
export function cautionsAbout(paste: Paste, fields: FieldDef[], vatMode?: VatMode): string[] {
  if (paste.rows.length === 0) return [];
  const priced = pricedFieldsOf(fields);
  const sum = priced && disputedSum(paste, fields);
  const order = guessedOrder(paste, fields);
  const basis = priced && otherVatBasis(paste, priced, vatMode);
  return [
    basis !== undefined && `붙여넣은 단가는 부가세 ${basis}입니다. 넣은 뒤에 단가 기준을 맞춰 주십시오.`,
    leavesFiguresOut(paste, fields) &&
      '숫자가 든 열이 어느 칸인지 알 수 없습니다. 그 열을 눌러 골라 주십시오.',
    order !== undefined && `머리글이 없어 숫자 열을 ${order} 칸으로 짐작했습니다. 맞는지 확인해 주십시오.`,
    sum !== undefined && `읽은 줄의 합(${formatWon(sum)})이 붙여넣은 합계와 다릅니다.`,
  ].filter((caution) => typeof caution === 'string');
}
