import type { FilledForm } from '@/lib/document/fillForm';
import { imageNamesHeldBy } from '@/lib/document/imageNames';
import { indexDocument } from '@/lib/document/indexDocument';
import { toStored } from '@/lib/document/storedDocument';
import { hasFault } from '@/lib/errors';
import type { ExportRecord, IndexedDocument } from '@/types/document';
import type { Repository } from '@/types/repository';

import { formOf } from './formOf';

/** `writeOthers` retries whatever else is waiting to be written. */
type Hooks = { writeOthers(): Promise<void>; onChange(): void };

/** `form` is null for a document that is gone. */
type EditListener = (id: string, form: FilledForm | null) => void;

export type DraftKeeper = ReturnType<typeof createDraftKeeper>;

/**
 * Stands between the screens and the repository, so that an edit that could not be written stays in memory,
 * is what every reader sees, and is written with the next one. Apart from `hold`, calls must not overlap.
 */
export function createDraftKeeper(repository: Repository, { writeOthers, onChange }: Hooks) {
  const unsaved = new Map<string, FilledForm>();
  // Only a document that was opened or saved in this run can have a save still on its way.
  const seen = new Set<string>();
  const deleted = new Set<string>();
  // The editor and the preview hand one document back and forth, which then need not be read again.
  let lastUsed: FilledForm | null = null;
  const editListeners: EditListener[] = [];

  function hold(form: FilledForm) {
    seen.add(form.draft.id);
    if (!deleted.has(form.draft.id)) unsaved.set(form.draft.id, form);
    for (const listener of editListeners) listener(form.draft.id, form);
  }

  async function writeHeld(id: string) {
    const form = unsaved.get(id);
    if (!form) return;
    await repository.upsertDocument(toStored(form), indexDocument(form));
    lastUsed = form;
    if (unsaved.get(id) === form) unsaved.delete(id);
  }

  async function retryAndAnnounce(except?: string) {
    await Promise.allSettled(
      [...unsaved.keys()]
        .filter((id) => id !== except)
        .map(writeHeld)
        .concat(writeOthers()),
    );
    onChange();
  }

  async function open(id: string): Promise<FilledForm | null> {
    seen.add(id);
    if (!unsaved.has(id) && lastUsed?.draft.id !== id) {
      const stored = await repository.getDocument(id);
      lastUsed = stored && formOf(stored);
    }
    return unsaved.get(id) ?? lastUsed;
  }

  const unsavedDocuments = (): IndexedDocument[] =>
    [...unsaved.values()].map((form) => ({ document: form.draft, index: indexDocument(form) }));

  /** From now on a late save of these documents is dropped. */
  async function forget(ids: string[]) {
    lastUsed = null;
    for (const id of ids) {
      unsaved.delete(id);
      deleted.add(id);
      for (const listener of editListeners) listener(id, null);
    }
    // Deleting may have made the room that an earlier save lacked.
    await retryAndAnnounce();
  }

  return {
    hold,
    /** Called at once, whether or not the edit can be written. */
    onEdit: (listener: EditListener) => void editListeners.push(listener),
    /** Writes a held document, and any other that is still waiting. Rejects only for this one. */
    write: (id: string) => writeHeld(id).finally(() => retryAndAnnounce(id)),
    writeWaiting: () => retryAndAnnounce(),
    open,
    /** For a paper that another only borrows from, whose lasting damage must not block that other for good. */
    openIfReadable: (id: string) =>
      open(id).catch((error) => {
        if (hasFault(error, 'unreadableDocument', 'damaged')) return null;
        throw error;
      }),
    /** For the repository's lists, which lay them over what is stored. */
    unsavedDocuments,
    isUnsaved: (id: string) => unsaved.has(id),
    heldDrafts: () => [...unsaved.values()].map(({ draft }) => draft),
    heldImageNames: () => [...unsaved.values()].flatMap(({ draft }) => imageNamesHeldBy(draft)),
    remove: (...ids: string[]) => repository.deleteDocument(...ids).then(() => forget(ids)),
    /** After a wipe. */
    forgetAll: () => forget([...seen]),

    async recordExport(record: ExportRecord) {
      await writeHeld(record.documentId);
      await repository.recordExport(record);
      lastUsed = null;
      onChange();
    },
  };
}
