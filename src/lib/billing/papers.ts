import { foldForSearch } from '@/lib/search/foldForSearch';
import type { BillingFigures, BillingPaper, PaperName } from '@/types/billing';

export const STATEMENT = 'transaction-statement';
export const INVOICE = 'invoice';
/** The forms that say that money has come. */
export const RECEIPTS = ['payment-slip', 'simple-receipt'];

const COMPANY_MARKS = /\([주유]\)|㈜|주식회사|유한회사/g;

/** (주)가나상사 and 가나 상사 are one customer. */
export const customerKeyOf = (name: string) => foldForSearch(name).replace(COMPANY_MARKS, '');

type Dated = Pick<BillingFigures, 'date' | 'createdAt'>;

const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

export const byDate = (a: Dated, b: Dated) => compare(a.date, b.date) || compare(a.createdAt, b.createdAt);

export const nameOfPaper = ({ id, title, number }: PaperName): PaperName => ({ id, title, number });

/** Oldest first, without the copies that still say what their original says: those are not a second deal. */
export function distinctPapers(papers: BillingPaper[]): BillingPaper[] {
  const seen = new Set<string>();
  return [...papers].sort(byDate).filter(({ customer, date, number, due, hasSource }) => {
    const face = `${date} ${due} ${number}\n${customer}`;
    const isCopy = hasSource && seen.has(face);
    seen.add(face);
    return !isCopy;
  });
}

export const sumOf = (amounts: (bigint | string)[]) =>
  amounts.reduce((sum: bigint, won) => sum + BigInt(won), 0n);

export const least = (a: bigint, b: bigint) => (a < b ? a : b);
export const most = (a: bigint, b: bigint) => (a > b ? a : b);
