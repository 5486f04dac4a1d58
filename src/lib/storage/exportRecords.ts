import type { ExportRecord } from '@/types/document';

import { keepLaterNumbers } from './documentNumbers';
import type { SqlDriver } from './driver';
import { toJson } from './storedText';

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
