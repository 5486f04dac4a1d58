import { outline, withoutEndMark } from './outline';

const indented = (...typed) => outline(typed.join('\n')).map(({ depth, text }) => '>'.repeat(depth) + text);

test('indents each of the eight levels one more character', () => {
  const levels = ['1. 일', '가. 이', '1) 삼', '가) 사', '(1) 오', '(가) 육', '① 칠', '㉮ 팔'];
  expect(indented(...levels)).toEqual(levels.map((line, depth) => '>'.repeat(depth) + line));
});

test('closes skipped levels and numbers', () => {
  expect(indented('1. 일', '1) 이', '3) 삼', '5. 사', '나. 오')).toEqual([
    '1. 일',
    '>가. 이',
    '>나. 삼',
    '2. 사',
    '>가. 오',
  ]);
});

test('numbers bare paragraphs, but not a single one', () => {
  expect(indented('인사', '요청', '가. 내용')).toEqual(['1. 인사', '2. 요청', '>가. 내용']);
  expect(indented('요청')).toEqual(['요청']);
});

test('centres 아래, after which numbering may start again', () => {
  expect(indented('1. 일', '2. 이', '-아래-', '1. 삼')).toEqual(['1. 일', '2. 이', '- 아  래 -', '1. 삼']);
});

test('takes neither a date nor a decimal for a number', () => {
  const lines = ['10. 14. 오후', '2026. 10. 14.', '1.5배 인상'];
  expect(indented('1. 일', ...lines)).toEqual(['1. 일', ...lines.map((line) => `>${line}`)]);
});

test.each([
  ['바랍니다.  끝.', '바랍니다.'],
  ['바랍니다.끝.\n끝', '바랍니다.'],
  ['끝.', ''],
  ['복도 끝', '복도 끝'],
  ['위치는 손끝.', '위치는 손끝.'],
])('takes the end mark off %j', (typed, kept) => {
  expect(withoutEndMark(typed)).toBe(kept);
});
