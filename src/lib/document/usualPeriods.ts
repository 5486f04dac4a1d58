import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';

import { dottedDate } from '@/lib/fields/dateText';
import type { FormTemplate } from '@/types/template';

type UsualPeriod = { label: string; from: string; to: string };

/** The periods that a paper most often covers. A report's week is the working one, Monday to Friday. */
export function usualPeriods({ categoryId }: FormTemplate, today: Date): UsualPeriod[] {
  const lastDay = categoryId === 'report' ? 4 : 6;
  const week = (day: Date) => ({ from: startOfISOWeek(day), to: addDays(startOfISOWeek(day), lastDay) });
  const month = (day: Date) => ({ from: startOfMonth(day), to: endOfMonth(day) });
  const periods = {
    '이번 주': week(today),
    지난주: week(addDays(today, -7)),
    '이번 달': month(today),
    지난달: month(addMonths(today, -1)),
  };
  return Object.entries(periods).map(([label, { from, to }]) => ({
    label,
    from: dottedDate(from),
    to: dottedDate(to),
  }));
}
