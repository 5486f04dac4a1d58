import type { BillingPaper, PaperName, ReceiptShare } from '@/types/billing';

import type { Ledger } from './ledger';
import { byDate, distinctPapers, nameOfPaper } from './papers';
import { sharesWithin, sumOfShares, typedOnInvoice } from './receiptShares';
import { runningBalanceOf } from './runningBalance';

/** A statement's 입금액, or the rest of it, that may have gone towards earlier invoices. Only the user knows. */
export type ReceiptDoubt = { statement: PaperName; date: string; received: string; invoices: PaperName[] };

/** One for each statement, so that it is asked about once however many invoices it may have paid. */
export function mergeDoubts(doubts: ReceiptDoubt[]): ReceiptDoubt[] {
  const byStatement = new Map<string, ReceiptDoubt>();
  for (const doubt of doubts) {
    const others = byStatement.get(doubt.statement.id)?.invoices ?? [];
    byStatement.set(doubt.statement.id, { ...doubt, invoices: [...others, ...doubt.invoices] });
  }
  return [...byStatement.values()];
}

/** Where each 입금액 of one customer went. `statements` are all of theirs. */
export function receiptsOf(statements: BillingPaper[], ledger: Ledger) {
  const inOrder = [...statements].sort(byDate);
  const { paidEarlier, heldInvoice } = runningBalanceOf(statements, ledger);
  const invoices = distinctPapers(
    ledger.invoices.filter(({ customer }) => customer === inOrder[0]?.customer),
  );

  function wasOwedAt({ id, date }: BillingPaper, invoice: BillingPaper): boolean {
    const { payment } = invoice;
    if (!payment) return ledger.ofInvoice(invoice.id)?.state === 'unpaid';
    const isAnswered = payment.receipts?.[id] !== undefined;
    return !isAnswered && (payment.day >= date || heldInvoice.get(id) === invoice.id);
  }

  function doubtAbout(statement: BillingPaper): ReceiptDoubt | [] {
    const { id, date, total } = statement;
    const rest = BigInt(statement.received) - sumOfShares(paidEarlier.get(id) ?? []);
    if (rest <= 0n) return [];
    const received = String(rest);
    // A month's invoice is often written after the next month's first deliveries.
    const earlier = inOrder.slice(0, inOrder.indexOf(statement));
    const billsEarlier = new Set(earlier.map((each) => ledger.billOf(each.id)?.invoice.id));
    const owed = invoices.filter(
      (invoice) =>
        invoice.id !== ledger.billOf(id)?.invoice.id &&
        (billsEarlier.has(invoice.id) || byDate(invoice, statement) < 0) &&
        wasOwedAt(statement, invoice),
    );
    const exact = owed.filter(({ due }) => due === received);
    // The statement's own total was paid on the spot, unless an invoice asked for just as much.
    const likely = exact.length > 0 || received === total ? exact : owed;
    if (likely.length === 0) return [];
    return { statement: nameOfPaper(statement), date, received, invoices: likely.map(nameOfPaper) };
  }

  /** By statement: each 입금액 pays its invoices oldest first, as far as they still ask for anything. */
  function shareOut(confirmed: ReceiptDoubt[]): Map<string, ReceiptShare[]> {
    // The ledger has taken off only the shares that are on an invoice's line.
    const given = [...paidEarlier].flatMap(([id, shares]) =>
      ledger.billOf(id)?.line.paidEarlier?.length ? [] : shares,
    );
    const amounts = confirmed.map(({ received }) => received);
    const roomOn = (invoice: BillingPaper) =>
      ledger.askedBy(invoice.id) +
      typedOnInvoice(invoice, amounts) -
      sumOfShares(given.filter(({ invoiceId }) => invoiceId === invoice.id));

    const byStatement = new Map<string, ReceiptShare[]>();
    for (const doubt of confirmed) {
      const rooms = invoices
        .filter((invoice) => doubt.invoices.some(({ id }) => id === invoice.id))
        .map((invoice) => ({ invoiceId: invoice.id, won: String(roomOn(invoice)) }));
      const shares = sharesWithin(BigInt(doubt.received), rooms);
      given.push(...shares);
      byStatement.set(doubt.statement.id, shares);
    }
    return byStatement;
  }

  const doubtsAmong = (ids: string[]) => inOrder.filter(({ id }) => ids.includes(id)).flatMap(doubtAbout);

  /** The 입금액 of unbilled statements that may be part of what this invoice was paid. */
  function doubtsOnPaying(invoiceId: string): ReceiptDoubt[] {
    const unbilled = distinctPapers(statements).filter(({ id }) => !ledger.billOf(id));
    return unbilled.flatMap(doubtAbout).flatMap((doubt) => {
      const paying = doubt.invoices.filter(({ id }) => id === invoiceId);
      return paying.length > 0 ? { ...doubt, invoices: paying } : [];
    });
  }

  return {
    doubtsAmong,
    doubtsOnPaying,

    /** For a bundle's lines. `confirmed` are the statements whose doubtful 입금액 did pay earlier invoices. */
    sharesOnBilling(confirmed: string[]) {
      const added = shareOut(doubtsAmong(confirmed));
      return (id: string) => [...(paidEarlier.get(id) ?? []), ...(added.get(id) ?? [])];
    },

    /** For a payment's `receipts`. Undefined if nothing was in doubt. */
    answersOnPaying(invoiceId: string, confirmed: string[]) {
      const doubts = doubtsOnPaying(invoiceId);
      if (doubts.length === 0) return undefined;
      const shares = shareOut(doubts.filter(({ statement }) => confirmed.includes(statement.id)));
      return Object.fromEntries(
        doubts.map(({ statement: { id } }) => [id, String(sumOfShares(shares.get(id) ?? []))]),
      );
    },
  };
}
