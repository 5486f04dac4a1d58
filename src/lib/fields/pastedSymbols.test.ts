import { formOf, linesOf } from '@test/pages/paperOf';

import { exportWarnings } from '@/lib/checks/problems';

import { unprintableSymbolIn, withStandardSymbols } from './pastedSymbols';

test.each([
  ['\u{f02b1} 일 \u{f02b2} 이 \u{f02c4}', '① 일 ② 이 ⑳'],
  ['\uf0b7\t일\n  \uf0a7 이\n\uf06c삼\n\uf0d8 사\n\uf0fc 오', '•\t일\n  ▪ 이\n●삼\n▶ 사\n✓ 오'],
  ['\uf081 서울 \uf0e0 \uf08d 부산', '① 서울 → ❷ 부산'],
  ['\u{f0854}민법\u{f0855}', '《민법》'],
  ['두께 10\uf06dm', '두께 10\uf06dm'],
  ['😀 ㈜ ℃ 𠀀', '😀 ㈜ ℃ 𠀀'],
])('%j', (typed, text) => {
  expect(withStandardSymbols(typed)).toBe(text);
});

test.each([
  ['두께 10\uf06dm', '‘두께 10’ 뒤의 기호는 '],
  ['일\n\ufffc\n\u{f0a00}', '2번째 줄 맨 앞의 기호 외 1개는 '],
])('says where %j cannot be printed', (text, message) => {
  expect(unprintableSymbolIn(text)?.message).toContain(message);
});

test('a paper prints the known symbols, and lists the others before export', () => {
  const typed = { recipient: '다라물산', subject: '\ue123 요청', body: '\u{f02b1} 일정\n\uf0b7 장소\n끝.' };
  expect(linesOf('official-letter', typed)).toEqual(expect.arrayContaining(['① 일정', '• 장소']));
  expect(exportWarnings(formOf('official-letter', typed))).toMatchObject([{ key: 'subject', caution: true }]);
});
