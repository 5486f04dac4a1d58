import { StorageError } from '@/lib/errors';
import type { DocumentIndex, DocumentRecord, IndexedDocument, StoredDocument } from '@/types/document';

import { savedColumns, savedValuesOf } from './documentRow';
import type { SqlDriver } from './driver';
import { writeDocumentImages } from './imageNames';
import { LINE_ITEMS, parseLineItems, writeLineItems } from './lineItems';
import { fromJson, isRecord, textFromJson, toJson } from './storedText';
import { dropUnusedNames, writeSuggestions } from './writeSuggestions';

type Columns = Pick<
  DocumentRecord,
  'id' | 'templateId' | 'title' | 'status' | 'updatedAt' | 'lastExportedAt'
>;
type Content = Omit<DocumentRecord, keyof Columns>;

export const documentColumns = `
  id, template_id AS templateId, title, status, updated_at AS updatedAt, last_exported_at AS lastExportedAt`;

const isContent = (content: unknown): content is Content => isRecord(content) && isRecord(content.values);

export type WholeRow = Columns & { json: string | null; items: string };

export const WHOLE_DOCUMENTS = `
  SELECT ${documentColumns}, content AS json, ${LINE_ITEMS} AS items
  FROM documents LEFT JOIN document_contents ON document_id = id`;

export function parseDocument({ json, items, ...columns }: WholeRow): StoredDocument {
  const content = fromJson(json);
  if (!isContent(content)) throw new StorageError('unreadableDocument');
  return {
    document: { ...content, ...columns, title: textFromJson(columns.title) },
    lineItems: parseLineItems(columns.id, items),
  };
}

export async function getDocument(db: SqlDriver, id: string): Promise<StoredDocument | null> {
  const [row] = await db.query<WholeRow>(`${WHOLE_DOCUMENTS} WHERE id = ?1`, [id]);
  return row ? parseDocument(row) : null;
}

const UPSERT = `
  INSERT INTO documents (status, last_exported_at, ${savedColumns}) VALUES (?, ?, ${savedColumns.map(() => '?')})
  ON CONFLICT (id) DO UPDATE
  SET ${savedColumns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`)}`;

/** The part of the index that has tables of its own. */
export async function writeIndexTables(db: SqlDriver, documents: IndexedDocument[]): Promise<void> {
  await writeDocumentImages(db, documents);
  await writeSuggestions(db, documents);
}

export async function upsertDocument(
  db: SqlDriver,
  { document, lineItems }: StoredDocument,
  index: DocumentIndex,
): Promise<void> {
  const { id, templateId, title, status, updatedAt, lastExportedAt, ...content } = document;
  await db.query(UPSERT, [status, lastExportedAt, ...savedValuesOf({ document, index })]);
  await db.query(
    `INSERT INTO document_contents (document_id, content) VALUES (?1, ?2)
     ON CONFLICT DO UPDATE SET content = ?2`,
    [id, toJson(content)],
  );
  await writeLineItems(db, id, lineItems);
  await writeIndexTables(db, [{ document, index }]);
}

const TABLES_OF_A_DOCUMENT = [
  'document_contents',
  'line_items',
  'document_images',
  'export_records',
  'stale_documents',
];

export async function deleteDocuments(db: SqlDriver, ids: string[]): Promise<void> {
  const among = 'IN (SELECT value FROM json_each(?1))';
  const dropped = await db.query<{ id: number }>(
    `DELETE FROM suggestion_uses WHERE document_id ${among} RETURNING name_id AS id`,
    [toJson(ids)],
  );
  await dropUnusedNames(
    db,
    dropped.map(({ id }) => id),
  );
  // Foreign keys are a setting of the connection, so the cascade is only the second line of defence.
  for (const table of TABLES_OF_A_DOCUMENT) {
    await db.query(`DELETE FROM ${table} WHERE document_id ${among}`, [toJson(ids)]);
  }
  await db.query(`DELETE FROM documents WHERE id ${among}`, [toJson(ids)]);
}
