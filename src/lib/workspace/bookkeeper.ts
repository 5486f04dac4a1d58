import { balanceOfferFor } from '@/lib/billing/balanceOffer';
import { placeInBooks } from '@/lib/billing/billingFigures';
import { bundleStatements } from '@/lib/billing/bundleStatements';
import { type Rebilling, rebillingsAmong, refusalToBundle } from '@/lib/billing/checkBundle';
import { isOverdue, owedOn } from '@/lib/billing/ledger';
import { customerKeyOf, distinctPapers, INVOICE, STATEMENT } from '@/lib/billing/papers';
import { type ReceiptDoubt, receiptsOf } from '@/lib/billing/receiptDoubts';
import { sumOfShares } from '@/lib/billing/receiptShares';
import type { FilledForm } from '@/lib/document/fillForm';
import type { DraftSeed } from '@/lib/document/newDraft';
import { repeatingSection } from '@/lib/document/places';
import { ITEMS, maxRowsOf } from '@/lib/document/values';
import { isoDate } from '@/lib/fields/dateText';
import type { BillingFilter, Owed, Payment } from '@/types/billing';
import type { Draft, DocumentSummary } from '@/types/document';
import type { DocumentFilter, DocumentQuery, Repository, StatusFilter, Tally } from '@/types/repository';

import type { DraftKeeper } from './draftKeeper';
import { templateFor } from './formOf';
import { createLedgerCache } from './ledgerCache';

/** The repository's statuses, and those that only the ledger can tell. */
export type ListStatus = StatusFilter | BillingFilter;
export type ListFilter = Omit<DocumentFilter, 'status' | 'among' | 'customers'> & {
  status?: ListStatus;
  /** Stands for every spelling of the name, as it does in the books. */
  customer?: string;
};
export type ListQuery = ListFilter & Pick<DocumentQuery, 'limit' | 'after'>;

type BundleCheck = { refusal: string } | { rebillings: Rebilling[]; doubts: ReceiptDoubt[] };

type Parts = {
  repository: Repository;
  drafts: DraftKeeper;
  existing(id: string): Promise<FilledForm>;
  now(): Date;
  onChange(): void;
};

const isBilling = (status?: ListStatus): status is BillingFilter =>
  status === 'unpaid' || status === 'overdue' || status === 'unbilled';

/** What is billed and what is owed, across documents. Calls must not overlap. */
export function createBookkeeper({ repository, drafts, existing, now, onChange }: Parts) {
  const papersOf = (templateId: string, customer?: string) =>
    repository.listBillingPapers({ templateId, customer }, drafts.unsavedDocuments());
  const {
    read: readLedger,
    noteChange,
    forget,
  } = createLedgerCache((customer) => papersOf(INVOICE, customer));
  drafts.onEdit(noteChange);
  const statementsOf = (form: FilledForm) => papersOf(STATEMENT, placeInBooks(form).customer);

  async function idsWith(status: BillingFilter): Promise<string[]> {
    const { invoices, ofInvoice, billOf } = await readLedger();
    const today = isoDate(now());
    const found =
      status === 'unbilled'
        ? distinctPapers(await papersOf(STATEMENT)).filter(({ id, total }) => total !== '0' && !billOf(id))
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

  async function setPayment(id: string, payment: Payment | null) {
    const form = await existing(id);
    // The mark needs a row to be written on.
    if (drafts.isUnsaved(id)) await drafts.write(id);
    await repository.setPayment(id, payment);
    noteChange(id, form);
    onChange();
  }

  /** The 입금액 of these statements, by id. */
  async function receiptsOn(among: string[]) {
    const query = { templateId: STATEMENT, among };
    const papers =
      among.length > 0 ? await repository.listBillingPapers(query, drafts.unsavedDocuments()) : [];
    return new Map(papers.map(({ id, received }) => [id, received]));
  }

  /** Undefined for an invoice that bills no statement, whose payment changes no 전잔금. */
  async function receiptsAround(invoiceId: string) {
    const ledger = await readLedger();
    const invoice = ledger.invoices.find(({ id }) => id === invoiceId);
    if (!invoice?.statements.length) return undefined;
    return receiptsOf(await papersOf(STATEMENT, invoice.customer), ledger);
  }

  async function openAll(ids: string[]) {
    const forms: FilledForm[] = [];
    for (const id of ids) forms.push(await existing(id));
    return forms;
  }

  return {
    forget,
    setPayment,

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

    paymentDoubts: async (id: string) => (await receiptsAround(id))?.doubtsOnPaying(id) ?? [],

    /**
     * `paidOn` are those statements of `paymentDoubts` whose 입금액 was part of the payment. Another day for a
     * payment that is already marked leaves the rest of the mark alone.
     */
    async markPaid(id: string, day: Date, paidOn?: string[]) {
      const invoice = (await readLedger()).invoices.find((each) => each.id === id);
      const mark = invoice?.payment ?? {
        markedAt: now().toISOString(),
        receipts: paidOn && (await receiptsAround(id))?.answersOnPaying(id, paidOn),
      };
      await setPayment(id, { ...mark, day: isoDate(day), due: invoice?.due ?? null });
    },

    async balanceOffer(form: FilledForm) {
      if (!placeInBooks(form).customer) return null;
      return balanceOfferFor(form, await statementsOf(form), await readLedger());
    },

    /** For a paper that is about to be carried over to an invoice. */
    async rebillingsOf(id: string): Promise<Rebilling[]> {
      const form = await existing(id);
      if (form.template.id !== STATEMENT) return [];
      return rebillingsAmong([id], await statementsOf(form), await readLedger());
    },

    async checkBundle(ids: string[]): Promise<BundleCheck> {
      const { repeat } = repeatingSection(templateFor(INVOICE), ITEMS) ?? {};
      const room = repeat ? maxRowsOf(repeat) : 0;
      if (ids.length > room)
        return { refusal: `청구서 한 장에는 거래명세서를 ${room}건까지 묶을 수 있습니다.` };
      const forms = await openAll(ids);
      const refusal = refusalToBundle(forms);
      if (refusal || !forms[0]) return { refusal: refusal ?? '거래명세서를 선택해 주십시오.' };

      const statements = await statementsOf(forms[0]);
      const ledger = await readLedger();
      return {
        rebillings: rebillingsAmong(ids, statements, ledger),
        doubts: receiptsOf(statements, ledger).doubtsAmong(ids),
      };
    },

    /**
     * For statements that `checkBundle` does not refuse. An 입금액 that paid an earlier invoice is not deducted:
     * the user names the doubtful ones in `paidEarlier`, and `leftOut` is the sum of all.
     */
    async bundle(
      ids: string[],
      paidEarlier: string[],
      seed: DraftSeed,
    ): Promise<{ draft: Draft; leftOut: bigint }> {
      const forms = await openAll(ids);
      const statements = forms[0] ? await statementsOf(forms[0]) : [];
      const sharesOn = receiptsOf(statements, await readLedger()).sharesOnBilling(paidEarlier);
      return {
        draft: bundleStatements(forms, sharesOn, templateFor(INVOICE), seed),
        leftOut: sumOfShares(ids.flatMap(sharesOn)),
      };
    },
  };
}
