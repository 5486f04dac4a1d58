import { END_OF_NAMES, isForNamesOnly, type SearchTerm } from '@/lib/search/searchTerms';
import type { DocumentFilter, StatusFilter } from '@/types/repository';

import type { Bind } from './documentRow';
import { toJson, toMatchable } from './storedText';

const statusConditions: Record<StatusFilter, string> = {
  draft: "status = 'draft'",
  exported: "status = 'exported'",
};

const NAMES = `substr(search_text, 1, instr(search_text, '${END_OF_NAMES}'))`;

function occursIn(text: string, { patterns }: SearchTerm, bind: Bind): string {
  const tests = patterns.map(
    (pattern) => `${isForNamesOnly(pattern) ? NAMES : text} GLOB ${bind(`*${toMatchable(pattern)}*`)}`,
  );
  return `(${tests.join(' OR ')})`;
}

const allOf = (conditions: string[]) => conditions.join(' AND ') || 'true';

/** For a `WHERE`. `terms` are those of the filter's text. */
export function conditionOf(filter: DocumentFilter, terms: SearchTerm[], bind: Bind): string {
  const { id, among, templateId, customers, status, untouched } = filter;
  return allOf([
    ...(id === undefined ? [] : [`id = ${bind(id)}`]),
    ...(among === undefined ? [] : [`id IN (SELECT value FROM json_each(${bind(toJson(among))}))`]),
    ...(templateId === undefined ? [] : [`template_id = ${bind(templateId)}`]),
    ...(customers === undefined ? [] : [`customer IN (${customers.map((name) => bind(toJson(name)))})`]),
    ...(status === undefined ? [] : [statusConditions[status]]),
    ...(untouched === undefined ? [] : [`untouched = ${Number(untouched)}`]),
    ...terms.map((term) => occursIn('search_text', term, bind)),
  ]);
}

/** A summary's `rank`, for a row that meets the condition. */
export function rankOf(terms: SearchTerm[], bind: Bind): string {
  const inNames = terms
    .filter(({ patterns }) => !patterns.every(isForNamesOnly))
    .map((term) => occursIn(NAMES, term, bind));
  return `iif(${allOf(inNames)}, 1, 0)`;
}
