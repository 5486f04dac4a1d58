import { queryWordsOf } from '@/lib/search/foldForSearch';
import { toJson, toMatchable } from '@/lib/storage/storedText';
import { keyPrefixOf, suggestionKeysOf } from '@/lib/storage/suggestionKeys';
import type {
  DocumentIndex,
  ExportRecord,
  Favourite,
  IssuerProfile,
  StoredDocument,
  Suggestion,
} from '@/types/document';
import type { Repository } from '@/types/repository';

type Use = { suggestion: Suggestion; usedAt: string; documentId: string };
type Entry = { stored: StoredDocument; index: DocumentIndex; uses: Use[] };

const copy = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value));
const unique = <Value>(values: Value[]) => [...new Set(values)];

/** Text compares by code unit here, as it does by byte in SQLite. */
const ascending = (a: string, b: string) => Number(a > b) - Number(a < b);
const descending = (a: string, b: string) => ascending(b, a);

function usesAfterSave({ document }: StoredDocument, { suggestions }: DocumentIndex, before: Use[]): Use[] {
  const lastOfEachName = new Map(suggestions.map((each) => [each.kind + each.name, each]));
  return [...lastOfEachName.values()].map(
    (suggestion) =>
      before.find((use) => toJson(use.suggestion) === toJson(suggestion)) ?? {
        suggestion,
        usedAt: document.updatedAt,
        documentId: document.id,
      },
  );
}

function mergePartner(name: string, newestFirst: Use[]): Suggestion {
  const details: Record<string, string> = {};
  for (const { suggestion } of newestFirst) {
    for (const [key, value] of Object.entries(suggestion.details)) if (value) details[key] ??= value;
  }
  return { kind: 'partner', name, details };
}

/** The in-memory stand-in. It passes the same contract tests as the SQL repository. */
export function createMemoryRepository(): Repository {
  const entries = new Map<string, Entry>();
  const exportRecords = new Map<string, ExportRecord>();
  const favourites = new Map<string, Favourite>();
  const numbers = new Map<string, number>();
  let profile: IssuerProfile | null = null;

  const exportsOf = (documentId: string) =>
    [...exportRecords.values()].filter((record) => record.documentId === documentId);

  return {
    getDocument: async (id) => copy(entries.get(id)?.stored ?? null),

    async listDocuments({ text, limit, after }) {
      const words = queryWordsOf(text).map(toMatchable);
      const newestFirst = (a: NonNullable<typeof after>, b: NonNullable<typeof after>) =>
        descending(a.updatedAt, b.updatedAt) || descending(a.id, b.id);
      return [...entries.values()]
        .filter(({ index }) => words.every((word) => toMatchable(index.searchText).includes(word)))
        .map(({ stored, index }) => {
          const { id, templateId, title, status, updatedAt, lastExportedAt } = stored.document;
          return { id, templateId, title, status, updatedAt, lastExportedAt, total: index.total };
        })
        .filter((summary) => !after || newestFirst(after, summary) < 0)
        .sort(newestFirst)
        .slice(0, limit);
    },

    listNumbered: async ({ templateId, key, number, limit }) =>
      [...entries.values()]
        .map(({ stored }) => stored.document)
        .filter((each) => each.templateId === templateId && String(each.values[key] ?? '').trim() === number)
        .sort((a, b) => descending(a.updatedAt, b.updatedAt))
        .slice(0, limit)
        .map(({ id, title }) => ({ id, title })),

    async upsertDocument(...saved) {
      const [stored, index] = copy(saved);
      const before = entries.get(stored.document.id);
      const { status, lastExportedAt } = (before?.stored ?? stored).document;
      Object.assign(stored.document, { status, lastExportedAt });
      stored.lineItems.sort((a, b) => a.position - b.position);
      entries.set(stored.document.id, {
        stored,
        index,
        uses: usesAfterSave(stored, index, before?.uses ?? []),
      });
    },

    async deleteDocument(id) {
      entries.delete(id);
      for (const record of exportsOf(id)) exportRecords.delete(record.id);
    },

    async recordExport(record) {
      const document = entries.get(record.documentId)?.stored.document;
      if (!document) return;
      Object.assign(document, { status: 'exported', lastExportedAt: record.createdAt });
      exportRecords.set(record.id, copy(record));
    },
    listExports: async (documentId) =>
      copy(exportsOf(documentId)).sort(
        (a, b) => descending(a.createdAt, b.createdAt) || descending(a.id, b.id),
      ),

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

    async takeNumber(templateId, year) {
      const series = `${templateId} ${year}`;
      const taken = (numbers.get(series) ?? 0) + 1;
      numbers.set(series, taken);
      return taken;
    },

    async listSuggestions({ kind, text, exceptDocumentId, limit }) {
      const matches = [...entries.values()]
        .flatMap(({ uses }) => uses)
        .filter(({ documentId, suggestion }) => documentId !== exceptDocumentId && suggestion.kind === kind)
        .filter(({ suggestion }) => suggestionKeysOf(suggestion.name).includes(keyPrefixOf(text)))
        .sort(
          (a, b) =>
            descending(a.usedAt, b.usedAt) ||
            ascending(toJson(a.suggestion.name), toJson(b.suggestion.name)) ||
            descending(a.documentId, b.documentId),
        );
      return unique(matches.map(({ suggestion }) => suggestion.name))
        .slice(0, limit)
        .flatMap((name) => {
          const uses = matches.filter(({ suggestion }) => suggestion.name === name);
          return kind === 'partner' ? mergePartner(name, uses) : copy(uses[0]?.suggestion ?? []);
        });
    },

    async listImageNames() {
      const inDocuments = [...entries.values()].flatMap(({ index }) => index.imageNames);
      return unique(inDocuments.concat(profile?.sealImagePath ?? [])).sort();
    },

    async wipe() {
      for (const table of [entries, exportRecords, favourites, numbers]) table.clear();
      profile = null;
    },
  };
}
