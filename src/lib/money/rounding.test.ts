import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { divideHalfUp, productInWon, tenthRoundedDown } from './rounding';

const anyAmount = fc.bigInt(0n, 10n ** 20n);

test.each([
  [4n, 10n, 0n],
  [5n, 10n, 1n],
  [25n, 10n, 3n],
  [-4n, 10n, 0n],
  [-25n, 10n, -3n],
])('%s / %s rounds to %s', (dividend, divisor, quotient) => {
  expect(divideHalfUp(dividend, divisor)).toBe(quotient);
});

test('a quotient is within half of the truth, a half going up, and the same size below zero', () =>
  holds(
    fc.property(anyAmount, fc.bigInt(1n, 10_000n), (dividend, divisor) => {
      const quotient = divideHalfUp(dividend, divisor);
      const twiceTheError = 2n * (quotient * divisor - dividend);
      expect(twiceTheError).toBeGreaterThan(-divisor);
      expect(twiceTheError).toBeLessThanOrEqual(divisor);
      expect(divideHalfUp(-dividend, divisor)).toBe(-quotient);
    }),
  ));

test('a tenth is the amount without its last digit', () =>
  holds(
    fc.property(anyAmount, (won) => {
      expect(tenthRoundedDown(won)).toBe(BigInt(String(won).slice(0, -1)));
    }),
  ));

test.each([
  ['1.15 × 1,350, which floating point makes a won short', 115n, 1350n, 1553n],
  ['0.01 × 49', 1n, 49n, 0n],
  ['0.01 × 50', 1n, 50n, 1n],
  ['the largest line, past 2^53', 999_999_00n, 9_999_999_999n, 9_999_989_999_000_001n],
])('%s', (_, hundredths, unitPrice, amount) => {
  expect(productInWon(hundredths, unitPrice * 100n)).toBe(amount);
});
