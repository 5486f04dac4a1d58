import type { FilledForm } from '@/lib/document/fillForm';
import type { BillingPaper } from '@/types/billing';

import { billingFiguresOf, placeInBooks } from './billingFigures';
import { type Ledger, ledgerOf, owedOn } from './ledger';
import { byDate, INVOICE, most } from './papers';
import { runningBalanceOf } from './runningBalance';

/** What a customer owed before this paper, and where that figure comes from. */
export type BalanceOffer = { won: bigint } & (
  | { from: 'lastStatement'; statement: BillingPaper; paid: bigint; correction: bigint }
  | { from: 'unpaidInvoices'; count: number; received: bigint }
  | { from: 'firstStatement' }
);

const before = (form: FilledForm, papers: BillingPaper[]) => {
  const place = placeInBooks(form);
  return papers.filter(
    (paper) => paper.id !== form.draft.id && paper.customer === place.customer && byDate(paper, place) < 0,
  );
};

function forStatement(form: FilledForm, statements: BillingPaper[], ledger: Ledger): BalanceOffer | null {
  const { last, paid, correction } = runningBalanceOf(before(form, statements), ledger);
  if (!last?.due) return null;
  const taken = most(0n, paid);
  return {
    from: 'lastStatement',
    won: BigInt(last.due) - taken + correction,
    statement: last,
    paid: taken,
    correction,
  };
}

function forInvoice(form: FilledForm, statements: BillingPaper[], ledger: Ledger): BalanceOffer | null {
  const lines = billingFiguresOf(form)?.statements ?? [];
  const billed = new Set(lines.map(({ id }) => id));
  const earlier = before(form, ledger.invoices);
  if (earlier.length === 0) {
    const [first] = statements.filter(({ id }) => billed.has(id)).sort(byDate);
    return first ? { from: 'firstStatement', won: BigInt(first.owedBefore ?? 0) } : null;
  }
  const unpaidIn = ({ ofInvoice }: Ledger) =>
    earlier.map(({ id }) => ofInvoice(id)).filter((standing) => standing?.state === 'unpaid');
  const unpaid = unpaidIn(ledgerOf(earlier, lines));
  const won = BigInt(owedOn(unpaid, '').sum);
  const received = BigInt(owedOn(unpaidIn(ledgerOf(earlier)), '').sum) - won;
  return { from: 'unpaidInvoices', won, count: unpaid.length, received };
}

/** `statements` are the customer's. Null if nothing is known to be owed. */
export function balanceOfferFor(form: FilledForm, statements: BillingPaper[], ledger: Ledger) {
  const offer = (form.template.id === INVOICE ? forInvoice : forStatement)(form, statements, ledger);
  const isCorrected = offer?.from === 'lastStatement' && offer.correction !== 0n;
  return offer?.won || isCorrected ? offer : null;
}
