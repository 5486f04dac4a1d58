import type { Favourite } from '@/types/document';

import type { SqlDriver } from './driver';

export const listFavourites = (db: SqlDriver): Promise<Favourite[]> =>
  db.query(
    `SELECT template_id AS templateId, created_at AS createdAt FROM favourites
     ORDER BY created_at DESC, template_id`,
  );

export async function upsertFavourite(db: SqlDriver, { templateId, createdAt }: Favourite): Promise<void> {
  await db.query('INSERT OR REPLACE INTO favourites (template_id, created_at) VALUES (?1, ?2)', [
    templateId,
    createdAt,
  ]);
}

export async function deleteFavourite(db: SqlDriver, templateId: string): Promise<void> {
  await db.query('DELETE FROM favourites WHERE template_id = ?1', [templateId]);
}
