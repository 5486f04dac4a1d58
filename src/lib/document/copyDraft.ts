import type { Draft } from '@/types/document';

import { agreedReductionsOf } from './agreedReductions';
import type { FilledForm } from './fillForm';
import { freshRecord } from './newDraft';
import { withCopyTitle } from './title';

export function copyDraft(original: FilledForm, id: string, now: Date): Draft {
  const { template, draft: source } = original;
  return withCopyTitle(template, {
    ...source,
    ...freshRecord(id, now),
    values: { ...source.values, ...agreedReductionsOf(original) },
    sourceDocumentId: source.id,
    offersRenewal: true,
    replacedDetails: undefined,
    signatures: undefined,
  });
}
