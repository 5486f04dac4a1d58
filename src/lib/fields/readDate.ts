import { isExists } from 'date-fns/isExists';

import { dottedDate, dottedMonth, WEEKDAYS } from './dateText';
import { askWhich, type ParsedValue, refuse, toPlainSymbols } from './parsedValue';

const YEARS_AHEAD = 20;

export const isInCalendar = (year: number) => year >= 1900 && year < 2200;

export const parsedDate = (day: Date): ParsedValue => ({ text: dottedDate(day), day });

// A bare 월 or 일 after a number is that number's unit.
const WEEKDAY =
  /\(([일월화수목금토])(?:요일)?\)\.?$|([일월화수목금토])요일$|([화수목금토])$|[.일]\s+([일월])$/;
const YEAR_MONTH_DATE = /^\d+(?:[\s.,/년-]+\d+(?:[\s.,/월-]+\d+)?)?[\s.,/년월일-]*생?$/;

/** The numbers in a date, where any 년, 월 and 일 among them stand in that order. */
function numbersIn(text: string): string[] {
  const numbers = YEAR_MONTH_DATE.test(text) ? (text.match(/\d+/g) ?? []) : [];
  const lastUnit = /[년월일](?=\D*$)/.exec(text)?.[0];
  return numbers.length > 1 && lastUnit && lastUnit !== '년월일'[numbers.length - 1] ? [] : numbers;
}

/** A two-digit year is the latest one that is not after `latest`. */
function toDay([year = '', month = '', date = '1']: string[], latest: Date): Date | null {
  let fullYear = Number(year);
  if (year.length === 2) {
    fullYear += Math.floor(latest.getFullYear() / 100) * 100;
    if (new Date(fullYear, Number(month) - 1, Number(date)) > latest) fullYear -= 100;
  }
  const parts = [fullYear, Number(month) - 1, Number(date)] as const;
  return isInCalendar(fullYear) && isExists(...parts) ? new Date(...parts) : null;
}

const startsWithYear = ([year = '']: string[]) => year.length === 2 || year.length === 4;
const yearsAhead = (today: Date) => new Date(today.getFullYear() + YEARS_AHEAD, 0, 1);

function readDay(typed: string, latest: Date): ParsedValue {
  const plain = toPlainSymbols(typed);
  if (/[:~]|(\d+\D+){3}\d/.test(plain))
    return refuse(typed, '시각이나 기간 없이 날짜 하나만 입력해 주십시오.');
  const numbers = numbersIn(plain.replace(WEEKDAY, ''));
  const parts =
    (numbers.length === 1 && numbers[0]?.match(/^(\d{4}|\d{2})(\d{2})(\d{2})$/)?.slice(1)) || numbers;
  if (parts.length !== 3 || !startsWithYear(parts) || (parts[2] ?? '').length > 2) {
    return refuse(typed, '연, 월, 일을 순서대로 모두 입력해 주십시오. 예: 20270106');
  }
  const day = toDay(parts, latest);
  if (!day) return refuse(typed, '달력에 없는 날짜입니다.');

  const weekday = WEEKDAYS[day.getDay()];
  const typedWeekday = WEEKDAY.exec(plain)?.slice(1).find(Boolean);
  return typedWeekday && typedWeekday !== weekday
    ? refuse(typed, `날짜와 요일이 맞지 않습니다. 이 날은 ${weekday}요일입니다.`)
    : parsedDate(day);
}

const nearestFirst = (days: Date[], today: Date) =>
  [...days].sort((a, b) => Math.abs(+a - +today) - Math.abs(+b - +today));

const askWhichDay = (typed: string, message: string, days: Date[]): ParsedValue =>
  askWhich(
    typed,
    message,
    [...new Set(days.map(dottedDate))].map((text) => ({ label: text, text })),
  );

const MONTH_AND_DATE = /^(0?[1-9]|1[0-2])\s*[월./-]\s*(\d{1,2})\s*[일.]?\s*$/;
const HALF_A_YEAR_MS = 182 * 24 * 60 * 60 * 1000;

/** 0120 is how a number pad writes 1/20. No year starts like that. */
const withMonthApart = (typed: string) => toPlainSymbols(typed).replace(/^(0[1-9]|1[0-2])(\d\d)$/, '$1.$2');

/** A date with no year is presumed to be this year's where that is also the nearest. 12/28 in January is not. */
function readWithoutYear(typed: string, [month, date]: number[], today: Date): ParsedValue {
  const year = today.getFullYear();
  const inYear = (offset: number) => readDay(`${year + offset}. ${withMonthApart(typed)}`, today);
  const thisYear = inYear(0);
  const isNear = Math.abs(+new Date(year, (month ?? 1) - 1, date) - +today) <= HALF_A_YEAR_MS;
  const days = nearestFirst(
    [-1, 0, 1].flatMap((offset) => inYear(offset).day ?? []),
    today,
  ).slice(0, 2);
  if (thisYear.unreadable && (isNear || days.length === 0)) return { ...thisYear, text: typed };
  const asked = askWhichDay(typed, '어느 해인지 골라 주십시오.', days);
  return isNear ? { ...asked, presumed: thisYear.text } : asked;
}

const YEAR_MAY_BE_LAST = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4}|\d{2})[\s.]*$/;

/** 12/11/26 is three days: the year comes last in American and European order. */
function readInAnyOrder(typed: string, today: Date, latest: Date): ParsedValue {
  const yearFirst = readDay(typed, latest);
  const plain = toPlainSymbols(typed);
  const numbers = plain.replace(WEEKDAY, '');
  const [, first, second, year] = YEAR_MAY_BE_LAST.exec(numbers) ?? [];
  if (!year) return yearFirst;

  const weekday = plain.slice(numbers.length);
  const others = [`${first}.${second}`, `${second}.${first}`]
    .flatMap((monthAndDate) => readDay(`${year}.${monthAndDate}${weekday}`, latest).day ?? [])
    .filter((day) => dottedDate(day) !== yearFirst.text);
  if (others.length === 0) return yearFirst;
  const days = nearestFirst(yearFirst.day ? [yearFirst.day, ...others] : others, today);
  const asked = askWhichDay(typed, '연, 월, 일의 순서가 분명하지 않습니다. 날짜를 골라 주십시오.', days);
  return days[0] === yearFirst.day ? { ...asked, presumed: yearFirst.text } : asked;
}

export function readDate(typed: string, today: Date): ParsedValue {
  const monthAndDate = MONTH_AND_DATE.exec(withMonthApart(typed).replace(WEEKDAY, ''));
  return monthAndDate
    ? readWithoutYear(typed, monthAndDate.slice(1).map(Number), today)
    : readInAnyOrder(typed, today, yearsAhead(today));
}

export function readBirthDate(typed: string, today: Date): ParsedValue {
  const plain = toPlainSymbols(typed);
  if (/^\d{6}\s*-\s*\d|^\d{13}$/.test(plain)) {
    return refuse(typed, '주민등록번호 뒷자리는 빼고 생년월일만 입력해 주십시오.');
  }
  // 05.10.15 is how an ID card has it, and that a birthday is the nearest one makes it no likelier.
  const parsed = plain.includes('/')
    ? { ...readInAnyOrder(typed, today, today), presumed: undefined }
    : readDay(typed, today);
  return parsed.day && parsed.day > today ? refuse(typed, '생년월일이 오늘보다 뒤입니다.') : parsed;
}

export function readYearMonth(typed: string, today: Date): ParsedValue {
  const plain = toPlainSymbols(typed);
  // An open period, as résumés word it.
  if (/^(현재|재[직학] ?중)$/.test(plain)) return { text: plain };
  const numbers = numbersIn(plain);
  const parts =
    (numbers.length === 1 && numbers[0]?.match(/^(\d{4})(\d{2})(?:\d{2})?$/)?.slice(1)) || numbers;
  if (parts.length < 2 || parts.length > 3 || !startsWithYear(parts) || (parts[1] ?? '').length > 2) {
    return refuse(typed, '연, 월 순서로 입력해 주십시오. 예: 202701');
  }
  const day = toDay(parts.slice(0, 2), yearsAhead(today));
  return day ? { text: dottedMonth(day), day } : refuse(typed, '달력에 없는 달입니다.');
}

/** A day, or only its month where that is all that people remember. 201105 is still 5 November 2020. */
export function readDateOrMonth(typed: string, today: Date): ParsedValue {
  const date = readDate(typed, today);
  const isMonth = date.unreadable && /^\d{4}\D*\d\d?\D*$/.test(toPlainSymbols(typed));
  return isMonth ? readYearMonth(typed, today) : date;
}
