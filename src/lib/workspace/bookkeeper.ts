import { balanceOfferFor } from '@/lib/billing/balanceOffer';
import { placeInBooks } from '@/lib/billing/billingFigures';
import { bundleStatements } from '@/lib/billing/bundleStatements';
import { type Rebilling, rebillingsAmong, refusalToBundle } from '@/lib/billing/checkBundle';
import { INVOICE, STATEMENT } from '@/lib/billing/papers';
import { type ReceiptDoubt, receiptsOf } from '@/lib/billing/receiptDoubts';
import { sumOfShares } from '@/lib/billing/receiptShares';
import type { FilledForm } from '@/lib/document/fillForm';
import type { DraftSeed } from '@/lib/document/newDraft';
import { repeatingSection } from '@/lib/document/places';
import { ITEMS, maxRowsOf } from '@/lib/document/values';
import { isoDate } from '@/lib/fields/dateText';
import type { Payment } from '@/types/billing';
import type { Draft } from '@/types/document';
import type { Repository } from '@/types/repository';

import type { DraftKeeper } from './draftKeeper';
import { templateFor } from './formOf';
import { createLedgerCache } from './ledgerCache';

type BundleCheck = { refusal: string } | { rebillings: Rebilling[]; doubts: ReceiptDoubt[] };

type Parts = {
  repository: Repository;
  drafts: DraftKeeper;
  existing(id: string): Promise<FilledForm>;
  now(): Date;
  onChange(): void;
};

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

  async function setPayment(id: string, payment: Payment | null) {
    const form = await existing(id);
    // The mark needs a row to be written on.
    if (drafts.isUnsaved(id)) await drafts.write(id);
    await repository.setPayment(id, payment);
    noteChange(id, form);
    onChange();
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
    readLedger,
    forget,
    setPayment,

    isSettled: async (id: string) => (await readLedger()).isSettled(id),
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
