import { formatWon } from '@/lib/money/digits';
import type { FieldDef } from '@/types/template';

import { isSerialHeading } from './columnWords';
import { isSum } from './otherLines';
import type { Paste } from './pasteTypes';
import type { Row } from './readRow';
import { figureIn, isFigureField, type PricedFields, pricedFieldsOf } from './tableFields';

const figureOf = ({ cells }: Row, { key }: FieldDef) => figureIn(String(cells[key] ?? ''));

function leavesFiguresOut({ columns, rows }: Paste, fields: FieldDef[]): boolean {
  const figureFields = fields.filter(isFigureField);
  return (
    figureFields.length > 0 &&
    rows.every((row) => figureFields.every((field) => figureOf(row, field) === undefined)) &&
    columns.some(({ field, heading, sample }) => !field && !isSerialHeading(heading) && figureIn(sample))
  );
}

/** 1,000 screws at 50 won look like 50 at 1,000. */
function mayBeSwapped({ columns, rows, header }: Paste, { quantity, price }: PricedFields): boolean {
  const [quantityAt = -1, priceAt = -1] = [quantity, price].map((one) =>
    columns.findIndex(({ field }) => field === one),
  );
  if (header || quantityAt < 0 || priceAt < 0) return false;
  return (
    priceAt < quantityAt ||
    rows.some((row) => (figureOf(row, quantity) ?? 0n) > (figureOf(row, price) || Infinity))
  );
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

/** What the user should check about a paste as a whole. */
export function cautionsAbout(paste: Paste, fields: FieldDef[]): string[] {
  if (paste.rows.length === 0) return [];
  const priced = pricedFieldsOf(fields);
  const sum = priced && disputedSum(paste, fields);
  return [
    leavesFiguresOut(paste, fields) &&
      '숫자가 든 열이 어느 칸인지 알 수 없습니다. 그 열을 눌러 골라 주십시오.',
    priced && mayBeSwapped(paste, priced) && '수량과 단가가 서로 바뀌지 않았는지 확인해 주십시오.',
    sum !== undefined && `읽은 줄의 합(${formatWon(sum)})이 붙여넣은 합계와 다릅니다.`,
  ].filter((caution) => typeof caution === 'string');
}
