import type { IndexedDocument } from '@/types/document';
import type { NumberQuery, Replaced } from '@/types/repository';

import { createParams, listedDocuments } from './documentRow';
import type { SqlDriver } from './driver';
import { textFromJson, toJson } from './storedText';

export async function findNumbered(
  db: SqlDriver,
  { templateId, number, exceptId }: NumberQuery,
  unsaved: IndexedDocument[] = [],
): Promise<{ title: string } | null> {
  const { params, bind } = createParams();
  // The plus keeps SQLite on the index of numbers. It would rather walk the form's documents by time.
  const [row] = await db.query<{ title: string }>(
    `SELECT title FROM ${listedDocuments(unsaved, bind)}
     WHERE template_id = ${bind(templateId)} AND number = ${bind(toJson(number))} AND id <> ${bind(exceptId)}
     ORDER BY +updated_at DESC LIMIT 1`,
    params,
  );
  return row ? { title: textFromJson(row.title) } : null;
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
  const [form, start] = [bind(templateId), bind(`"${year}-`)];
  const inSeries = SERIALS.map((serial) => `number GLOB ${bind(`"${year}-${serial}"`)}`).join(' OR ');
  const lastIsFreed = `printf('%d-%03d', year, last_number) = ${bind(replaced.number)}`;
  const [taken] = await db.query<{ last_number: number }>(
    `INSERT INTO document_numbers (template_id, year, last_number)
     SELECT ${form}, ${bind(year)}, 1 + coalesce(max(CAST(substr(number, length(${start}) + 1) AS INTEGER)), 0)
     FROM ${listedDocuments(unsaved, bind)}
     WHERE template_id = ${form} AND number BETWEEN ${start} AND ${start} || '~' AND (${inSeries})
       AND id <> ${bind(replaced.id)}
     ON CONFLICT DO UPDATE SET last_number = max(last_number + iif(${lastIsFreed}, 0, 1), excluded.last_number)
     RETURNING last_number`,
    params,
  );
  return taken?.last_number ?? 1;
}
