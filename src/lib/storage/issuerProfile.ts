import type { IssuerProfile } from '@/types/document';

import type { SqlDriver } from './driver';
import { fromJson, isRecord, toJson } from './storedText';

/** An unreadable profile counts as none, so that it cannot keep the user from their documents. */
export async function getProfile(db: SqlDriver): Promise<IssuerProfile | null> {
  const [row] = await db.query<{ json: string; sealImagePath: string | null }>(
    'SELECT profile AS json, seal_image AS sealImagePath FROM issuer_profile',
  );
  if (!row) return null;
  const profile = fromJson(row.json);
  return isRecord(profile) ? ({ ...profile, sealImagePath: row.sealImagePath } as IssuerProfile) : null;
}

export async function upsertProfile(
  db: SqlDriver,
  { sealImagePath, ...profile }: IssuerProfile,
): Promise<void> {
  await db.query('INSERT OR REPLACE INTO issuer_profile (id, seal_image, profile) VALUES (1, ?1, ?2)', [
    sealImagePath,
    toJson(profile),
  ]);
}
