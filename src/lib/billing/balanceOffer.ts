import type { FilledForm } from '@/lib/document/fillForm';
import type { BillingPaper } from '@/types/billing';

import { billingFiguresOf, placeInBooks } from './billingFigures';
import { type Ledger, ledgerOf, owedOn } from './ledger';
import { byDate, INVOICE, most } from './papers';
import { runningBalanceOf } from './runningBalance';

/** What a customer owed before this paper, and where that figure comes from. */
export type BalanceOffer = { won: bigint } & (
  | { from: 'lastStatement'; statement: BillingPaper; paid: bigint }
  | { from: 'unpaidInvoices'; count: number }
  | { from: 'firstStatement' }
);

const before = (form: FilledForm, papers: BillingPaper[]) => {
  const place = placeInBooks(form);
  return papers.filter(
    (paper) => paper.id !== form.draft.id && paper.customer === place.customer && byDate(paper, place) < 0,
  );
};

function forStatement(form: FilledForm, statements: BillingPaper[], ledger: Ledger): BalanceOffer | null {
  const { last, paid } = runningBalanceOf(before(form, statements), ledger);
  if (!last?.due) return null;
  const taken = most(0n, paid);
  return { from: 'lastStatement', won: BigInt(last.due) - taken, statement: last, paid: taken };
}

function forInvoice(form: FilledForm, statements: BillingPaper[], ledger: Ledger): BalanceOffer | null {
  const billed = new Set(billingFiguresOf(form)?.statements.map(({ id }) => id));
  const earlier = before(form, ledger.invoices);
  if (earlier.length === 0) {
    const [first] = statements.filter(({ id }) => billed.has(id)).sort(byDate);
    return first ? { from: 'firstStatement', won: BigInt(first.owedBefore ?? 0) } : null;
  }
  const { ofInvoice } = ledgerOf(earlier);
  const unpaid = earlier.map(({ id }) => ofInvoice(id)).filter((standing) => standing?.state === 'unpaid');
  return { from: 'unpaidInvoices', won: BigInt(owedOn(unpaid, '').sum), count: unpaid.length };
}

/** `statements` are the customer's. Null if nothing is known to be owed. */
export function balanceOfferFor(form: FilledForm, statements: BillingPaper[], ledger: Ledger) {
  const offer = (form.template.id === INVOICE ? forInvoice : forStatement)(form, statements, ledger);
  return offer?.won ? offer : null;
}
