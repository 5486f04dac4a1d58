import type { Draft, LineItem, StoredDocument } from '@/types/document';

import type { FilledForm } from './fillForm';
import { cellKey, countKey, ITEMS, rowCountOf, typedAt } from './values';

const typedCellsOf = (item: LineItem): [key: string, text: string][] =>
  Object.entries({
    name: item.name,
    spec: item.spec,
    unit: item.unit,
    date: item.dateText,
    quantity: item.quantityText,
    unitPrice: item.unitPriceText,
  }).map(([column, text]) => [cellKey(ITEMS, item.position, column), text]);

function lineItemAt({ draft, read }: FilledForm, position: number): LineItem {
  const typed = (column: string) => typedAt(draft.values, cellKey(ITEMS, position, column));
  const hundredths = (column: string) => read(cellKey(ITEMS, position, column)).hundredths;
  const [quantity, unitPrice, amount] = ['quantity', 'unitPrice', 'amount'].map(hundredths);
  return {
    id: `${draft.id}/${position}`,
    documentId: draft.id,
    position,
    name: typed('name'),
    spec: typed('spec'),
    unit: typed('unit'),
    dateText: typed('date'),
    quantityText: typed('quantity'),
    unitPriceText: typed('unitPrice'),
    quantity: quantity === undefined ? null : Number(quantity) / 100,
    unitPrice: unitPrice === undefined ? null : Number(unitPrice / 100n),
    amount: amount === undefined ? null : String(amount / 100n),
  };
}

/** A column that `LineItem` has no place for, such as a form's own 비고, stays in `values`. */
export function toStored(form: FilledForm): StoredDocument {
  const { draft } = form;
  const lineItems = Array.from({ length: rowCountOf(draft.values, ITEMS) }, (_, row) =>
    lineItemAt(form, row),
  );
  const moved = new Set([countKey(ITEMS), ...lineItems.flatMap(typedCellsOf).map(([key]) => key)]);
  const values = Object.fromEntries(Object.entries(draft.values).filter(([key]) => !moved.has(key)));
  return { document: { ...draft, values }, lineItems };
}

export function fromStored({ document, lineItems }: StoredDocument): Draft {
  if (lineItems.length === 0) return document;
  const cells = Object.fromEntries(lineItems.flatMap(typedCellsOf));
  return { ...document, values: { ...document.values, ...cells, [countKey(ITEMS)]: lineItems.length } };
}
