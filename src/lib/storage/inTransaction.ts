import { rethrowAfter } from '@/lib/errors';

import type { SqlDriver } from './driver';

export async function inTransaction(db: SqlDriver, work: () => Promise<unknown>): Promise<void> {
  try {
    await db.exec('BEGIN IMMEDIATE');
    await work();
    await db.exec('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, so this fails as well.
    return rethrowAfter(db.exec('ROLLBACK'), error);
  }
}
