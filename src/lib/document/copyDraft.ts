import { dottedDate } from '@/lib/fields/dateText';
import type { Draft, Values } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import type { FilledForm } from './fillForm';
import { freshRecord, numberValues } from './newDraft';
import { fieldMeaning, repeatingSection } from './places';
import { cellKey, typedAt, withRows } from './values';

export const copyDraft = ({ template, draft: source }: FilledForm, id: string, now: Date): Draft => ({
  ...source,
  ...freshRecord(id, now),
  title: `${source.title.trim() ? source.title : template.name} 사본`,
  titleTyped: true,
  sourceDocumentId: source.id,
  offersRenewal: true,
});

/** Today's date and a new number, for a copy that is to be a paper of its own. */
export function renewalValues(template: FormTemplate, now: Date, serial: number | null): Values {
  const date = fieldMeaning(template, 'documentDate');
  return { ...(date && { [date.key]: dottedDate(now) }), ...numberValues(template, now, serial) };
}

/** A copy's values with last period's plans as the first draft of this period's results. Null with no plans. */
export function plansAsResults(form: FilledForm): Values | null {
  const results = form.template.sections.find(({ repeat }) => repeat?.followsOn);
  const { key, followsOn } = results?.repeat ?? {};
  const plans = followsOn && repeatingSection(form.template, followsOn);
  if (!results || !key || !plans || form.usedRows(plans).length === 0) return null;

  const rows = form
    .usedRows(plans)
    .map((row) =>
      Object.fromEntries(
        results.fields.map((field) => [
          field.key,
          typedAt(form.draft.values, cellKey(followsOn, row, field.key)),
        ]),
      ),
    );
  return withRows(withRows(form.draft.values, key, rows), followsOn, [{}]);
}
