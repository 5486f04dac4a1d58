import type { Draft, LineItem, StoredDocument } from '@/types/document';

import type { FilledForm } from './fillForm';
import { cellKey, ITEMS, rowCountOf, typedAt, withoutRows, withRows } from './values';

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

export function toStored(form: FilledForm): StoredDocument {
  const { values } = form.draft;
  return {
    document: { ...form.draft, values: withoutRows(values, ITEMS) },
    lineItems: Array.from({ length: rowCountOf(values, ITEMS) }, (_, position) => lineItemAt(form, position)),
  };
}

export function fromStored({ document, lineItems }: StoredDocument): Draft {
  if (lineItems.length === 0) return document;
  const rows = lineItems.map(({ name, spec, unit, dateText, quantityText, unitPriceText }) => ({
    name,
    spec,
    unit,
    date: dateText,
    quantity: quantityText,
    unitPrice: unitPriceText,
  }));
  return { ...document, values: withRows(document.values, ITEMS, rows) };
}
