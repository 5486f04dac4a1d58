import type { BillingPaper } from '@/types/billing';

import type { Ledger } from './ledger';
import { distinctPapers, least, most } from './papers';

type RunningBalance = {
  last?: BillingPaper;
  /** The part of the last 잔액 that has been paid through an invoice. */
  paid: bigint;
  /** The statements whose 입금액 is known to be a payment of an earlier invoice. */
  repeatPayment: Set<string>;
  /** The statements whose 전잔금 still holds what has been paid through an invoice. */
  holdingPaid: Set<string>;
};

/** Follows one customer's statements, to tell what a 잔액 still holds that is no longer owed. */
export function runningBalanceOf(statements: BillingPaper[], ledger: Ledger): RunningBalance {
  const repeatPayment = new Set<string>();
  const holdingPaid = new Set<string>();
  // What each earlier invoice's statements came to, by the invoice.
  const paidOnInvoice = new Map<string, bigint>();
  let last: BillingPaper | undefined;
  let paid = 0n;

  for (const statement of distinctPapers(statements)) {
    const before = BigInt(statement.owedBefore ?? 0);
    // A 전잔금 below the 잔액 before it has had that much taken off already.
    const takenOff = most(0n, BigInt(last?.due ?? 0) - before);
    paid = statement.owedBefore === null ? 0n : most(0n, paid - takenOff);
    if (paid > 0n) holdingPaid.add(statement.id);

    const bill = ledger.billOf(statement.id);
    const total = BigInt(statement.total);
    const received = BigInt(statement.received);
    const isInvoices = received === paid || [...paidOnInvoice.values()].at(-1) === received;
    const isExact = received <= paid && received !== total && isInvoices;
    const repeats = received > 0n && (isExact || bill?.line?.paidEarlier === statement.received);
    if (repeats) {
      repeatPayment.add(statement.id);
      paid = most(0n, paid - received);
    }

    if (bill?.isSettled) {
      const { id, owedBefore } = bill.invoice;
      // Its 전월 미수금 was paid with it.
      if (!paidOnInvoice.has(id)) paid = most(paid, least(BigInt(owedBefore ?? 0), before));
      const net = total - (repeats ? 0n : received);
      paidOnInvoice.set(id, (paidOnInvoice.get(id) ?? 0n) + net);
      paid += net;
    }
    last = statement;
  }
  return { last, paid, repeatPayment, holdingPaid };
}
