import { randomUUID } from 'node:crypto';

import { editDraft } from '@/lib/document/editDraft';
import { fillForm } from '@/lib/document/fillForm';
import { indexDocument } from '@/lib/document/indexDocument';
import { newDraft } from '@/lib/document/newDraft';
import { toStored } from '@/lib/document/storedDocument';
import { withTypedTitle } from '@/lib/document/title';
import { withRows } from '@/lib/document/values';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { SqlDriver } from '@/lib/storage/driver';
import { templateFor } from '@/lib/workspace/formOf';
import type { Values } from '@/types/document';

export type Seed = { templateId: string; title: string; values?: Values; rows?: Record<string, Values[]> };

const MINUTE_MS = 60_000;

/** Writes documents as the app would, the last one newest. */
export async function seedDocuments(db: SqlDriver, seeds: readonly Seed[]) {
  const repository = await createSqlRepository(async () => db);
  await db.exec('PRAGMA synchronous = OFF');
  for (const [index, { templateId, title, values, rows = {} }] of seeds.entries()) {
    const template = templateFor(templateId);
    const now = new Date(Date.now() - (seeds.length - index) * MINUTE_MS);
    const draft = withTypedTitle(
      newDraft(template, { id: randomUUID(), now, profile: null, serial: index + 1 }),
      title,
    );
    draft.values = Object.entries(rows).reduce((all, [key, cells]) => withRows(all, key, cells), {
      ...draft.values,
      ...values,
    });
    const form = fillForm(template, editDraft(template, draft, now));
    await repository.upsertDocument(toStored(form), indexDocument(form));
  }
}

export const quotationOf = (rowCount: number, title = `${rowCount}줄 견적`): Seed => ({
  templateId: 'quotation',
  title,
  rows: {
    items: Array.from({ length: rowCount }, (_, row) => ({
      name: `부품 ${row + 1}`,
      quantity: '2',
      unitPrice: '1,000',
    })),
  },
});
