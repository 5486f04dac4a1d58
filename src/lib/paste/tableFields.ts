import { holdsText, readField } from '@/lib/fields/fieldTypes';
import { toPlainSymbols } from '@/lib/fields/parsedValue';
import { readNumber } from '@/lib/fields/readNumber';
import type { FieldDef } from '@/types/template';

import { UNIT_WORDS } from './columnWords';

export const isTypedText = (field: FieldDef) => holdsText(field) && !field.derive;

/** The field that says what a row is. */
export const mainFieldOf = (fields: FieldDef[]) =>
  fields.find((field) => isTypedText(field) && field.required) ?? fields.find(isTypedText);

export const unitFieldOf = (fields: FieldDef[]) => fields.find(({ key }) => key === 'unit');

export type PricedFields = { quantity: FieldDef; price: FieldDef; amount: FieldDef };

/** The three figures of a table whose amount is a quantity times a price. */
export function pricedFieldsOf(fields: FieldDef[]): PricedFields | undefined {
  const amount = fields.find(({ derive }) => derive?.op === 'product');
  const rule = amount?.derive?.op === 'product' ? amount.derive : undefined;
  const [quantity, price] = [rule?.of, rule?.by].map((key) => fields.find((field) => field.key === key));
  return amount && quantity && price && { quantity, price, amount };
}

/** A day among a message's words. */
export const DATE =
  /(?:\d{2,4}\s*[./년-]\s*)?\d{1,2}\s*(?:월\s*\d{1,2}\s*일|[./-]\s*\d{1,2}\.?)(?:\s*\([일월화수목금토]\))?/;

const COUNTED = new RegExp(`^(.*\\d) ?(${UNIT_WORDS})$`, 'i');

/** 3박스 as 3 and 박스. */
export function splitCount(cell: string): { figure: string; unit: string } {
  const [, figure = cell, unit = ''] = COUNTED.exec(cell) ?? [];
  return { figure, unit };
}

/** Longer cells are not tried as figures or dates, which would stall on a huge one. */
export const LONGEST_FIGURE = 40;

/** In hundredths, whatever its field turns out to be. */
export const figureIn = (cell: string): bigint | undefined =>
  cell.length <= LONGEST_FIGURE && /\d/.test(cell)
    ? (readNumber(splitCount(cell).figure, { type: 'number', signed: true }).hundredths ??
      readNumber(cell, { type: 'won', signed: true }).hundredths)
    : undefined;

/** An accountant's format shows nothing as a dash. */
export const isBlank = (cell = '') =>
  cell === '' || /^[₩\\]?\s*-?$/.test(toPlainSymbols(cell.slice(0, LONGEST_FIGURE)));

/** A value that the field takes, or would ask about. */
export function fieldAccepts(field: FieldDef, cell: string, today: Date): boolean {
  const { unreadable, problem } = readField(field, cell, today);
  return (!unreadable && !problem) || problem?.answers !== undefined;
}
