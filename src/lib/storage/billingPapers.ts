import type { BillingFigures, BillingPaper, Payment } from '@/types/billing';
import type { IndexedDocument } from '@/types/document';
import type { BillingQuery } from '@/types/repository';

import { createParams, listedDocuments } from './documentRow';
import type { SqlDriver } from './driver';
import { toJson } from './storedText';

type Row = [id: string, title: string, figures: BillingFigures, payment: Payment | null];

export async function listBillingPapers(
  db: SqlDriver,
  { templateId, customer, among }: BillingQuery,
  unsaved: IndexedDocument[] = [],
): Promise<BillingPaper[]> {
  const { params, bind } = createParams();
  const ofCustomer = customer === undefined ? 'true' : `billing -> 'customer' = ${bind(toJson(customer))}`;
  const isAmong = among ? `id IN (SELECT value FROM json_each(${bind(toJson(among))}))` : 'true';
  // One text, because a row for each of a thousand papers is slow to cross from SQLite's thread.
  const [found] = await db.query<{ rows: string | null }>(
    `SELECT group_concat(concat(
       '[', json_quote(id), ',', iif(json_valid(title), title, '""'), ',', billing, ',',
       iif(json_valid(payment), payment, 'null'), ']')) AS rows
     FROM ${listedDocuments(unsaved, bind)}
     WHERE template_id = ${bind(templateId)} AND ${isAmong} AND billing IS NOT NULL
       AND iif(json_valid(billing), ${ofCustomer}, false)`,
    params,
  );
  const rows: Row[] = JSON.parse(`[${found?.rows ?? ''}]`);
  return rows.map(([id, title, figures, payment]) => ({ ...figures, id, title, payment }));
}

export async function setPayment(db: SqlDriver, id: string, payment: Payment | null): Promise<void> {
  await db.query('UPDATE documents SET payment = ?2 WHERE id = ?1', [id, payment && toJson(payment)]);
}
