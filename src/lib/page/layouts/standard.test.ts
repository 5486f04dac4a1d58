import { after, linesOf, sheetsOf } from '@test/pages/paperOf';

test('이력서 gives age, periods and a career that counts overlapping months once', () => {
  const lines = linesOf('resume', {
    birth: '1995-10-15',
    education: [{ school: '가나대학교', from: '2019-03', to: '2023-02' }],
    career: [
      { company: '가나상사', from: '2025-09' },
      { company: '다라물산', from: '2024-01', to: '2025-12' },
    ],
  });
  expect(lines).toEqual(
    expect.arrayContaining([
      '1995. 10. 15. (만 30세)',
      '2019. 3. ~ 2023. 2.',
      '2025. 9. ~ 재직 중',
      '경력사항 (총 경력 2년 10개월)',
    ]),
  );
});

test('이력서 closes up without its optional parts and takes nothing from the profile', () => {
  expect(linesOf('resume').join()).not.toMatch(/생년월일|병역|교육·활동|가나상사|홍길동/);
});

test('자기소개서 keeps paragraph breaks and prints no count', () => {
  const lines = linesOf('self-introduction', {
    questions: [{ title: '동기', answer: '안녕\n\n네', limit: '777' }],
  });
  expect(after(lines, '1. 동기', 3)).toEqual(['안녕', '', '네']);
  expect(lines.join()).not.toMatch(/777|공백/);
});

test('회의록 gives the weekday, the times and the head count, and signatures when asked', () => {
  const typed = {
    startTime: '1400',
    endTime: '1530',
    attendees: [...'가나다라마'].map((name) => ({ name })),
  };
  const lines = linesOf('meeting-minutes', typed);
  expect(after(lines, '일시')).toEqual(['2026. 10. 14.(수) 14:00~15:30']);
  expect(after(lines, '참석자')).toEqual(['가, 나, 다, 라, 마 (총 5명)']);
  expect(lines).not.toContain('서명');
  expect(after(linesOf('meeting-minutes', { ...typed, signs: true }), '참석자 서명', 4)).toEqual([
    '소속',
    '직위',
    '성명',
    '서명',
  ]);
});

test.each([
  ['일일', '금일 실적', '명일 계획'],
  ['주간', '금주 실적', '차주 계획'],
  ['월간', '당월 실적', '차월 계획'],
])('업무보고서 is headed for %s', (kind, results, plans) => {
  expect(linesOf('work-report', { kind })).toEqual(
    expect.arrayContaining([`${kind} 업무보고서`, results, plans, '지시사항']),
  );
});

test('the 결재란 has the titles typed, and goes when they are removed', () => {
  expect(
    after(linesOf('work-report', { approvers: [{ title: '과장' }, { title: '사장' }] }), '재', 2),
  ).toEqual(['과장', '사장']);
  expect(linesOf('resignation-letter', { approvers: [] })).not.toContain('결');
});

test('사직서 names the last working day, suggests no reason and addresses once', () => {
  const lines = linesOf('resignation-letter', { lastDay: '2026-10-30', recipient: '가나상사 대표이사 귀하' });
  expect(lines).toContain('본인은 위 사유로 2026년 10월 30일까지 근무하고 사직하고자 하오니');
  expect(lines).toContain('가나상사 대표이사 귀하');
  expect(lines.join()).not.toMatch(/일신상|■/);
});

test.each([
  ['2026-10-14', '5년 7개월'],
  ['2026-03-01', '5년'],
])('재직증명서 of %s counts %s, on one page without the empty rows', (date, tenure) => {
  const [lines, ...more] = sheetsOf('employment-certificate', { joined: '2021-03-02', date });
  expect(more).toEqual([]);
  expect(after(lines, '재직사항', 2)).toEqual(['재직기간', `2021년 3월 2일 ~ 현재 (${tenure})`]);
  expect(lines).toContain('가나상사 대표 홍길동 (인)');
});

test.each(['employment', 'career', 'separation', 'engagement-end'])(
  'the %s certificate writes a birth date out in full',
  (kind) => {
    expect(linesOf(`${kind}-certificate`, { birth: '880315' })).toContain('1988년 3월 15일');
  },
);
