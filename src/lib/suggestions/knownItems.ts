import { readField } from '@/lib/fields/fieldTypes';
import { formatHundredths } from '@/lib/money/digits';
import type { Values } from '@/types/document';
import type { FieldDef, VatMode } from '@/types/template';

import { convertedPriceOf, type ItemSuggestion } from './suggestions';

export type PickedItem = { item: ItemSuggestion; quantity: string };

export const keyOfItem = ({ name, details }: ItemSuggestion) => `${name}\n${details.spec}`;

/** A picked item as a row, at the paper's own VAT basis. */
export function cellsOfPicked({ item, quantity }: PickedItem, vatMode: VatMode): Values {
  const { vatMode: _basis, ...details } = item.details;
  return {
    ...details,
    name: item.name,
    quantity,
    unitPrice: convertedPriceOf(item, vatMode) ?? details.unitPrice,
  };
}

/** One more or one fewer. Undefined once nothing is left. */
export function stepQuantity(field: FieldDef, typed: string, by: 1 | -1, today: Date): string | undefined {
  const next = (readField(field, typed, today).hundredths ?? 0n) + BigInt(by * 100);
  return next > 0n ? formatHundredths(next) : undefined;
}
