import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { emsOf } from '@/lib/page/fonts/measureText';

import { wrapText } from './wrapText';

const linesOf = (...input) => wrapText(...input).map(({ lead, text }) => lead + text);

test('breaks between words and keeps typed line breaks', () => {
  expect(linesOf('가나다 라마바 사아\n\n자차', 7)).toEqual(['가나다 라마바', '사아', '', '자차']);
});

test('breaks a word only when it is longer than a line, and never inside a character', () => {
  expect(linesOf('大韓民國株式會社', 3)).toEqual(['大韓民', '國株式', '會社']);
  expect(linesOf('👨‍👩‍👧👨‍👩‍👧', 2)).toEqual(['👨‍👩‍👧', '👨‍👩‍👧']);
});

test('keeps a dotted date on one line, unless it is longer than a line', () => {
  expect(linesOf('입사한 날(2023. 11. 13.)부터', 10)).toEqual(['입사한', '날(2023. 11. 13.)부터']);
  expect(linesOf('제출 기한 10. 16.', 6)).toEqual(['제출 기한', '10. 16.']);
  expect(linesOf('졸업 2023. 2.', 5)).toEqual(['졸업', '2023. 2.']);
  expect(linesOf('2023. 11. 13.', 5)).toEqual(['2023. 11.', '13.']);
});

test('hangs wrapped lines under a bullet, but takes no date for a number', () => {
  const [first, second] = wrapText('  - 가나다라 마바사아', 8, {}, true);
  expect(first).toMatchObject({ lead: '  - ', text: '가나다라' });
  expect(second).toEqual({ lead: '', text: '마바사아', indent: first.indent, wraps: false });
  expect(wrapText('10. 14. 회의', 20, {}, true)[0].indent).toBe(0);
});

test.each([
  ['ㅇ 주차', 'ㅇ '],
  ['ㆍ주차', 'ㆍ'],
  ['-주차', '-'],
  ['-5,000원', ''],
  ['ㅇㅇ상사', ''],
  ['2. 2026. 12. 28.자 공문', '2. '],
  ['12. 15(수) 18:00까지', ''],
  ['02) 555-1234', ''],
])('%s hangs under %j', (typed, lead) => {
  expect(wrapText(typed, 20, {}, true)[0].lead).toBe(lead);
});

test('loses nothing and overfills no line', () => {
  const texts = fc.string({
    unit: fc.constantFrom('가', 'W', 'i', '國', '😀', ' ', '\n', '- '),
    size: 'medium',
  });
  holds(
    fc.property(texts, fc.integer({ min: 3, max: 40 }), fc.boolean(), (typed, ems, hanging) => {
      const lines = wrapText(typed, ems, {}, hanging);
      expect(
        lines
          .map(({ lead, text }) => lead + text)
          .join('')
          .replace(/\s/g, ''),
      ).toBe(typed.replace(/\s/g, ''));
      for (const { indent, text } of lines) expect(indent + emsOf(text)).toBeLessThanOrEqual(ems + 1e-6);
    }),
  );
});
