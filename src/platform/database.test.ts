import {
  damageDatabase,
  resetDatabase,
  runSql,
  setDiskFull,
  simulateRestart,
} from '@test/storage/expoSqliteDouble';
import { sampleDocument, sampleProfile } from '@test/storage/sampleRecords';

import { openRepository } from './database';

let repository;
beforeEach(async () => {
  resetDatabase();
  repository = await openRepository();
});

async function restart() {
  await simulateRestart();
  repository = await openRepository();
}

it('keeps a document through a restart, with text that the driver cannot carry', async () => {
  const text = '앞\0뒤 😀 \ud83d';
  const [stored, index] = sampleDocument('a', { title: text, values: { text }, items: [{ name: text }] });
  await repository.upsertDocument(stored, index);
  await restart();
  expect(await repository.getDocument('a')).toEqual(stored);
  expect(await repository.listDocuments({ text: '뒤 😀', limit: 1 })).toHaveLength(1);
});

it('keeps nothing of a save that a kill cuts short', async () => {
  void repository.upsertDocument(...sampleDocument('a', { items: [{}] }));
  while ((await runSql('SELECT id FROM documents')).length === 0);
  await restart();
  expect(await repository.getDocument('a')).toBeNull();
});

it('reports a full disk, not the failed clean-up after it, and saves once there is room', async () => {
  await setDiskFull(true);
  await expect(repository.upsertDocument(...sampleDocument('a'))).rejects.toMatchObject({
    fault: 'diskFull',
  });
  await expect(repository.upsertProfile(sampleProfile())).rejects.toMatchObject({ fault: 'diskFull' });

  await setDiskFull(false);
  await repository.upsertDocument(...sampleDocument('a'));
  expect(await repository.getDocument('a')).not.toBeNull();
});

it('opens on a full disk, so that documents can still be read', async () => {
  await repository.upsertDocument(...sampleDocument('a'));
  await setDiskFull(true);
  await restart();
  expect(await repository.getDocument('a')).not.toBeNull();
});

it.each([
  ['damaged', damageDatabase],
  ['newerRelease', () => runSql('PRAGMA user_version = 99')],
])('refuses to open as %s', async (fault, spoil) => {
  await spoil();
  await expect(restart()).rejects.toMatchObject({ fault });
});
