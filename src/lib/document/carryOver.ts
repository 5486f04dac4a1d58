import type { Draft } from '@/types/document';
import type { FieldDef, FormTemplate } from '@/types/template';

import { type FilledForm, readMeaning } from './fillForm';
import { type DraftSeed, newDraft } from './newDraft';
import { fieldMeaning, repeatingSection, singleFieldsOf } from './places';
import { withFollowingTitle } from './title';
import { ITEMS, maxRowsOf, rowCountOf, rowsOf, withRows } from './values';

/** Whether the other form can show the same grand total. */
export function canCarryOver({ template, draft, read }: FilledForm, target: FormTemplate): boolean {
  const discount = readMeaning({ template, read }, 'discount');
  const discounted = discount.text !== '' && discount.hundredths !== 0n;
  const rows = repeatingSection(target, ITEMS)?.repeat;
  return (
    template.hasLineItems &&
    target.hasLineItems &&
    rows !== undefined &&
    rowCountOf(draft.values, ITEMS) <= maxRowsOf(rows) &&
    target.id !== template.id &&
    (target.vatMode !== 'none' || draft.vatMode === 'none') &&
    (!discounted || fieldMeaning(target, 'discount') !== undefined)
  );
}

/** What two forms' fields must share to be the same thing. A paper's date and number are its own. */
function identityOf({ meaning, prefillFrom, showWhen }: FieldDef): string | undefined {
  if (meaning === 'documentDate' || meaning === 'documentNumber') return undefined;
  return meaning ?? (prefillFrom ? `issuer.${prefillFrom}` : showWhen && `switch.${showWhen}`);
}

export function carryOver(source: FilledForm, target: FormTemplate, seed: DraftSeed): Draft {
  const sourceValues = source.draft.values;
  const fresh = newDraft(target, seed);
  const values = withRows(fresh.values, ITEMS, rowsOf(sourceValues, ITEMS));

  for (const field of singleFieldsOf(target)) {
    const identity = identityOf(field);
    const twin = singleFieldsOf(source.template).find((other) => identity && identityOf(other) === identity);
    const value = twin && !field.derive ? sourceValues[twin.key] : undefined;
    // What was never filled leaves room for the profile. What the user cleared, a seal say, stays clear.
    if (value !== undefined) values[field.key] = value;
  }
  return withFollowingTitle(target, {
    ...fresh,
    values,
    vatMode: source.draft.vatMode,
    sourceDocumentId: source.draft.id,
  });
}
