import type { Reading } from '@/lib/fields/reading';
import { addUp, type Totals, totalsOf } from '@/lib/money/totals';
import type { VatMode } from '@/types/template';

export type Pricing =
  | { state: 'empty' | 'unreadable' | 'discountTooLarge'; totals?: undefined }
  | { state: 'priced'; totals: Totals; discount: bigint };

/** The one source of a document's totals. With any doubtful figure there are none, rather than wrong ones. */
export function priceItems(amounts: readonly Reading[], discountReading: Reading, mode: VatMode): Pricing {
  if ([...amounts, discountReading].some(({ unreadable }) => unreadable)) return { state: 'unreadable' };

  const priced = amounts.flatMap(({ hundredths }) => hundredths ?? []);
  const sum = addUp(priced) / 100n;
  const discount = (discountReading.hundredths ?? 0n) / 100n;
  if (discount > sum) return { state: 'discountTooLarge' };
  if (priced.length === 0) return { state: 'empty' };
  return { state: 'priced', totals: totalsOf(sum - discount, mode), discount };
}
