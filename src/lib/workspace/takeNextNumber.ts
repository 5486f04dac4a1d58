import { fieldMeaning } from '@/lib/document/places';
import { StorageError } from '@/lib/errors';
import type { Replaced, Repository } from '@/types/repository';
import type { FormTemplate } from '@/types/template';

import type { DraftKeeper } from './draftKeeper';

/**
 * The form's next number this year, after any that the user has typed into a paper by hand. Null for a form
 * without one, and on a full disk, where the paper still opens with its number left to the user.
 */
export async function takeNextNumber(
  repository: Repository,
  drafts: DraftKeeper,
  template: FormTemplate,
  now: Date,
  replaced?: Replaced,
): Promise<number | null> {
  if (!fieldMeaning(template, 'documentNumber')) return null;

  try {
    return await repository.takeNumber(template.id, now.getFullYear(), drafts.unsavedDocuments(), replaced);
  } catch (error) {
    if (error instanceof StorageError && error.fault === 'diskFull') return null;
    throw error;
  }
}
