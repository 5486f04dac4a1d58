import type { FilledForm } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { cellKey, ITEMS, typedAt } from '@/lib/document/values';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';

import { BILLS } from './billingFigures';

/** Said at the name of a line whose statement has a line further up, as a copied row's has. */
export function billedTwice({ draft }: FilledForm, { key, row = 0 }: Place): Problem | undefined {
  const billedAt = (at: number) => typedAt(draft.values, cellKey(ITEMS, at, BILLS));
  if (key !== cellKey(ITEMS, row, 'name') || !billedAt(row)) return undefined;
  const first = Array.from({ length: row }, (_, at) => billedAt(at)).indexOf(billedAt(row));
  return first < 0
    ? undefined
    : cautionOf(`${first + 1}번 줄과 같은 거래명세서입니다. 그대로 두면 두 번 청구하게 됩니다.`);
}
