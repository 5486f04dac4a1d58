// Who owes what, worked out from the invoices themselves, so that editing or deleting one needs no upkeep.
import type { BilledStatement, BillingPaper, InvoiceStanding, Owed, Standing } from '@/types/billing';

import { distinctPapers, least, most, nameOfPaper, sumOf } from './papers';
import { receivedByHand, sumOfShares, typedOnInvoice } from './receiptShares';

/** Sorts after every ISO time. */
const LATEST = '~';

/** A part of an invoice's 전월 미수금 that was afterwards marked paid on the invoice that it came from. */
type Credit = { won: bigint; markedAt: string };

type Debt = {
  invoice: BillingPaper;
  /** What it asks for, less what came in on later statements and what later invoices have taken over in part. */
  asked: bigint;
  paidOnStatements: bigint;
  credits: Credit[];
  /** The part of its 전월 미수금 that no earlier invoice accounts for. */
  fromElsewhere: bigint;
  carriedInto?: Debt;
};

function owedAt({ invoice: { payment }, asked, credits }: Debt, moment: string): bigint {
  if (payment && payment.markedAt <= moment) return 0n;
  const known = credits.filter(({ markedAt }) => markedAt <= moment);
  return most(0n, asked - sumOf(known.map(({ won }) => won)));
}

/** What has been marked paid of a debt since a later invoice took all of it over. */
function creditsSince(debt: Debt, moment: string): Credit[] {
  const { payment } = debt.invoice;
  const credits = debt.credits.filter(({ markedAt }) => markedAt > moment);
  if (!payment) return credits;
  const earlier = credits.filter(({ markedAt }) => markedAt < payment.markedAt);
  const rest = owedAt(debt, moment) - sumOf(earlier.map(({ won }) => won));
  return [...earlier, { won: rest, markedAt: payment.markedAt }];
}

/** A payment that the later invoice deducts by itself, as 기수령액, is not taken off a second time. */
const deducts = ({ received, statements }: BillingPaper, { won }: Credit) =>
  [received, ...statements.map((statement) => statement.received)].includes(String(won));

/**
 * Finds a 전월 미수금 in the customer's invoices that were open when it was written: in the one of exactly that
 * amount, or else in the latest ones. `open` is oldest first.
 */
function takeOver(later: Debt, open: Debt[]) {
  const { createdAt: moment } = later.invoice;
  const exact = open.filter((debt) => owedAt(debt, moment) === later.fromElsewhere);
  const match = exact.findLast(({ invoice }) => !invoice.payment) ?? exact.at(-1);

  for (const debt of match ? [match] : [...open].reverse()) {
    const owed = owedAt(debt, moment);
    const taken = least(owed, later.fromElsewhere);
    if (taken === 0n) continue;
    later.fromElsewhere -= taken;
    if (taken < owed) debt.asked -= taken;
    else {
      debt.carriedInto = later;
      later.credits.push(...creditsSince(debt, moment).filter((credit) => !deducts(later.invoice, credit)));
    }
  }
}

/** By invoice, the 입금액 that these lines leave to it. A statement that is billed twice was still paid once. */
function receiptsLeftBy(lines: BilledStatement[]): Map<string, string[]> {
  const byStatement = new Map(lines.filter((line) => line.paidEarlier).map((line) => [line.id, line]));
  const receipts = new Map<string, string[]>();
  for (const { paidEarlier = [] } of byStatement.values()) {
    for (const { invoiceId, won } of paidEarlier)
      receipts.set(invoiceId, [...(receipts.get(invoiceId) ?? []), won]);
  }
  return receipts;
}

function debtsOf(invoices: BillingPaper[], laterLines: BilledStatement[]): Map<string, Debt> {
  const inOrder = distinctPapers(invoices);
  const receiptsByInvoice = receiptsLeftBy([
    ...inOrder.flatMap(({ statements }) => statements),
    ...laterLines,
  ]);
  const debts = new Map<string, Debt>();
  const openByCustomer = new Map<string, Debt[]>();
  for (const invoice of inOrder) {
    const carried = most(0n, BigInt(invoice.owedBefore ?? 0));
    const receipts = receiptsByInvoice.get(invoice.id);
    const paid = receipts ? sumOf(receipts) - typedOnInvoice(invoice, receipts) : 0n;
    const debt: Debt = {
      invoice,
      asked: BigInt(invoice.due ?? 0) - paid,
      paidOnStatements: paid,
      credits: [],
      fromElsewhere: carried,
    };
    debts.set(invoice.id, debt);
    if (!invoice.customer || invoice.due === null) continue;
    let open = openByCustomer.get(invoice.customer) ?? [];
    if (carried > 0n) {
      takeOver(debt, open);
      open = open.filter(({ carriedInto }) => !carriedInto);
    }
    open.push(debt);
    openByCustomer.set(invoice.customer, open);
  }
  return debts;
}

function isSettled(debt: Debt): boolean {
  if (debt.invoice.due === null) return debt.invoice.payment !== null;
  return owedAt(debt, LATEST) === 0n || (debt.carriedInto !== undefined && isSettled(debt.carriedInto));
}

function standingOf(invoice: BillingPaper, debt?: Debt): InvoiceStanding | undefined {
  const { payment, due } = invoice;
  if (payment) return { state: 'paid', payment, isChanged: payment.due !== due };
  if (!debt) return { state: 'copy' };
  const owed = String(owedAt(debt, LATEST));
  if (debt.asked <= 0n && BigInt(due ?? 0) > 0n) return { state: 'paidOnStatements' };
  if (owed === '0') return undefined;
  if (!debt.carriedInto) return { state: 'unpaid', owed, deadline: invoice.deadline };
  const into = nameOfPaper(debt.carriedInto.invoice);
  return { state: 'carried', left: owed, into, isSettled: isSettled(debt) };
}

/** What a statement's total has grown by since its line was made. An invoice that adds its own figures has seen to it. */
function unbilledPartOf({ invoice }: Debt, line: BilledStatement, total: string): bigint {
  if (line.total === undefined || line.total === total) return 0n;
  const onLines = sumOf(invoice.statements.map((each) => each.total ?? 0n));
  return BigInt(invoice.total) === onLines ? BigInt(total) - BigInt(line.total) : 0n;
}

export type Ledger = ReturnType<typeof ledgerOf>;

/** `laterLines` are those of an invoice that is not among these, and count only for the 입금액 that they leave. */
export function ledgerOf(invoices: BillingPaper[], laterLines: BilledStatement[] = []) {
  const debts = debtsOf(invoices, laterLines);
  const standings = new Map(invoices.map((each) => [each.id, standingOf(each, debts.get(each.id))]));
  const bills = new Map<string, { line: BilledStatement; debt: Debt }>();
  for (const debt of debts.values()) {
    for (const line of debt.invoice.statements) {
      // Of two invoices for one statement, the one that is paid decides, or else the later.
      if (!bills.get(line.id)?.debt.invoice.payment) bills.set(line.id, { line, debt });
    }
  }

  /** Whether a statement's 입금액 is no longer the one on its line, while the invoice has not made up for that. */
  function missesReceipt(invoice: BillingPaper, line: BilledStatement, received: string): boolean {
    const shares = (line.paidEarlier ?? []).filter(({ invoiceId }) => debts.has(invoiceId));
    const added = BigInt(received) - BigInt(line.received ?? 0) - sumOfShares(shares);
    return added !== 0n && added !== receivedByHand(invoice);
  }

  return {
    invoices,
    /** What its 입금 확인 stands for, or would. */
    askedBy(id: string): bigint {
      const debt = debts.get(id);
      return debt ? most(0n, debt.asked - sumOf(debt.credits.map(({ won }) => won))) : 0n;
    },
    /** What has come in of its amount through other papers: later statements, and the invoices that it carries. */
    receivedElsewhere(id: string): bigint {
      const debt = debts.get(id);
      return debt ? debt.paidOnStatements + sumOf(debt.credits.map(({ won }) => won)) : 0n;
    },
    /** Whether nothing is left to pay of an invoice, or of the one that bills a statement. */
    isSettled(id: string): boolean {
      const debt = debts.get(id) ?? bills.get(id)?.debt;
      return debt !== undefined && isSettled(debt);
    },
    /** Undefined for an invoice that asks for nothing. */
    ofInvoice: (id: string) => standings.get(id),

    /** The figures are the statement's as it now stands. */
    ofStatement(id: string, total: string | null, received = '0'): Standing | undefined {
      const { line, debt } = bills.get(id) ?? {};
      if (!line || !debt) return undefined;
      const { invoice } = debt;
      const isOpen = !isSettled(debt);
      const billed = { state: 'billed' as const, invoice: nameOfPaper(invoice) };
      // One that was carried over has no line, and its 기수령액 may have grown by later payments.
      if (line.total === undefined) {
        return {
          ...billed,
          isChanged: isOpen && invoice.total !== total,
          isReceiptChanged: isOpen && BigInt(received) > BigInt(invoice.received),
        };
      }
      return {
        ...billed,
        isChanged: line.total !== total,
        isReceiptChanged: isOpen && missesReceipt(invoice, line, received),
      };
    },

    /** The invoice that bills a statement, and what has become of it. */
    billOf(id: string) {
      const bill = bills.get(id);
      if (!bill) return undefined;
      const { line, debt } = bill;
      return {
        line,
        invoice: debt.invoice,
        fromElsewhere: debt.fromElsewhere,
        isSettled: isSettled(debt),
        unbilledPartOf: (total: string) => unbilledPartOf(debt, line, total),
      };
    },
  };
}

/** A deadline is missed from the day after it. */
export const isOverdue = (standing: Standing | undefined, today: string): boolean =>
  standing?.state === 'unpaid' && standing.deadline !== null && standing.deadline < today;

export function owedOn(standings: (Standing | undefined)[], today: string): Owed {
  const unpaid = standings.flatMap((standing) => (standing?.state === 'unpaid' ? standing : []));
  const overdue = unpaid.filter((standing) => isOverdue(standing, today));
  return {
    sum: String(sumOf(unpaid.map(({ owed }) => owed))),
    overdueCount: overdue.length,
    overdueSum: String(sumOf(overdue.map(({ owed }) => owed))),
  };
}
