import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export type Period = { from: Date; to: Date };

const monthNumber = (day: Date) => day.getFullYear() * 12 + day.getMonth();

/** A month is whole once its date comes round; a date that the month lacks comes round on the next 1st. */
const wholeMonths = (from: Date, to: Date) =>
  monthNumber(to) - monthNumber(from) - (to.getDate() < from.getDate() ? 1 : 0);

function yearsAndMonths(months: number): string {
  const parts = [months >= 12 && `${Math.floor(months / 12)}년`, months % 12 > 0 && `${months % 12}개월`];
  return parts.filter(Boolean).join(' ');
}

export const daysCountingBothEnds = (from: Date, to: Date) => differenceInCalendarDays(to, from) + 1;

const MINUTES_A_DAY = 24 * 60;

/** An end before the start is on the next day. */
export const minutesFromTo = (from: number, to: number) => (to < from ? to + MINUTES_A_DAY : to) - from;

export const ageText = (birth: Date, on: Date) => `만 ${Math.floor(wholeMonths(birth, on) / 12)}세`;

/** Both end days count. */
export const tenureText = (from: Date, to: Date) =>
  yearsAndMonths(wholeMonths(from, addDays(to, 1))) || `${daysCountingBothEnds(from, to)}일`;

/** First and last months count, and a month in two periods counts once. */
export function careerText(periods: Period[]): string {
  const months = new Set<number>();
  for (const { from, to } of periods) {
    for (let month = monthNumber(from); month <= monthNumber(to); month++) months.add(month);
  }
  return yearsAndMonths(months.size);
}
