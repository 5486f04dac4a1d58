import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';
import { numToKorean } from 'num-to-korean';

import { amountInWords } from './amountInWords';

test.each([
  [52_250n, '일금 오만이천이백오십원정'],
  [105_926n, '일금 일십만오천구백이십육원정'],
  [11_000n, '일금 일만일천원정'],
  [110_000n, '일금 일십일만원정'],
  [1_000_000n, '일금 일백만원정'],
  [100_000_000n, '일금 일억원정'],
  [100_000_010n, '일금 일억일십원정'],
  [0n, '일금 영원정'],
  [9_999_989_999_000_001n, '일금 구천구백구십구조구천팔백구십구억구천구백만일원정'],
  [10_000_000_000_000_000n, null],
  [-13_579n, '일금 마이너스 일만삼천오백칠십구원정'],
])('%s is %s', (won, words) => {
  expect(amountInWords(won)).toBe(words);
});

test('agrees with num-to-korean, also where zeros and ones crowd together', () => {
  const sparse = fc.string({ unit: fc.constantFrom('0', '0', '1', '7'), maxLength: 15 }).map(Number);
  holds(
    fc.property(fc.oneof(fc.maxSafeNat(), sparse).filter(Boolean), (won) => {
      expect(amountInWords(BigInt(won))).toBe(`일금 ${numToKorean(won)}원정`);
    }),
    2000,
  );
});
