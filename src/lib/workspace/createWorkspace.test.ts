import { TWO_ITEMS } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

import { StorageError } from '@/lib/errors';
import { EMPTY_PROFILE } from '@/lib/profile/profile';

describe.each(repositoriesUnderContract)('on %s', (_, openRepository) => {
  async function setUp() {
    const repository = await openRepository();
    const bench = await openWorkspace(repository);
    const nextNumber = async (templateId = 'quotation') =>
      (await bench.write(templateId)).read('number').text;
    return { ...bench, repository, nextNumber };
  }

  describe('numbers', () => {
    test('run per form and year, and do not come back after a deletion', async () => {
      const { workspace, clock, write, nextNumber } = await setUp();
      await workspace.remove((await write('quotation')).draft.id);
      expect([await nextNumber(), await nextNumber('invoice')]).toEqual(['2027-002', '2027-001']);
      clock.time = new Date(2028, 0, 1).getTime();
      expect(await nextNumber()).toBe('2028-001');
    });

    test('pass over one that was typed ahead into the same form, and nothing that only looks like it', async () => {
      const { write, nextNumber } = await setUp();
      await write('quotation', { number: '2027-002', note: '2027-003' });
      await write('invoice', { number: '2027-003', note: '견적서' });
      expect(await nextNumber()).toBe('2027-003');
    });

    test('belong to the year that they were counted in, also as the year turns', async () => {
      const { clock, nextNumber } = await setUp();
      await nextNumber();
      clock.time = new Date(2028, 0, 1).getTime() - 1500;
      expect([await nextNumber(), await nextNumber()]).toEqual(['2027-002', '2028-001']);
    });

    test('stay on a copy until it is renewed', async () => {
      const { workspace, open, write, nextNumber } = await setUp();
      const copy = await open(await workspace.duplicate((await write('quotation')).draft.id));
      expect(copy.read('number').text).toBe('2027-001');
      expect((await workspace.renewalSeed(copy)).serial).toBe(2);
      expect(await nextNumber()).toBe('2027-003');
    });
  });

  describe('images', () => {
    test('stay while a document or the profile uses them, and go with their last user', async () => {
      const { workspace, files, write } = await setUp();
      for (const name of ['old.png', 'new.png', 'stray.png']) files.add(name);
      await workspace.updateProfile({ sealImagePath: 'old.png' });
      const { id } = (await write('quotation')).draft;
      const copy = await workspace.duplicate(id);
      await workspace.updateProfile({ sealImagePath: 'new.png' });

      await workspace.remove(id);
      expect([...files]).toEqual(['old.png', 'new.png']);
      await workspace.remove(copy);
      expect([...files]).toEqual(['new.png']);
    });

    test('stay when their save arrives during the sweep', async () => {
      const { workspace, files, edited, write } = await setUp();
      const form = await write('resume');
      files.add('face.jpeg');
      await Promise.all([
        workspace.removeUnusedImages(),
        workspace.save(edited(form, { photo: 'face.jpeg' })),
      ]);
      expect([...files]).toEqual(['face.jpeg']);
    });
  });

  test('an export marks the document without changing its time, and a later edit keeps the mark', async () => {
    const { workspace, edited, write, listed } = await setUp();
    const form = await write('quotation');
    await workspace.recordExport({ documentId: form.draft.id, action: 'share', fileName: '견적서.pdf' });
    const [exported] = await listed();
    expect(exported).toMatchObject({ status: 'exported', updatedAt: form.draft.updatedAt });

    const later = edited(form, { note: '고침' });
    await workspace.save(later);
    expect(await listed()).toEqual([{ ...exported, updatedAt: later.draft.updatedAt }]);
  });

  test('a rename keeps an edit that is saved while it runs', async () => {
    const { workspace, open, edited, write } = await setUp();
    const form = await write('quotation');
    await Promise.all([
      workspace.rename(form.draft.id, '새 이름'),
      workspace.save(edited(form, { note: '고침' })),
    ]);
    expect((await open(form.draft.id)).draft).toMatchObject({ title: '새 이름', values: { note: '고침' } });
  });

  test('only other priced forms are offered for carrying over', async () => {
    const { workspace, write } = await setUp();
    const targetsOf = async (id: string) =>
      (await workspace.carryOverTargets((await write(id)).draft.id)).map((form) => form.id);
    const targets = await targetsOf('quotation');
    expect(targets).toEqual(expect.arrayContaining(['transaction-statement', 'invoice', 'simple-receipt']));
    expect(targets).not.toContain('quotation');
    expect(await targetsOf('resume')).toEqual([]);
  });

  test('a deleted document stays deleted and suggests nothing, even if its PDF cannot be removed', async () => {
    const { workspace, exporter, edited, write, listed } = await setUp();
    const form = await write('quotation', { items: TWO_ITEMS });
    const suggested = () =>
      workspace.listSuggestions({ kind: 'item', text: 'ㅂㅍ', exceptDocumentId: '', limit: 5 });
    expect(await suggested()).toMatchObject([{ name: '볼펜' }]);

    exporter.forget.mockRejectedValueOnce(new Error('busy'));
    await Promise.all([workspace.remove(form.draft.id), workspace.save(edited(form, { note: '동시에' }))]);
    await workspace.save(edited(form, { note: '나중에' }));
    expect(exporter.forget).toHaveBeenCalledWith(form.draft.id);
    expect([await listed(), await suggested(), await workspace.open(form.draft.id)]).toEqual([[], [], null]);
  });

  test('an edit made during a deletion that fails is not lost', async () => {
    const { workspace, repository, edited, write } = await setUp();
    const form = await write('quotation');
    jest.spyOn(repository, 'deleteDocument').mockRejectedValueOnce(new StorageError('other'));
    const [removal] = await Promise.allSettled([
      workspace.remove(form.draft.id),
      workspace.save(edited(form, { note: '고침' })),
    ]);
    expect(removal.status).toBe('rejected');
    expect((await repository.getDocument(form.draft.id))?.document.values.note).toBe('고침');
  });

  test('a wipe leaves nothing, not even a copy that was under way, and tells every screen', async () => {
    const { workspace, repository, exporter, files, write, listed } = await setUp();
    files.add('seal.png');
    await workspace.updateProfile({ companyName: '가나상사', sealImagePath: 'seal.png' });
    await workspace.setFavourite('quotation', true);
    const { id } = (await write('quotation')).draft;
    const told = new Set<string>();
    for (const topic of ['documents', 'favourites', 'profile'] as const)
      workspace.subscribe(topic, () => told.add(topic));

    await Promise.all([workspace.duplicate(id), workspace.carryOver(id, 'invoice'), workspace.wipe()]);
    expect([await listed(), await workspace.listFavourites(), [...files]]).toEqual([[], [], []]);
    expect([workspace.profile(), await repository.getProfile()]).toEqual([EMPTY_PROFILE, null]);
    expect(exporter.sweep).toHaveBeenCalled();
    expect(told.size).toBe(3);
  });
});
