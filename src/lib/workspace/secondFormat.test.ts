// The fixture stands for what users of format 2 have. If this fails, mend the app, not the fixture.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';
import documents from '@test/storage/fixtures/format-2.json';

import { numberOf } from '@/lib/checks/duplicateNumber';
import { placesIn } from '@/lib/document/fillForm';
import { headlineOf } from '@/lib/pricing/headline';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { SqlDriver } from '@/lib/storage/driver';

const folder = mkdtempSync(path.join(tmpdir(), 'second-format-'));
const file = path.join(folder, 'documents.db');
copyFileSync(require.resolve('@test/storage/fixtures/format-2.db'), file);
const db = connectNodeSqlite(file);
const opened = createSqlRepository(async () => db).then(openWorkspace);

afterAll(async () => {
  await db.close();
  rmSync(folder, { recursive: true });
});

test('it ends up with the tables of a new database, which an edit to a released migration would break', async () => {
  const fresh = connectNodeSqlite();
  await Promise.all([opened, createSqlRepository(async () => fresh)]);
  const schemaOf = (each: SqlDriver) => each.query('SELECT name, sql FROM sqlite_schema ORDER BY name');
  expect(await schemaOf(db)).toEqual(await schemaOf(fresh));
});

test.each(Object.entries(documents))(
  '%s is listed, read and priced as it was',
  async (id, { row, texts }) => {
    const { open, listed } = await opened;
    expect((await listed()).find((each) => each.id === id)).toMatchObject(row);
    const form = await open(id);
    expect(Object.fromEntries(placesIn(form).map(({ key }) => [key, form.read(key).text]))).toMatchObject(
      texts,
    );
    expect(headlineOf(form).won?.toString() ?? null).toBe(row.total);
  },
);

test('the marks, the signatures and the profile are there', async () => {
  const { workspace, open } = await opened;
  const titles = async (query: object) =>
    (await workspace.list({ text: '', limit: 9, ...query })).map(({ title }) => title);
  expect(await titles({ status: 'unpaid' })).toEqual(['사아공방']);
  expect(await titles({ status: 'unbilled' })).toEqual([]);
  expect(await titles({ text: 'ㄷㄹ', status: 'exported' })).toEqual(['다라물산 사무용품 납품']);

  const { signature, ...profile } = workspace.profile();
  expect(profile).toMatchObject({ logoImagePath: 'logo-1.png', person: { name: '홍길동' } });
  const [letter] = await workspace.list({ text: '사직서', limit: 1 });
  const { signatures = {} } = (await open(letter!.id)).draft;
  expect(Object.values(signatures)).toEqual([{ strokes: signature, own: true }]);
});

test('the untouched draft gives way with its number, and numbering goes on', async () => {
  const { write } = await opened;
  expect(numberOf(await write('quotation'))).toBe('2027-051');
  expect(numberOf(await write('quotation'))).toBe('2027-052');
});
