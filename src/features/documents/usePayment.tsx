import { parseISO } from 'date-fns/parseISO';

import { formatWon } from '@/lib/money/digits';
import { ask } from '@/shell/sheet';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { Standing } from '@/types/billing';
import type { DocumentSummary } from '@/types/document';

import { titleOf } from './describeDocument';
import { PaymentForm } from './PaymentForm';

export const awaitsPayment = ({ standing }: DocumentSummary) =>
  standing?.state === 'unpaid' || (standing?.state === 'carried' && !standing.isSettled);

export const paymentOf = ({ standing }: DocumentSummary) =>
  standing?.state === 'paid' ? standing.payment : null;

function questionFor(title: string, standing?: Standing): string {
  if (standing?.state === 'unpaid')
    return `‘${title}’의 ${formatWon(standing.owed)}을 받은 것으로 표시합니다.`;
  if (standing?.state !== 'carried') return `‘${title}’의 대금을 받은 날입니다.`;
  const { left, into } = standing;
  const later = into.number ? `청구서 ${into.number}` : `‘${into.title}’`;
  return `${later}에 이월한 ${formatWon(left)}을 따로 받은 것으로 표시합니다. 그 청구서의 미수금에도 반영됩니다.`;
}

/** 입금 확인 on an invoice, and taking it back. */
export function usePayment() {
  const { markPaid, setPayment, now } = useWorkspace();
  const failed = reportFailure('입금 확인을 저장하지 못했습니다.');

  return {
    async confirm(document: DocumentSummary) {
      const before = paymentOf(document);
      const day = await ask<Date>(before ? '입금일 바꾸기' : '입금 확인', (answer) => (
        <PaymentForm
          text={questionFor(titleOf(document), document.standing)}
          initial={before ? parseISO(before.day) : now()}
          today={now()}
          onAnswer={answer}
        />
      ));
      const said = before ? '입금일을 바꾸었습니다.' : '입금을 확인했습니다.';
      if (day) await markPaid(document.id, day).then(() => showToast(said), failed);
    },

    takeBack(document: DocumentSummary) {
      const undo = () => setPayment(document.id, paymentOf(document)).catch(failed);
      return setPayment(document.id, null).then(
        () => showToast('입금 확인을 취소했습니다.', { label: '되돌리기', onPress: undo }),
        failed,
      );
    },
  };
}
