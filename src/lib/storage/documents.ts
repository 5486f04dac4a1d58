import { StorageError } from '@/lib/errors';
import type { DocumentIndex, DocumentRecord, IndexedDocument, StoredDocument } from '@/types/document';

import { savedColumns, savedValuesOf } from './documentRow';
import type { SqlDriver } from './driver';
import { writeDocumentImages } from './imageNames';
import { readLineItems, writeLineItems } from './lineItems';
import { fromJson, isRecord, textFromJson, toJson } from './storedText';
import { inheritsFrom } from './suggestionUses';
import { dropUnusedNames, writeSuggestions } from './writeSuggestions';

type Columns = Pick<
  DocumentRecord,
  'id' | 'templateId' | 'title' | 'status' | 'updatedAt' | 'lastExportedAt'
>;
type Content = Omit<DocumentRecord, keyof Columns>;

export const documentColumns = `
  id, template_id AS templateId, title, status, updated_at AS updatedAt, last_exported_at AS lastExportedAt`;

const isContent = (content: unknown): content is Content => isRecord(content) && isRecord(content.values);

export async function getDocument(db: SqlDriver, id: string): Promise<StoredDocument | null> {
  const [row] = await db.query<Columns & { json: string | null }>(
    `SELECT ${documentColumns}, content AS json
     FROM documents LEFT JOIN document_contents ON document_id = id WHERE id = ?1`,
    [id],
  );
  if (!row) return null;

  const { json, ...columns } = row;
  const content = fromJson(json);
  if (!isContent(content)) throw new StorageError('unreadableDocument');
  return {
    document: { ...content, ...columns, title: textFromJson(columns.title) },
    lineItems: await readLineItems(db, id),
  };
}

const UPSERT = `
  INSERT INTO documents (status, last_exported_at, ${savedColumns}) VALUES (?, ?, ${savedColumns.map(() => '?')})
  ON CONFLICT (id) DO UPDATE
  SET ${savedColumns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`)}`;

/** The part of a document's index that has tables of its own. */
export async function writeIndexTables(db: SqlDriver, { document, index }: IndexedDocument): Promise<void> {
  const when = { savedAt: document.updatedAt, sourceId: inheritsFrom(document) };
  await writeDocumentImages(db, document.id, index.imageNames);
  await writeSuggestions(db, document.id, index.suggestions, when);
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
  await writeIndexTables(db, { document, index });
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
