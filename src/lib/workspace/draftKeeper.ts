import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { imageNamesIn, indexDocument, totalOf } from '@/lib/document/indexDocument';
import { fromStored, toStored } from '@/lib/document/storedDocument';
import { queryWordsOf } from '@/lib/search/foldForSearch';
import { findTemplate } from '@/templates/findTemplate';
import type { DocumentSummary } from '@/types/document';
import { StorageError } from '@/types/errors';
import type { DocumentQuery, Repository } from '@/types/repository';

export function templateFor(id: string) {
  const template = findTemplate(id);
  if (!template) throw new StorageError('unreadableDocument');
  return template;
}

/**
 * Stands between the screens and the repository, so that an edit that could not be written stays in memory,
 * is what every reader sees, and is written with the next one.
 */
export function createDraftKeeper(repository: Repository, onChange: () => void) {
  const unsaved = new Map<string, FilledForm>();
  const deleted = new Set<string>();

  async function write(form: FilledForm) {
    await repository.upsertDocument(toStored(form), indexDocument(form));
    if (unsaved.get(form.draft.id) === form) unsaved.delete(form.draft.id);
  }

  async function retry() {
    await Promise.allSettled([...unsaved.values()].map(write));
  }

  async function save(form: FilledForm) {
    if (deleted.has(form.draft.id)) return;
    const others = [...unsaved.values()].filter(({ draft }) => draft.id !== form.draft.id);
    unsaved.set(form.draft.id, form);
    const written = write(form);
    await Promise.allSettled([written, ...others.map(write)]);
    onChange();
    return written;
  }

  async function open(id: string): Promise<FilledForm | null> {
    const held = unsaved.get(id);
    if (held) return held;
    const stored = await repository.getDocument(id);
    return stored && fillForm(templateFor(stored.document.templateId), fromStored(stored));
  }

  async function list(query: DocumentQuery): Promise<DocumentSummary[]> {
    const stored = await repository.listDocuments({ ...query, limit: query.limit + unsaved.size });
    const rest = stored.filter(({ id }) => !unsaved.has(id)).slice(0, query.limit);
    if (query.after) return rest;
    const held = [...unsaved.values()]
      .filter((form) =>
        queryWordsOf(query.text).every((word) => indexDocument(form).searchText.includes(word)),
      )
      .map((form) => ({ ...form.draft, total: totalOf(form) }))
      .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
    return [...held, ...rest];
  }

  /** From now on a late save of these documents is dropped. If they survive after all, so do their edits. */
  async function discard(ids: string[], erase: () => Promise<void>) {
    const held = ids.flatMap((id) => unsaved.get(id) ?? []);
    const marked = ids.filter((id) => !deleted.has(id));
    for (const id of ids) {
      unsaved.delete(id);
      deleted.add(id);
    }
    try {
      await erase();
    } catch (error) {
      marked.forEach((id) => deleted.delete(id));
      held.forEach((form) => unsaved.set(form.draft.id, form));
      throw error;
    }
    // Deleting may have made the room that an earlier save lacked.
    await retry();
    onChange();
  }

  // Only a document that was opened or saved in this run can have a save still on its way.
  const seen = new Set<string>();

  return {
    save(form: FilledForm) {
      seen.add(form.draft.id);
      return save(form);
    },
    open(id: string) {
      seen.add(id);
      return open(id);
    },
    list,
    isUnsaved: (id: string) => unsaved.has(id),
    remove: (id: string) => discard([id], () => repository.deleteDocument(id)),
    wipe: () => discard([...seen], () => repository.wipe()),
    heldImageNames: () => [...unsaved.values()].flatMap(({ draft }) => imageNamesIn(draft.values)),
  };
}
