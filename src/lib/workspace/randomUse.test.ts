import { item } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import { openWorkspace } from '@test/logic/openWorkspace';
import { unreliableRepositories } from '@test/storage/unreliableRepositories';
import * as fc from 'fast-check';

import type { FilledForm } from '@/lib/document/fillForm';
import type { Repository } from '@/types/repository';

const KINDS = { create: 4, edit: 10, duplicate: 2, carryOver: 2, export: 2, delete: 3, wipe: 1 };

const anyStep = fc.record({
  kind: fc.oneof(
    ...Object.entries(KINDS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight })),
  ),
  target: fc.nat(20),
  /** Turns of the microtask queue before the next step starts, so that steps overlap at every depth. */
  gap: fc.oneof(fc.nat(3), fc.nat(150)),
});
const anyBurst = fc.record({
  steps: fc.array(anyStep, { minLength: 1, maxLength: 6 }),
  failEvery: fc.constantFrom(Infinity, Infinity, 1, 2, 3, 7, 19),
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

/** A revision decides a document's rows and its seal, so that a half-saved one shows. */
const rowsAt = (revision: number) =>
  Array.from({ length: 1 + (revision % 3) }, () => item('1', String(revision), `품목 ${revision}`));
const revisionOf = (form: FilledForm) => Number(form.read('items.0.unitPrice').text.replaceAll(',', ''));

/** What the user has been led to believe. A copy may be of any revision that its source had meanwhile. */
type Belief = { revisions: number[]; exported: boolean; saved: boolean };

async function createTrial(repository: Repository) {
  const { workspace, files, open, edited, listed } = await openWorkspace(repository);
  const beliefs = new Map<string, Belief>();
  // Editors stay open on deleted documents too, as a late autosave does.
  const editors = new Map<string, FilledForm>();
  const toBeNumbered = new Set<string>();
  const proposed = new Set<string>();
  let lastRevision = 0;

  /** Starts a step. What it resolves to brings the beliefs up to date, once the earlier steps have. */
  async function begin({ kind, target }: Step, later: Map<string, number[]>): Promise<() => void> {
    const editor = [...editors.values()].reverse()[target % editors.size];
    const outcome = <Value>(job: Promise<Value>) =>
      job.then(
        (value) => ({ value }),
        () => undefined,
      );

    if (kind === 'create' || !editor) {
      const id = await workspace.start('quotation');
      workspace.keepOpen(id);
      return () => {
        beliefs.set(id, { revisions: [0], exported: false, saved: false });
        toBeNumbered.add(id);
      };
    }
    const { id } = editor.draft;
    if (kind === 'edit') {
      const revision = ++lastRevision;
      later.set(id, [...(later.get(id) ?? []), revision]);
      files.add(`${revision}.png`);
      const done = await outcome(
        workspace.save(edited(editor, { items: rowsAt(revision), seal: `${revision}.png` })),
      );
      return () => Object.assign(beliefs.get(id) ?? {}, { revisions: [revision], saved: Boolean(done) });
    }
    if (kind === 'duplicate' || kind === 'carryOver') {
      const made = await outcome(
        kind === 'duplicate' ? workspace.duplicate(id) : workspace.carryOver(id, 'invoice'),
      );
      return () => {
        const source = beliefs.get(id);
        expect(Boolean(made)).toBe(Boolean(source));
        if (!made || !source) return;
        const [earliest] = source.revisions;
        const revisions = [earliest, ...(later.get(id) ?? []).filter((revision) => revision > earliest)];
        beliefs.set(made.value, { revisions, exported: false, saved: false });
        if (kind === 'carryOver') toBeNumbered.add(made.value);
      };
    }
    if (kind === 'export') {
      const done = await outcome(
        workspace.recordExport({ documentId: id, action: 'share', fileName: '보기.pdf' }),
      );
      return () => done && Object.assign(beliefs.get(id) ?? {}, { exported: true });
    }
    const done = await outcome(kind === 'delete' ? workspace.remove(id) : workspace.wipe());
    return () => {
      if (done && kind === 'delete') beliefs.delete(id);
      if (done && kind === 'wipe') [beliefs, proposed].forEach((each) => each.clear());
    };
  }

  async function checkDocument(id: string, belief: Belief) {
    const form = await open(id);
    const revision = revisionOf(form);
    expect(belief.revisions).toContain(revision);
    belief.revisions = [revision];
    if (!editors.has(id)) editors.set(id, form);
    if (revision > 0) expect(files).toContain(form.read('seal').text);

    if (toBeNumbered.delete(id) && form.read('number').text) {
      const number = `${form.template.id} ${form.read('number').text}`;
      expect(proposed).not.toContain(number);
      proposed.add(number);
    }

    if (belief.saved) expect(workspace.isUnsaved(id)).toBe(false);
    const stored = await repository.getDocument(id);
    const storedRevision = stored?.lineItems[0].unitPrice ?? 0;
    if (!workspace.isUnsaved(id)) expect([Boolean(stored), storedRevision]).toEqual([true, revision]);
    if (!stored || storedRevision === 0) return;
    expect(stored.document.values.seal).toBe(`${storedRevision}.png`);
    expect(stored.lineItems.map(({ name }) => name)).toEqual(rowsAt(storedRevision).map(({ name }) => name));
  }

  async function run(steps: Step[]) {
    const later = new Map<string, number[]>();
    const running: Promise<() => void>[] = [];
    for (const step of steps) {
      running.push(begin(step, later));
      for (let turn = 0; turn < step.gap; turn++) await null;
    }
    for (const believe of await Promise.all(running)) believe();

    const statuses = Object.fromEntries(
      (await listed()).map(({ id, status }) => [id, status === 'exported']),
    );
    expect(statuses).toEqual(Object.fromEntries([...beliefs].map(([id, { exported }]) => [id, exported])));
    const stored = await repository.listDocuments({ text: '', limit: 1000 });
    expect(stored.filter(({ id }) => !beliefs.has(id))).toEqual([]);
    for (const [id, belief] of beliefs) await checkDocument(id, belief);
  }

  return { run, listed };
}

test.each(unreliableRepositories)(
  'overlapping steps and failing writes lose nothing and bring nothing back on %s',
  (_, openUnreliable) =>
    holds(
      fc.asyncProperty(fc.array(anyBurst, { minLength: 4, maxLength: 12 }), async (bursts) => {
        const writes = { count: 0, failEvery: Infinity };
        const { repository, close } = await openUnreliable(() => ++writes.count % writes.failEvery === 0);
        const trial = await createTrial(repository);
        for (const { steps, failEvery } of bursts) {
          writes.failEvery = failEvery;
          await trial.run(steps);
        }

        // One write that succeeds takes every waiting edit along, so that a restart shows the same list.
        writes.failEvery = Infinity;
        await trial.run([{ kind: 'create', target: 0, gap: 0 }]);
        expect(await (await openWorkspace(repository)).listed()).toEqual(await trial.listed());
        expect(await close()).toEqual([]);
      }),
      80,
    ),
);
