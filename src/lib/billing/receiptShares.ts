// A customer who pays on a delivery is often paying last month's invoice.
import type { BillingPaper, ReceiptShare } from '@/types/billing';

import { least, sumOf } from './papers';

export const sumOfShares = (shares: ReceiptShare[]) => sumOf(shares.map(({ won }) => won));

/** As much of each share, in their order, as `received` pays for. */
export function sharesWithin(received: bigint, shares: ReceiptShare[]): ReceiptShare[] {
  let left = received;
  return shares.flatMap(({ invoiceId, won }) => {
    const taken = least(left, BigInt(won));
    if (taken <= 0n) return [];
    left -= taken;
    return { invoiceId, won: String(taken) };
  });
}

/** The part of an invoice's 기수령액 that none of its lines brought. */
export const receivedByHand = ({ received, statements }: BillingPaper) =>
  BigInt(received) - sumOf(statements.map((line) => line.received ?? 0n));

/** What the user has typed into the invoice's own 기수령액 as well: one of these receipts, or all of them. */
export function typedOnInvoice(invoice: BillingPaper, receipts: string[]): bigint {
  // One that was carried over got its 기수령액 from its source.
  const typed = invoice.hasSource ? 0n : receivedByHand(invoice);
  return receipts.includes(String(typed)) || typed === sumOf(receipts) ? typed : 0n;
}
