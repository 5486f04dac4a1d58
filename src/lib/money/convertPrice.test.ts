import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { convertPrice } from './convertPrice';

test.each([
  [11_000n, 'included', 'separate', 10_000n],
  [10_000n, 'included', 'separate', 9091n],
  [2500n, 'separate', 'included', 2750n],
  [2500n, 'separate', 'separate', undefined],
  [2500n, 'none', 'included', undefined],
  [2500n, 'included', 'none', undefined],
] as const)('%d from %s to %s is %s', (won, from, to, converted) => {
  expect(convertPrice(won, from, to)).toBe(converted);
});

test('a price comes back from a receipt to a quotation as it was', () => {
  holds(
    fc.property(fc.bigInt(0n, 9_999_999_999n), (won) => {
      expect(convertPrice(convertPrice(won, 'separate', 'included')!, 'included', 'separate')).toBe(won);
    }),
  );
});
