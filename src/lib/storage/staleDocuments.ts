import { hasFault } from '@/lib/errors';
import type { Indexer } from '@/types/repository';

import { indexColumns, valuesOf } from './documentRow';
import { getDocument, writeIndexTables } from './documents';
import type { SqlDriver } from './driver';

const UPDATE = `UPDATE documents SET ${Object.keys(indexColumns).map((column) => `${column} = ?`)} WHERE id = ?`;
const OLDEST = 'FROM stale_documents ORDER BY position LIMIT ?1';

export async function countStale(db: SqlDriver): Promise<number> {
  const [row] = await db.query<{ count: number }>('SELECT count(*) AS count FROM stale_documents');
  return row?.count ?? 0;
}

async function reindex(db: SqlDriver, id: string, indexOf: Indexer) {
  try {
    const stored = await getDocument(db, id);
    if (!stored) return;
    const index = indexOf(stored);
    await db.query(UPDATE, [...valuesOf(indexColumns, index), id]);
    await writeIndexTables(db, { document: stored.document, index });
  } catch (error) {
    // Such a document keeps the index that it had, so that it can still be found and deleted.
    if (!hasFault(error, 'unreadableDocument')) throw error;
  }
}

/** Oldest first, so that a copy finds the remembered names of its original in place. */
export async function reindexStale(db: SqlDriver, limit: number, indexOf: Indexer): Promise<void> {
  const stale = await db.query<{ id: string }>(`SELECT document_id AS id ${OLDEST}`, [limit]);
  for (const { id } of stale) await reindex(db, id, indexOf);
  await db.query(`DELETE FROM stale_documents WHERE position IN (SELECT position ${OLDEST})`, [limit]);
}
