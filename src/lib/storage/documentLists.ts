import { searchTermsOf } from '@/lib/search/searchTerms';
import type { DocumentSummary, IndexedDocument } from '@/types/document';
import type { DocumentFilter, DocumentQuery, FilterChoices, Tally } from '@/types/repository';

import { withDistinctValues } from './distinctValues';
import { conditionOf, rankOf } from './documentFilter';
import { createParams, listedDocuments } from './documentRow';
import { documentColumns } from './documents';
import type { SqlDriver } from './driver';
import { textFromJson } from './storedText';

const summaryColumns = `${documentColumns}, total, customer, number, document_date AS documentDate`;

/** Sorts after every ISO time, so the first page needs no statement of its own. */
const beforeFirstPage = { rank: 1, updatedAt: '~', id: '' };

export async function listDocuments(
  db: SqlDriver,
  { limit, after = beforeFirstPage, ...filter }: DocumentQuery,
  unsaved: IndexedDocument[] = [],
): Promise<DocumentSummary[]> {
  const { params, bind } = createParams();
  const terms = searchTermsOf(filter.text);
  // With no search every rank is the same, and leaving it out lets an index give the order.
  const order = [...(terms.length > 0 ? ['rank'] : []), 'updated_at', 'id'];
  const position = [after.rank, after.updatedAt, after.id].slice(-order.length);
  const rows = await db.query<DocumentSummary>(
    `SELECT ${summaryColumns}, ${rankOf(terms, bind)} AS rank FROM ${listedDocuments(unsaved, bind)}
     WHERE ${conditionOf(filter, terms, bind)} AND (${order}) < (${position.map(bind)})
     ORDER BY ${order.map((column) => `${column} DESC`)} LIMIT ${bind(limit)}`,
    params,
  );
  return rows.map((row) => ({
    ...row,
    title: textFromJson(row.title),
    customer: textFromJson(row.customer),
    number: textFromJson(row.number),
  }));
}

export async function tallyDocuments(
  db: SqlDriver,
  filter: DocumentFilter,
  unsaved: IndexedDocument[] = [],
): Promise<Tally> {
  const { params, bind } = createParams();
  // The amounts are added here, since their sum can be past SQLite's 64 bits.
  const amounts =
    filter.templateId === undefined
      ? 'NULL AS totals, 0 AS differs'
      : 'group_concat(own_total) AS totals, max(total <> own_total) AS differs';
  const [row] = await db.query<{ count: number; totals: string | null; differs: number | null }>(
    `SELECT count(*) AS count, ${amounts} FROM ${listedDocuments(unsaved, bind)}
     WHERE ${conditionOf(filter, searchTermsOf(filter.text), bind)}`,
    params,
  );
  const sum = row?.totals?.split(',').reduce((won, total) => won + BigInt(total), 0n);
  return { count: row?.count ?? 0, sum: sum?.toString() ?? null, differsFromListed: row?.differs === 1 };
}

export async function listFilterChoices(
  db: SqlDriver,
  unsaved: IndexedDocument[] = [],
): Promise<FilterChoices> {
  async function valuesIn(column: string) {
    const { params, bind } = createParams();
    // One text, because a row for each of a thousand customers is slow to cross from SQLite's thread.
    const [row] = await db.query<{ lines: string | null }>(
      `SELECT group_concat(value, char(10)) AS lines FROM (
         SELECT ${column} AS value FROM ${listedDocuments(unsaved, bind)}
         GROUP BY value ORDER BY max(updated_at) DESC, value)`,
      params,
    );
    return row?.lines?.split('\n') ?? [];
  }
  return {
    templateIds: await valuesIn('template_id'),
    customers: (await valuesIn('customer')).map(textFromJson).filter(Boolean),
  };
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
