import { StorageError } from '@/lib/errors';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { OnUpgrade } from '@/types/ports';
import type { Repository } from '@/types/repository';

import { connectSqlite } from './connectSqlite';
import { spareRoom } from './spareRoom';

/** Long enough for the page that this one replaces, on a reload, to let go. */
const HANDOVER_MS = 1500;

let claimed = false;

/**
 * Only one tab can hold the database's files. A lock, which a tab keeps for life, waits for a page that is
 * closing, and tells another tab from any other reason that the files cannot be opened.
 */
function claimDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('documents.db', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        claimed = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() => reject(new StorageError('openElsewhere')));
  });
}

async function connect() {
  if (!claimed) await claimDatabase();
  return connectSqlite();
}

export async function openRepository(onUpgrade?: OnUpgrade): Promise<Repository> {
  const repository = await createSqlRepository(connect, { room: spareRoom, onUpgrade });
  void spareRoom.setAside();
  return repository;
}
