/** The nearest whole quotient; a half goes away from zero. The divisor is positive. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  if (dividend < 0n) return -divideHalfUp(-dividend, divisor);
  return (dividend * 2n + divisor) / (divisor * 2n);
}

/** A tenth with the fraction of a won dropped. */
export const tenthRoundedDown = (won: bigint): bigint => won / 10n;

/** Two numbers in hundredths multiplied, to the nearest whole won. */
export const productInWon = (a: bigint, b: bigint): bigint => divideHalfUp(a * b, 10_000n);
