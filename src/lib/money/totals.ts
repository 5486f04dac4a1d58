import type { VatMode } from '@/types/template';

import { divideHalfUp, tenthRoundedDown } from './rounding';

export const MAX_TOTAL = 999_999_999_999n;

/** Whole won. Supply plus VAT is always the total. */
export type Totals = { supply: bigint; vat: bigint; total: bigint };

export const addUp = (amounts: readonly bigint[]): bigint => amounts.reduce((a, b) => a + b, 0n);

export function totalsOf(sum: bigint, mode: VatMode): Totals {
  const supply = mode === 'included' ? divideHalfUp(sum * 10n, 11n) : sum;
  const total = mode === 'separate' ? sum + tenthRoundedDown(sum) : sum;
  return { supply, vat: total - supply, total };
}

/**
 * Each row's part of the totals. VAT is due on the sum, so a row takes the step between two running
 * totals; taxing rows one by one would not add up.
 */
export function sharesOf(amounts: readonly bigint[], mode: VatMode): Totals[] {
  let sum = 0n;
  return amounts.map((amount) => {
    const before = totalsOf(sum, mode);
    sum += amount;
    const after = totalsOf(sum, mode);
    return {
      supply: after.supply - before.supply,
      vat: after.vat - before.vat,
      total: after.total - before.total,
    };
  });
}
