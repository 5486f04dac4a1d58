import { queryWordsOf } from '@/lib/search/foldForSearch';
import type { DocumentSummary } from '@/types/document';
import type { DocumentQuery } from '@/types/repository';

import { withDistinctValues } from './distinctValues';
import { documentColumns } from './documents';
import type { SqlDriver } from './driver';
import { textFromJson, toJson, toMatchable } from './storedText';

/** Sorts after every ISO time, so the first page needs no statement of its own. */
const beforeFirstPage = { updatedAt: '~', id: '' };

export async function listDocuments(
  db: SqlDriver,
  { text, limit, after = beforeFirstPage }: DocumentQuery,
): Promise<DocumentSummary[]> {
  // The longest word is the likeliest to rule a document out, which spares it the dearer subquery.
  const [longestWord = '', ...otherWords] = queryWordsOf(text)
    .map(toMatchable)
    .sort((a, b) => b.length - a.length);
  const rows = await db.query<DocumentSummary>(
    `SELECT ${documentColumns}, total FROM documents
     WHERE (updated_at, id) < (?1, ?2)
       AND instr(search_text, ?3)
       AND NOT EXISTS (SELECT 1 FROM json_each(?4) WHERE NOT instr(search_text, value))
     ORDER BY updated_at DESC, id DESC LIMIT ?5`,
    [after.updatedAt, after.id, longestWord, toJson(otherWords), limit],
  );
  return rows.map((row) => ({ ...row, title: textFromJson(row.title) }));
}

export async function listRecentTemplateIds(db: SqlDriver, limit: number): Promise<string[]> {
  const rows = await db.query<{ value: string }>(
    `${withDistinctValues('documents', 'template_id')}
     SELECT value FROM distinct_values WHERE value IS NOT NULL
     ORDER BY (SELECT max(updated_at) FROM documents WHERE template_id = value) DESC, value LIMIT ?1`,
    [limit],
  );
  return rows.map(({ value }) => value);
}
