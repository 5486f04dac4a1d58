import { startFrom } from '@/lib/reuse/startFrom';
import type { Draft, IssuerProfile } from '@/types/document';
import type { Repository } from '@/types/repository';
import type { FormTemplate } from '@/types/template';

import type { DraftKeeper } from './draftKeeper';

/** Enough to get past those that were opened and never written in. */
const LOOKED_AT = 5;

/** A new draft, with what its form takes from the latest written paper of its `startsFrom` form. */
export async function withEarlierPaper(
  { repository, drafts, profile }: { repository: Repository; drafts: DraftKeeper; profile: IssuerProfile },
  template: FormTemplate,
  draft: Draft,
): Promise<Draft> {
  if (!template.startsFrom) return draft;
  const query = { text: '', templateId: template.startsFrom.form, limit: LOOKED_AT };
  for (const { id } of await repository.listDocuments(query, drafts.unsavedDocuments())) {
    const earlier = await drafts.openIfReadable(id);
    if (earlier && earlier.draft.updatedAt !== earlier.draft.createdAt)
      return startFrom(template, draft, earlier, profile);
  }
  return draft;
}
