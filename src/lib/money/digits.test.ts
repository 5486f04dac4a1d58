import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { formatHundredths, formatWon, groupDigits } from './digits';

test('groups digits as Intl does', () =>
  holds(
    fc.property(fc.bigInt(-(10n ** 19n), 10n ** 19n), (whole) => {
      expect(groupDigits(whole)).toBe(whole.toLocaleString('en-US'));
    }),
  ));

test('writes won from the digits that the database holds', () => {
  expect(formatWon('9999989999000001')).toBe('9,999,989,999,000,001원');
});

test.each([
  [0n, '0'],
  [5n, '0.05'],
  [250n, '2.5'],
  [-50n, '-0.5'],
  [100_000n, '1,000'],
])('%s hundredths are %s', (hundredths, text) => {
  expect(formatHundredths(hundredths)).toBe(text);
});
