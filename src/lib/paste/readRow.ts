import { countCharacters } from '@/lib/fields/characters';
import { holdsNumber, holdsQuantity, limitOf, readField, typeOf } from '@/lib/fields/fieldTypes';
import { toPlainSymbols } from '@/lib/fields/parsedValue';
import { textToStore } from '@/lib/fields/typing';
import { formatHundredths, formatWon } from '@/lib/money/digits';
import { productInWon } from '@/lib/money/rounding';
import type { Values } from '@/types/document';
import type { FieldDef } from '@/types/template';

import { figureIn, isBlank, type PricedFields, pricedFieldsOf, splitCount, unitFieldOf } from './tableFields';

/** A line's cells by field, and what the user should check about them. */
export type RowText = { texts: Map<FieldDef, string>; notes: string[] };

/** `amount` is a priced row's, in won. */
export type Row = { cells: Values; notes: string[]; amount?: bigint };

export type Refusal = { problem: string };

const NO_YEAR = /^\d{1,2}\s*[월./-]\s*\d{1,2}\s*[일.]?\s*(\(.\))?$|^[01]\d{3}$/;

function readCell(
  field: FieldDef,
  cell: string,
  today: Date,
): { value: string | boolean; note?: string } | Refusal {
  const refuse = (why: string) => ({ problem: `${field.label} ‘${cell.slice(0, 20)}’: ${why}` });
  const { readPasted, eventDay } = typeOf(field);
  if (readPasted) {
    const pasted = readPasted(cell, field);
    return 'problem' in pasted ? refuse(pasted.problem) : pasted;
  }
  if (countCharacters(cell) > limitOf(field)) return refuse(`${limitOf(field)}자까지 넣을 수 있습니다.`);
  // What 15,000 leaves behind where commas also part the cells.
  if (holdsNumber(field) && /^0\d\d원?$/.test(cell)) return refuse('쉼표나 빈칸에서 잘린 숫자로 보입니다.');

  const { text, unreadable, problem } = readField(field, textToStore(field, cell, today), today);
  if (!unreadable) return { value: text };
  // December's book is pasted in January, and asking about each line would be no help.
  const nearest = eventDay && NO_YEAR.test(cell) && problem?.answers?.[0]?.text;
  if (nearest) return { value: nearest, note: `연도가 없어 ${nearest.slice(0, 4)}년으로 읽었습니다.` };
  return refuse(problem?.message ?? '읽을 수 없습니다.');
}

/** An accountant's format shows nothing as a dash, and a negative figure in brackets. */
const withoutAccountingSigns = (cell: string) =>
  isBlank(cell) ? '' : cell.replace(/^[₩\\]?\s*\(([₩\\]?[\d,.]+)\)$/, '-$1');

/** Moves the 박스 of 3박스 to the unit's column, and the minus of a returned quantity or amount to its tick. */
function spreadQuantity(texts: RowText['texts'], fields: FieldDef[]) {
  const unitField = unitFieldOf(fields);
  const returned = fields.find(({ label }) => label === '반품');
  for (const [field, cell] of [...texts]) {
    if (!holdsQuantity(field) || field.unit) continue;
    const { figure, unit } = splitCount(toPlainSymbols(cell));
    if (unitField && unit && (texts.get(unitField) || unit) !== unit) continue;
    if (unitField && unit) texts.set(unitField, unit);
    const isReturn = returned && field === pricedFieldsOf(fields)?.quantity && /^[-△]\s*\d/.test(figure);
    if (isReturn) texts.set(returned, returned.label);
    texts.set(field, isReturn ? figure.slice(1) : figure);
  }
  const priced = pricedFieldsOf(fields);
  if (!returned || !priced || !texts.get(priced.price)) return;
  if ((figureIn(texts.get(priced.amount) ?? '') ?? 0n) < 0n) texts.set(returned, returned.label);
}

/** Holds a priced row to the amount that came with it, or finds its price from that. */
function settleAmount(row: Row, stated: string, fields: FieldDef[], priced: PricedFields): Row | Refusal {
  const { cells, notes } = row;
  const figureOf = ({ key, initial }: FieldDef) => figureIn(String(cells[key] ?? initial ?? ''));
  const sign = fields.some(({ key, label }) => label === '반품' && cells[key]) ? -1n : 1n;
  const quantity = figureOf(priced.quantity);
  const price = figureOf(priced.price);
  const given = figureIn(stated);
  if (stated && given === undefined)
    return { problem: `금액 ‘${stated.slice(0, 20)}’: 숫자로 읽을 수 없습니다.` };
  // A returned row's amount is written with or without its minus.
  const amount = given !== undefined && given < 0n ? given * sign : given;

  if (quantity !== undefined && price !== undefined) {
    const product = productInWon(quantity, price);
    if (amount === undefined || amount === product * 100n) return { ...row, amount: product * sign };
    return { problem: `적힌 금액(${stated})이 수량 × 단가(${formatWon(product * sign)})와 다릅니다.` };
  }
  if (amount === undefined) return row;
  if (!quantity || amount < 0n || amount % quantity !== 0n)
    return { problem: '금액만으로는 수량과 단가를 알 수 없습니다. 둘 다 적어 주십시오.' };
  return {
    cells: { ...cells, [priced.price.key]: formatHundredths((amount / quantity) * 100n) },
    notes: quantity === 100n ? notes : [...notes, '단가는 금액을 수량으로 나눈 값입니다.'],
    amount: (amount / 100n) * sign,
  };
}

/** A row as its fields would hold it had it been typed, or why it cannot be added. */
export function readRow(line: RowText, fields: FieldDef[], today: Date): Row | Refusal {
  const texts = new Map(
    [...line.texts].map(([field, cell]) => [field, holdsNumber(field) ? withoutAccountingSigns(cell) : cell]),
  );
  spreadQuantity(texts, fields);

  const row: Row = { cells: {}, notes: [...line.notes] };
  for (const [field, cell] of texts) {
    if (field.derive) continue;
    const read = readCell(field, cell, today);
    if ('problem' in read) return read;
    row.cells[field.key] = read.value;
    if (read.note) row.notes.push(read.note);
  }

  const priced = pricedFieldsOf(fields);
  if (priced) return settleAmount(row, texts.get(priced.amount) ?? '', fields, priced);
  const figures = [...texts].filter(([field, cell]) => holdsNumber(field) && cell).map(([field]) => field);
  return figures[0] && figures.every(({ derive }) => derive)
    ? { problem: `자동으로 계산하는 ${figures[0].label} 칸에만 숫자가 있습니다.` }
    : row;
}
