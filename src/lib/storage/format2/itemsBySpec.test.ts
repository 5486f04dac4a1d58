import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openWorkspace } from '@test/logic/openWorkspace';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';

import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import { toJson } from '@/lib/storage/storedText';

const folder = mkdtempSync(path.join(tmpdir(), 'items-by-spec-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** The first format's fixture, as further use of version 1.1.0 would have left it, and then migrated. */
async function migrated(furtherUse: string) {
  const file = path.join(mkdtempSync(path.join(folder, 'copy-')), 'documents.db');
  copyFileSync(require.resolve('@test/storage/fixtures/format-1.db'), file);
  const db = connectNodeSqlite(file);
  await db.exec(`${furtherUse};`);
  const uses = () =>
    db.query(
      'SELECT kind, name, document_id, details FROM suggestion_uses JOIN suggestion_names ON id = name_id',
    );
  const before = await uses();
  const repository = await createSqlRepository(async () => db);
  // The further use is made up in the remembered rows alone, which indexing the documents again would undo.
  if (furtherUse) await db.exec('DELETE FROM stale_documents');
  const times = () => db.query('SELECT * FROM suggestion_uses');
  const beforeIndexing = await times();
  const opened = await openWorkspace(repository);
  const paper = async () => {
    const found = await opened.workspace.listSuggestions({
      kind: 'item',
      text: '복사',
      exceptDocumentId: '',
      limit: 5,
    });
    return found.map(({ details }) => Object.values(details).join(' '));
  };
  return { ...opened, db, before, beforeIndexing, times, uses, paper };
}

const PAPER = `(SELECT id FROM suggestion_names WHERE name = '"복사용지"')`;

test('indexing the documents again makes nothing that is remembered newer', async () => {
  const { db, beforeIndexing, times } = await migrated('');
  expect(await times()).toEqual(expect.arrayContaining(beforeIndexing));
  await db.close();
});

test('everything remembered comes through, an unreadable row too', async () => {
  const { db, before, uses } = await migrated(`
    UPDATE suggestion_uses SET details = '{' WHERE document_id = 'id-3';
    UPDATE document_contents SET content = '{' WHERE document_id = 'id-6';
    UPDATE line_items SET item = '{' WHERE document_id = 'id-5'`);
  expect(before.length).toBeGreaterThan(5);
  expect(await uses()).toEqual(expect.arrayContaining(before));
  expect(await uses()).toHaveLength(before.length);
  expect(await db.query('PRAGMA foreign_key_check')).toEqual([]);
  await db.close();
});

test('a size that a later row hid is recovered, and saving its paper again changes nothing', async () => {
  const a3 = toJson({ spec: 'A3 👍', unit: '박스', unitPrice: '30,000', vatMode: 'separate' });
  const { db, paper, workspace, open, edited, clock } = await migrated(`
    INSERT INTO line_items SELECT document_id, (SELECT count(*) FROM line_items WHERE document_id = 'id-1'),
      json_set(item, '$.spec', json('${toJson('A3 👍')}'), '$.unitPrice', 30000, '$.unitPriceText', '30,000')
    FROM line_items WHERE document_id = 'id-1' AND item ->> 'name' = '복사용지';
    UPDATE suggestion_uses SET details = '${a3}' WHERE document_id = 'id-1' AND name_id = ${PAPER};
    DELETE FROM suggestion_uses WHERE document_id <> 'id-1' AND name_id = ${PAPER}`);
  expect(await paper()).toEqual(['A3 👍 박스 30,000 separate', 'A4 박스 15,000 separate']);

  const times = () => db.query('SELECT name_id, used_at FROM suggestion_uses');
  const before = await times();
  clock.time += 86_400_000;
  await workspace.save(edited(await open('id-1'), { note: '고침' }));
  expect(await times()).toEqual(before);
  await db.close();
});

test('an old price that a carry-over made the newest gives way again', async () => {
  const newer = toJson({ spec: 'A4', unit: '박스', unitPrice: '16,000', vatMode: 'separate' });
  const { db, paper } = await migrated(`
    INSERT OR REPLACE INTO suggestion_uses VALUES (${PAPER}, '2027-01-06T09:30:05.000Z', 'id-5', '${newer}')`);
  expect(await paper()).toEqual(['A4 박스 16,000 separate']);
  await db.close();
});
