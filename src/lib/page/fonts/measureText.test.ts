import { holds } from '@test/logic/holds';
import { formOf } from '@test/pages/paperOf';
import * as fc from 'fast-check';

import { layOutPages } from '@/lib/page/layOutPages';

import { emsOf, runsOf } from './measureText';

const foreignIn = (text, face = 'sans') =>
  runsOf(text, { face })
    .filter(({ file }) => !file)
    .map((run) => run.text);

test('measures by the advances of the face', () => {
  expect(emsOf('가')).toBeCloseTo(0.92);
  expect(emsOf('國')).toBeCloseTo(1);
  expect(emsOf('가나', { spacing: 0.5 })).toBeCloseTo(2.84);
  expect(emsOf('Will', { face: 'sansBold' })).toBeGreaterThan(emsOf('Will'));
});

test.each(['sans', 'sansBold', 'serif'])(
  'Hanja, rare syllables and Vietnamese are real text in %s',
  (face) => {
    const names = '金祐鎭 똠뷁쀍 Nguyễn Thị Hương Đức ₩①㈜㎡□■';
    expect(foreignIn(names + names.normalize('NFD'), face)).toEqual([]);
  },
);

test('a phrase outside the faces is one run, with room kept for it', () => {
  expect(foreignIn('담당 สมชาย ใจดี 님 👨‍👩‍👧 1️⃣가')).toEqual(['สมชาย ใจดี', '👨‍👩‍👧 1️⃣']);
  expect(emsOf('👨‍👩‍👧')).toBe(emsOf('😀'));
  expect(emsOf('가\u200b나')).toBe(emsOf('가나'));
});

test('runs hold a whole line, in order, and end where it was measured to end', () => {
  const lines = fc.string({ unit: fc.constantFrom('가', '뷁', '國', 'A', ' ', '😀', 'ดี', 'ş') });
  holds(
    fc.property(lines, (line) => {
      const runs = runsOf(line, {});
      expect(runs.map(({ text }) => text).join('')).toBe(line);
      const end = runs.reduce((x, run) => (expect(run.x).toBeCloseTo(x), x + run.width), 0);
      expect(end).toBeCloseTo(emsOf(line));
    }),
  );
});

test('the full lines of a paragraph end at the margin', () => {
  const body = '귀사의 무궁한 발전을 기원하며 아래와 같이 알려 드립니다. '.repeat(8);
  const [marks] = layOutPages(formOf('official-letter', { body })).sheets;
  const full = marks.filter(({ text }) => text?.includes('무궁한')).slice(0, -1);
  expect(full.length).toBeGreaterThan(2);
  for (const { runs } of full) expect(runs.at(-1).x + runs.at(-1).width).toBeCloseTo(734);
});
