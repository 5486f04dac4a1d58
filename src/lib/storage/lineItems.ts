import { StorageError } from '@/lib/errors';
import type { LineItem } from '@/types/document';

import type { SqlDriver } from './driver';
import { fromJson, isRecord, toJson } from './storedText';

type Item = Omit<LineItem, 'documentId' | 'position'>;

const typedTexts = ['name', 'spec', 'unit', 'dateText', 'quantityText', 'unitPriceText'] as const;

const isItem = (item: unknown): item is Item =>
  isRecord(item) && typedTexts.every((key) => typeof item[key] === 'string');

/** For a `SELECT` from `documents`: each one's line items, by position. */
export const LINE_ITEMS = '(SELECT json_group_object(position, item) FROM line_items WHERE document_id = id)';

export function parseLineItems(documentId: string, itemsByPosition: string): LineItem[] {
  // Whole-number keys come out in ascending order.
  return Object.entries<string>(JSON.parse(itemsByPosition)).map(([position, json]) => {
    const item = fromJson(json);
    if (!isItem(item)) throw new StorageError('unreadableDocument');
    return { ...item, documentId, position: Number(position) };
  });
}

/** Two statements for any number of rows, and only the rows that differ are written. */
export async function writeLineItems(
  db: SqlDriver,
  documentId: string,
  lineItems: LineItem[],
): Promise<void> {
  const itemsByPosition = toJson(
    Object.fromEntries(lineItems.map(({ documentId: _, position, ...item }) => [position, item])),
  );
  await db.query(
    'DELETE FROM line_items WHERE document_id = ?1 AND position NOT IN (SELECT value FROM json_each(?2))',
    [documentId, toJson(lineItems.map(({ position }) => position))],
  );
  await db.query(
    `INSERT INTO line_items (document_id, position, item) SELECT ?1, key, value FROM json_each(?2) WHERE true
     ON CONFLICT DO UPDATE SET item = excluded.item WHERE item <> excluded.item`,
    [documentId, itemsByPosition],
  );
}
