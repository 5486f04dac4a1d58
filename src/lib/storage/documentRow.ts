// A document's row in `documents`, which is all that a list reads.
import type { DocumentIndex, IndexedDocument } from '@/types/document';

import type { SqlValue } from './driver';
import { toJson, toMatchable } from './storedText';

type Columns<Source> = Record<string, (source: Source) => SqlValue>;

/** Written by every save, and again when a document is stale. */
export const indexColumns: Columns<DocumentIndex> = {
  total: ({ total }) => total,
  own_total: ({ ownTotal }) => ownTotal,
  customer: ({ customer }) => toJson(customer),
  number: ({ number }) => toJson(number),
  later_numbers: ({ laterNumbers }) => (laterNumbers?.length ? toJson(laterNumbers.map(toJson)) : null),
  document_date: ({ documentDate }) => documentDate,
  billing: ({ billing }) => billing && toJson(billing),
  search_text: ({ searchText }) => toMatchable(searchText),
};

/** What a save leaves alone, each with its value in SQL for a document that was never written. */
const markColumns = { status: "'draft'", last_exported_at: 'NULL', payment: 'NULL' };

const recordColumns: Columns<IndexedDocument['document']> = {
  id: ({ id }) => id,
  template_id: ({ templateId }) => templateId,
  title: ({ title }) => toJson(title),
  updated_at: ({ updatedAt }) => updatedAt,
  untouched: ({ untouched }) => (untouched ? 1 : 0),
};

export const savedColumns = [...Object.keys(recordColumns), ...Object.keys(indexColumns)];

export const valuesOf = <Source>(columns: Columns<Source>, source: Source): SqlValue[] =>
  Object.values(columns).map((valueOf) => valueOf(source));

/** In the order of `savedColumns`. */
export const savedValuesOf = ({ document, index }: IndexedDocument): SqlValue[] => [
  ...valuesOf(recordColumns, document),
  ...valuesOf(indexColumns, index),
];

/** Adds a parameter to a statement that is being put together, and gives its placeholder. */
export type Bind = (value: SqlValue) => string;

export function createParams() {
  const params: SqlValue[] = [];
  const bind: Bind = (value) => `?${params.push(value)}`;
  return { params, bind };
}

/** For a `FROM`: the table as it would be once the unsaved documents were written. */
export function listedDocuments(unsaved: IndexedDocument[], bind: Bind): string {
  if (unsaved.length === 0) return 'documents';
  const held = `json_each(${bind(toJson(unsaved.map(savedValuesOf)))}) AS held`;
  const heldId = `held.value ->> ${savedColumns.indexOf('id')}`;
  const heldColumns = [
    ...savedColumns.map((_, at) => `held.value ->> ${at}`),
    ...Object.entries(markColumns).map(([column, initial]) => `coalesce(${column}, ${initial})`),
  ];
  return `(
    SELECT ${[...savedColumns, ...Object.keys(markColumns)]} FROM documents
    WHERE id NOT IN (SELECT ${heldId} FROM ${held})
    UNION ALL
    SELECT ${heldColumns} FROM ${held} LEFT JOIN documents ON documents.id = ${heldId})`;
}
