import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { withFirstReleaseMeanings } from '@/lib/document/firstReleaseMeanings';
import { imageNamesHeldBy } from '@/lib/document/imageNames';
import { indexDocument, listedAmountOf } from '@/lib/document/indexDocument';
import { numberOf, type NumberTwin } from '@/lib/document/numberTwin';
import { fieldMeaning } from '@/lib/document/places';
import { fromStored, toStored } from '@/lib/document/storedDocument';
import { withCopyTitleUntyped } from '@/lib/document/title';
import { queryWordsOf } from '@/lib/search/foldForSearch';
import { findTemplate } from '@/templates/findTemplate';
import type { DocumentSummary, ExportRecord, StoredDocument } from '@/types/document';
import { StorageError } from '@/types/errors';
import type { DocumentQuery, Repository } from '@/types/repository';
import type { FormTemplate } from '@/types/template';

export function templateFor(id: string) {
  const template = findTemplate(id);
  if (!template) throw new StorageError('unreadableDocument');
  return template;
}

function formOf(stored: StoredDocument): FilledForm {
  const template = templateFor(stored.document.templateId);
  const draft = withCopyTitleUntyped(template, fromStored(stored));
  return fillForm(template, withFirstReleaseMeanings(template, draft));
}

type Position = NonNullable<DocumentQuery['after']>;

const isOlder = (a: Position, b: Position) =>
  a.updatedAt === b.updatedAt ? a.id < b.id : a.updatedAt < b.updatedAt;

/** `writeOthers` retries whatever else is waiting to be written. */
type Hooks = { writeOthers(): Promise<void>; onChange(): void };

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
  // An editor that was open during an export still has the status from before it.
  const exportedAt = new Map<string, string>();
  // The editor and the preview hand one document back and forth, which then need not be read again.
  let lastUsed: FilledForm | null = null;

  function hold(form: FilledForm) {
    seen.add(form.draft.id);
    if (!deleted.has(form.draft.id)) unsaved.set(form.draft.id, form);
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

  function summaryOf(form: FilledForm): DocumentSummary {
    const { id, templateId, title, updatedAt } = form.draft;
    const lastExportedAt = exportedAt.get(id) ?? form.draft.lastExportedAt;
    const status = lastExportedAt ? 'exported' : 'draft';
    return { id, templateId, title, status, updatedAt, lastExportedAt, total: listedAmountOf(form) };
  }

  async function list({ text, limit, after }: DocumentQuery): Promise<DocumentSummary[]> {
    const held = new Map(unsaved);
    const stored = await repository.listDocuments({ text, after, limit: limit + held.size });
    const matching = [...held.values()]
      .filter((form) => queryWordsOf(text).every((word) => indexDocument(form).searchText.includes(word)))
      .map(summaryOf)
      .filter((summary) => !after || isOlder(summary, after));
    return [...matching, ...stored.filter(({ id }) => !held.has(id))]
      .sort((a, b) => (isOlder(a, b) ? 1 : -1))
      .slice(0, limit);
  }

  async function findNumbered(
    template: FormTemplate,
    number: string,
    exceptId?: string,
  ): Promise<NumberTwin | null> {
    const key = fieldMeaning(template, 'documentNumber')?.key;
    if (!key || number === '') return null;
    const held = new Map(unsaved);
    const stored = await repository.listNumbered({
      templateId: template.id,
      key,
      number,
      limit: held.size + 2,
    });
    const found = [...held.values()]
      .filter((form) => form.template.id === template.id && numberOf(form) === number)
      .map(({ draft: { id, title } }) => ({ id, title }))
      .concat(stored.filter(({ id }) => !held.has(id)))
      .find(({ id }) => id !== exceptId);
    return found ? { number, title: found.title } : null;
  }

  /** From now on a late save of these documents is dropped. */
  async function forget(ids: string[]) {
    lastUsed = null;
    for (const id of ids) {
      unsaved.delete(id);
      deleted.add(id);
    }
    // Deleting may have made the room that an earlier save lacked.
    await retryAndAnnounce();
  }

  return {
    hold,
    /** Writes a held document, and any other that is still waiting. Rejects only for this one. */
    write: (id: string) => writeHeld(id).finally(() => retryAndAnnounce(id)),
    writeWaiting: () => retryAndAnnounce(),
    open,
    list,
    findNumbered,
    isUnsaved: (id: string) => unsaved.has(id),
    heldDrafts: () => [...unsaved.values()].map(({ draft }) => draft),
    heldImageNames: () => [...unsaved.values()].flatMap(({ draft }) => imageNamesHeldBy(draft)),
    remove: (id: string) => repository.deleteDocument(id).then(() => forget([id])),
    /** After a wipe. */
    forgetAll: () => forget([...seen]),

    async recordExport(record: ExportRecord) {
      await writeHeld(record.documentId);
      await repository.recordExport(record);
      lastUsed = null;
      exportedAt.set(record.documentId, record.createdAt);
      onChange();
    },
  };
}
