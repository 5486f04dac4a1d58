import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { groupDigits } from '@/lib/money/digits';

import { wonIn } from './billingFigures';
import type { Ledger } from './ledger';

/** An invoice as a receipt must take it: the part that was paid through other papers is in its 기수령액. */
export function withKnownReceipts(invoice: FilledForm, ledger: Ledger): FilledForm {
  const { template, draft } = invoice;
  const field = fieldMeaning(template, 'received');
  const elsewhere = ledger.receivedElsewhere(draft.id);
  const { due = 0n } = invoice.pricing();
  // With nothing left to pay, the receipt can only be for the whole.
  if (!field || elsewhere <= 0n || elsewhere >= due) return invoice;
  const received = groupDigits(BigInt(wonIn(invoice, 'received') ?? 0) + elsewhere);
  return fillForm(template, { ...draft, values: { ...draft.values, [field.key]: received } });
}
