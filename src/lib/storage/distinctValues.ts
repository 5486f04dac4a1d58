/**
 * A `WITH` clause for `distinct_values(value)`, whose last row is NULL. It hops along the column's index,
 * where DISTINCT would read an entry for every document.
 */
export const withDistinctValues = (table: string, column: string): string => `
  WITH RECURSIVE distinct_values (value) AS (
    SELECT min(${column}) FROM ${table}
    UNION ALL
    SELECT (SELECT min(${column}) FROM ${table} WHERE ${column} > value)
    FROM distinct_values WHERE value IS NOT NULL
  )`;
