import { numberText } from '@/lib/document/newDraft';
import { fieldMeaning } from '@/lib/document/places';
import type { Repository } from '@/types/repository';
import type { FormTemplate } from '@/types/template';

import type { DraftKeeper } from './draftKeeper';

const LOOKALIKES = 20;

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
  const field = fieldMeaning(template, 'documentNumber');
  if (!field) return null;

  const isInUse = async (number: string) => {
    const found = await drafts.list({ text: `${number} ${template.name}`, limit: LOOKALIKES });
    const ofThisForm = found.filter(({ templateId }) => templateId === template.id);
    const papers = await Promise.all(ofThisForm.map(({ id }) => drafts.open(id).catch(() => null)));
    return papers.some((paper) => paper?.read(field.key).text === number);
  };

  try {
    for (;;) {
      const serial = await repository.takeNumber(template.id, now.getFullYear());
      if (!(await isInUse(numberText(now, serial)))) return serial;
    }
  } catch {
    return null;
  }
}
