import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import { rethrowAfter } from '@/lib/errors';
import type { SqlDriver, SqlValue } from '@/lib/storage/driver';

export async function connectSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('documents.db');
  // Preparing and finalizing each cost a trip to SQLite's thread, as much as most queries do.
  const statements = new Map<string, SQLiteStatement>();

  async function discard(sql: string) {
    const statement = statements.get(sql);
    statements.delete(sql);
    await statement?.finalizeAsync();
  }

  return {
    exec: (script) => database.execAsync(script),

    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        const result = await statement.executeAsync<Row>(params);
        return await result.getAllAsync();
      } catch (error) {
        // Finalizing repeats the failure, on the web in words that would hide its cause.
        return rethrowAfter(discard(sql), error);
      }
    },

    async close() {
      await Promise.all([...statements.keys()].map(discard)).finally(() => database.closeAsync());
    },
  };
}
