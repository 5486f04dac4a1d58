import type { Serial } from '@/lib/document/newDraft';
import { fieldMeaning } from '@/lib/document/places';
import { hasFault } from '@/lib/errors';
import type { Replaced, Repository } from '@/types/repository';
import type { FormTemplate } from '@/types/template';

import type { DraftKeeper } from './draftKeeper';

/** The form's next number this year, after any that the user has typed into a paper by hand. */
export async function takeNextNumber(
  repository: Repository,
  drafts: DraftKeeper,
  template: FormTemplate,
  now: Date,
  replaced?: Replaced,
): Promise<Serial> {
  if (!fieldMeaning(template, 'documentNumber')) return null;

  try {
    return await repository.takeNumber(template.id, now.getFullYear(), drafts.unsavedDocuments(), replaced);
  } catch (error) {
    if (hasFault(error, 'diskFull')) return 'diskFull';
    throw error;
  }
}
