import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import type { Replaced, Repository } from '@/types/repository';

import type { DraftKeeper } from './draftKeeper';

/** A draft that was only looked at gives way to the next paper of its form, unless a screen still has it. */
export function createUntouchedDrafts(repository: Repository, drafts: DraftKeeper) {
  const screens = new Set<{ id: string }>();
  return {
    async find(templateId: string): Promise<Replaced | undefined> {
      const query = {
        text: '',
        templateId,
        status: 'draft',
        untouched: true,
        limit: screens.size + 1,
      } as const;
      const found = await repository.listDocuments(query, drafts.unsavedDocuments());
      return found.find(({ id }) => ![...screens].some((screen) => screen.id === id));
    },

    /** Keeps the draft from being replaced until the returned function is called. */
    keepOpen(id: string): () => void {
      const screen = { id };
      screens.add(screen);
      return () => void screens.delete(screen);
    },
  };
}

/** The same paper, which no later one will replace. Its time of change stays. */
export const asUsed = (form: FilledForm): FilledForm =>
  form.draft.untouched ? fillForm(form.template, { ...form.draft, untouched: undefined }) : form;
