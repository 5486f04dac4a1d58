import { Database } from 'node-sqlite3-wasm';

import type { SqlDriver, SqlValue } from '@/lib/storage/driver';

/** Real SQLite, in memory unless a file is named. */
export function connectNodeSqlite(path?: string): SqlDriver {
  const database = new Database(path);
  return {
    exec: async (script) => database.exec(script),
    close: async () => database.close(),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = database.prepare(sql);
      try {
        return statement.all(params) as Row[];
      } finally {
        try {
          statement.finalize();
        } catch {
          // Finalizing only repeats the failure that is already on its way.
        }
      }
    },
  };
}

/** Caps the file at its present size, so that SQLite itself reports a full disk once it needs a page. */
export const fillDisk = (db: SqlDriver) => db.exec('PRAGMA max_page_count = 1');

export const freeDisk = (db: SqlDriver) => db.exec('PRAGMA max_page_count = 1000000');
