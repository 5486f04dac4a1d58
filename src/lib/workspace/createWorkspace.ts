import { canCarryOver, carryOver } from '@/lib/document/carryOver';
import { copyDraft, renewalValues } from '@/lib/document/copyDraft';
import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { type DraftSeed, newDraft } from '@/lib/document/newDraft';
import { fieldMeaning } from '@/lib/document/places';
import { EMPTY_PROFILE } from '@/lib/document/profile';
import { withTypedTitle } from '@/lib/document/title';
import { formSummaries } from '@/templates/catalogue';
import type { Draft, ExportRecord, IssuerProfile } from '@/types/document';
import { StorageError } from '@/types/errors';
import type { Ports } from '@/types/ports';
import type { FormTemplate } from '@/types/template';

import { createChanges } from './changes';
import { createDraftKeeper, templateFor } from './draftKeeper';

export type Workspace = Awaited<ReturnType<typeof createWorkspace>>;

/** Everything that the app does with the user's data, with no screen in sight. */
export async function createWorkspace({ openRepository, exporter, images, now, newId }: Ports) {
  const repository = await openRepository();
  const changes = createChanges();
  const drafts = createDraftKeeper(repository, () => changes.announce('documents'));
  let profile = (await repository.getProfile()) ?? EMPTY_PROFILE;

  // On a full disk the paper is still written, with its number left to the user.
  const takeSerial = async (template: FormTemplate) =>
    fieldMeaning(template, 'documentNumber')
      ? repository.takeNumber(template.id, now().getFullYear()).catch(() => null)
      : null;

  const seedFor = async (template: FormTemplate): Promise<DraftSeed> => ({
    serial: await takeSerial(template),
    id: newId(),
    now: now(),
    profile,
  });

  /** A new document that could not be written still opens; the editor says that it is unsaved. */
  async function add(template: FormTemplate, draft: Draft): Promise<string> {
    await drafts.save(fillForm(template, draft)).catch(() => undefined);
    return draft.id;
  }

  async function existing(id: string): Promise<FilledForm> {
    const form = await drafts.open(id);
    if (!form) throw new StorageError('unreadableDocument');
    return form;
  }

  /** Only for moments when no editor is open: a picture just picked there is not yet in any document. */
  async function removeUnusedImages() {
    const stored = await images.list();
    if (stored.length === 0) return;
    const held = [profile.sealImagePath, ...drafts.heldImageNames()];
    const used = new Set([...held, ...(await repository.listImageNames())]);
    await Promise.all(stored.filter((name) => !used.has(name)).map(images.remove));
  }

  return {
    exporter,
    images,
    now,
    subscribe: changes.subscribe,
    removeUnusedImages,

    open: drafts.open,
    save: drafts.save,
    list: drafts.list,
    isUnsaved: drafts.isUnsaved,
    listSuggestions: repository.listSuggestions,
    listRecentTemplateIds: repository.listRecentTemplateIds,
    listFavourites: repository.listFavourites,

    async start(templateId: string) {
      const template = templateFor(templateId);
      return add(template, newDraft(template, await seedFor(template)));
    },

    async duplicate(id: string) {
      const { template, draft } = await existing(id);
      return add(template, copyDraft(draft, newId(), now()));
    },

    renewalValues: async (template: FormTemplate) =>
      renewalValues(template, now(), await takeSerial(template)),

    async carryOverTargets(id: string) {
      const source = await existing(id);
      return formSummaries.filter((form) => form.hasLineItems && canCarryOver(source, templateFor(form.id)));
    },

    async carryOver(id: string, templateId: string) {
      const [source, target] = [await existing(id), templateFor(templateId)];
      return add(target, carryOver(source, target, await seedFor(target)));
    },

    async rename(id: string, title: string) {
      const { template, draft } = await existing(id);
      await drafts.save(fillForm(template, editDraft(template, withTypedTitle(draft, title), now())));
    },

    async remove(id: string) {
      await drafts.remove(id);
      await Promise.all([exporter.forget(id), removeUnusedImages()]);
    },

    async recordExport(record: Omit<ExportRecord, 'id' | 'createdAt'>) {
      const held = drafts.isUnsaved(record.documentId) && (await drafts.open(record.documentId));
      if (held) await drafts.save(held);
      await repository.recordExport({ ...record, id: newId(), createdAt: now().toISOString() });
      changes.announce('documents');
    },

    async setFavourite(templateId: string, on: boolean) {
      const favourite = { templateId, createdAt: now().toISOString() };
      const written = on ? repository.upsertFavourite(favourite) : repository.deleteFavourite(templateId);
      await written.finally(() => changes.announce('favourites'));
    },

    profile: () => profile,

    /** Takes effect at once, even if the write fails. */
    updateProfile(change: Partial<IssuerProfile>) {
      profile = { ...profile, ...change };
      changes.announce('profile');
      return repository.upsertProfile(profile);
    },

    async wipe() {
      await drafts.wipe();
      profile = EMPTY_PROFILE;
      changes.announce('favourites');
      await Promise.all([exporter.sweep(), removeUnusedImages()]);
    },
  };
}
