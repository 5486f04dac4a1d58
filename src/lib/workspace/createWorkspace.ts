import { INVOICE, RECEIPTS } from '@/lib/billing/papers';
import { withKnownReceipts } from '@/lib/billing/withKnownReceipts';
import type { DuplicateNumber } from '@/lib/checks/duplicateNumber';
import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { type DraftSeed, newDraft } from '@/lib/document/newDraft';
import { withTypedTitle } from '@/lib/document/title';
import { housekeeping, StorageError } from '@/lib/errors';
import { numbersOf } from '@/lib/people/sheetForms';
import { canCarryOver, carryOver } from '@/lib/reuse/carryOver';
import { copyDraft } from '@/lib/reuse/copyDraft';
import type { RenewalSeed } from '@/lib/reuse/renewDraft';
import { createTaskQueue } from '@/lib/taskQueue';
import { formSummaries } from '@/templates/catalogue';
import type { Draft, ExportRecord, IssuerProfile } from '@/types/document';
import type { Ports } from '@/types/ports';
import type { FormTemplate } from '@/types/template';

import { createBookkeeper } from './bookkeeper';
import { createChanges } from './changes';
import { createDocumentFinder, type ListQuery } from './documentFinder';
import { createDraftKeeper } from './draftKeeper';
import { templateFor } from './formOf';
import { createPicturePicker } from './pickPicture';
import { createProfileKeeper } from './profileKeeper';
import { needsProgress, type Progress, reindexDocuments } from './reindexDocuments';
import { rescueCopyOf, restoreRescueCopy } from './rescueCopy';
import { takeNextNumber } from './takeNextNumber';
import { asUsed, createUntouchedDrafts } from './untouchedDrafts';
import { withEarlierPaper } from './withEarlierPaper';

export type Workspace = Awaited<ReturnType<typeof createWorkspace>>;

/** Everything that the app does with the user's data, with no screen in sight. */
export async function createWorkspace(
  { openRepository, exporter, images, rescueStore, now, newId }: Ports,
  onProgress?: (progress: Progress) => void,
) {
  const repository = await openRepository((total) => {
    if (needsProgress(total)) onProgress?.({ done: 0, total });
  });
  // If this fails the app still opens, so that room can be made. 내 서류 says how many are left, and offers to go on.
  await Promise.allSettled([reindexDocuments(repository, onProgress)]);
  const changes = createChanges();
  const profile = await createProfileKeeper(repository, () => changes.announce('profile'));
  const drafts = createDraftKeeper(repository, {
    writeOthers: profile.write,
    onChange: () => changes.announce('documents'),
  });

  const keepRescueCopy = () => rescueStore.keep(rescueCopyOf(drafts, profile));
  await restoreRescueCopy(rescueStore.read(), drafts, profile);
  changes.subscribe('documents', keepRescueCopy);
  changes.subscribe('profile', keepRescueCopy);
  await drafts.writeWaiting();

  // Most jobs read before they write. Side by side, a copy could outlive a wipe or a rename undo an edit.
  const queued = createTaskQueue();

  const untouched = createUntouchedDrafts(repository, drafts);

  /** A paper made from it is written over its form's untouched draft, if there is one, in a single step. */
  async function seedFor(template: FormTemplate): Promise<DraftSeed> {
    const moment = now();
    const replaced = await untouched.find(template.id);
    return {
      serial: await takeNextNumber(repository, drafts, template, moment, replaced),
      id: replaced?.id ?? newId(),
      now: moment,
      profile: profile.current(),
    };
  }

  /** A new document that could not be written still opens; the editor says that it is unsaved. */
  async function add(template: FormTemplate, draft: Draft): Promise<string> {
    drafts.hold(fillForm(template, draft));
    await drafts.writeWaiting();
    return draft.id;
  }

  let justMade: FilledForm | null = null;

  /** For a document that goes straight to its editor, which then need not queue behind the lists that it changed. */
  async function addToEdit(template: FormTemplate, draft: Draft): Promise<string> {
    justMade = await drafts.open(await add(template, draft));
    return draft.id;
  }

  async function existing(id: string): Promise<FilledForm> {
    const form = await drafts.open(id);
    if (!form) throw new StorageError('unreadableDocument');
    return form;
  }

  /** Opens a document for a preview or a copy, after which no new paper replaces it. */
  async function used(id: string): Promise<FilledForm> {
    const opened = await existing(id);
    const form = asUsed(opened);
    // An edit that came in meanwhile must not be written over, and has itself taken the mark away.
    const isEdited = drafts.heldDrafts().some((draft) => draft.id === id && !draft.untouched);
    if (form !== opened && !isEdited) await add(form.template, form.draft);
    return form;
  }

  const books = createBookkeeper({
    repository,
    drafts,
    existing,
    now,
    onChange: () => changes.announce('documents'),
  });
  const finder = createDocumentFinder({ repository, drafts, readLedger: books.readLedger, now });

  const saveProfile = queued(() => profile.write().then(drafts.writeWaiting));

  /** Only for moments when no editor is open, since one may hold a picture that no saved document has. */
  async function removeUnusedImages() {
    const stored = await images.list();
    if (stored.length === 0) return;
    const written = await repository.listImageNames();
    const { sealImagePath, logoImagePath } = profile.current();
    const used = new Set([...written, sealImagePath, logoImagePath, ...drafts.heldImageNames()]);
    await Promise.all(stored.filter((name) => !used.has(name)).map(images.remove));
  }

  return {
    exporter,
    images,
    now,
    subscribe: changes.subscribe,
    removeUnusedImages: queued(removeUnusedImages),
    ...createPicturePicker({ images, drafts, profile, queued, now }),

    open: queued(drafts.open),
    /** A new document, with no wait, until a screen has it open. */
    justMade: (id: string) => (justMade?.draft.id === id ? justMade : undefined),
    keepOpen(id: string) {
      justMade = null;
      return untouched.keepOpen(id);
    },
    markUsed: queued(used),
    /** A search that was aborted while it waited in the queue is skipped. */
    list: queued(async (query: ListQuery, signal?: { aborted: boolean }) =>
      signal?.aborted ? [] : finder.list(query),
    ),
    tally: queued(finder.tally),
    listFilterChoices: queued(finder.listFilterChoices),
    findDuplicateNumber: queued(async (form: FilledForm): Promise<DuplicateNumber | null> => {
      const query = { templateId: form.template.id, numbers: numbersOf(form), exceptId: form.draft.id };
      return query.numbers.length > 0 ? repository.findNumbered(query, drafts.unsavedDocuments()) : null;
    }),
    countStale: queued(repository.countStale),
    reindex: queued(() => {
      books.forget();
      return reindexDocuments(repository).finally(() => changes.announce('documents'));
    }),
    isUnsaved: drafts.isUnsaved,
    listSuggestions: queued(repository.listSuggestions),
    listRecentTemplateIds: queued(repository.listRecentTemplateIds),
    listFavourites: repository.listFavourites,

    save(form: FilledForm) {
      // An editor's copy may be from before a preview.
      drafts.hold(asUsed(form));
      keepRescueCopy();
      return queued(drafts.write)(form.draft.id);
    },

    start: queued(async (templateId: string) => {
      const template = templateFor(templateId);
      const fresh = newDraft(template, await seedFor(template));
      const known = { repository, drafts, profile: profile.current() };
      return addToEdit(template, { ...(await withEarlierPaper(known, template, fresh)), untouched: true });
    }),

    duplicate: queued(async (id: string) => {
      const source = await used(id);
      return add(source.template, copyDraft(source, newId(), now()));
    }),

    renewalSeed: queued(async ({ template, draft }: FilledForm): Promise<RenewalSeed> => {
      // A copy can be renewed without its original, which only tells what has been typed since.
      const source = await drafts.openIfReadable(draft.sourceDocumentId ?? '');
      const original = source && source.draft.updatedAt <= draft.createdAt ? source : undefined;
      const seed = await seedFor(template);
      // The copy keeps its own id, so the untouched draft whose number it takes is removed.
      if (await drafts.open(seed.id)) await drafts.remove(seed.id);
      return { ...seed, original };
    }),

    carryOverTargets: queued(async (id: string) => {
      const source = await existing(id);
      return formSummaries.filter((form) => canCarryOver(source, templateFor(form.id)));
    }),

    carryOver: queued(async (id: string, templateId: string) => {
      const paper = await used(id);
      const source = RECEIPTS.includes(templateId)
        ? withKnownReceipts(paper, await books.readLedger())
        : paper;
      const target = templateFor(templateId);
      return addToEdit(target, carryOver(source, target, await seedFor(target)));
    }),

    isSettled: queued(books.isSettled),
    paymentDoubts: queued(books.paymentDoubts),
    markPaid: queued(books.markPaid),
    setPayment: queued(books.setPayment),
    balanceOffer: queued(books.balanceOffer),
    rebillingsOf: queued(books.rebillingsOf),
    checkBundle: queued(books.checkBundle),

    bundle: queued(async (ids: string[], paidEarlier: string[] = []) => {
      const invoice = templateFor(INVOICE);
      const { draft, leftOut } = await books.bundle(ids, paidEarlier, await seedFor(invoice));
      return { id: await addToEdit(invoice, draft), leftOut };
    }),

    rename: queued(async (id: string, title: string) => {
      const { template, draft } = await existing(id);
      drafts.hold(fillForm(template, editDraft(template, withTypedTitle(draft, title), now())));
      await drafts.write(id);
    }),

    remove: queued(async (...ids: string[]) => {
      await drafts.remove(...ids);
      // The documents are gone whatever becomes of their files, which the next start sweeps.
      await housekeeping(...ids.map((id) => exporter.forget(id)), removeUnusedImages());
    }),

    recordExport: queued((record: Omit<ExportRecord, 'id' | 'createdAt'>) =>
      drafts.recordExport({ ...record, id: newId(), createdAt: now().toISOString() }),
    ),

    async setFavourite(templateId: string, on: boolean) {
      const favourite = { templateId, createdAt: now().toISOString() };
      const written = on ? repository.upsertFavourite(favourite) : repository.deleteFavourite(templateId);
      await written.finally(() => changes.announce('favourites'));
    },

    profile: profile.current,
    /** Takes effect at once, and is written with the next save. */
    holdProfile: profile.hold,
    saveProfile,

    /** Takes effect at once, even if the write fails. */
    updateProfile(change: Partial<IssuerProfile>) {
      profile.hold(change);
      return saveProfile();
    },

    wipe: queued(async () => {
      books.forget();
      await repository.wipe();
      profile.forget();
      await drafts.forgetAll();
      changes.announce('favourites');
      changes.announce('wipe');
      await Promise.all([exporter.sweep(), removeUnusedImages()]);
    }),
  };
}
