import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { createWorkspace } from '@/lib/workspace/createWorkspace';
import type { Exporter, ImageStore, RescueStore } from '@/types/ports';
import type { Repository } from '@/types/repository';

import { TODAY, type Typing, withTyping } from './forms';

/** A workspace over a repository, with files in memory and a clock that moves on a second at each look. */
export async function openWorkspace(repository: Repository, rescueCopy: unknown = null) {
  const clock = { time: TODAY.getTime() };
  const now = () => new Date((clock.time += 1000));
  const files = new Set<string>();
  const images: ImageStore = {
    choose: async () => null,
    read: async (name) => (files.has(name) ? `data:image/png;base64,${btoa(name)}` : null),
    list: async () => [...files],
    remove: async (name) => void files.delete(name),
  };
  const exporter = {
    actions: [],
    saveHint: null,
    run: async () => 'done' as const,
    forget: jest.fn(async () => undefined),
    sweep: jest.fn(async () => undefined),
  } satisfies Exporter;
  let kept = JSON.stringify(rescueCopy);
  const rescue: RescueStore = { read: () => JSON.parse(kept), keep: (copy) => (kept = JSON.stringify(copy)) };
  let ids = 0;
  const newId = () => `id-${++ids}`;
  const workspace = await createWorkspace({
    openRepository: async () => repository,
    exporter,
    images,
    rescueStore: rescue,
    now,
    newId,
  });

  async function open(id: string): Promise<FilledForm> {
    const form = await workspace.open(id);
    if (!form) throw new Error(`${id} is gone`);
    return form;
  }

  /** What an editor that has this form open would save next. */
  const edited = ({ template, draft }: FilledForm, typing: Typing) =>
    fillForm(template, editDraft(template, { ...draft, values: withTyping(draft.values, typing) }, now()));

  /** Starts a document, types into it and saves it. */
  async function write(templateId: string, typing: Typing = {}): Promise<FilledForm> {
    const form = edited(await open(await workspace.start(templateId)), typing);
    await workspace.save(form);
    return form;
  }

  const listed = (text = '') => workspace.list({ text, limit: 1000 });

  return { workspace, clock, files, exporter, rescue, open, edited, write, listed };
}
