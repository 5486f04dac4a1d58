import type { IndexedDocument, Suggestion } from '@/types/document';

import type { SqlDriver } from './driver';
import { fromJson, isRecord, textFromJson, toJson } from './storedText';
import { specOf, suggestionKeysOf } from './suggestionKeys';
import { eachOnce, identityOf, inheritsFrom, isSameUse } from './suggestionUses';

/** `name`, `spec` and `details` are JSON, as in their columns. */
type Use = { id: number; documentId: string; kind: string; name: string; spec: string; details: string };

/** `sourceId` is a document whose own time holds for the names that it has too. */
type When = { savedAt: string; sourceId: string | null };

export async function writeSuggestions(db: SqlDriver, documents: IndexedDocument[]): Promise<void> {
  const stored = await db.query<Use>(
    `SELECT id, document_id AS documentId, kind, name, spec, details
     FROM suggestion_uses JOIN suggestion_names ON id = name_id
     WHERE document_id IN (SELECT value FROM json_each(?1))`,
    [toJson(documents.map(({ document }) => document.id))],
  );
  const usesById = new Map<string, Use[]>(documents.map(({ document }) => [document.id, []]));
  for (const use of stored) usesById.get(use.documentId)?.push(use);
  for (const each of documents) await writeChangedUses(db, each, usesById.get(each.document.id) ?? []);
}

/**
 * Writes only what differs from the last save. A name therefore keeps the time at which it or its details
 * were typed, and neither mending a typo in an old paper nor copying it makes its prices the latest.
 */
async function writeChangedUses(db: SqlDriver, { document, index }: IndexedDocument, stored: Use[]) {
  const changed = eachOnce(index.suggestions);
  const droppedIds: number[] = [];
  for (const use of stored) {
    const identity = identityOf(use.kind, textFromJson(use.name), textFromJson(use.spec));
    const latest = changed.get(identity);
    const details = fromJson(use.details);
    if (!latest) droppedIds.push(use.id);
    else if (isRecord(details) && isSameUse(details, latest.details)) changed.delete(identity);
  }

  if (droppedIds.length > 0) await dropUses(db, document.id, droppedIds);
  const when = { savedAt: document.updatedAt, sourceId: stored.length === 0 ? inheritsFrom(document) : null };
  if (changed.size > 0) await addUses(db, document.id, [...changed.values()], when);
}

async function dropUses(db: SqlDriver, documentId: string, nameIds: number[]) {
  await db.query(
    'DELETE FROM suggestion_uses WHERE document_id = ?1 AND name_id IN (SELECT value FROM json_each(?2))',
    [documentId, toJson(nameIds)],
  );
  await dropUnusedNames(db, nameIds);
}

export async function dropUnusedNames(db: SqlDriver, nameIds: number[]): Promise<void> {
  await db.query(
    `DELETE FROM suggestion_names WHERE id IN (SELECT value FROM json_each(?1))
       AND NOT EXISTS (SELECT 1 FROM suggestion_uses WHERE name_id = id)`,
    [toJson(nameIds)],
  );
}

async function addUses(db: SqlDriver, documentId: string, suggestions: Suggestion[], when: When) {
  const uses = toJson(
    suggestions.map((each) => ({
      kind: each.kind,
      name: toJson(each.name),
      spec: toJson(specOf(each)),
      keys: suggestionKeysOf(each.name, specOf(each)),
      details: toJson(each.details),
    })),
  );
  // A name from format 1 has keys without its 규격.
  await db.query(
    `INSERT INTO suggestion_names (kind, name, spec, keys)
     SELECT value ->> 'kind', value ->> 'name', value ->> 'spec', value ->> 'keys' FROM json_each(?1) WHERE true
     ON CONFLICT DO UPDATE SET keys = excluded.keys WHERE keys <> excluded.keys`,
    [uses],
  );
  await db.query(
    `INSERT OR REPLACE INTO suggestion_uses (name_id, used_at, document_id, details)
     SELECT names.id, coalesce(source.used_at, ?2), ?3, value ->> 'details' FROM json_each(?1)
     CROSS JOIN suggestion_names AS names
       ON kind = value ->> 'kind' AND name = value ->> 'name' AND spec = value ->> 'spec'
     LEFT JOIN suggestion_uses AS source ON source.document_id = ?4 AND source.name_id = names.id`,
    [uses, when.savedAt, documentId, when.sourceId],
  );
}
