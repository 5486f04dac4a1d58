import type { Draft } from '@/types/document';

import { agreedReductionsOf } from './agreedReductions';
import type { FilledForm } from './fillForm';
import { freshRecord } from './newDraft';
import { COPY_MARK } from './title';

export function copyDraft(original: FilledForm, id: string, now: Date): Draft {
  const { template, draft: source } = original;
  return {
    ...source,
    ...freshRecord(id, now),
    title: (source.title.trim() ? source.title : template.name) + COPY_MARK,
    values: { ...source.values, ...agreedReductionsOf(original) },
    sourceDocumentId: source.id,
    offersRenewal: true,
    replacedDetails: undefined,
    signatures: undefined,
  };
}
