import { isExists } from 'date-fns/isExists';

import { dottedDate, dottedMonth } from './dateText';
import { type Reading, refuse, toPlainSymbols } from './reading';

const YEARS_AHEAD = 20;

export const dateReading = (day: Date): Reading => ({ text: dottedDate(day), day });

function numbersIn(typed: string): string[] | null {
  const text = toPlainSymbols(typed)
    .replace(/^['’‘]/, '')
    .replace(/\s*(\([일월화수목금토](요일)?\)|[일월화수목금토]요일)$/, '');
  return /^\d[\d\s.,/\-년월일]*$/.test(text) ? text.match(/\d+/g) : null;
}

/** A two-digit year is the latest one that is not after `latest`. */
function toDay([year = '', month = '', date = '1']: string[], latest: Date): Date | null {
  let fullYear = Number(year);
  if (year.length === 2) {
    fullYear += Math.floor(latest.getFullYear() / 100) * 100;
    if (new Date(fullYear, Number(month) - 1, Number(date)) > latest) fullYear -= 100;
  }
  const parts = [fullYear, Number(month) - 1, Number(date)] as const;
  return fullYear >= 1900 && fullYear < 2200 && isExists(...parts) ? new Date(...parts) : null;
}

const startsWithYear = ([year = '']: string[]) => year.length === 2 || year.length === 4;
const yearsAhead = (today: Date) => new Date(today.getFullYear() + YEARS_AHEAD, 0, 1);

function readDay(typed: string, latest: Date): Reading {
  const numbers = numbersIn(typed) ?? [];
  const parts =
    (numbers.length === 1 && numbers[0]?.match(/^(\d{4}|\d{2})(\d{2})(\d{2})$/)?.slice(1)) || numbers;
  if (parts.length !== 3) return refuse(typed, '연, 월, 일을 모두 입력해 주십시오. 예: 20270106');
  if (!startsWithYear(parts) || (parts[2] ?? '').length > 2) {
    return refuse(typed, '연, 월, 일 순서로 입력해 주십시오. 예: 20270106');
  }
  const day = toDay(parts, latest);
  return day ? dateReading(day) : refuse(typed, '달력에 없는 날짜입니다.');
}

export const readDate = (typed: string, today: Date): Reading => readDay(typed, yearsAhead(today));

export function readBirthDate(typed: string, today: Date): Reading {
  const reading = readDay(typed, today);
  return reading.day && reading.day > today ? refuse(typed, '생년월일이 오늘보다 뒤입니다.') : reading;
}

export function readYearMonth(typed: string, today: Date): Reading {
  // An open period, as résumés word it.
  if (/^(현재|재[직학] ?중)$/.test(typed.trim())) return { text: typed.trim() };
  const numbers = numbersIn(typed) ?? [];
  const parts =
    (numbers.length === 1 && numbers[0]?.match(/^(\d{4})(\d{2})(?:\d{2})?$/)?.slice(1)) || numbers;
  if (parts.length < 2 || parts.length > 3 || !startsWithYear(parts) || (parts[1] ?? '').length > 2) {
    return refuse(typed, '연, 월 순서로 입력해 주십시오. 예: 202701');
  }
  const day = toDay(parts.slice(0, 2), yearsAhead(today));
  return day ? { text: dottedMonth(day), day } : refuse(typed, '달력에 없는 달입니다.');
}
