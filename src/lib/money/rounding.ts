/** The nearest whole quotient; a half goes away from zero. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  if (divisor < 0n) return divideHalfUp(-dividend, -divisor);
  if (dividend < 0n) return -divideHalfUp(-dividend, divisor);
  return (dividend * 2n + divisor) / (divisor * 2n);
}

/** A tenth with the fraction of a won dropped. */
export const tenthRoundedDown = (won: bigint): bigint => won / 10n;

/** What is under 10 won dropped, towards zero, as taxes are. */
export const cutBelowTenWon = (won: bigint): bigint => (won / 10n) * 10n;

/** A rate in hundredths of a percent, to the nearest whole won. */
export const percentOf = (won: bigint, rate: bigint): bigint => divideHalfUp(won * rate, 10_000n);

/** Two numbers in hundredths multiplied, to the nearest whole won. */
export const productInWon = (a: bigint, b: bigint): bigint => divideHalfUp(a * b, 10_000n);
