// The stand-in's twin of documentLists.ts and documentFilter.ts.
import {
  END_OF_NAMES,
  isForNamesOnly,
  regExpOf,
  type SearchTerm,
  searchTermsOf,
} from '@/lib/search/searchTerms';
import { toMatchable } from '@/lib/storage/storedText';
import type { DocumentSummary, IndexedDocument } from '@/types/document';
import type { DocumentFilter, DocumentQuery, StatusFilter, Tally } from '@/types/repository';

/** Text compares by code unit here, as it does by byte in SQLite. */
export const ascending = (a: string, b: string) => Number(a > b) - Number(a < b);
export const descending = (a: string, b: string) => ascending(b, a);

const statusTests: Record<StatusFilter, (each: IndexedDocument) => boolean> = {
  draft: ({ document }) => document.status === 'draft',
  exported: ({ document }) => document.status === 'exported',
};

const namesIn = (searchText: string) => searchText.slice(0, searchText.indexOf(END_OF_NAMES) + 1);

const occurs = ({ patterns }: SearchTerm, text: string) =>
  patterns.some((pattern) =>
    regExpOf({ patterns: [toMatchable(pattern)] }).test(
      toMatchable(isForNamesOnly(pattern) ? namesIn(text) : text),
    ),
  );

export const isFoundBy = (text: string, searchText: string) =>
  searchTermsOf(text).every((term) => occurs(term, searchText));

const matching = (
  all: IndexedDocument[],
  { text, id, among, templateId, customers, status, untouched }: DocumentFilter,
) =>
  all
    .filter(({ document }) => id === undefined || document.id === id)
    .filter(({ document }) => among?.includes(document.id) ?? true)
    .filter(({ document }) => templateId === undefined || document.templateId === templateId)
    .filter(({ index }) => customers?.includes(index.customer) ?? true)
    .filter((each) => status === undefined || statusTests[status](each))
    .filter(({ document }) => untouched === undefined || Boolean(document.untouched) === untouched)
    .filter(({ index }) => isFoundBy(text, index.searchText));

type Position = NonNullable<DocumentQuery['after']>;

const inListOrder = (a: Position, b: Position) =>
  b.rank - a.rank || descending(a.updatedAt, b.updatedAt) || descending(a.id, b.id);

export function listInMemory(all: IndexedDocument[], { limit, after, ...filter }: DocumentQuery) {
  const terms = searchTermsOf(filter.text);
  return matching(all, filter)
    .map(({ document, index }): DocumentSummary => {
      const { id, templateId, title, status, updatedAt, lastExportedAt } = document;
      const { total, customer, number, documentDate } = index;
      const rank = Number(terms.every((term) => occurs(term, namesIn(index.searchText))));
      const record = { id, templateId, title, status, updatedAt, lastExportedAt };
      return { ...record, total, customer, number, documentDate, rank };
    })
    .filter((summary) => !after || inListOrder(after, summary) < 0)
    .sort(inListOrder)
    .slice(0, limit);
}

export function tallyInMemory(all: IndexedDocument[], filter: DocumentFilter): Tally {
  const indexes = matching(all, filter).map(({ index }) => index);
  const priced = filter.templateId === undefined ? [] : indexes.filter(({ ownTotal }) => ownTotal !== null);
  const sum = priced.reduce((won, { ownTotal }) => won + BigInt(ownTotal ?? 0), 0n);
  return {
    count: indexes.length,
    sum: priced.length > 0 ? String(sum) : null,
    differsFromListed: priced.some(({ total, ownTotal }) => total !== null && total !== ownTotal),
  };
}
