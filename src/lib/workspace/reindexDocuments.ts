import { indexDocument } from '@/lib/document/indexDocument';
import { StorageError } from '@/lib/errors';
import type { Indexer, Repository } from '@/types/repository';

import { formOf } from './formOf';

export type Progress = { done: number; total: number };

/** Documents to a transaction: what a kill can undo, and all that the journal needs room for. */
const BATCH = 200;

/** Up to one batch is done before a progress bar could be read. */
export const needsProgress = (documentCount: number) => documentCount > BATCH;

const indexOf: Indexer = (stored) => {
  try {
    return indexDocument(formOf(stored));
  } catch {
    // Whatever is wrong with one document's values, it must not keep the app from starting.
    throw new StorageError('unreadableDocument');
  }
};

/** Gives the documents of an earlier format today's index, going on from where the last start stopped. */
export async function reindexDocuments(repository: Repository, onProgress?: (progress: Progress) => void) {
  const total = await repository.countStale();
  for (let done = 0; done < total; done += BATCH) {
    if (needsProgress(total)) onProgress?.({ done, total });
    await repository.reindexStale(BATCH, indexOf);
  }
}
