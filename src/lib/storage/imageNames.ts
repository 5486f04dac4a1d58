import type { IndexedDocument } from '@/types/document';

import { withDistinctValues } from './distinctValues';
import type { SqlDriver } from './driver';
import { toJson } from './storedText';

const HELD_IMAGES =
  'SELECT holder.key, image.value FROM json_each(?1) AS holder, json_each(holder.value) AS image';

export async function writeDocumentImages(db: SqlDriver, documents: IndexedDocument[]): Promise<void> {
  const namesById = toJson(
    Object.fromEntries(documents.map(({ document, index }) => [document.id, index.imageNames])),
  );
  await db.query(
    `DELETE FROM document_images
     WHERE document_id IN (SELECT key FROM json_each(?1)) AND (document_id, name) NOT IN (${HELD_IMAGES})`,
    [namesById],
  );
  if (documents.every(({ index }) => index.imageNames.length === 0)) return;
  await db.query(`INSERT OR IGNORE INTO document_images (document_id, name) ${HELD_IMAGES}`, [namesById]);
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
