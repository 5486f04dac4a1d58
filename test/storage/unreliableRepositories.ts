import { StorageError } from '@/lib/errors';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { Repository } from '@/types/repository';

import { connectNodeSqlite } from './connectNodeSqlite';
import { createMemoryRepository } from './createMemoryRepository';

type Unreliable = {
  repository: Repository;
  /** Closes the store and lists whatever is wrong inside it. */
  close(): Promise<unknown[]>;
};

async function unreliableStandIn(fails: () => boolean): Promise<Unreliable> {
  const repository = createMemoryRepository();
  const failing =
    <Args extends unknown[], Result>(write: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      fails() ? Promise.reject(new StorageError('diskFull')) : write(...args);
  return {
    repository: {
      ...repository,
      upsertDocument: failing(repository.upsertDocument),
      deleteDocument: failing(repository.deleteDocument),
      recordExport: failing(repository.recordExport),
      takeNumber: failing(repository.takeNumber),
      wipe: failing(repository.wipe),
    },
    close: async () => [],
  };
}

/** Fails single statements, so in the middle of a transaction too. */
async function unreliableSqlite(fails: () => boolean): Promise<Unreliable> {
  const db = connectNodeSqlite();
  const attempt = <Result>(sql: string, run: () => Promise<Result>) =>
    /^\s*(INSERT|UPDATE|DELETE|COMMIT)/.test(sql) && fails()
      ? Promise.reject(new Error('database or disk is full'))
      : run();
  return {
    repository: await createSqlRepository(async () => ({
      exec: (sql) => attempt(sql, () => db.exec(sql)),
      query: (sql, params) => attempt(sql, () => db.query(sql, params)),
      close: db.close,
    })),
    async close() {
      const faults = [
        ...(await db.query("SELECT * FROM pragma_integrity_check WHERE integrity_check <> 'ok'")),
        ...(await db.query('PRAGMA foreign_key_check')),
      ];
      await db.close();
      return faults;
    },
  };
}

/** Rows for `test.each`: a name, and a way to open a repository that asks `fails` before each write. */
export const unreliableRepositories = [
  ['the in-memory stand-in', unreliableStandIn],
  ['SQLite', unreliableSqlite],
] as const;
