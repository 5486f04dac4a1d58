import type { Draft } from '@/types/document';

import type { FilledForm } from './fillForm';
import { freshRecord } from './newDraft';
import { COPY_MARK } from './title';

export const copyDraft = ({ template, draft: source }: FilledForm, id: string, now: Date): Draft => ({
  ...source,
  ...freshRecord(id, now),
  title: (source.title.trim() ? source.title : template.name) + COPY_MARK,
  sourceDocumentId: source.id,
  offersRenewal: true,
  replacedDetails: undefined,
});
