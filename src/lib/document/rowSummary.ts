import { countCharacters, takeCharacters, truncate } from '@/lib/fields/characters';
import {
  holdsMoney,
  holdsNumber,
  holdsPicture,
  holdsText,
  holdsTick,
  typeOf,
  unitOf,
} from '@/lib/fields/fieldTypes';
import { cleanLine } from '@/lib/fields/readText';
import { formatWon, groupDigits } from '@/lib/money/digits';
import type { FieldDef, Section } from '@/types/template';

import type { FilledForm } from './fillForm';
import { placeOf } from './places';
import { settledAt } from './settled';
import { ITEMS, typedAt } from './values';

/** A row at a glance: `복사용지 · A4`, `3박스 × 15,000`, `45,000원`. Any of the three may be empty. */
export type RowSummary = { title: string; detail: string; figure: string };

type Cell = { field: FieldDef; text: string };

const TITLE_LENGTH = 40;
const DETAIL_LENGTH = 36;
const DETAILS = 4;

function shorten(text: string, length: number): string {
  if (text.length <= length && !text.includes('\n')) return text;
  // Cut first, because an answer may run to 5,000 characters.
  return truncate(cleanLine(takeCharacters(text, 2 * length)), length);
}

const isBalance = ({ derive }: FieldDef) => derive?.op === 'balance';

/** The column that names a row: the first text that must be filled, or else the first text. */
function leadOf({ fields }: Section): FieldDef | undefined {
  const texts = fields.filter((field) => !field.derive && holdsText(field));
  return texts.find(({ required }) => required) ?? texts[0];
}

/** What the row comes to. A running balance is not that, since it holds the rows above too. */
function figureIn(cells: Cell[]): Cell | undefined {
  const figures = cells.filter(({ field }) => holdsNumber(field) && !isBalance(field));
  return (
    figures.findLast(({ field }) => field.derive && (holdsMoney(field) || field.sum)) ??
    figures.find(({ field }) => holdsMoney(field)) ??
    figures.findLast(({ field }) => field.sum)
  );
}

/** A number means little without its column's name, and a tick is only that name. */
function describe({ field, text }: Cell): string {
  if (holdsTick(field)) return field.label;
  return holdsNumber(field) ? `${field.label} ${text}${unitOf(field)}` : text;
}

/** Two neighbouring dates or times read as a period, and a first month alone as one that goes on. */
function describeAll(cells: Cell[], { fields }: Section): string[] {
  const isPeriod = (start?: FieldDef, end?: FieldDef) =>
    start && typeOf(start).pairsAsPeriod && end?.type === start.type && end === fieldAfter(start);
  const fieldAfter = (field: FieldDef) => fields[fields.indexOf(field) + 1];

  return cells.reduce((parts: string[], cell, at) => {
    const { field, text } = cell;
    if (isPeriod(cells[at - 1]?.field, field)) return [...parts.slice(0, -1), `${parts.at(-1)} ~ ${text}`];
    const isOpen =
      typeOf(field).monthOnly && isPeriod(field, fieldAfter(field)) && !isPeriod(field, cells[at + 1]?.field);
    return [...parts, isOpen ? `${text} ~` : describe(cell)];
  }, []);
}

export function summarizeRow(form: FilledForm, section: Section, row: number): RowSummary {
  let cells = section.fields
    .map((field) => ({ field, text: form.read(placeOf(section, field, row).key).text }))
    .filter(({ field, text }) => text !== '' && !holdsPicture(field));
  const essay = cells.find(({ field }) => field.counter);
  const priced = section.repeat?.key === ITEMS;

  /** Each cell is said once. */
  function take(key?: string): string {
    const taken = cells.find(({ field }) => field.key === key);
    cells = cells.filter((cell) => cell !== taken);
    return taken?.text ?? '';
  }

  // A statement's line has no quantity or price. In their place are that statement's number and total.
  const settled = settledAt(form.draft.values, { section, row });
  const name = [take(leadOf(section)?.key), !settled && take('spec')].filter(Boolean).join(' · ');
  const counted = cells.some(({ field }) => field.key === 'quantity' && !field.unit);
  const quantity = counted && (priced || cells.some(({ field }) => field.key === 'unit'));
  const sum = [quantity && take('quantity') + take('unit'), priced && take('unitPrice')].filter(Boolean);

  const result = figureIn(cells);
  take(result?.field.key);
  const alone = priced || section.fields.filter(holdsMoney).length === 1;
  let figure = '';
  if (result) figure = alone && holdsMoney(result.field) ? `${result.text}원` : describe(result);
  if (essay) {
    const typed = typedAt(form.draft.values, placeOf(section, essay.field, row).key);
    figure = `${groupDigits(countCharacters(typed))}자`;
  }

  const withVat = settled?.vat ? `합계 ${formatWon(settled.total)}` : '';
  const parts = [sum.join(' × '), ...describeAll(cells, section), withVat].filter(Boolean);
  // A row with no column of text is named by its date.
  const title = name || (leadOf(section) ? '' : (parts.shift() ?? ''));
  return {
    title: shorten(title, TITLE_LENGTH),
    detail: parts
      .slice(0, DETAILS)
      .map((part) => shorten(part, DETAIL_LENGTH))
      .join(' · '),
    figure,
  };
}
