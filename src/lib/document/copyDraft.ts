import { dottedDate } from '@/lib/fields/dateText';
import type { Draft, Values } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import type { FilledForm } from './fillForm';
import { freshRecord, numberValues } from './newDraft';
import { fieldMeaning } from './places';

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
