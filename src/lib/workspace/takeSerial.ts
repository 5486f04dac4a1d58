import { numberText } from '@/lib/document/newDraft';
import { fieldMeaning } from '@/lib/document/places';
import type { Repository } from '@/types/repository';
import type { FormTemplate } from '@/types/template';

import type { DraftKeeper } from './draftKeeper';

/**
 * The form's next number this year, passing over any that the user has typed into a paper by hand. Null for
 * a form without one, and on a full disk, where the paper is still written with its number left to the user.
 */
export async function takeSerial(
  repository: Repository,
  drafts: DraftKeeper,
  template: FormTemplate,
  now: Date,
): Promise<number | null> {
  if (!fieldMeaning(template, 'documentNumber')) return null;

  try {
    for (;;) {
      const serial = await repository.takeNumber(template.id, now.getFullYear());
      if (!(await drafts.findNumbered(template, numberText(now, serial)))) return serial;
    }
  } catch {
    return null;
  }
}
