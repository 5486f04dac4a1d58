import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { totalsOf } from './totals';

const anyMode = fc.constantFrom('none', 'separate', 'included');
const anyAmount = fc.oneof(fc.bigInt(0n, 2000n), fc.bigInt(0n, 10n ** 16n));

test.each([
  ['separate', 47_500n, 47_500n, 4750n, 52_250n],
  ['separate', 96_297n, 96_297n, 9629n, 105_926n],
  ['separate', 9n, 9n, 0n, 9n],
  ['included', 11_000n, 10_000n, 1000n, 11_000n],
  ['included', 45_000n, 40_909n, 4091n, 45_000n],
  ['included', 10_000n, 9091n, 909n, 10_000n],
  ['none', 47_500n, 47_500n, 0n, 47_500n],
  ['included', 0n, 0n, 0n, 0n],
] as const)('%s: %s is %s + %s = %s', (mode, sum, supply, vat, total) => {
  expect(totalsOf(sum, mode)).toEqual({ supply, vat, total });
});

test('every mode agrees with the plain formula wherever floating point is exact enough', () =>
  holds(
    fc.property(fc.nat(1e9), (sum) => {
      expect(totalsOf(BigInt(sum), 'separate').vat).toBe(BigInt(Math.floor(sum / 10)));
      expect(totalsOf(BigInt(sum), 'included').supply).toBe(BigInt(Math.round(sum / 1.1)));
      expect(totalsOf(BigInt(sum), 'none').total).toBe(BigInt(sum));
    }),
  ));

test('supply and VAT add up to the total, and neither is negative', () =>
  holds(
    fc.property(anyAmount, anyMode, (sum, mode) => {
      const { supply, vat, total } = totalsOf(sum, mode);
      expect(supply + vat).toBe(total);
      expect(vat).toBeGreaterThanOrEqual(0n);
      expect(supply).toBeGreaterThanOrEqual(vat);
    }),
  ));
