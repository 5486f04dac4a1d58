import { after, formOf, linesOf } from '@test/pages/paperOf';

import { exportWarnings } from '@/lib/checks/problems';

const warnedAt = (id, typed) => exportWarnings(formOf(id, typed)).map(({ key }) => key);

describe('위촉장', () => {
  test.each(['위촉', '임명', '선임'])('titled %s장 uses that verb', (act) => {
    const printed = linesOf('letter-of-appointment', { kind: `${act}장` }).join(' ');
    expect(printed.match(/\S+합니다/g)).toEqual([`${act}합니다`]);
  });

  test('keeps a citation that has another verb, and points it out', () => {
    const typed = { name: '이몽룡', post: '팀장', kind: '임명장', citation: '귀하를 위촉합니다.' };
    expect(linesOf('letter-of-appointment', typed)).toContain(typed.citation);
    expect(warnedAt('letter-of-appointment', typed)).toEqual(['citation']);
    expect(warnedAt('letter-of-appointment', { ...typed, kind: '위촉장' })).toEqual([]);
  });
});

describe('경력증명서 holds only what the worker asked for (근로기준법 제39조)', () => {
  const LABELS = ['생년월일', '근무기간', '부서', '직위', '담당업무', '임금', '총 근무기간', '용도'];
  test.each([
    [{ start: '2021-03-02', end: '2026-03-01' }, ['근무기간', '총 근무기간']],
    [{ position: '대리', wage: '월 3,000,000원' }, ['직위', '임금']],
  ])('%j', (post, labels) => {
    const typed = { name: '성춘향', posts: [post] };
    expect(linesOf('career-certificate', typed).filter((line) => LABELS.includes(line))).toEqual(labels);
    expect(exportWarnings(formOf('career-certificate', typed))).toMatchObject(
      post.start ? [] : [{ key: 'total', caution: true }],
    );
  });

  test('an empty one has every column, for the pen', () => {
    expect(after(linesOf('career-certificate'), '경력사항', 5)).toEqual(LABELS.slice(1, 6));
  });
});

test('급여대장 tells workers apart by 생년월일 or 사번', () => {
  const base = '2800000';
  const staff = [
    { name: '이몽룡', birth: '19951015', base },
    { name: '성춘향', staffNo: '2021-014', base },
    { name: '심청', base },
  ];
  const lines = linesOf('payroll-register', { staff });
  expect([...after(lines, '이몽룡'), ...after(lines, '성춘향')]).toEqual(['1995. 10. 15.', '2021-014']);
  expect(warnedAt('payroll-register', { staff, writer: '홍길동' })).toEqual(['staff.2.birth']);
});

test('공문 points out a typed 끝. that attachments follow', () => {
  const typed = { recipient: '다라물산', subject: '요청', body: '바랍니다. 끝.' };
  expect(warnedAt('official-letter', typed)).toEqual([]);
  expect(warnedAt('official-letter', { ...typed, attachments: [{ name: '견적서' }] })).toEqual(['body']);
});
