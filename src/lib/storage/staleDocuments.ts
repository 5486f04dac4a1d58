import { hasFault } from '@/lib/errors';
import type { IndexedDocument } from '@/types/document';
import type { Indexer } from '@/types/repository';

import { indexColumns, valuesOf } from './documentRow';
import { parseDocument, WHOLE_DOCUMENTS, type WholeRow, writeIndexTables } from './documents';
import type { SqlDriver } from './driver';
import { toJson } from './storedText';

/** Takes an object that has, under each document's id, the values of `indexColumns`. */
const UPDATE = `
  UPDATE documents SET ${Object.keys(indexColumns).map((column, at) => `${column} = indexed.value ->> ${at}`)}
  FROM json_each(?1) AS indexed WHERE documents.id = indexed.key`;
const OLDEST = 'FROM stale_documents ORDER BY position LIMIT ?1';

export async function countStale(db: SqlDriver): Promise<number> {
  const [row] = await db.query<{ count: number }>('SELECT count(*) AS count FROM stale_documents');
  return row?.count ?? 0;
}

function indexIfReadable(row: WholeRow, indexOf: Indexer): IndexedDocument | null {
  try {
    const stored = parseDocument(row);
    return { document: stored.document, index: indexOf(stored) };
  } catch (error) {
    // Such a document keeps the index that it had, so that it can still be found and deleted.
    if (hasFault(error, 'unreadableDocument')) return null;
    throw error;
  }
}

/**
 * Oldest first, so that a copy finds the remembered names of its original in place. Each statement takes the
 * whole batch, because a trip to SQLite's thread costs more than one document's share of the work.
 */
export async function reindexStale(db: SqlDriver, limit: number, indexOf: Indexer): Promise<void> {
  const rows = await db.query<WholeRow>(
    `${WHOLE_DOCUMENTS} WHERE id IN (SELECT document_id ${OLDEST}) ORDER BY updated_at, id`,
    [limit],
  );
  const documents = rows.flatMap((row) => indexIfReadable(row, indexOf) ?? []);
  const values = documents.map(({ document, index }) => [document.id, valuesOf(indexColumns, index)]);
  await db.query(UPDATE, [toJson(Object.fromEntries(values))]);
  await writeIndexTables(db, documents);
  await db.query(`DELETE FROM stale_documents WHERE position IN (SELECT position ${OLDEST})`, [limit]);
}
