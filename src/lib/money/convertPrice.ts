import type { VatMode } from '@/types/template';

import { divideHalfUp } from './rounding';

/**
 * The same unit price on another VAT basis, to the nearest won. Undefined where there is nothing to convert:
 * a price on a paper without VAT may be tax-free, so it is neither.
 */
export function convertPrice(won: bigint, from: VatMode, to: VatMode): bigint | undefined {
  if (from === 'separate' && to === 'included') return divideHalfUp(won * 11n, 10n);
  if (from === 'included' && to === 'separate') return divideHalfUp(won * 10n, 11n);
  return undefined;
}
