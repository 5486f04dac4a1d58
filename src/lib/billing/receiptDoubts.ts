import type { BillingPaper, PaperName } from '@/types/billing';

import type { Ledger } from './ledger';
import { byDate, distinctPapers, nameOfPaper } from './papers';
import { runningBalanceOf } from './runningBalance';

/** A statement's 입금액 that may have gone towards an earlier invoice. Only the user knows. */
export type ReceiptDoubt = { statement: PaperName; invoice: PaperName; received: string };

/** `statements` are all of the customer's, and `ids` those that are about to be billed. */
export function receiptDoubtsAmong(
  ids: string[],
  statements: BillingPaper[],
  ledger: Ledger,
): ReceiptDoubt[] {
  const inOrder = [...statements].sort(byDate);
  const { repeatPayment, holdingPaid } = runningBalanceOf(statements, ledger);
  const invoices = distinctPapers(
    ledger.invoices.filter(({ customer }) => customer === inOrder[0]?.customer),
  );

  function wasOwedAt({ id, date }: BillingPaper, invoice: BillingPaper): boolean {
    const standing = ledger.ofInvoice(invoice.id);
    if (standing?.state === 'paid') return standing.payment.day >= date || holdingPaid.has(id);
    return standing?.state === 'unpaid';
  }

  return inOrder.flatMap((statement, at): ReceiptDoubt | [] => {
    const { id, total, received } = statement;
    if (!ids.includes(id) || BigInt(received) <= 0n || repeatPayment.has(id)) return [];
    // A month's invoice is often written after the next month's first deliveries.
    const billsEarlier = new Set(inOrder.slice(0, at).map((each) => ledger.billOf(each.id)?.invoice.id));
    const invoice = invoices.findLast(
      (each) =>
        each.id !== ledger.billOf(id)?.invoice.id &&
        (billsEarlier.has(each.id) || byDate(each, statement) < 0) &&
        wasOwedAt(statement, each) &&
        // The statement's own total was paid on the spot, unless the invoice asked for just as much.
        (received !== total || received === each.due),
    );
    return invoice ? { statement: nameOfPaper(statement), invoice: nameOfPaper(invoice), received } : [];
  });
}
