import type { Suggestion } from '@/types/document';

import type { SqlDriver } from './driver';
import { textFromJson, toJson } from './storedText';
import { suggestionKeysOf } from './suggestionKeys';

/** `name` and `details` are JSON, as in their columns. */
type Use = { kind: string; name: string; details: string };

const byName = <Row extends Use>(uses: Row[]) => new Map(uses.map((use) => [use.kind + use.name, use]));

/**
 * Writes only what differs from the last save. A name therefore keeps the time at which it or its details
 * were typed, and mending a typo in an old paper does not make its prices the latest.
 */
export async function writeSuggestions(
  db: SqlDriver,
  documentId: string,
  suggestions: Suggestion[],
  savedAt: string,
): Promise<void> {
  const wanted = byName(
    suggestions.map(({ kind, name, details }) => ({ kind, name: toJson(name), details: toJson(details) })),
  );
  const stored = byName(
    await db.query<Use & { id: number }>(
      `SELECT id, kind, name, details FROM suggestion_uses JOIN suggestion_names ON id = name_id
       WHERE document_id = ?1`,
      [documentId],
    ),
  );
  const droppedIds = [...stored].filter(([key]) => !wanted.has(key)).map(([, { id }]) => id);
  const changed = [...wanted]
    .filter(([key, use]) => stored.get(key)?.details !== use.details)
    .map(([, use]) => use);

  if (droppedIds.length > 0) await dropUses(db, documentId, droppedIds);
  if (changed.length > 0) await addUses(db, documentId, changed, savedAt);
}

async function dropUses(db: SqlDriver, documentId: string, nameIds: number[]) {
  await db.query(
    'DELETE FROM suggestion_uses WHERE document_id = ?1 AND name_id IN (SELECT value FROM json_each(?2))',
    [documentId, toJson(nameIds)],
  );
  await db.query(
    `DELETE FROM suggestion_names WHERE id IN (SELECT value FROM json_each(?1))
       AND NOT EXISTS (SELECT 1 FROM suggestion_uses WHERE name_id = id)`,
    [toJson(nameIds)],
  );
}

async function addUses(db: SqlDriver, documentId: string, uses: Use[], usedAt: string) {
  await db.query(
    `INSERT OR IGNORE INTO suggestion_names (kind, name, keys)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?1)`,
    [toJson(uses.map(({ kind, name }) => [kind, name, suggestionKeysOf(textFromJson(name))]))],
  );
  await db.query(
    `INSERT OR REPLACE INTO suggestion_uses (name_id, used_at, document_id, details)
     SELECT names.id, ?2, ?3, value ->> 'details' FROM json_each(?1)
     CROSS JOIN suggestion_names AS names ON kind = value ->> 'kind' AND name = value ->> 'name'`,
    [toJson(uses), usedAt, documentId],
  );
}
