import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { ITEMS, rowsOf, typedAt } from '@/lib/document/values';
import { isoDate } from '@/lib/fields/dateText';
import type { BilledStatement, BillingFigures } from '@/types/billing';
import type { Draft, Values } from '@/types/document';
import type { Meaning } from '@/types/template';

import { customerKeyOf, INVOICE, STATEMENT } from './papers';

/**
 * The unseen cell of an invoice's line: its statement's total, the 입금액 deducted here, the statement's id, and
 * `won:id` for each earlier invoice that the rest of the 입금액 paid.
 */
export const BILLS = 'bills';

/** The unseen value that holds the balance which the user took from the offer. */
export const OFFERED_BALANCE = 'offeredBalance';

export const writeBilled = ({ id, total, received, paidEarlier }: Required<BilledStatement>) =>
  [total, received, id, ...paidEarlier.map(({ won, invoiceId }) => `${won}:${invoiceId}`)].join(' ');

export const billedLinesIn = (values: Values): Required<BilledStatement>[] =>
  rowsOf(values, ITEMS).flatMap((cells) => {
    const text = typedAt(cells, BILLS);
    const [, total, received, id] = /^(-?\d+) (-?\d+) (\S+)/.exec(text) ?? [];
    const shares = [...text.matchAll(/ (\d+):(\S+)/g)];
    const paidEarlier = shares.map(([, won = '0', invoiceId = '']) => ({ invoiceId, won }));
    return total && received && id ? { id, total, received, paidEarlier } : [];
  });

/** Those with a line, and the paper that it was carried over from, which counts only if that is a statement. */
function statementsOn({ values, sourceDocumentId }: Draft): BilledStatement[] {
  const lines = billedLinesIn(values);
  return sourceDocumentId ? [...lines, { id: sourceDocumentId }] : lines;
}

export function wonIn(form: FilledForm, meaning: Meaning): string | null {
  const { hundredths } = readMeaning(form, meaning);
  return hundredths === undefined ? null : String(hundredths / 100n);
}

/** Where a paper stands among its customer's others, whether it has figures yet or not. */
export const placeInBooks = (form: FilledForm) => ({
  customer: customerKeyOf(readMeaning(form, 'partner.name').text),
  date: isoDate(readMeaning(form, 'documentDate').day ?? new Date(form.draft.createdAt)),
  createdAt: form.draft.createdAt,
});

/** Null for any other form, and for a paper with no amount typed. */
export function billingFiguresOf(form: FilledForm): BillingFigures | null {
  const { template, draft } = form;
  if (template.id !== STATEMENT && template.id !== INVOICE) return null;
  const { state, due, totals } = form.pricing();
  if (state === 'empty' && due === undefined) return null;
  const deadline = form.read('dueDate').day;
  const owedBefore = wonIn(form, 'owedBefore');
  return {
    ...placeInBooks(form),
    number: readMeaning(form, 'documentNumber').text,
    hasSource: draft.sourceDocumentId !== null,
    total: String(totals?.total ?? 0n),
    owedBefore,
    ...(owedBefore === typedAt(draft.values, OFFERED_BALANCE) && { followsBooks: true }),
    received: wonIn(form, 'received') ?? '0',
    due: due?.toString() ?? null,
    deadline: deadline ? isoDate(deadline) : null,
    statements: template.id === INVOICE ? statementsOn(draft) : [],
  };
}
