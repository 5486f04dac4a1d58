import { housekeeping } from '@/lib/errors';

import type { SqlDriver } from './driver';
import { inTransaction } from './inTransaction';

export async function wipe(db: SqlDriver): Promise<void> {
  // Asking the schema means that a later migration's table cannot be forgotten here.
  const tables = await db.query<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'`,
  );
  try {
    // Without foreign keys SQLite drops a table's pages whole instead of row by row.
    await db.exec('PRAGMA foreign_keys = OFF');
    await inTransaction(db, () => db.exec(tables.map(({ name }) => `DELETE FROM "${name}"`).join(';')));
  } finally {
    await db.exec('PRAGMA foreign_keys = ON');
  }
  // secure_delete has zeroed the text by now, so the wipe stands even if the file cannot be shrunk.
  await housekeeping(db.exec('VACUUM'));
}
