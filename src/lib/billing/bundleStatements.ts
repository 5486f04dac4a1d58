import { type FilledForm, fillForm, readMeaning } from '@/lib/document/fillForm';
import type { DraftSeed } from '@/lib/document/newDraft';
import { fieldMeaning } from '@/lib/document/places';
import { SETTLED, splitOf, writeSplit } from '@/lib/document/settled';
import { ITEMS, withRows } from '@/lib/document/values';
import { dottedDate } from '@/lib/fields/dateText';
import { groupDigits } from '@/lib/money/digits';
import { REDUCTIONS } from '@/lib/pricing/priceItems';
import { carryOver } from '@/lib/reuse/carryOver';
import { itemsInBrief } from '@/lib/reuse/paymentSlip';
import type { ReceiptShare } from '@/types/billing';
import type { Draft, Values } from '@/types/document';
import type { FormTemplate, Meaning } from '@/types/template';

import { BILLS, placeInBooks, wonIn, writeBilled } from './billingFigures';
import { byDate, sumOf } from './papers';
import { sumOfShares } from './receiptShares';

const dayOf = (statement: FilledForm) => readMeaning(statement, 'documentDate').day;

/** 12/3 복사용지 외 2건, No. 2026-041 */
function lineFor(statement: FilledForm, receipt: { received: string; paidEarlier: ReceiptShare[] }): Values {
  const split = splitOf(statement);
  if (!split) throw new Error('A statement with no total cannot be billed');
  const day = dayOf(statement);
  const number = readMeaning(statement, 'documentNumber').text;
  const items = itemsInBrief(statement) || statement.template.name;
  return {
    name: day ? `${day.getMonth() + 1}/${day.getDate()} ${items}` : items,
    spec: number && `No. ${number}`,
    date: day ? dottedDate(day) : '',
    [SETTLED]: writeSplit(split),
    [BILLS]: writeBilled({ id: statement.draft.id, total: String(split.total), ...receipt }),
  };
}

/**
 * One invoice with a line for each statement. Their 전잔금 is left out, since each holds the statements before
 * it. So is the part of each 입금액 that paid earlier invoices.
 */
export function bundleStatements(
  chosen: FilledForm[],
  paidEarlierOn: (statementId: string) => ReceiptShare[],
  invoice: FormTemplate,
  seed: DraftSeed,
): Draft {
  const statements = [...chosen].sort((a, b) => byDate(placeInBooks(a), placeInBooks(b)));
  const latest = statements.at(-1);
  if (!latest) throw new Error('There is no statement to bill');
  function receiptOf(each: FilledForm) {
    const paidEarlier = paidEarlierOn(each.draft.id);
    return { received: String(BigInt(wonIn(each, 'received') ?? 0) - sumOfShares(paidEarlier)), paidEarlier };
  }

  // The latest gives the customer's details and the terms, but nothing that was true of that delivery alone.
  const subjects = new Set(statements.map((each) => readMeaning(each, 'subject').text));
  const dropped: Meaning[] = [
    ...REDUCTIONS,
    'owedBefore',
    ...(subjects.size > 1 ? ['subject' as const] : []),
  ];
  const droppedKeys = dropped.map((meaning) => fieldMeaning(latest.template, meaning)?.key);
  const kept = Object.entries(latest.draft.values).filter(([key]) => !droppedKeys.includes(key));
  const source = fillForm(latest.template, { ...latest.draft, values: Object.fromEntries(kept) });
  const carried = carryOver(source, invoice, seed);

  const lines = statements.map((each) => lineFor(each, receiptOf(each)));
  const values = withRows(carried.values, ITEMS, lines);
  const received = sumOf(statements.map((each) => receiptOf(each).received));
  const receivedField = fieldMeaning(invoice, 'received');
  if (receivedField) values[receivedField.key] = received === 0n ? '' : groupDigits(received);
  const days = statements.flatMap((each) => dayOf(each) ?? []);
  const period = invoice.renewal?.period;
  const from = days[0];
  const to = days.at(-1);
  if (period?.to && from && to) {
    Object.assign(values, { [period.from]: dottedDate(from), [period.to]: dottedDate(to) });
  }

  return {
    ...carried,
    values,
    vatMode: statements.every(({ draft }) => draft.vatMode === 'none') ? 'none' : 'separate',
    // The lines alone say what is billed, so that deleting one frees its statement.
    sourceDocumentId: null,
  };
}
