import { hasEndMark, outlineOf } from './outline';

const indented = (...typed) =>
  outlineOf(typed.join('\n')).map(
    ({ depth, under, text }) => '>'.repeat(depth) + '_'.repeat(under.length) + text,
  );

test('indents each of the eight levels one more character', () => {
  const levels = ['1. 일', '가. 이', '1) 삼', '가) 사', '(1) 오', '(가) 육', '① 칠', '㉮ 팔'];
  expect(indented(...levels)).toEqual(levels.map((line, depth) => '>'.repeat(depth) + line));
});

test('keeps skipped levels and numbers', () => {
  expect(indented('1. 일', '3) 이', '5. 삼', '나. 사')).toEqual(['1. 일', '>3) 이', '5. 삼', '>나. 사']);
});

test('a marker may stand before a date', () => {
  const lines = ['1. 일', '2. 2026. 12. 28.자 공문', '3. 12. 28.까지', '4. 1. 15(금)까지'];
  expect(indented(...lines)).toEqual(lines);
});

test('lines up dates, decimals and telephone numbers under the item that they continue', () => {
  const lines = [
    '10. 14. 오후',
    '10. 14. 18:00',
    '12. 15(수) 18:00까지',
    '2026. 10. 14.',
    '1.5배',
    '02) 555-1234',
  ];
  expect(indented('1. 일', ...lines)).toEqual(['1. 일', ...lines.map((line) => `___${line}`)]);
});

test('a sentence broken with Enter is one paragraph, and none is numbered', () => {
  expect(outlineOf('  귀사의 발전을\n기원합니다.\n협조 바랍니다.')).toMatchObject([
    { text: '  귀사의 발전을' },
    { text: '기원합니다.', opensParagraph: false },
    { text: '협조 바랍니다.', opensParagraph: true },
  ]);
});

test.each(['-아래-', '- 아 래 -', '다  음'])('centres %j', (text) => {
  expect(outlineOf(`1. 일\n${text}`)[1]).toMatchObject({ text, centred: true, depth: 0, under: '' });
});

test.each([
  ['바랍니다.  끝.', true],
  ['바랍니다.끝', true],
  ['바랍니다.\n- 끝 -', true],
  ['끝.', true],
  ['복도 끝', false],
  ['위치는 손끝.', false],
])('%j has an end mark: %s', (typed, expected) => {
  expect(hasEndMark(typed)).toBe(expected);
});

test('bullets under an item keep the steps that they were typed with', () => {
  expect(indented('1. 일', '    ○ 이', '      - 삼', '', '    ○ 사', '2. 오', '  잇는 줄')).toEqual([
    '1. 일',
    '___○ 이',
    '___  - 삼',
    '',
    '___○ 사',
    '2. 오',
    '___잇는 줄',
  ]);
});

test('a typed 붙임 starts at the margin, with its numbers one under another', () => {
  expect(indented('1. 일', '가. 이', '붙임  1. 일정표 1부.', '    2. 약도 1부.  끝.').slice(2)).toEqual([
    '붙임  1. 일정표 1부.',
    '____2. 약도 1부.  끝.',
  ]);
  expect(indented('1. 일', '붙임 파일을 참고하십시오.', '붙임 일정표 1부.').slice(1)).toEqual([
    '___붙임 파일을 참고하십시오.',
    '붙임 일정표 1부.',
  ]);
});
