import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { quotationOf, seedDocuments } from '@test/browser/seedDocuments';
import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite, fillDisk, freeDisk } from '@test/storage/connectNodeSqlite';
import { toFirstFormat } from '@test/storage/toFirstFormat';

import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { SqlDriver } from '@/lib/storage/driver';

import { reindexDocuments } from './reindexDocuments';

const COUNT = 250;
const root = mkdtempSync(path.join(tmpdir(), 'reindex-'));
const original = mkdtempSync(path.join(root, 'original-'));
afterAll(() => rmSync(root, { recursive: true }));

const connectTo = (folder: string) => connectNodeSqlite(path.join(folder, 'documents.db'));

/** The files as they are at this moment, which is what a kill leaves. */
function copyOf(folder: string) {
  const copy = mkdtempSync(path.join(root, 'copy-'));
  cpSync(folder, copy, { recursive: true, filter: (file) => !file.endsWith('.lock') });
  return copy;
}

const start = async (db: SqlDriver) => openWorkspace(await createSqlRepository(async () => db));

async function contentsOf(db: SqlDriver) {
  const tables = await db.query<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const sources = [...tables.map(({ name }) => name), 'pragma_user_version', 'pragma_integrity_check'];
  return JSON.stringify(await Promise.all(sources.map((source) => db.query(`SELECT * FROM ${source}`))));
}

async function contentsAfterStart(folder: string) {
  const db = connectTo(folder);
  await start(db);
  return contentsOf(db).finally(db.close);
}

let migrated: string;

beforeAll(async () => {
  const db = connectTo(original);
  const seeds = Array.from({ length: COUNT }, (_, at) => ({
    ...quotationOf(2, `서류 ${at}`),
    values: { partnerName: `거래처 ${at % 5}`, issuerAddress: '강남구', note: '비고'.repeat(50) },
  }));
  await seedDocuments(db, seeds);
  await db.exec("UPDATE documents SET search_text = '강남구', total = '1'");
  await toFirstFormat(db);
  await db.close();
  migrated = await contentsAfterStart(copyOf(original));
}, 120_000);

test('every document is indexed again, but for those that cannot be read, which stay listed', async () => {
  const db = connectTo(copyOf(original));
  await db.exec(`
    UPDATE document_contents SET content = '{' WHERE rowid = 1;
    UPDATE documents SET template_id = 'withdrawn' WHERE rowid = 2`);
  const { workspace, listed } = await start(db);
  expect(await listed('강남')).toHaveLength(2);
  expect(await workspace.countStale()).toBe(0);
  expect(
    await workspace.tally({ text: 'ㄱㄹㅊ', templateId: 'quotation', customer: '거래처 4' }),
  ).toMatchObject({
    count: 50,
    sum: '220000',
    differsFromListed: false,
  });
  await db.close();
});

test('progress is told before the tables change, then by the batch, and not at all once there is nothing to do', async () => {
  const db = connectTo(copyOf(original));
  const onUpgrade = jest.fn();
  await createSqlRepository(async () => db, { onUpgrade });
  const repository = await createSqlRepository(async () => db, { onUpgrade });
  expect(onUpgrade.mock.calls).toEqual([[COUNT]]);

  const told = jest.fn();
  await reindexDocuments(repository, told);
  await reindexDocuments(repository, told);
  expect(told.mock.calls).toEqual([[{ done: 0, total: COUNT }], [{ done: 200, total: COUNT }]]);
  await db.close();
});

test('after a kill in the middle of any transaction, the next start ends up the same', async () => {
  const folder = copyOf(original);
  const db = connectTo(folder);
  const killed: string[] = [];
  await start({
    ...db,
    async exec(script) {
      if (script === 'COMMIT') killed.push(copyOf(folder));
      await db.exec(script);
    },
  });
  await db.close();

  expect(killed).toHaveLength(3);
  for (const left of killed) expect(await contentsAfterStart(left)).toBe(migrated);
}, 120_000);

test('a disk that fills while the tables change leaves format 1 as it was', async () => {
  const db = connectTo(copyOf(original));
  const before = await contentsOf(db);
  await fillDisk(db);
  await expect(start({ ...db, close: async () => undefined })).rejects.toThrow('diskFull');
  expect(await contentsOf(db)).toBe(before);

  await freeDisk(db);
  await start(db);
  expect(await contentsOf(db)).toBe(migrated);
  await db.close();
});

test('a disk that fills after one batch lets the app open, and the rest follows once there is room', async () => {
  const db = connectTo(copyOf(original));
  let commits = 0;
  const { workspace, listed } = await start({
    ...db,
    async exec(script) {
      await db.exec(script);
      if (script === 'COMMIT' && ++commits === 2) await db.exec('VACUUM').then(() => fillDisk(db));
    },
  });
  expect(await workspace.countStale()).toBe(COUNT - 200);
  expect(await listed()).toHaveLength(COUNT);
  await expect(workspace.reindex()).rejects.toThrow('diskFull');

  await freeDisk(db);
  await workspace.reindex();
  expect(await contentsOf(db)).toBe(migrated);
  await db.close();
});
