import { foldForSearch } from '@/lib/search/foldForSearch';
import type { DocumentSummary } from '@/types/document';
import type { NumberQuery } from '@/types/repository';

import type { SqlDriver } from './driver';
import { textFromJson, toMatchable } from './storedText';

type Found = Pick<DocumentSummary, 'id' | 'title'>;

export async function listNumbered(db: SqlDriver, query: NumberQuery): Promise<Found[]> {
  const { templateId, key, number, limit } = query;
  // The index leaves one form's documents and the search text nearly none, so few contents are parsed.
  const rows = await db.query<Found>(
    `SELECT id, title FROM documents
     WHERE template_id = ?1 AND instr(search_text, ?2)
       AND ?3 = (SELECT trim(json_extract(content, ?4)) FROM document_contents
                 WHERE document_id = id AND json_valid(content))
     ORDER BY updated_at DESC LIMIT ?5`,
    [templateId, toMatchable(foldForSearch(number)), toMatchable(number), `$.values.${key}`, limit],
  );
  return rows.map(({ id, title }) => ({ id, title: textFromJson(title) }));
}
