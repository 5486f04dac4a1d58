import { after, formOf, linesOf, sheetsOf } from '@test/pages/paperOf';

import { layOutPages } from '@/lib/page/layOutPages';

test.each(['award-certificate', 'completion-certificate'])('%s stays on one page', (id) => {
  for (const citation of ['뷁'.repeat(300), '가\n'.repeat(150)]) {
    expect(sheetsOf(id, { citation, name: '뷁'.repeat(30), department: '뷁'.repeat(40) })).toHaveLength(1);
  }
});

test('상장 has its chosen title, a long date, and a number only when there is one', () => {
  expect(linesOf('award-certificate', { kind: '표창장' })).toEqual(
    expect.arrayContaining(['제 2026-001 호', '표창장', '2026년 10월 14일', '가나상사 대표 홍길동']),
  );
  expect(linesOf('award-certificate', { kind: '표창장' }).join()).not.toContain('상장');
  expect(linesOf('award-certificate', { number: '' }).join()).not.toMatch(/제 .*호/);
});

test("a long company name stands above its representative's", () => {
  const issuerName = '주식회사 가나다라종합인테리어';
  expect(after(linesOf('award-certificate', { issuerName }), issuerName)).toEqual(['대표 홍길동']);
});

test('leaves the frame off for pre-printed paper', () => {
  const hasFrame = (showFrame) =>
    layOutPages(formOf('award-certificate', { showFrame })).sheets[0].some(({ kind }) => kind === 'path');
  expect([hasFrame(true), hasFrame(false)]).toEqual([true, false]);
});

test.each([
  ['2026-10-14', '2026. 10. 12. ~ 2026. 10. 14.'],
  ['2026-10-12', '2026. 10. 12.'],
  ['', '2026. 10. 12.'],
])('수료증 for a course that ends on %j', (end, period) => {
  expect(after(linesOf('completion-certificate', { start: '2026-10-12', end }), '교육기간', 2)[1]).toBe(
    period,
  );
});
