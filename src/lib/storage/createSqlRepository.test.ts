import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { connectNodeSqlite, fillDisk, freeDisk } from '@test/storage/connectNodeSqlite';
import {
  atMinute,
  sampleDocument,
  sampleExport,
  sampleItem,
  sampleProfile,
} from '@test/storage/sampleRecords';

import { createSqlRepository } from './createSqlRepository';

const MARKER = 'marker표식';

let folder, path, db, repository;

const open = () => createSqlRepository(async () => (db = connectNodeSqlite(path)));
const listIds = async () => (await repository.listDocuments({ text: '', limit: 99 })).map(({ id }) => id);
const markerIsOnDisk = () =>
  readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes('marker'));

const longDocument = (id, text) =>
  sampleDocument(id, {
    title: text,
    values: { note: text.repeat(500) },
    items: Array(100).fill({ name: text }),
    suggestions: Array.from({ length: 100 }, (_, row) => sampleItem(`${text} ${row}`, text)),
  });

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'storage-'));
  path = join(folder, 'documents.db');
  repository = await open();
  await repository.upsertDocument(...sampleDocument('a', { items: [{}], suggestions: [sampleItem('볼펜')] }));
});

afterEach(async () => {
  await db.close().catch(() => undefined);
  rmSync(folder, { recursive: true });
});

it('keeps a record of each export until its document is deleted', async () => {
  const records = () => db.query('SELECT created_at AS at FROM export_records ORDER BY created_at');
  await repository.recordExport(sampleExport('a', 1));
  await repository.recordExport(sampleExport('a', 2));
  expect(await records()).toEqual([{ at: atMinute(1) }, { at: atMinute(2) }]);
  await repository.deleteDocument('a');
  expect(await records()).toEqual([]);
});

describe('a save that fails', () => {
  it('on a really full database changes nothing, and works once there is room', async () => {
    const before = await repository.getDocument('a');
    const [stored, index] = longDocument('a', '긴 글');
    await fillDisk(db);
    await expect(repository.upsertDocument(stored, index)).rejects.toMatchObject({ fault: 'diskFull' });
    expect(await repository.getDocument('a')).toEqual(before);

    await freeDisk(db);
    await repository.upsertDocument(stored, index);
    expect(await repository.getDocument('a')).toEqual(stored);
  });

  it('at its last statement is undone whole, and spares the calls queued behind it', async () => {
    await db.exec(
      `CREATE TRIGGER refuse BEFORE INSERT ON suggestion_uses BEGIN SELECT raise(ABORT, 'no'); END`,
    );
    const failing = repository.upsertDocument(...longDocument('b', '긴 글'));
    const following = repository.upsertDocument(...sampleDocument('c'));
    await expect(failing).rejects.toMatchObject({ fault: 'other' });
    await following;
    expect(await listIds()).toEqual(['c', 'a']);
  });
});

it.each([
  ['from a newer release', 'newerRelease', (bytes) => bytes.fill(99, 63, 64)],
  ['with a broken header', 'damaged', (bytes) => bytes.fill(7, 0, 16)],
  ['with a broken schema page', 'damaged', (bytes) => bytes.fill(7, 100, 4096)],
  ['that was cut short', 'damaged', (bytes) => bytes.subarray(0, 8192)],
  ['that lost its version', 'damaged', (bytes) => bytes.fill(0, 60, 64)],
])('refuses a file %s and leaves every byte as it was', async (_, fault, spoil) => {
  await db.close();
  const spoiled = spoil(readFileSync(path));
  writeFileSync(path, spoiled);

  await expect(open()).rejects.toMatchObject({ fault });
  expect(readFileSync(path).equals(spoiled)).toBe(true);
  expect(readdirSync(folder)).toEqual(['documents.db']);
});

it('reports damage deeper in the file when it is reached', async () => {
  const [{ rootpage }] = await db.query(`SELECT rootpage FROM sqlite_schema WHERE name = 'line_items'`);
  await db.close();
  writeFileSync(path, readFileSync(path).fill(7, (rootpage - 1) * 4096, rootpage * 4096));

  repository = await open();
  expect(await listIds()).toEqual(['a']);
  await expect(repository.getDocument('a')).rejects.toMatchObject({ fault: 'damaged' });
});

it.each([
  `UPDATE document_contents SET content = '{"values":'`,
  `UPDATE document_contents SET content = '{"values":null}'`,
  'DELETE FROM document_contents',
  `UPDATE line_items SET item = '{}'`,
])('lists and deletes a document that is unreadable after %s', async (spoil) => {
  await db.exec(`${spoil}; UPDATE documents SET title = '"가나'; UPDATE suggestion_uses SET details = '{'`);
  await repository.upsertDocument(...sampleDocument('b', { updatedAt: atMinute(1) }));

  await expect(repository.getDocument('a')).rejects.toMatchObject({ fault: 'unreadableDocument' });
  expect(await repository.getDocument('b')).not.toBeNull();
  expect(await listIds()).toEqual(['b', 'a']);
  expect(
    await repository.listSuggestions({ kind: 'item', text: '', exceptDocumentId: '', limit: 5 }),
  ).toEqual([]);

  await repository.deleteDocument('a');
  expect(await listIds()).toEqual(['b']);
});

it('treats an unreadable profile as none, but holds on to its seal', async () => {
  await repository.upsertProfile(sampleProfile({ sealImagePath: 'seal.png' }));
  await db.exec(`UPDATE issuer_profile SET profile = '{'`);
  expect(await repository.getProfile()).toBeNull();
  expect(await repository.listImageNames()).toEqual(['seal.png']);
});

describe('what was typed', () => {
  beforeEach(async () => {
    await repository.upsertDocument(...longDocument('b', MARKER));
    await repository.recordExport(sampleExport('b', 1, MARKER));
    expect(markerIsOnDisk()).toBe(true);
  });

  it("is in no row after its document's deletion, even without the cascade", async () => {
    await db.exec('PRAGMA foreign_keys = OFF');
    await repository.deleteDocument('b');
    await db.exec('VACUUM');
    expect(markerIsOnDisk()).toBe(false);
  });

  it('is in no byte after a wipe, which also gives the space back', async () => {
    await repository.upsertProfile(sampleProfile({ address: MARKER }));
    const sizeBefore = statSync(path).size;
    await repository.wipe();
    expect(markerIsOnDisk()).toBe(false);
    expect(statSync(path).size).toBeLessThan(sizeBefore);
    expect(await db.query('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 1 }]);
  });

  it('is in no byte after a wipe whose VACUUM fails', async () => {
    const { exec } = db;
    db.exec = (script) => (script === 'VACUUM' ? Promise.reject(new Error('disk I/O error')) : exec(script));
    await repository.wipe();
    expect(markerIsOnDisk()).toBe(false);
  });
});
