import type { BillingPaper, ReceiptShare } from '@/types/billing';

import type { Ledger } from './ledger';
import { distinctPapers, least, most } from './papers';
import { sharesWithin, sumOfShares } from './receiptShares';

type RunningBalance = {
  last?: BillingPaper;
  /** The part of the last 잔액 that has been paid through an invoice. */
  paid: bigint;
  /** What the last 잔액 is short by, because an earlier paper was changed, added or deleted after it was written. */
  correction: bigint;
  /** By statement, the parts of its 입금액 that are known to have paid earlier invoices. */
  paidEarlier: Map<string, ReceiptShare[]>;
  /** By statement, the latest paid invoice whose amount its 전잔금 still holds. */
  heldInvoice: Map<string, string>;
};

/** What the user has said of a statement's 입금액: on billing it, or on marking an invoice paid. */
function answeredSharesOf({ id }: BillingPaper, ledger: Ledger, answered: BillingPaper[]): ReceiptShare[] {
  const onLine = ledger.billOf(id)?.line.paidEarlier ?? [];
  if (onLine.length > 0) return onLine;
  return answered.flatMap((invoice) => {
    const won = invoice.payment?.receipts?.[id];
    return won === undefined ? [] : { invoiceId: invoice.id, won };
  });
}

/** Follows one customer's statements, to tell how the last 잔액 differs from what is owed. */
export function runningBalanceOf(statements: BillingPaper[], ledger: Ledger): RunningBalance {
  const answered = ledger.invoices.filter(({ payment }) => payment?.receipts);
  const paidEarlier = new Map<string, ReceiptShare[]>();
  const heldInvoice = new Map<string, string>();
  // What each paid invoice's statements came to, by the invoice.
  const paidOnInvoice = new Map<string, bigint>();
  let lastPaidId = '';
  let last: BillingPaper | undefined;
  let paid = 0n;
  let correction = 0n;

  function bringForward({ id, owedBefore, followsBooks }: BillingPaper) {
    // A 전잔금 that the user typed is their own word on what was owed, whatever came before.
    const follows = followsBooks && last?.due !== null;
    const drop = BigInt(last?.due ?? 0) + (follows ? correction : 0n) - BigInt(owedBefore ?? 0);
    // A 전잔금 below the 잔액 before it has had that much taken off already.
    const takenOff = most(0n, least(paid, drop));
    paid = owedBefore === null ? 0n : paid - takenOff;
    correction = follows ? drop - takenOff : 0n;
    if (paid > 0n) heldInvoice.set(id, lastPaidId);
  }

  /** An 입금액 that paid an earlier invoice is off the 잔액 already. Returns how much of it did. */
  function countReceiptOnce(statement: BillingPaper): bigint {
    const received = BigInt(statement.received);
    const answers = answeredSharesOf(statement, ledger, answered);
    const matchesPayment = received === paid || received === paidOnInvoice.get(lastPaidId);
    const isExact =
      answers.length === 0 && matchesPayment && received <= paid && statement.received !== statement.total;
    const shares = sharesWithin(
      received,
      isExact ? [{ invoiceId: lastPaidId, won: statement.received }] : answers,
    );
    paidEarlier.set(statement.id, shares);
    paid -= least(
      most(0n, paid),
      sumOfShares(shares.filter(({ invoiceId }) => paidOnInvoice.has(invoiceId))),
    );
    return sumOfShares(shares);
  }

  for (const statement of distinctPapers(statements)) {
    bringForward(statement);
    const ownReceipt = BigInt(statement.received) - countReceiptOnce(statement);
    const bill = ledger.billOf(statement.id);
    if (bill?.isSettled) {
      const { id, owedBefore } = bill.invoice;
      // Its 전월 미수금 was paid with it.
      const arrears = most(0n, least(BigInt(owedBefore ?? 0), BigInt(statement.owedBefore ?? 0)));
      if (!paidOnInvoice.has(id)) paid = most(paid, arrears);
      const net = BigInt(statement.total) - bill.unbilledPartOf(statement.total) - ownReceipt;
      paidOnInvoice.set(id, (paidOnInvoice.get(id) ?? 0n) + net);
      paid += net;
      lastPaidId = id;
    }
    last = statement;
  }
  return { last, paid, correction, paidEarlier, heldInvoice };
}
