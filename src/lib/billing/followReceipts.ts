import type { FilledForm } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { groupDigits } from '@/lib/money/digits';
import type { Values } from '@/types/document';

import { billedLinesIn, wonIn } from './billingFigures';
import { INVOICE, sumOf } from './papers';

const receivedOnLines = (values: Values) => sumOf(billedLinesIn(values).map(({ received }) => received));

/**
 * `values` are the form's after a change of rows. What was paid on a statement leaves 기수령액 with its line, or
 * the invoice that bills it next would deduct it a second time.
 */
export function followReceipts(form: FilledForm, values: Values): Values {
  const field = form.template.id === INVOICE && fieldMeaning(form.template, 'received');
  if (!field || form.read(field.key).unreadable) return values;
  const before = receivedOnLines(form.draft.values);
  const after = receivedOnLines(values);
  const typed = BigInt(wonIn(form, 'received') ?? 0);
  // A lower figure is the user's own, and no longer says which lines it holds.
  if (before === after || typed < before) return values;
  const won = typed - before + after;
  return { ...values, [field.key]: won === 0n ? '' : groupDigits(won) };
}
