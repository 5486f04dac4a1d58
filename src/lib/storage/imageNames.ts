import { withDistinctValues } from './distinctValues';
import type { SqlDriver } from './driver';
import { toJson } from './storedText';

export async function writeDocumentImages(db: SqlDriver, documentId: string, names: string[]): Promise<void> {
  const params = [documentId, toJson(names)];
  await db.query(
    'DELETE FROM document_images WHERE document_id = ?1 AND name NOT IN (SELECT value FROM json_each(?2))',
    params,
  );
  if (names.length === 0) return;
  await db.query(
    'INSERT OR IGNORE INTO document_images (document_id, name) SELECT ?1, value FROM json_each(?2)',
    params,
  );
}

export async function listImageNames(db: SqlDriver): Promise<string[]> {
  const rows = await db.query<{ name: string | null }>(
    `${withDistinctValues('document_images', 'name')}
     SELECT value AS name FROM distinct_values UNION SELECT seal_image FROM issuer_profile
     UNION SELECT json_extract(profile, '$.logoImagePath') FROM issuer_profile WHERE json_valid(profile)
     ORDER BY name`,
  );
  return rows.flatMap(({ name }) => name ?? []);
}
