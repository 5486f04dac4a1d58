import { after, linesOf } from '@test/pages/paperOf';

test.each([
  ['일정표', '1', '일정표 1부.  끝.'],
  ['일정표 1부', '1', '일정표 1부.  끝.'],
  ['일정표 1부.', '1', '일정표 1부.  끝.'],
  ['일정표 1부. 끝.', '1', '일정표 1부. 끝.'],
  ['일정표 각 2부', '1', '일정표 각 2부.  끝.'],
  ['일정표 2부(별송)', '2', '일정표 2부(별송).  끝.'],
  ['현장 사진 3매', '1', '현장 사진 3매.  끝.'],
  ['일정표 2부', '3', '일정표 2부 3부.  끝.'],
  ['교재 제2부', '1', '교재 제2부 1부.  끝.'],
  ['영업 2부 조직도', '1', '영업 2부 조직도 1부.  끝.'],
])('the attachment %j, with %s copies', (name, copies, printed) => {
  expect(after(linesOf('official-letter', { attachments: [{ name, copies }] }), '붙임')).toEqual([printed]);
});

test.each([
  ['김순자', '김순자', '김순자'],
  ['가나떡집 대표 김순자', '김순자', '가나떡집 대표 김순자'],
  ['김순자 떡집', '김순자', '김순자 떡집 (대표 김순자)'],
  ['가나떡집', '대표 김순자', '가나떡집 (대표 김순자)'],
])('%s, represented by %s', (partnerName, partnerRepresentative, printed) => {
  expect(linesOf('demand-letter', { partnerName, partnerRepresentative })).toContain(printed);
});

test.each([
  ['award-certificate', { issuerName: '김순자', issuerRepresentative: '김순자' }, '대표 김순자'],
  ['award-certificate', { issuerRepresentative: '대표이사 홍길동' }, '가나상사 대표이사 홍길동'],
  ['award-certificate', { issuerRepresentative: '홍길동 대표' }, '가나상사 홍길동 대표'],
  ['employment-certificate', { issuerRepresentative: '홍길동(인)' }, '가나상사 대표 홍길동 (인)'],
  ['official-letter', { issuerName: '가나상사 대표이사' }, '가나상사 대표이사'],
  ['official-letter', { issuerContact: '담당 심청' }, '담당 심청'],
  ['official-letter', { issuerContact: '담당자 심청' }, '담당자 심청'],
  ['annual-leave-ledger', { year: '2027년' }, '2027년'],
  ['annual-leave-ledger', { year: '2027년도' }, '2027년도'],
  ['simple-receipt', { items: [{ name: '용지', spec: '(A4)' }] }, '용지 (A4)'],
  ['simple-receipt', { items: [{ name: '용지 A4', spec: 'A4' }] }, '용지 A4'],
  ['partnership-agreement', { withdrawal: '① 탈퇴는 미리 알린다.' }, '① 탈퇴는 미리 알린다.'],
  ['employment-contract', { workplace: '근무장소: 본사' }, '① 근무장소: 본사'],
  ['meeting-minutes', { attendees: [{ name: '심청 대리', position: '대리' }] }, '심청 대리 (총 1명)'],
])('%s with %j', (id, typed, printed) => {
  expect(linesOf(id, typed).map((line) => line.trim())).toContain(printed);
});

test("a typed place to sign stands instead of the form's", () => {
  const marks = linesOf('resignation-letter', { name: '성춘향 (인)' }).filter((line) => line.startsWith('('));
  expect(marks).toEqual(['(인)']);
});
