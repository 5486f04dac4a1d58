import { editDraft } from '@/lib/document/editDraft';
import { fillForm } from '@/lib/document/fillForm';
import { isSignedByOthers } from '@/lib/signature/signedPaper';
import type { createTaskQueue } from '@/lib/taskQueue';
import type { ImageStore } from '@/types/ports';
import type { PictureKind } from '@/types/template';

import type { DraftKeeper } from './draftKeeper';
import type { ProfileKeeper } from './profileKeeper';

type DocumentField = { documentId: string; key: string };

export type PictureTarget = DocumentField | 'profile';

/** Shows the user a picture that the app has altered, and says whether to keep it. */
type Approve = (preview: Promise<string>) => Promise<boolean>;

type Listener = (placed: DocumentField & { name: string }) => void;

type Parts = {
  images: ImageStore;
  drafts: DraftKeeper;
  profile: ProfileKeeper;
  queued: ReturnType<typeof createTaskQueue>;
  now(): Date;
};

/**
 * A chosen picture is stored and put in its place as one job, whatever becomes of the screen that asked for
 * it. So no sweep finds it unused, and a paper that is started or previewed meanwhile waits for it.
 */
export function createPicturePicker({ images, drafts, profile, queued, now }: Parts) {
  const listeners = new Set<Listener>();

  async function placeInDocument({ documentId, key }: DocumentField, name: string) {
    const form = await drafts.open(documentId);
    if (!form) return;
    const values = { ...form.draft.values, [key]: name };
    // Only an editor can ask before a signed paper is changed.
    if (!isSignedByOthers(form.draft)) {
      drafts.hold(fillForm(form.template, editDraft(form.template, { ...form.draft, values }, now())));
    }
    listeners.forEach((listener) => listener({ documentId, key, name }));
  }

  return {
    /** Once placed, a picture that cannot be written waits for the next save, like any edit. */
    async pickPicture(kind: PictureKind, target: PictureTarget, approve?: Approve) {
      const chosen = await images.choose(kind);
      if (!chosen || (chosen.preview && !(await approve?.(chosen.preview)))) return;
      await queued(async () => {
        const name = await chosen.store();
        if (target === 'profile')
          profile.hold(kind === 'logo' ? { logoImagePath: name } : { sealImagePath: name });
        else await placeInDocument(target, name);
        await drafts.writeWaiting();
      })();
    },

    /** For an open editor, whose own copy of the document would otherwise be saved over the picture. */
    onPicturePlaced(listener: Listener): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
