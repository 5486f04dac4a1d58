/** Whole won in decimal digits, as it is stored. */
type Won = string;

/** The part of a statement's 입금액 that paid an earlier invoice. */
export type ReceiptShare = { invoiceId: string; won: Won };

/** A statement that an invoice asks to be paid. Only a line of its own keeps the figures as they were. */
export type BilledStatement = {
  id: string;
  total?: Won;
  /** The part of its 입금액 that this invoice deducts. */
  received?: Won;
  /** The rest of its 입금액. */
  paidEarlier?: ReceiptShare[];
};

/** What the books need of a 거래명세서 or a 청구서. */
export type BillingFigures = {
  /** `customerKeyOf` the name; empty where there is none. */
  customer: string;
  /** The paper's date, or else the day it was started: 2027-01-06. */
  date: string;
  createdAt: string;
  number: string;
  /** Made from another paper, as a copy is. */
  hasSource: boolean;
  total: Won;
  /** Null where the field is empty, which on a statement starts the running balance afresh. */
  owedBefore: Won | null;
  /** `owedBefore` is the books' own figure, taken from the offer, and not one that the user decided on. */
  followsBooks?: true;
  received: Won;
  /** 잔액 or 청구금액; null while it is in doubt. */
  due: Won | null;
  deadline: string | null;
  statements: BilledStatement[];
};

/** 입금 확인. `day` is when the money came, and `markedAt` when the user said so, of a paper that asked for `due`. */
export type Payment = {
  day: string;
  markedAt: string;
  due: Won | null;
  /** By statement: how much of its 입금액 was part of this payment. Zero where the user said that none was. */
  receipts?: Record<string, Won>;
};

export type BillingPaper = BillingFigures & { id: string; title: string; payment: Payment | null };

export type PaperName = Pick<BillingPaper, 'id' | 'title' | 'number'>;

export type InvoiceStanding =
  | { state: 'unpaid'; owed: Won; deadline: string | null }
  | { state: 'paid'; payment: Payment; isChanged: boolean }
  /** Paid in full by the 입금액 of later statements. */
  | { state: 'paidOnStatements' }
  /** All that was `left` of it is now asked for by a later invoice. */
  | { state: 'carried'; left: Won; into: PaperName; isSettled: boolean }
  | { state: 'copy' };

/** `isChanged`: the paper's amount is no longer the one that was paid, or billed. */
export type Standing =
  InvoiceStanding | { state: 'billed'; invoice: PaperName; isChanged: boolean; isReceiptChanged: boolean };

export type BillingFilter = 'unpaid' | 'overdue' | 'unbilled';

export type Owed = { sum: Won; overdueCount: number; overdueSum: Won };
