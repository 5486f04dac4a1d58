import { toJson } from '@/lib/storage/storedText';
import { keyPrefixOf, specOf, suggestionKeysOf } from '@/lib/storage/suggestionKeys';
import {
  asOfferedTo,
  eachOnce,
  identityOf,
  inheritsFrom,
  isSameUse,
  lacksPrice,
  mergePartnerDetails,
  personSuggestion,
} from '@/lib/storage/suggestionUses';
import { tellPeopleApart } from '@/lib/storage/tellPeopleApart';
import type { Payment } from '@/types/billing';
import type {
  DocumentIndex,
  DocumentRecord,
  Favourite,
  IndexedDocument,
  IssuerProfile,
  StoredDocument,
  Suggestion,
} from '@/types/document';
import type { Repository } from '@/types/repository';

import { ascending, descending, listInMemory, tallyInMemory } from './listInMemory';

type Use = { suggestion: Suggestion; usedAt: string; documentId: string };
type Entry = { stored: StoredDocument; index: DocumentIndex; uses: Use[] };

const copy = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));
const unique = <Value>(values: Value[]) => [...new Set(values)];

const serialOf = (year: number, number: string) =>
  Number(new RegExp(`^${year}-(\\d{3}|[1-9]\\d{3,4})$`).exec(number)?.[1] ?? 0);

const identityOfUse = ({ suggestion }: Pick<Use, 'suggestion'>) =>
  identityOf(suggestion.kind, suggestion.name, specOf(suggestion));

function usesAfterSave(
  document: DocumentRecord,
  suggestions: Suggestion[],
  before: Use[],
  source: Use[],
): Use[] {
  return [...eachOnce(suggestions)].map(([identity, suggestion]) => {
    const isOfIt = (use: Use) => identityOfUse(use) === identity;
    const stored = before.find(isOfIt);
    if (stored && isSameUse(stored.suggestion.details, suggestion.details)) return stored;
    const inherited = before.length === 0 ? source.find(isOfIt) : undefined;
    return { suggestion, usedAt: inherited?.usedAt ?? document.updatedAt, documentId: document.id };
  });
}

function merged(newestFirst: Suggestion[]): Suggestion[] {
  const [newest] = newestFirst;
  if (!newest) return [];
  if (newest.kind === 'person')
    return tellPeopleApart(newestFirst.flatMap((each) => (each.kind === 'person' ? each.details : []))).map(
      personSuggestion,
    );
  if (newest.kind === 'item') return [newestFirst.find((each) => !lacksPrice(each)) ?? newest];
  return [{ ...newest, details: mergePartnerDetails(newestFirst.map(({ details }) => details)) }];
}

/** The in-memory stand-in. It passes the same contract tests as the SQL repository. */
export function createMemoryRepository(): Repository {
  const entries = new Map<string, Entry>();
  const payments = new Map<string, Payment | null>();
  const favourites = new Map<string, Favourite>();
  const numbers = new Map<string, number>();
  let profile: IssuerProfile | null = null;

  function listed(unsaved: IndexedDocument[] = []): IndexedDocument[] {
    const all = new Map(
      [...entries].map(([id, { stored, index }]) => [id, { document: stored.document, index }]),
    );
    for (const { document, index } of unsaved) {
      const { status = 'draft', lastExportedAt = null } = all.get(document.id)?.document ?? {};
      all.set(document.id, { document: { ...document, status, lastExportedAt }, index });
    }
    return [...all.values()];
  }

  const summaries = (unsaved?: IndexedDocument[], templateId?: string) =>
    listInMemory(listed(unsaved), { text: '', templateId, limit: Infinity });

  const printedNumbers = (templateId: string, unsaved?: IndexedDocument[]) =>
    listed(unsaved)
      .filter(({ document }) => document.templateId === templateId)
      .sort((a, b) => descending(a.document.updatedAt, b.document.updatedAt))
      .flatMap(({ document: { id, title }, index }) =>
        [index.number, ...(index.laterNumbers ?? [])].map((number) => ({ id, title, number })),
      );

  return {
    getDocument: async (id) => copy(entries.get(id)?.stored ?? null),

    listDocuments: async (query, unsaved) => listInMemory(listed(unsaved), query),
    tallyDocuments: async (filter, unsaved) => tallyInMemory(listed(unsaved), filter),
    listFilterChoices: async (unsaved) => ({
      templateIds: unique(summaries(unsaved).map(({ templateId }) => templateId)),
      customers: unique(summaries(unsaved).map(({ customer }) => customer)).filter(Boolean),
    }),

    async findNumbered({ templateId, numbers: sought, exceptId }, unsaved) {
      const found = printedNumbers(templateId, unsaved).find(
        ({ id, number }) => sought.includes(number) && id !== exceptId,
      );
      return found ? { title: found.title, number: found.number } : null;
    },

    // Only a migration makes a document stale.
    countStale: async () => 0,
    reindexStale: async () => undefined,

    async upsertDocument(...saved) {
      const [stored, index] = copy(saved);
      const before = entries.get(stored.document.id);
      const source = entries.get(inheritsFrom(stored.document) ?? '');
      const { status, lastExportedAt } = (before?.stored ?? stored).document;
      Object.assign(stored.document, { status, lastExportedAt });
      stored.lineItems.sort((a, b) => a.position - b.position);
      entries.set(stored.document.id, {
        stored,
        index,
        uses: usesAfterSave(stored.document, index.suggestions, before?.uses ?? [], source?.uses ?? []),
      });
    },

    async deleteDocument(...ids) {
      for (const table of [entries, payments]) for (const id of ids) table.delete(id);
    },

    async recordExport(record) {
      const document = entries.get(record.documentId)?.stored.document;
      if (!document) return;
      Object.assign(document, { status: 'exported', lastExportedAt: record.createdAt });
      const later = entries.get(document.id)?.index.laterNumbers ?? [];
      const year = parseInt(later[0] ?? '', 10);
      const series = `${document.templateId} ${year}`;
      numbers.set(series, Math.max(numbers.get(series) ?? 0, ...later.map((each) => serialOf(year, each))));
    },

    listBillingPapers: async ({ templateId, customer, among }, unsaved) =>
      listed(unsaved).flatMap(({ document: { id, title, ...document }, index: { billing } }) =>
        billing &&
        document.templateId === templateId &&
        (among?.includes(id) ?? true) &&
        billing.customer === (customer ?? billing.customer)
          ? copy({ ...billing, id, title, payment: payments.get(id) ?? null })
          : [],
      ),
    setPayment: async (id, payment) => void (entries.has(id) && payments.set(id, copy(payment))),

    listFavourites: async () =>
      copy([...favourites.values()]).sort(
        (a, b) => descending(a.createdAt, b.createdAt) || ascending(a.templateId, b.templateId),
      ),
    upsertFavourite: async (favourite) => void favourites.set(favourite.templateId, copy(favourite)),
    deleteFavourite: async (templateId) => void favourites.delete(templateId),

    async listRecentTemplateIds(limit) {
      const documents = [...entries.values()]
        .map(({ stored }) => stored.document)
        .sort((a, b) => descending(a.updatedAt, b.updatedAt) || ascending(a.templateId, b.templateId));
      return unique(documents.map(({ templateId }) => templateId)).slice(0, limit);
    },

    getProfile: async () => copy(profile),
    async upsertProfile(next) {
      profile = copy(next);
    },

    async takeNumber(templateId, year, unsaved, replaced) {
      const series = `${templateId} ${year}`;
      const typed = printedNumbers(templateId, unsaved)
        .filter(({ id }) => id !== replaced?.id)
        .map(({ number }) => serialOf(year, number));
      const last = numbers.get(series) ?? 0;
      const freed = replaced?.number === `${year}-${String(last).padStart(3, '0')}`;
      const taken = Math.max(freed ? last - 1 : last, ...typed) + 1;
      numbers.set(series, taken);
      return taken;
    },

    async listSuggestions({ kind, text, exceptDocumentId, limit, templateIds, buying = false }) {
      const uses = [...entries.values()]
        .filter(
          ({ stored: { document } }) =>
            kind !== 'person' || (templateIds?.includes(document.templateId) ?? true),
        )
        .flatMap((entry) => entry.uses)
        .filter(({ documentId, suggestion }) => documentId !== exceptDocumentId && suggestion.kind === kind)
        .sort(
          (a, b) =>
            descending(a.usedAt, b.usedAt) ||
            ascending(toJson(a.suggestion.name), toJson(b.suggestion.name)) ||
            ascending(toJson(specOf(a.suggestion)), toJson(specOf(b.suggestion))) ||
            descending(a.documentId, b.documentId),
        );
      const groupOf = (use: Use) => (kind === 'person' ? use.suggestion.name : identityOfUse(use));
      const known = unique(uses.map(groupOf)).flatMap((group) =>
        merged(
          uses
            .filter((use) => groupOf(use) === group)
            .map(({ suggestion }) => asOfferedTo(buying, suggestion)),
        ),
      );
      const isBare = (each: Suggestion) =>
        lacksPrice(each) &&
        specOf(each) === '' &&
        known.some((other) => other !== each && other.name === each.name);
      const matches = known.filter(
        (each) => suggestionKeysOf(each.name, specOf(each)).includes(keyPrefixOf(text)) && !isBare(each),
      );
      return copy(matches.slice(0, limit));
    },

    async listImageNames() {
      const inDocuments = [...entries.values()].flatMap(({ index }) => index.imageNames);
      return unique(inDocuments.concat(profile?.sealImagePath ?? [], profile?.logoImagePath ?? [])).sort();
    },

    async wipe() {
      for (const table of [entries, payments, favourites, numbers]) table.clear();
      profile = null;
    },
  };
}
