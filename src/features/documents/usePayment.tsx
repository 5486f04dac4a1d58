import { parseISO } from 'date-fns/parseISO';

import { owedOn } from '@/lib/billing/ledger';
import { mergeDoubts } from '@/lib/billing/receiptDoubts';
import { formatWon } from '@/lib/money/digits';
import { askAboutReceipts } from '@/sharedFeatures/carryOver/askAboutReceipts';
import { ask } from '@/shell/sheet';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

import { countText, titleOf } from './describeDocument';
import { PaymentForm } from './PaymentForm';

export const awaitsPayment = ({ standing }: DocumentSummary) =>
  standing?.state === 'unpaid' || (standing?.state === 'carried' && !standing.isSettled);

export const paymentOf = ({ standing }: DocumentSummary) =>
  standing?.state === 'paid' ? standing.payment : null;

function questionFor(first: DocumentSummary, others: DocumentSummary[]): string {
  const title = titleOf(first);
  const { standing } = first;
  if (others.length > 0) {
    const { sum } = owedOn([standing, ...others.map((other) => other.standing)], '');
    return `청구서 ${countText(others.length + 1)}의 미수금 ${formatWon(sum)}을 모두 받은 것으로 표시합니다.`;
  }
  if (standing?.state === 'unpaid')
    return `‘${title}’의 ${formatWon(standing.owed)}을 받은 것으로 표시합니다.`;
  if (standing?.state !== 'carried') return `‘${title}’의 대금을 받은 날입니다.`;
  const { left, into } = standing;
  const later = into.number ? `청구서 ${into.number}` : `‘${into.title}’`;
  return `${later}에 이월한 ${formatWon(left)}을 따로 받은 것으로 표시합니다. 그 청구서의 미수금에도 반영됩니다.`;
}

/** 입금 확인 on invoices, and taking it back. */
export function usePayment() {
  const { markPaid, paymentDoubts, setPayment, now } = useWorkspace();
  const failed = reportFailure('입금 확인을 저장하지 못했습니다.');

  async function confirm([first, ...others]: DocumentSummary[], onMarked?: () => void) {
    if (!first) return;
    const before = paymentOf(first);
    // Read beforehand, so that each question can follow the last in the same sheet.
    const invoices = await Promise.all(
      [first, ...others].map(async ({ id }) => ({ id, doubts: before ? [] : await paymentDoubts(id) })),
    );
    const day = await ask<Date>(before ? '입금일 바꾸기' : '입금 확인', (answer) => (
      <PaymentForm
        text={questionFor(first, others)}
        initial={before ? parseISO(before.day) : now()}
        today={now()}
        onAnswer={answer}
      />
    ));
    if (!day) return;
    const paidOn = await askAboutReceipts(mergeDoubts(invoices.flatMap(({ doubts }) => doubts)));
    if (!paidOn) return;
    // Queued together, so that the list is not read again between one and the next.
    await Promise.all(invoices.map(({ id }) => markPaid(id, day, paidOn)));
    showToast(before ? '입금일을 바꾸었습니다.' : '입금을 확인했습니다.');
    onMarked?.();
  }

  return {
    confirm: (documents: DocumentSummary[], onMarked?: () => void) =>
      confirm(documents, onMarked).catch(failed),

    takeBack(document: DocumentSummary) {
      const undo = () => setPayment(document.id, paymentOf(document)).catch(failed);
      return setPayment(document.id, null).then(
        () => showToast('입금 확인을 취소했습니다.', { label: '되돌리기', onPress: undo }),
        failed,
      );
    },
  };
}
