import type { ExportRecord } from '@/types/document';

import { keepLaterNumbers } from './documentNumbers';
import type { SqlDriver } from './driver';
import { textFromJson, toJson } from './storedText';

export async function recordExport(db: SqlDriver, record: ExportRecord): Promise<void> {
  await db.query(`UPDATE documents SET status = 'exported', last_exported_at = ?2 WHERE id = ?1`, [
    record.documentId,
    record.createdAt,
  ]);
  await db.query(
    `INSERT OR REPLACE INTO export_records (id, document_id, file_name, action, created_at)
     SELECT ?1, id, ?3, ?4, ?5 FROM documents WHERE id = ?2`,
    [record.id, record.documentId, toJson(record.fileName), record.action, record.createdAt],
  );
  await keepLaterNumbers(db, record.documentId);
}

export async function listExports(db: SqlDriver, documentId: string): Promise<ExportRecord[]> {
  const rows = await db.query<ExportRecord>(
    `SELECT id, document_id AS documentId, file_name AS fileName, action, created_at AS createdAt
     FROM export_records WHERE document_id = ?1 ORDER BY created_at DESC, id DESC`,
    [documentId],
  );
  return rows.map((row) => ({ ...row, fileName: textFromJson(row.fileName) }));
}
