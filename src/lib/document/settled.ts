import type { Split } from '@/lib/money/price';
import type { Values } from '@/types/document';

import type { FilledForm } from './fillForm';
import type { Place } from './places';
import { cellKey, ITEMS, typedAt } from './values';

/**
 * The key under which an item's row, or a paper of a single amount, holds the figures of the paper that it
 * was made from: supply, VAT and the tax-free part of the supply, in digits with spaces between.
 */
export const SETTLED = 'settled';

/** The cells that such a row has no use for. */
const PRICE_CELLS = ['quantity', 'unit', 'unitPrice', 'taxFree', 'returned'];

export const writeSplit = ({ supply, vat, exempt }: Split) => `${supply} ${vat} ${exempt}`;

/** A row's, or without one the paper's own. */
export function settledIn(values: Values, row?: number): Split | undefined {
  const text = typedAt(values, row === undefined ? SETTLED : cellKey(ITEMS, row, SETTLED));
  if (!/^-?\d+ -?\d+ -?\d+$/.test(text)) return undefined;
  const [supply = 0n, vat = 0n, exempt = 0n] = text.split(' ').map((digits) => BigInt(digits));
  return { supply, vat, total: supply + vat, exempt };
}

export const settledAt = (values: Values, { section, row }: Pick<Place, 'section' | 'row'>) =>
  section.repeat?.key === ITEMS && row !== undefined ? settledIn(values, row) : undefined;

/** Such a cell is not shown, checked or read. */
export const isSettledCell = (values: Values, place: Place): boolean =>
  PRICE_CELLS.includes(place.field.key) && settledAt(values, place) !== undefined;

/** A paper's figures as another takes them over. All of a paper without VAT is tax-free. */
export function splitOf(form: FilledForm): Split | undefined {
  const { totals, subtotals } = form.pricing();
  return totals && { ...totals, exempt: form.draft.vatMode === 'none' ? totals.supply : subtotals.exempt };
}
