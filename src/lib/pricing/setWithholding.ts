import type { FilledForm } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { typedAt } from '@/lib/document/values';
import type { Draft } from '@/types/document';

const MODE_BEFORE = 'vatModeBeforeWithholding';

/** Withholding is for a paper without VAT, so its tick takes the VAT off, and gives it back when it is undone. */
export function setWithholding(
  { template, draft }: FilledForm,
  on: boolean,
): Pick<Draft, 'values' | 'vatMode'> {
  const tick = fieldMeaning(template, 'withholds');
  const rate = fieldMeaning(template, 'withholdingRate');
  if (!tick || !rate) return draft;
  const values = { ...draft.values, [tick.key]: on, [MODE_BEFORE]: on ? draft.vatMode : null };
  // A paper from before the form had a rate has none stored.
  if (on)
    return {
      vatMode: 'none',
      values: { ...values, [rate.key]: typedAt(values, rate.key) || (rate.initial ?? '') },
    };
  const before = typedAt(draft.values, MODE_BEFORE);
  const restores = draft.vatMode === 'none' && (before === 'separate' || before === 'included');
  return { values, vatMode: restores ? before : draft.vatMode };
}
