import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver, SqlValue } from '@/lib/storage/driver';

export async function connectSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('documents.db');
  return {
    exec: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
    async query<Row>(sql: string, params: SqlValue[] = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing only repeats a failure, on the web in words that would hide its cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
