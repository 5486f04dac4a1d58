import type { SqlDriver } from './driver';

export async function inTransaction(db: SqlDriver, work: () => Promise<unknown>): Promise<void> {
  try {
    await db.exec('BEGIN IMMEDIATE');
    await work();
    await db.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the complaint about that must not hide the cause.
    await db.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
