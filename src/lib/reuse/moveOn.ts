import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { isLastDayOfMonth } from 'date-fns/isLastDayOfMonth';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { daysCountingBothEnds, type Period } from '@/lib/document/periods';

/** The old paper's date and the new one's. */
export type Interval = { then: Date; now: Date };

const DAYS_A_MONTH = 365.25 / 12;
const LONGEST_IN_WEEKS = 2;

/** As many days after the paper's date as before. A month's end stays a month's end. */
export const deadlineAfter = (deadline: Date, { then, now }: Interval): Date =>
  isLastDayOfMonth(deadline) && deadline > then
    ? lastDayOfMonth(addMonths(now, differenceInCalendarMonths(deadline, then)))
    : addDays(deadline, differenceInCalendarDays(now, then));

/** One day or one month, moved as far as the paper's date and at least `fewest`, but not into the future. */
export function dayOrMonthAfter(unit: 'day' | 'month', old: Date, { then, now }: Interval, fewest: number) {
  const between = unit === 'day' ? differenceInCalendarDays : differenceInCalendarMonths;
  const add = unit === 'day' ? addDays : addMonths;
  const room = Math.max(between(now, old), between(now, then), 0);
  return add(old, Math.min(Math.max(between(now, then), fewest), room));
}

/**
 * The same weekdays, or as many whole months, moved about as far as the paper's date and at least `fewest`
 * times. Any other length has no evident successor.
 */
export function periodAfter(
  { from, to }: Period,
  { then, now }: Interval,
  fewest: number,
): Period | undefined {
  const stepsOf = (days: number) => Math.max(Math.round(differenceInCalendarDays(now, then) / days), fewest);
  const dayAfter = addDays(to, 1);
  const months = differenceInCalendarMonths(dayAfter, from);
  if (months > 0 && dayAfter.getDate() === from.getDate()) {
    const moved = months * stepsOf(months * DAYS_A_MONTH);
    return { from: addMonths(from, moved), to: addDays(addMonths(dayAfter, moved), -1) };
  }

  const length = daysCountingBothEnds(from, to);
  const weeks = Math.ceil(length / 7);
  if (length < 1 || weeks > LONGEST_IN_WEEKS) return undefined;
  const moved = weeks * 7 * stepsOf(weeks * 7);
  return { from: addDays(from, moved), to: addDays(to, moved) };
}
