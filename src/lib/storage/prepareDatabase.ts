import { StorageError } from '@/lib/errors';
import type { OnUpgrade } from '@/types/ports';

import type { SqlDriver } from './driver';
import { inTransaction } from './inTransaction';
import { migrations } from './migrations';

// None of these writes to the file. The cache (in KiB) fills only as pages are read, and is sized so that
// a search through 10,000 documents reads them from disk once, not at every key.
const connectionSettings = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32768;
`;

/** Brings the database to the current format, all the way or not at all. */
export async function prepareDatabase(db: SqlDriver, onUpgrade?: OnUpgrade): Promise<void> {
  await db.exec(connectionSettings);
  const [header] = await db.query<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  if (version < 0) throw new StorageError('damaged');
  if (version > migrations.length) throw new StorageError('newerRelease');
  if (version === migrations.length) return;

  if (version > 0) {
    const [documents] = await db.query<{ count: number }>('SELECT count(*) AS count FROM documents');
    onUpgrade?.(documents?.count ?? 0);
  }
  const steps = [...migrations.slice(version), `PRAGMA user_version = ${migrations.length}`];
  await inTransaction(db, () => db.exec(steps.join(';')));
}
