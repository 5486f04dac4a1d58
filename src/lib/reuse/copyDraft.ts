import { copiedFrom } from '@/lib/checks/leftFromOriginal';
import type { FilledForm } from '@/lib/document/fillForm';
import { freshRecord } from '@/lib/document/newDraft';
import { withCopyTitle } from '@/lib/document/title';
import type { Draft } from '@/types/document';

import { agreedReductionsOf } from './agreedReductions';

export function copyDraft(original: FilledForm, id: string, now: Date): Draft {
  const { template, draft: source } = original;
  return withCopyTitle(template, {
    ...source,
    ...freshRecord(id, now),
    values: { ...source.values, ...agreedReductionsOf(original) },
    sourceDocumentId: source.id,
    copiedFrom: copiedFrom(original),
    offersRenewal: true,
    replacedDetails: undefined,
    signatures: undefined,
  });
}
