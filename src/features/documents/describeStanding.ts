import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { isOverdue } from '@/lib/billing/ledger';
import { dottedDate, isoDate } from '@/lib/fields/dateText';
import { formatWon, groupDigits } from '@/lib/money/digits';
import type { Owed } from '@/types/billing';
import type { DocumentSummary } from '@/types/document';

import type { BadgeFace } from './Badge';
import { countText } from './describeDocument';

const ifChanged = (isChanged: boolean): BadgeFace[] =>
  isChanged ? [{ label: '그 뒤 금액 바뀜', look: 'caution' }] : [];

/** Where an invoice or a statement stands with its money. */
export function standingBadgesOf({ standing, total }: DocumentSummary, now: Date): BadgeFace[] {
  switch (standing?.state) {
    case undefined:
      return [];
    case 'unpaid': {
      const label = standing.owed === total ? '미수' : `미수 ${formatWon(standing.owed)}`;
      if (!standing.deadline || !isOverdue(standing, isoDate(now))) return [{ label, look: 'caution' }];
      const days = differenceInCalendarDays(now, parseISO(standing.deadline));
      return [{ label: `${label} · 기한 ${groupDigits(days)}일 지남`, look: 'error' }];
    }
    case 'paid': {
      const label = `입금 ${dottedDate(parseISO(standing.payment.day))}`;
      return [{ label, look: 'done' }, ...ifChanged(standing.isChanged)];
    }
    case 'carried':
      return [
        standing.isSettled ? { label: '이월 후 입금', look: 'done' } : { label: '이월됨', look: 'plain' },
      ];
    case 'copy':
      return [{ label: '같은 청구서의 사본', look: 'plain' }];
    case 'billed':
      return [{ label: '청구함', look: 'done' }, ...ifChanged(standing.isChanged)];
  }
}

export const owedText = ({ sum }: Owed) => `미수금 ${formatWon(sum)}`;

export const overdueText = ({ overdueCount, overdueSum }: Owed) =>
  `기한 지남 ${countText(overdueCount)} · ${formatWon(overdueSum)}`;
