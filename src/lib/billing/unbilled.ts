import type { BillingPaper } from '@/types/billing';

import type { Ledger } from './ledger';
import { distinctPapers } from './papers';

/** 미청구: the statements that no invoice bills, and that have something to ask for. */
export function unbilledAmong(statements: BillingPaper[], { invoices, billOf }: Ledger): BillingPaper[] {
  const asked = new Set(invoices.map(({ due, customer }) => `${due} ${customer}`));
  // An 입금액 of just what an invoice asked for may have paid that, and not the delivery.
  const isPaidOnTheSpot = ({ total, received, customer }: BillingPaper) =>
    received === total && !asked.has(`${received} ${customer}`);
  return distinctPapers(statements).filter(
    (statement) => statement.total !== '0' && !billOf(statement.id) && !isPaidOnTheSpot(statement),
  );
}
