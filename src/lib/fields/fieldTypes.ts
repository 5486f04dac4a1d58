import type { FieldDef, FieldType } from '@/types/template';

import { dottedDate, timeOfDay } from './dateText';
import type { FieldTypeDefinition } from './fieldTypeDefinition';
import { EMPTY, type ParsedValue } from './parsedValue';
import { looksLikeDay, looksLikeMonth, optionIn, readPastedOption, readPastedTick } from './pastedCells';
import { BLANK_DAY, BLANK_MONTH, penLines } from './penBlanks';
import { readBizNo } from './readBizNo';
import { readBirthDate, readDate, readDateOrMonth, readYearMonth } from './readDate';
import { readNumber, withoutCommas } from './readNumber';
import { readPhone, regroupPhone } from './readPhone';
import { cleanLine, readEmail, readLine, readLines } from './readText';
import { readTime, regroupTime } from './readTime';
import { regroupDate, regroupYearMonth } from './regroupDate';

export const TEXT_LIMIT = 200;

/** The one definition of each type. No code outside this folder compares a field's type with a name. */
export const fieldTypes: Record<FieldType, FieldTypeDefinition> = {
  text: { holds: 'text', read: readLine, control: 'input', columnWeight: 2, wrapsInColumn: true },
  multiline: {
    holds: 'text',
    read: readLines,
    multiline: true,
    maxLength: 5000,
    control: 'input',
    columnWeight: 4,
    wrapsInColumn: true,
    blank: ({ lines = 2 }) => penLines(lines),
  },
  date: {
    holds: 'date',
    read: (typed, _, today) => readDate(typed, today),
    eventDay: true,
    pairsAsPeriod: true,
    control: 'input',
    hasCalendar: true,
    keyboard: 'decimal',
    example: '20270106',
    longValue: '2027. 12. 28.',
    nowButton: { label: '오늘', textOf: dottedDate },
    regroup: regroupDate,
    columnWeight: 1.5,
    blank: () => BLANK_DAY,
    looksLike: looksLikeDay,
  },
  birthDate: {
    holds: 'date',
    read: (typed, _, today) => readBirthDate(typed, today),
    control: 'input',
    keyboard: 'decimal',
    example: '19951015',
    longValue: '1995. 12. 28.',
    regroup: regroupDate,
    columnWeight: 1.5,
    blank: () => BLANK_DAY,
    looksLike: looksLikeDay,
  },
  yearMonth: {
    holds: 'date',
    read: (typed, _, today) => readYearMonth(typed, today),
    monthOnly: true,
    pairsAsPeriod: true,
    control: 'input',
    keyboard: 'decimal',
    example: '202403',
    longValue: '2027. 12.',
    regroup: regroupYearMonth,
    columnWeight: 1.5,
    blank: () => BLANK_MONTH,
    looksLike: looksLikeMonth,
  },
  dateOrMonth: {
    holds: 'date',
    read: (typed, _, today) => readDateOrMonth(typed, today),
    control: 'input',
    keyboard: 'decimal',
    example: '2024.3',
    longValue: '2027. 12. 28.',
    regroup: regroupDate,
    columnWeight: 1.5,
    blank: () => BLANK_DAY,
    looksLike: looksLikeMonth,
  },
  time: {
    holds: 'time',
    read: readTime,
    pairsAsPeriod: true,
    control: 'input',
    keyboard: 'numeric',
    example: '1430',
    longValue: '14:30',
    nowButton: { label: '지금', textOf: timeOfDay },
    regroup: regroupTime,
    columnWeight: 1,
    blank: () => '___:___',
    looksLike: (cell) => /[:시]/.test(cell),
  },
  number: {
    holds: 'quantity',
    read: readNumber,
    control: 'input',
    keyboard: 'decimal',
    longValue: '999,999.99',
    selectsInitial: true,
    regroup: withoutCommas,
    columnWeight: 1,
    blank: () => '_____',
  },
  won: {
    holds: 'money',
    read: readNumber,
    unit: '원',
    control: 'input',
    keyboard: 'numeric',
    longValue: '9,999,999,999',
    regroup: withoutCommas,
    columnWeight: 1.5,
  },
  phone: {
    holds: 'phone',
    read: readPhone,
    control: 'input',
    keyboard: 'tel',
    example: '02-000-0000',
    longValue: '010-0000-0000',
    regroup: regroupPhone,
    columnWeight: 2,
    looksLike: (cell) => /^[0+]|-/.test(cell),
  },
  bizNo: {
    holds: 'identifier',
    read: readBizNo,
    control: 'input',
    keyboard: 'numeric',
    example: '000-00-00000',
    longValue: '000-00-00000',
    columnWeight: 2,
  },
  email: {
    holds: 'identifier',
    read: readEmail,
    control: 'input',
    keyboard: 'email',
    example: 'hong@example.com',
    columnWeight: 3,
    wrapsInColumn: true,
  },
  checkbox: {
    holds: 'tick',
    read: readLine,
    control: 'checkbox',
    columnWeight: 0.8,
    looksLike: (cell, { label }) => cell === label || (label === '면세' && cell === '과세'),
    readPasted: readPastedTick,
  },
  choice: {
    holds: 'option',
    read: readLine,
    control: 'choice',
    columnWeight: 1.5,
    looksLike: (cell, field) => optionIn(cell, field) !== undefined,
    readPasted: readPastedOption,
  },
  image: { holds: 'picture', read: readLine, control: 'image', columnWeight: 1.5 },
};

type Typed = Pick<FieldDef, 'type'>;

export const typeOf = (field: Typed): FieldTypeDefinition => fieldTypes[field.type];

const holding = (kind: FieldTypeDefinition['holds']) => (field: Typed) => typeOf(field).holds === kind;

export const holdsText = holding('text');
export const holdsDate = holding('date');
export const holdsQuantity = holding('quantity');
export const holdsMoney = holding('money');
export const holdsPhone = holding('phone');
export const holdsTick = holding('tick');
export const holdsOption = holding('option');
export const holdsPicture = holding('picture');
export const holdsNumber = (field: Typed) => holdsQuantity(field) || holdsMoney(field);

/** Whether the stored text means something to a reader, unlike a picture's file name or a tick. */
export const hasReadableValue = (field: Typed) => !holdsPicture(field) && !holdsTick(field);

export const isMultiline = (field: Typed) => typeOf(field).multiline === true;

export const readField = (field: FieldDef, typed: string, today: Date): ParsedValue =>
  cleanLine(typed) === '' ? EMPTY : typeOf(field).read(typed, field, today);

export const limitOf = (field: Pick<FieldDef, 'type' | 'maxLength'>): number =>
  field.maxLength ?? typeOf(field).maxLength ?? TEXT_LIMIT;

/** What follows a number wherever it stands outside a table's column. */
export const unitOf = (field: FieldDef): string => typeOf(field).unit ?? field.unit ?? '';
