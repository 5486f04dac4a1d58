import type { SqlDriver } from './driver';

export async function takeNumber(db: SqlDriver, templateId: string, year: number): Promise<number> {
  const [taken] = await db.query<{ last_number: number }>(
    `INSERT INTO document_numbers (template_id, year, last_number) VALUES (?1, ?2, 1)
     ON CONFLICT DO UPDATE SET last_number = last_number + 1 RETURNING last_number`,
    [templateId, year],
  );
  return taken?.last_number ?? 1;
}
