import { dottedDate, longDate, longMonth, WEEKDAYS } from '@/lib/fields/dateText';
import { holdsTick, typeOf, unitOf } from '@/lib/fields/fieldTypes';
import type { ParsedValue } from '@/lib/fields/parsedValue';
import { PEN_LINE } from '@/lib/fields/penBlanks';
import { amountInWords } from '@/lib/money/amountInWords';
import { groupDigits } from '@/lib/money/digits';
import type { FieldDef } from '@/types/template';

type Format = (parsed: ParsedValue, field: FieldDef) => string;

const box = (ticked: boolean) => (ticked ? '■' : '□');
const bare: Format = ({ text }, field) => (holdsTick(field) ? box(text !== '') : text);
const withUnit: Format = (parsed, field) =>
  bare(parsed, field) + (parsed.hundredths === undefined ? '' : unitOf(field));

const dateFormat =
  (write: (day: Date, field: FieldDef) => string): Format =>
  ({ day, text }, field) =>
    day ? write(day, field) : text;

const wonFormat =
  (write: (won: bigint) => string): Format =>
  ({ hundredths, text }) =>
    hundredths === undefined ? text : write(hundredths / 100n);

const withWonSign = (won: bigint) => (won < 0n ? `-₩${groupDigits(-won)}` : `₩${groupDigits(won)}`);

/** What may follow the colon in `{key:format}`. */
export const formats = {
  plain: withUnit,
  once: withUnit,
  bare,
  long: dateFormat((day, field) => (typeOf(field).monthOnly ? longMonth(day) : longDate(day))),
  weekday: dateFormat((day) => `${dottedDate(day)}(${WEEKDAYS[day.getDay()]})`),
  monthDay: dateFormat((day) => `${day.getMonth() + 1}. ${day.getDate()}.`),
  sign: wonFormat(withWonSign),
  words: wonFormat((won) => {
    const words = amountInWords(won);
    return words ? `${words} (${withWonSign(won)})` : withWonSign(won);
  }),
  boxes: ({ text }, field) => {
    const { options = [], label } = field;
    if (holdsTick(field)) return `${box(text !== '')}\u00a0${label}`;
    const all = text === '' || options.includes(text) ? options : [...options, text];
    return all.map((option) => `${box(option === text)} ${option}`.replace(/ /g, '\u00a0')).join('    ');
  },
} satisfies Record<string, Format>;

type FormatName = keyof typeof formats;

export const isFormatName = (name: string): name is FormatName => Object.hasOwn(formats, name);

/** What stands where a sentence needs a value that is empty. */
export function blankFor(field: FieldDef, format: FormatName): string {
  if (format === 'boxes' || holdsTick(field)) {
    return formats[format]({ text: '' }, field);
  }
  if (format === 'words') return `일금 ${PEN_LINE}${PEN_LINE}원정 (₩${PEN_LINE})`;
  const blank = typeOf(field).blank?.(field) ?? PEN_LINE;
  return blank + (format === 'bare' ? '' : unitOf(field));
}
