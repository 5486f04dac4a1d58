import type { IndexedDocument } from '@/types/document';
import type { NumberQuery, Replaced } from '@/types/repository';

import { type Bind, createParams, listedDocuments } from './documentRow';
import type { SqlDriver } from './driver';
import { textFromJson, toJson } from './storedText';

/** For a `FROM`: a row for each number that one of the form's documents prints. */
function printedNumbers(templateId: string, unsaved: IndexedDocument[], bind: Bind): string {
  const documents = listedDocuments(unsaved, bind);
  const form = bind(templateId);
  return `(
    SELECT id, title, updated_at, number FROM ${documents} WHERE template_id = ${form}
    UNION ALL
    SELECT paper.id, title, updated_at, later.value FROM ${documents} AS paper, json_each(later_numbers) AS later
    WHERE template_id = ${form} AND later_numbers IS NOT NULL)`;
}

export async function findNumbered(
  db: SqlDriver,
  { templateId, numbers, exceptId }: NumberQuery,
  unsaved: IndexedDocument[] = [],
): Promise<{ title: string; number: string } | null> {
  const { params, bind } = createParams();
  // The plus keeps SQLite on the index of numbers. It would rather walk the form's documents by time.
  const [row] = await db.query<{ title: string; number: string }>(
    `SELECT title, number FROM ${printedNumbers(templateId, unsaved, bind)}
     WHERE number IN (${numbers.map((number) => bind(toJson(number)))}) AND id <> ${bind(exceptId)}
     ORDER BY +updated_at DESC, length(number), number LIMIT 1`,
    params,
  );
  return row ? { title: textFromJson(row.title), number: textFromJson(row.number) } : null;
}

/** What follows the year in a number of the app's own series. 2027-0106 and 2027-A1 are not in it. */
const SERIALS = ['[0-9][0-9][0-9]', '[1-9][0-9][0-9][0-9]', '[1-9][0-9][0-9][0-9][0-9]'];

export async function takeNumber(
  db: SqlDriver,
  templateId: string,
  year: number,
  unsaved: IndexedDocument[] = [],
  replaced: Replaced = { id: '', number: '' },
): Promise<number> {
  const { params, bind } = createParams();
  const form = bind(templateId);
  const start = bind(`"${year}-`);
  const inSeries = SERIALS.map((serial) => `number GLOB ${bind(`"${year}-${serial}"`)}`).join(' OR ');
  const lastIsFreed = `printf('%d-%03d', year, last_number) = ${bind(replaced.number)}`;
  const [taken] = await db.query<{ last_number: number }>(
    `INSERT INTO document_numbers (template_id, year, last_number)
     SELECT ${form}, ${bind(year)}, 1 + coalesce(max(CAST(substr(number, length(${start}) + 1) AS INTEGER)), 0)
     FROM ${printedNumbers(templateId, unsaved, bind)}
     WHERE number BETWEEN ${start} AND ${start} || '~' AND (${inSeries})
       AND id <> ${bind(replaced.id)}
     ON CONFLICT DO UPDATE SET last_number = max(last_number + iif(${lastIsFreed}, 0, 1), excluded.last_number)
     RETURNING last_number`,
    params,
  );
  return taken?.last_number ?? 1;
}

/** Certificates that were handed out keep their numbers, also when their document is deleted. */
export async function keepLaterNumbers(db: SqlDriver, documentId: string): Promise<void> {
  const inSeries = SERIALS.map((serial) => `value GLOB '"[0-9][0-9][0-9][0-9]-${serial}"'`).join(' OR ');
  await db.query(
    `INSERT INTO document_numbers (template_id, year, last_number)
     SELECT template_id, CAST(substr(value, 2, 4) AS INTEGER) AS year, max(CAST(substr(value, 7) AS INTEGER))
     FROM documents, json_each(later_numbers) WHERE documents.id = ?1 AND (${inSeries}) GROUP BY year
     ON CONFLICT DO UPDATE SET last_number = max(last_number, excluded.last_number)`,
    [documentId],
  );
}
