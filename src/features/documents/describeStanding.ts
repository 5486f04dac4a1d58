import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { isOverdue } from '@/lib/billing/ledger';
import { dottedDate, isoDate } from '@/lib/fields/dateText';
import { formatWon, groupDigits } from '@/lib/money/digits';
import type { Owed, Standing } from '@/types/billing';
import type { DocumentSummary } from '@/types/document';

import type { BadgeProps } from './Badge';
import { countText } from './describeDocument';

const cautionIf = (holds: boolean, label: string): BadgeProps[] =>
  holds ? [{ label, look: 'caution' }] : [];

/** Where an invoice or a statement stands with its money. */
export function standingBadgesOf({ standing, total }: DocumentSummary, now: Date): BadgeProps[] {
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
      return [{ label, look: 'done' }, ...cautionIf(standing.isChanged, '입금 후 금액 수정됨')];
    }
    case 'paidOnStatements':
      return [{ label: '거래명세서로 입금', look: 'done' }];
    case 'carried':
      return [
        standing.isSettled ? { label: '이월 후 입금', look: 'done' } : { label: '이월됨', look: 'plain' },
      ];
    case 'copy':
      return [{ label: '같은 청구서의 사본', look: 'plain' }];
    case 'billed':
      return [
        { label: '청구함', look: 'done' },
        ...cautionIf(standing.isChanged, '청구서와 금액 다름'),
        ...cautionIf(standing.isReceiptChanged, '청구서와 입금액 다름'),
      ];
  }
}

const UNDONE = '삭제하는 청구서에 묶거나 이월한 서류가 있으면 다시 미청구나 미수로 돌아갑니다.';

const WHEN_DELETED: Partial<Record<Standing['state'], string[]>> = {
  paid: ['입금 확인 기록도 지워집니다.', UNDONE],
  paidOnStatements: [UNDONE],
  unpaid: ['받지 않은 금액이 미수금에서 빠집니다.', UNDONE],
  carried: ['다음 청구서에 이월한 금액은 그대로 남습니다.', UNDONE],
  billed: ['이미 만든 청구서의 금액은 바뀌지 않습니다.'],
};

/** What deleting these papers does to the books, each thing said once. */
export function effectsOfDeleting(documents: DocumentSummary[]): string[] {
  const effects = documents.flatMap(({ standing }) => (standing && WHEN_DELETED[standing.state]) ?? []);
  return [...new Set(effects)];
}

export const owedText = ({ sum }: Owed) => `미수금 ${formatWon(sum)}`;

export const overdueText = ({ overdueCount, overdueSum }: Owed) =>
  `기한 지남 ${countText(overdueCount)} · ${formatWon(overdueSum)}`;
