import { rethrowAfter } from '@/lib/errors';
import { createTaskQueue } from '@/lib/taskQueue';
import type { OnUpgrade } from '@/types/ports';
import type { Repository } from '@/types/repository';

import { listBillingPapers, setPayment } from './billingPapers';
import { deleteWhenFull, type SpareRoom } from './deleteWhenFull';
import { listDocuments, listFilterChoices, listRecentTemplateIds, tallyDocuments } from './documentLists';
import { findNumbered, takeNumber } from './documentNumbers';
import { deleteDocuments, getDocument, upsertDocument } from './documents';
import type { SqlDriver } from './driver';
import { recordExport } from './exportRecords';
import { deleteFavourite, listFavourites, upsertFavourite } from './favourites';
import { listImageNames } from './imageNames';
import { inTransaction } from './inTransaction';
import { getProfile, upsertProfile } from './issuerProfile';
import { listSuggestions } from './listSuggestions';
import { prepareDatabase } from './prepareDatabase';
import { countStale, reindexStale } from './staleDocuments';
import { toStorageError } from './toStorageError';
import { wipe } from './wipe';

type Operation<Args extends unknown[], Result> = (db: SqlDriver, ...args: Args) => Promise<Result>;

/**
 * Rejects with a `StorageError`, and then leaves the file closed and as it was. `room` is for a browser,
 * whose quota the user can free only by deleting here.
 */
export async function createSqlRepository(
  connect: () => Promise<SqlDriver>,
  { room, onUpgrade }: { room?: SpareRoom; onUpgrade?: OnUpgrade } = {},
): Promise<Repository> {
  const db = await openPrepared(connect, onUpgrade);
  const inQueue = createTaskQueue();

  // With one connection, a call that ran beside another would land inside that one's transaction.
  const queued = <Args extends unknown[], Result>(operation: Operation<Args, Result>) =>
    inQueue((...args: Args) =>
      operation(db, ...args).catch((error) => Promise.reject(toStorageError(error))),
    );
  const atomic = <Args extends unknown[]>(operation: Operation<Args, void>) =>
    queued((_, ...args: Args) => inTransaction(db, () => operation(db, ...args)));
  const deleting = (deletion: () => Promise<void>) =>
    room ? deleteWhenFull(db, room, deletion) : deletion();

  return {
    getDocument: queued(getDocument),
    listDocuments: queued(listDocuments),
    tallyDocuments: queued(tallyDocuments),
    listFilterChoices: queued(listFilterChoices),
    findNumbered: queued(findNumbered),
    countStale: queued(countStale),
    reindexStale: atomic(reindexStale),
    upsertDocument: atomic(upsertDocument),
    deleteDocument: queued((_, ...ids: string[]) =>
      deleting(() => inTransaction(db, () => deleteDocuments(db, ids))),
    ),
    recordExport: atomic(recordExport),
    listBillingPapers: queued(listBillingPapers),
    setPayment: queued(setPayment),
    listFavourites: queued(listFavourites),
    upsertFavourite: queued(upsertFavourite),
    deleteFavourite: queued(deleteFavourite),
    listRecentTemplateIds: queued(listRecentTemplateIds),
    getProfile: queued(getProfile),
    upsertProfile: queued(upsertProfile),
    takeNumber: queued(takeNumber),
    listSuggestions: queued(listSuggestions),
    listImageNames: queued(listImageNames),
    wipe: queued(() => deleting(() => wipe(db))),
  };
}

async function openPrepared(connect: () => Promise<SqlDriver>, onUpgrade?: OnUpgrade): Promise<SqlDriver> {
  let db: SqlDriver | undefined;
  try {
    db = await connect();
    await prepareDatabase(db, onUpgrade);
    return db;
  } catch (error) {
    return rethrowAfter(db?.close(), toStorageError(error));
  }
}
