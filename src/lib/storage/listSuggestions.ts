import type { Suggestion } from '@/types/document';
import type { Repository } from '@/types/repository';

import type { SqlDriver } from './driver';
import { listPeople } from './listPeople';
import { fromJson, isRecord, textFromJson } from './storedText';
import { keyPrefixOf } from './suggestionKeys';
import { asOfferedTo, mergePartnerDetails } from './suggestionUses';

type SuggestionQuery = Parameters<Repository['listSuggestions']>[0];

const otherUses = 'FROM suggestion_uses WHERE name_id = id AND document_id <> ?3';
const pricedUses = `${otherUses} AND NOT instr(details, '"unitPrice":""')`;
const newestFirst = 'ORDER BY used_at DESC, document_id DESC';

// A bare name, with no 규격 and no price, would only stand in front of the items that are known by it.
const isBare = `kind = 'item' AND spec = '""' AND NOT EXISTS (SELECT 1 ${pricedUses}) AND EXISTS (
  SELECT 1 FROM suggestion_names AS other JOIN suggestion_uses ON name_id = other.id
  WHERE other.name = names.name AND other.spec <> names.spec AND document_id <> ?3)`;

// One JSON text per line, newest first. A regular customer's thousand papers hold only a few variants.
const detailsSql = (buying: boolean) => ({
  item: `SELECT coalesce(
    (SELECT details ${pricedUses} AND ${buying ? '' : 'NOT'} instr(details, '"bought":true') ${newestFirst} LIMIT 1),
    (SELECT details ${otherUses} ${newestFirst} LIMIT 1))`,
  partner: `SELECT group_concat(details, char(10)) FROM (SELECT DISTINCT details ${otherUses} ${newestFirst})`,
});

export async function listSuggestions(db: SqlDriver, query: SuggestionQuery): Promise<Suggestion[]> {
  const { kind, text, exceptDocumentId, limit, buying = false } = query;
  if (kind === 'person') return listPeople(db, query);
  const rows = await db.query<{ name: string; variants: string }>(
    `WITH matches AS MATERIALIZED (
       SELECT id, name, spec, (SELECT used_at ${otherUses} ${newestFirst} LIMIT 1) AS last_used_at
       FROM suggestion_names AS names WHERE kind = ?1 AND instr(keys, ?2) AND NOT (${isBare})
       ORDER BY last_used_at DESC, name, spec LIMIT ?4
     )
     SELECT name, (${detailsSql(buying)[kind]}) AS variants FROM matches
     WHERE last_used_at IS NOT NULL ORDER BY last_used_at DESC, name, spec`,
    [kind, keyPrefixOf(text), exceptDocumentId, limit],
  );
  return rows.flatMap((row) => {
    const variants = row.variants.split('\n').map(fromJson).filter(isRecord);
    if (variants.length === 0) return [];
    const details = kind === 'item' ? variants[0] : mergePartnerDetails(variants);
    return asOfferedTo(buying, { kind, name: textFromJson(row.name), details } as Suggestion);
  });
}
