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

export const addTotals = (all: readonly Totals[]): Totals => ({
  supply: addUp(all.map(({ supply }) => supply)),
  vat: addUp(all.map(({ vat }) => vat)),
  total: addUp(all.map(({ total }) => total)),
});

export const stepBetween = (before: Totals, after: Totals): Totals => ({
  supply: after.supply - before.supply,
  vat: after.vat - before.vat,
  total: after.total - before.total,
});
