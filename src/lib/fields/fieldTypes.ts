import type { FieldDef, FieldType } from '@/types/template';

import { EMPTY, type ParsedValue, refuse, toPlainSymbols, withoutInvisibles } from './parsedValue';
import { unprintableSymbolIn, withStandardSymbols } from './pastedSymbols';
import { readBizNo } from './readBizNo';
import { readBirthDate, readDate, readYearMonth } from './readDate';
import { readNumber, withoutCommas } from './readNumber';
import { readPhone, regroupPhone } from './readPhone';
import { readTime, regroupTime } from './readTime';
import { regroupDate, regroupYearMonth } from './regroupDate';

export const TEXT_LIMIT = 200;
const MULTILINE_LIMIT = 5000;

type FieldKind = {
  read(typed: string, field: FieldDef, today: Date): ParsedValue;
  control: 'input' | 'calendar' | 'checkbox' | 'choice' | 'image';
  keyboard?: 'numeric' | 'decimal' | 'tel' | 'email';
  example?: string;
  /** Mends the app's own commas, dots or hyphens after digits were added or deleted among them. */
  regroup?(edited: string): string;
};

const cleanLines = (typed: string) =>
  withStandardSymbols(
    withoutInvisibles(typed)
      .normalize('NFC')
      .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n'),
  );

export const cleanLine = (typed: string) =>
  cleanLines(typed)
    .replace(/[\n\t]+/g, ' ')
    .trim();

function parsedWords(text: string): ParsedValue {
  const problem = unprintableSymbolIn(text);
  return problem ? { text, problem } : { text };
}

const readLine = (typed: string) => parsedWords(cleanLine(typed));

// A first line's indent is part of the text.
const readLines = (typed: string) =>
  parsedWords(
    cleanLines(typed)
      .replace(/^\s*\n/, '')
      .trimEnd(),
  );

function readEmail(typed: string): ParsedValue {
  // Mail apps copy an address as a link, or as 홍길동 <hong@example.com>.
  const text = toPlainSymbols(typed).replace(/^mailto:|^[^<@]*<(.*)>$/i, '$1');
  return /^\w[\w.+'%=&-]*@[a-z\d가-힣-]+(\.[a-z\d가-힣-]+)+$/i.test(text)
    ? { text }
    : refuse(typed, '이메일은 이름@주소 꼴로 입력해 주십시오. 예: hong@example.com');
}

const dated =
  (read: (typed: string, today: Date) => ParsedValue) => (typed: string, _: FieldDef, today: Date) =>
    read(typed, today);

/** Everything that depends on a field's type. */
export const fieldTypes: Record<FieldType, FieldKind> = {
  text: { read: readLine, control: 'input' },
  multiline: { read: readLines, control: 'input' },
  date: {
    read: dated(readDate),
    control: 'calendar',
    keyboard: 'decimal',
    example: '20270106',
    regroup: regroupDate,
  },
  birthDate: {
    read: dated(readBirthDate),
    control: 'input',
    keyboard: 'decimal',
    example: '19951015',
    regroup: regroupDate,
  },
  yearMonth: {
    read: dated(readYearMonth),
    control: 'input',
    keyboard: 'decimal',
    example: '202403',
    regroup: regroupYearMonth,
  },
  time: { read: readTime, control: 'input', keyboard: 'numeric', example: '1430', regroup: regroupTime },
  number: { read: readNumber, control: 'input', keyboard: 'decimal', regroup: withoutCommas },
  won: { read: readNumber, control: 'input', keyboard: 'numeric', regroup: withoutCommas },
  phone: {
    read: readPhone,
    control: 'input',
    keyboard: 'tel',
    example: '02-000-0000',
    regroup: regroupPhone,
  },
  bizNo: { read: readBizNo, control: 'input', keyboard: 'numeric', example: '000-00-00000' },
  email: { read: readEmail, control: 'input', keyboard: 'email', example: 'hong@example.com' },
  checkbox: { read: readLine, control: 'checkbox' },
  choice: { read: readLine, control: 'choice' },
  image: { read: readLine, control: 'image' },
};

export const readField = (field: FieldDef, typed: string, today: Date): ParsedValue =>
  cleanLine(typed) === '' ? EMPTY : fieldTypes[field.type].read(typed, field, today);

/** Whether a value reads as words, unlike a picture's name or a tick. */
export const holdsWords = ({ type }: FieldDef): boolean => type !== 'image' && type !== 'checkbox';

export const limitOf = (field: Pick<FieldDef, 'type' | 'maxLength'>): number =>
  field.maxLength ?? (field.type === 'multiline' ? MULTILINE_LIMIT : TEXT_LIMIT);

/** What follows a number wherever it stands outside a table's column. */
export const unitOf = (field: FieldDef): string => (field.type === 'won' ? '원' : (field.unit ?? ''));
