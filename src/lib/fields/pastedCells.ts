// How a spreadsheet's cell is recognised and read, for the types that need more than their usual reader.
import type { FieldDef } from '@/types/template';

export type PastedCell = { value: string | boolean } | { problem: string };

const TICKED = /^(o|y|yes|true|1|v|예|네|[○●◯✓✔☑])$/i;
const UNTICKED = /^(x|n|no|false|0|아니[오요]|과세|정상|[×☐-])?$/i;

export function readPastedTick(cell: string, { label }: FieldDef): PastedCell {
  const value = cell === label || TICKED.test(cell);
  return value || UNTICKED.test(cell) ? { value } : { problem: 'O 또는 X로 적어 주십시오.' };
}

/** 졸업 예정 is the option 졸업예정, and 재학 중 is 재학. */
export function optionIn(cell: string, { options = [] }: FieldDef): string | undefined {
  const squeezed = (text: string) => text.replace(/\s/g, '');
  const named = (text: string) => options.find((option) => squeezed(option) === squeezed(text));
  return named(cell) ?? named(cell.replace(/(?<=학)\s?중$/, ''));
}

export function readPastedOption(cell: string, field: FieldDef): PastedCell {
  const value = cell && optionIn(cell, field);
  return value === undefined
    ? { problem: `${field.options?.join(', ')} 중 하나로 적어 주십시오.` }
    : { value };
}

export const looksLikeMonth = (cell: string) =>
  /\d\s*[./년월-]\s*\d|^(19|20)\d\d[01]\d([0-3]\d)?$/.test(cell);

/** 1.5 is taken for a day only where the row must have one. */
export const looksLikeDay = (cell: string, { required }: FieldDef) =>
  looksLikeMonth(cell) && (required || !/^\d+(\.\d\d?)?$/.test(cell));
