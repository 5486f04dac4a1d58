// The rules for remembered values that the SQL repository and its stand-in share.
import type { DocumentRecord, Suggestion } from '@/types/document';
import type { Person } from '@/types/person';

import { toJson } from './storedText';
import { specOf } from './suggestionKeys';

export const identityOf = (kind: string, name: string, spec: string): string => toJson([kind, name, spec]);

export const personSuggestion = (details: Person): Suggestion => ({
  kind: 'person',
  name: details.name ?? '',
  details,
});

export const lacksPrice = ({ kind, details }: Suggestion) => kind === 'item' && details.unitPrice === '';

/** An item that was only ever bought is offered for sale without its price, and the other way round. */
export function asOfferedTo(buying: boolean, suggestion: Suggestion): Suggestion {
  if (suggestion.kind !== 'item') return suggestion;
  const { bought = false, ...details } = suggestion.details;
  return { ...suggestion, details: bought === buying ? details : { ...details, unitPrice: '' } };
}

/** One for each customer or item in a document: its last row, or its last with a price. */
export function eachOnce(suggestions: Suggestion[]): Map<string, Suggestion> {
  const pricedLast = [...suggestions.filter(lacksPrice), ...suggestions.filter((each) => !lacksPrice(each))];
  return new Map(pricedLast.map((each) => [identityOf(each.kind, each.name, specOf(each)), each]));
}

const withoutBlanks = (details: object) =>
  Object.fromEntries(Object.entries(details).filter(([, value]) => value !== ''));

/** Blanks are left out, because version 1.1.0 stored none: its papers do not become the newest by being saved. */
export const isSameUse = (stored: object, details: object): boolean =>
  toJson(withoutBlanks(stored)) === toJson(withoutBlanks(details));

/** A copy or carry-over that nobody has edited tells nothing newer than the paper that it came from. */
export const inheritsFrom = ({ sourceDocumentId, createdAt, updatedAt }: DocumentRecord): string | null =>
  createdAt === updatedAt ? sourceDocumentId : null;

/** Each detail as the newest paper to have it says. One that was emptied there is gone. */
export const mergePartnerDetails = (newestFirst: object[]) =>
  withoutBlanks(Object.fromEntries(newestFirst.flatMap((details) => Object.entries(details)).reverse()));
