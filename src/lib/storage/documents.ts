import type { DocumentIndex, DocumentRecord, StoredDocument } from '@/types/document';
import { StorageError } from '@/types/errors';

import type { SqlDriver } from './driver';
import { writeDocumentImages } from './imageNames';
import { readLineItems, writeLineItems } from './lineItems';
import { fromJson, isRecord, textFromJson, toJson, toMatchable } from './storedText';
import { inheritsFrom } from './suggestionUses';
import { writeSuggestions } from './writeSuggestions';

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

export async function upsertDocument(
  db: SqlDriver,
  { document, lineItems }: StoredDocument,
  index: DocumentIndex,
): Promise<void> {
  const { id, templateId, title, status, updatedAt, lastExportedAt, ...content } = document;
  await db.query(
    `INSERT INTO documents (id, template_id, title, status, updated_at, last_exported_at, total, search_text)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
     ON CONFLICT (id) DO UPDATE SET template_id = ?2, title = ?3, updated_at = ?5, total = ?7, search_text = ?8`,
    [
      id,
      templateId,
      toJson(title),
      status,
      updatedAt,
      lastExportedAt,
      index.total,
      toMatchable(index.searchText),
    ],
  );
  await db.query(
    `INSERT INTO document_contents (document_id, content) VALUES (?1, ?2)
     ON CONFLICT DO UPDATE SET content = ?2`,
    [id, toJson(content)],
  );
  await writeLineItems(db, id, lineItems);
  await writeDocumentImages(db, id, index.imageNames);
  await writeSuggestions(db, id, index.suggestions, { savedAt: updatedAt, sourceId: inheritsFrom(document) });
}

export async function deleteDocument(db: SqlDriver, id: string): Promise<void> {
  await writeSuggestions(db, id, [], { savedAt: '', sourceId: null });
  // Foreign keys are a setting of the connection, so the cascade is only the second line of defence.
  for (const table of ['document_contents', 'line_items', 'document_images', 'export_records']) {
    await db.query(`DELETE FROM ${table} WHERE document_id = ?1`, [id]);
  }
  await db.query('DELETE FROM documents WHERE id = ?1', [id]);
}
