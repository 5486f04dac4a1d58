import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import type { BillingPaper, PaperName } from '@/types/billing';

import { placeInBooks } from './billingFigures';
import type { Ledger } from './ledger';
import { byDate, distinctPapers, nameOfPaper, STATEMENT } from './papers';

const labelOf = (form: FilledForm) =>
  `‘${form.draft.title.trim() || form.template.name}’ ${readMeaning(form, 'documentNumber').text}`.trim();

const SHOWN = 5;

/** One to a line, under a message. */
export function listOf(texts: string[]): string {
  const more = texts.length > SHOWN ? [`외 ${texts.length - SHOWN}건`] : [];
  return [...texts.slice(0, SHOWN), ...more].map((text) => `· ${text}`).join('\n');
}

/** Why these papers cannot be one invoice, if they cannot. */
export function refusalToBundle(forms: FilledForm[]): string | undefined {
  const faults: { message: string; isAtFault(form: FilledForm): boolean }[] = [
    {
      message: '거래명세서만 묶을 수 있습니다. 다음 서류의 선택을 풀어 주십시오.',
      isAtFault: (form) => form.template.id !== STATEMENT,
    },
    {
      message: '합계가 없는 거래명세서가 있습니다. 품목의 수량과 단가를 확인하거나 선택을 풀어 주십시오.',
      isAtFault: (form) => !form.pricing().totals,
    },
    {
      message: '입금액을 읽을 수 없는 거래명세서가 있습니다. 먼저 고쳐 주십시오.',
      isAtFault: (form) => Boolean(readMeaning(form, 'received').unreadable),
    },
    {
      message: '거래처가 비어 있는 거래명세서가 있습니다. 공급받는자 상호를 먼저 입력해 주십시오.',
      isAtFault: (form) => !placeInBooks(form).customer,
    },
  ];
  for (const { message, isAtFault } of faults) {
    const found = forms.filter(isAtFault);
    if (found.length > 0) return `${message}\n${listOf(found.map(labelOf))}`;
  }
  const customers = new Map(
    forms.map((form) => [placeInBooks(form).customer, readMeaning(form, 'partner.name').text]),
  );
  return customers.size > 1
    ? `거래처가 서로 다릅니다. 한 거래처의 거래명세서만 선택해 주십시오.\n${listOf([...customers.values()])}`
    : undefined;
}

/** A statement that would be asked for a second time. */
export type Rebilling = { statement: PaperName } & (
  { as: 'line' | 'arrears' | 'maybeTyped'; invoice: PaperName } | { as: 'copy' }
);

/** `statements` are all of the customer's. */
export function rebillingsAmong(ids: string[], statements: BillingPaper[], ledger: Ledger): Rebilling[] {
  const inOrder = [...statements].sort(byDate);
  const isChosen = ({ id }: BillingPaper) => ids.includes(id);
  const distinct = distinctPapers(inOrder.filter((each) => isChosen(each) || ledger.billOf(each.id)));

  /** The next invoice, if it took a 전잔금 that this statement ran into. */
  function carrierOf(at: number) {
    for (const later of inOrder.slice(at + 1)) {
      if (!BigInt(later.owedBefore ?? 0)) break;
      const bill = ledger.billOf(later.id);
      if (bill) return bill.fromElsewhere > 0n ? bill.invoice : undefined;
    }
    return undefined;
  }

  // An invoice that was typed by hand does not say which statements it is for.
  const statementIds = new Set(statements.map(({ id }) => id));
  const typedByHand = ledger.invoices
    .filter(
      (each) =>
        each.customer === inOrder[0]?.customer &&
        !each.statements.some(({ id, total }) => total || statementIds.has(id)),
    )
    .sort(byDate);
  const typedInvoiceFor = ({ date, total }: BillingPaper) =>
    typedByHand.find((invoice) => invoice.date >= date && BigInt(invoice.total) >= BigInt(total));

  return inOrder.flatMap((each, at): Rebilling | [] => {
    if (!isChosen(each)) return [];
    const statement = nameOfPaper(each);
    const billedIn = ledger.billOf(each.id)?.invoice;
    if (billedIn) return { statement, as: 'line', invoice: nameOfPaper(billedIn) };
    if (!distinct.includes(each)) return { statement, as: 'copy' };
    const carrier = carrierOf(at);
    if (carrier) return { statement, as: 'arrears', invoice: nameOfPaper(carrier) };
    const typed = typedInvoiceFor(each);
    return typed ? { statement, as: 'maybeTyped', invoice: nameOfPaper(typed) } : [];
  });
}
