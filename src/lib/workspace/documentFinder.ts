import { isOverdue, type Ledger, owedOn } from '@/lib/billing/ledger';
import { customerKeyOf, INVOICE, STATEMENT } from '@/lib/billing/papers';
import { unbilledAmong } from '@/lib/billing/unbilled';
import { isoDate } from '@/lib/fields/dateText';
import type { BillingFilter, BillingPaper, Owed } from '@/types/billing';
import type { DocumentSummary } from '@/types/document';
import type { DocumentFilter, DocumentQuery, Repository, StatusFilter, Tally } from '@/types/repository';

import type { DraftKeeper } from './draftKeeper';

/** The repository's statuses, and those that only the ledger can tell. */
export type ListStatus = StatusFilter | BillingFilter;
export type ListFilter = Omit<DocumentFilter, 'status' | 'among' | 'customers'> & {
  status?: ListStatus;
  /** Stands for every spelling of the name, as it does in the books. */
  customer?: string;
};
export type ListQuery = ListFilter & Pick<DocumentQuery, 'limit' | 'after'>;

type Parts = {
  repository: Repository;
  drafts: DraftKeeper;
  readLedger(): Promise<Ledger>;
  now(): Date;
};

const isBilling = (status?: ListStatus): status is BillingFilter =>
  status === 'unpaid' || status === 'overdue' || status === 'unbilled';

/** What 내 서류 lists and adds up: the stored rows, with where each stands in the books. Calls must not overlap. */
export function createDocumentFinder({ repository, drafts, readLedger, now }: Parts) {
  const readStatements = (among?: string[]): Promise<BillingPaper[]> =>
    repository.listBillingPapers({ templateId: STATEMENT, among }, drafts.unsavedDocuments());

  async function idsWith(status: BillingFilter): Promise<string[]> {
    const ledger = await readLedger();
    const { invoices, ofInvoice } = ledger;
    const today = isoDate(now());
    const found =
      status === 'unbilled'
        ? unbilledAmong(await readStatements(), ledger)
        : invoices.filter(({ id }) =>
            status === 'overdue' ? isOverdue(ofInvoice(id), today) : ofInvoice(id)?.state === 'unpaid',
          );
    return found.map(({ id }) => id);
  }

  const storedChoices = () => repository.listFilterChoices(drafts.unsavedDocuments());

  async function spellingsOf(customer: string): Promise<string[]> {
    const key = customerKeyOf(customer);
    return (await storedChoices()).customers.filter((name) => customerKeyOf(name) === key);
  }

  async function stored({ status, customer, ...others }: ListFilter): Promise<DocumentFilter> {
    const filter = customer === undefined ? others : { ...others, customers: await spellingsOf(customer) };
    return isBilling(status) ? { ...filter, among: await idsWith(status) } : { ...filter, status };
  }

  async function owedUnder(filter: DocumentFilter): Promise<Owed> {
    const { text, among: given, templateId = INVOICE, ...others } = filter;
    const among = given ?? (await idsWith('unpaid'));
    // Thousands of rows are not fetched only to learn that all of them match.
    const takesAll =
      !text && templateId === INVOICE && Object.values(others).every((each) => each === undefined);
    const query = { ...filter, among, limit: among.length };
    const rows = takesAll ? undefined : await repository.listDocuments(query, drafts.unsavedDocuments());
    const { ofInvoice } = await readLedger();
    return owedOn((rows?.map(({ id }) => id) ?? among).map(ofInvoice), isoDate(now()));
  }

  /** The 입금액 of these statements, by id. */
  async function receiptsOn(among: string[]) {
    const papers = among.length > 0 ? await readStatements(among) : [];
    return new Map(papers.map(({ id, received }) => [id, received]));
  }

  return {
    /** Each customer once, in the spelling that was used last. */
    async listFilterChoices() {
      const { templateIds, customers } = await storedChoices();
      const byKey = new Map<string, string>();
      for (const name of customers) {
        const key = customerKeyOf(name);
        if (!byKey.has(key)) byKey.set(key, name);
      }
      return { templateIds, customers: [...byKey.values()] };
    },

    async list({ limit, after, ...filter }: ListQuery): Promise<DocumentSummary[]> {
      const query = { ...(await stored(filter)), limit, after };
      const rows = await repository.listDocuments(query, drafts.unsavedDocuments());
      if (!rows.some(({ templateId }) => templateId === INVOICE || templateId === STATEMENT)) return rows;
      const { ofInvoice, ofStatement, billOf } = await readLedger();
      const receipts = await receiptsOn(rows.flatMap(({ id }) => (billOf(id) ? id : [])));
      return rows.map((row) => {
        const standing =
          row.templateId === STATEMENT
            ? ofStatement(row.id, row.total, receipts.get(row.id))
            : ofInvoice(row.id);
        return standing ? { ...row, standing } : row;
      });
    },

    /** With what is owed, where the filter is about invoices or one customer. */
    async tally(filter: ListFilter): Promise<Tally & { owed?: Owed }> {
      const { status, templateId, customer } = filter;
      const query = await stored(status === 'unbilled' ? { templateId: STATEMENT, ...filter } : filter);
      const tally = await repository.tallyDocuments(query, drafts.unsavedDocuments());
      const asksOwed = isBilling(status) ? status !== 'unbilled' : templateId === INVOICE || customer;
      return asksOwed ? { ...tally, owed: await owedUnder(query) } : tally;
    },
  };
}
