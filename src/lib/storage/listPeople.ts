import type { Suggestion } from '@/types/document';
import type { Repository } from '@/types/repository';

import type { SqlDriver } from './driver';
import { fromJson, isRecord, toJson } from './storedText';
import { keyPrefixOf } from './suggestionKeys';
import { personSuggestion } from './suggestionUses';
import { tellPeopleApart } from './tellPeopleApart';

type SuggestionQuery = Parameters<Repository['listSuggestions']>[0];

const isOffered = `document_id <> ?2 AND (?4 IS NULL OR
  (SELECT template_id FROM documents WHERE documents.id = document_id) IN (SELECT value FROM json_each(?4)))`;

/** Reads all that is remembered under the latest matching names, since any of it may be about one person. */
export async function listPeople(
  db: SqlDriver,
  { text, exceptDocumentId, limit, templateIds }: SuggestionQuery,
): Promise<Suggestion[]> {
  const rows = await db.query<{ details: string }>(
    `WITH matches AS MATERIALIZED (
       SELECT name, max((SELECT used_at FROM suggestion_uses WHERE name_id = id AND ${isOffered}
                         ORDER BY used_at DESC LIMIT 1)) AS last_used_at
       FROM suggestion_names WHERE kind = 'person' AND instr(keys, ?1)
       GROUP BY name ORDER BY last_used_at DESC, name LIMIT ?3
     )
     SELECT details FROM matches
     CROSS JOIN suggestion_names AS names ON names.name = matches.name AND kind = 'person'
     CROSS JOIN suggestion_uses ON name_id = id AND ${isOffered}
     GROUP BY details ORDER BY max(last_used_at) DESC, max(matches.name), max(used_at) DESC, details`,
    [keyPrefixOf(text), exceptDocumentId, limit, templateIds ? toJson(templateIds) : null],
  );
  const papers = rows.map(({ details }) => fromJson(details)).filter(isRecord);
  return tellPeopleApart(papers).slice(0, limit).map(personSuggestion);
}
