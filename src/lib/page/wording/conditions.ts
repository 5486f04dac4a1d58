import type { FilledForm } from '@/lib/document/fillForm';
import { repeatingSection } from '@/lib/document/places';
import type { Condition, Sentence } from '@/types/template';

import type { Scope } from './slots';

function isFilled(form: FilledForm, reference: string, scope?: Scope): boolean {
  // A paper without VAT has none to mention, although a figure that it must print is 0.
  if (reference === 'totals.vat' && form.draft.vatMode === 'none') return false;
  const table = repeatingSection(form.template, reference);
  if (table) return form.usedRows(table).length > 0;
  return form.lookUp(reference, scope).some(({ text }) => text !== '');
}

export function meetsCondition(
  form: FilledForm,
  { printWhen, printUnless }: Condition,
  scope?: Scope,
): boolean {
  const isAnyFilled = (references: string[]) => references.some((name) => isFilled(form, name, scope));
  if (printUnless && isAnyFilled(printUnless)) return false;
  return !printWhen || isAnyFilled(printWhen);
}

/** Each wording that a sentence can take, with its condition. */
export const casesOf = (sentence: Sentence): (Condition & { text: string })[] =>
  [sentence].flat().map((each) => (typeof each === 'string' ? { text: each } : each));

/** The first wording that applies, with its slots still to be filled. */
export function chooseWording(form: FilledForm, sentence: Sentence, scope?: Scope): string {
  if (typeof sentence === 'string') return sentence;
  return casesOf(sentence).find((each) => meetsCondition(form, each, scope))?.text ?? '';
}
