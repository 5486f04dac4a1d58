import { isSameDay } from 'date-fns/isSameDay';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { dottedDate, longMonth } from '@/lib/fields/dateText';
import { readDate } from '@/lib/fields/readDate';
import type { Draft } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import { typedAt } from './values';

/** The days that a paper covers, if `key` is the first of them: 2026년 12월, or 2026. 12. 21.~12. 25. */
export function periodNameAt({ renewal }: FormTemplate, draft: Draft, key: string): string | undefined {
  const period = renewal?.period;
  if (period?.from !== key || !period.to) return undefined;
  const dayAt = (at: string) => readDate(typedAt(draft.values, at), new Date(draft.updatedAt)).day;
  const first = dayAt(period.from);
  const last = dayAt(period.to);
  if (!first || !last || last <= first) return undefined;
  if (first.getDate() === 1 && isSameDay(last, lastDayOfMonth(first))) return longMonth(first);
  return `${dottedDate(first)}~${dottedDate(last).replace(`${first.getFullYear()}. `, '')}`;
}
