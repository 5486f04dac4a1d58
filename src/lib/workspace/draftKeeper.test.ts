import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite, fillDisk, freeDisk } from '@test/storage/connectNodeSqlite';

import { createSqlRepository } from '@/lib/storage/createSqlRepository';

const LONG_NOTE = '긴 글 '.repeat(1250);

/** A saved quotation, and an edit of it that really full SQLite has refused. */
async function withRefusedEdit() {
  const db = connectNodeSqlite();
  const repository = await createSqlRepository(async () => db);
  const bench = await openWorkspace(repository);
  const { workspace, write, edited, files } = bench;
  const bulky = await write('quotation', { partnerName: '큰 서류', note: LONG_NOTE + LONG_NOTE });
  const small = await write('work-report');
  const saved = await write('quotation', { partnerName: '다라물산', note: '짧은 글' });
  const { id } = saved.draft;
  await workspace.recordExport({ documentId: id, action: 'share', fileName: '견적서.pdf' });

  await fillDisk(db);
  files.add('seal.png');
  const refused = edited(saved, { partnerName: '마바공방', note: LONG_NOTE, seal: 'seal.png' });
  await expect(workspace.save(refused)).rejects.toMatchObject({ fault: 'diskFull' });
  const storedNote = async (of = id) => (await repository.getDocument(of))?.document.values.note;
  return { ...bench, db, id, refused, bulky, small, storedNote };
}

test('a refused edit leaves the stored document whole, and is what every reader sees', async () => {
  const { workspace, id, open, listed, storedNote, files } = await withRefusedEdit();
  expect(await storedNote()).toBe('짧은 글');
  expect(workspace.isUnsaved(id)).toBe(true);
  expect((await open(id)).draft.values.note).toBe(LONG_NOTE);
  expect(await listed('마바')).toMatchObject([{ id, title: '마바공방', status: 'exported' }]);
  expect(await listed('다라')).toEqual([]);
  await workspace.removeUnusedImages();
  expect([...files]).toEqual(['seal.png']);
});

test('it is written with the next edit of any document once there is room', async () => {
  const { workspace, db, id, bulky, edited, storedNote } = await withRefusedEdit();
  await freeDisk(db);
  await workspace.save(edited(bulky, { subject: '고침' }));
  expect([await storedNote(), workspace.isUnsaved(id)]).toEqual([LONG_NOTE, false]);
});

test('it is written as soon as a deletion has made room', async () => {
  const { workspace, bulky, storedNote } = await withRefusedEdit();
  await workspace.remove(bulky.draft.id);
  expect(await storedNote()).toBe(LONG_NOTE);
});

test('it goes with its document', async () => {
  const { workspace, db, id, write, storedNote } = await withRefusedEdit();
  await workspace.remove(id);
  await freeDisk(db);
  await write('invoice');
  expect([await storedNote(), await workspace.open(id)]).toEqual([undefined, null]);
});

test('a copy that does not fit still opens, and is written later', async () => {
  const { workspace, db, id, refused, open, storedNote } = await withRefusedEdit();
  const copy = await workspace.duplicate(id);
  expect([(await open(copy)).draft.title, workspace.isUnsaved(copy)]).toEqual(['마바공방 사본', true]);
  await freeDisk(db);
  await workspace.save(refused);
  expect(await storedNote(copy)).toBe(LONG_NOTE);
});

test('an export is not recorded against content that is not stored', async () => {
  const { workspace, id } = await withRefusedEdit();
  await expect(
    workspace.recordExport({ documentId: id, action: 'file', fileName: '견적서.pdf' }),
  ).rejects.toMatchObject({
    fault: 'diskFull',
  });
});

test('unsaved and stored documents page through in one order, each once', async () => {
  const { workspace, id, bulky, small, edited } = await withRefusedEdit();
  const copy = await workspace.duplicate(id);
  await workspace.save(edited(small, {}));
  expect([small.draft.id, copy, id].map(workspace.isUnsaved)).toEqual([false, true, true]);

  const first = await workspace.list({ text: '', limit: 2 });
  const second = await workspace.list({ text: '', limit: 2, after: first[1] });
  expect([first, second].map((page) => page.map((row) => row.id))).toEqual([
    [small.draft.id, copy],
    [id, bulky.draft.id],
  ]);
});
