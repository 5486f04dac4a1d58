/**
 * Part of format 2: a remembered item is its name and its 규격. Format 1 kept one row of each name from a document,
 * so the other sizes are recovered from the line items. It also dated what a copy or carry-over brought along as
 * new, which goes back to when those details were first typed. Rows that are not JSON are kept as they are.
 */
export const itemsBySpec = `
  CREATE TEMP TABLE remembered AS
  WITH made_from_others AS MATERIALIZED (
    SELECT document_id, content ->> 'createdAt' AS created_at FROM document_contents
    WHERE CASE WHEN json_valid(content) THEN content ->> 'sourceDocumentId' IS NOT NULL END
  ), items AS MATERIALIZED (
    SELECT document_id, position, item -> 'name' AS name, item -> 'spec' AS spec, item -> 'unit' AS unit,
      item ->> 'unitPrice' AS price
    FROM line_items WHERE json_valid(item)
  ), uses AS (
    SELECT kind, name, keys, used_at, document_id, details, 0 AS rank,
      coalesce(CASE WHEN json_valid(details) THEN details -> 'spec' END, '""') AS spec
    FROM suggestion_uses JOIN suggestion_names ON id = name_id
    UNION ALL
    SELECT kind, names.name, keys, used_at, items.document_id,
      '{"spec":' || spec || ',"unit":' || unit || ',"unitPrice":"' || iif(price IS NULL, '', printf('%,d', price))
        || '","vatMode":' || (details -> 'vatMode') || '}',
      1000 - position, spec
    FROM items
    CROSS JOIN suggestion_names AS names ON names.name = items.name AND kind = 'item'
    CROSS JOIN suggestion_uses ON name_id = id AND suggestion_uses.document_id = items.document_id
    WHERE CASE WHEN json_valid(details) THEN trim(spec ->> '$') <> details ->> 'spec' END
  )
  SELECT kind, name, spec, keys, document_id, details, rank,
    iif(used_at = created_at, min(used_at) OVER (PARTITION BY name, details), used_at) AS used_at
  FROM uses LEFT JOIN made_from_others USING (document_id) WHERE details IS NOT NULL;

  DELETE FROM suggestion_uses;
  DROP TABLE suggestion_names;
  CREATE TABLE suggestion_names (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    spec TEXT NOT NULL,
    keys TEXT NOT NULL,
    UNIQUE (name, spec, kind)
  ) STRICT;

  INSERT OR IGNORE INTO suggestion_names (kind, name, spec, keys) SELECT kind, name, spec, keys FROM remembered;
  INSERT OR IGNORE INTO suggestion_uses (name_id, used_at, document_id, details)
  SELECT id, used_at, document_id, details FROM remembered JOIN suggestion_names USING (name, spec, kind)
  ORDER BY rank;
  DROP TABLE remembered;
`;
