import { linesOf } from '@test/pages/paperOf';

import { particleAfter } from './particles';

test.each([
  [
    '은',
    [
      '김영철',
      '한빛산업(주)',
      '한빛산업㈜',
      '(주)한빛산업',
      '“가람”',
      '스튜디오 21',
      '공방100',
      'IBM',
      'KCL',
    ],
  ],
  ['은', ['Gana Design', 'GANA MARKETING', 'Dara Market', 'Apple']],
  ['는', ['박민수', '가나상사(주)', '이마트24', '카페 2.5', 'LG', 'KT&G', 'Gana Mart', 'Dara Co., Ltd.']],
  ['은(는)', ['', '金永哲', '☆']],
])('%s follows %j', (particle, names) => {
  expect(names.filter((name) => particleAfter(name, '은/는') !== particle)).toEqual([]);
});

test('로 follows ㄹ', () => {
  expect(['서울', '부산', '7', 'XML'].map((name) => particleAfter(name, '으로/로'))).toEqual([
    '로',
    '으로',
    '로',
    '로',
  ]);
});

const opening = (id, typed) => linesOf(id, typed).join(' ');

test('the particle follows the name, not the bracket after it', () => {
  expect(opening('loan-note', { lenderName: '김영철', borrowerName: '박민준' })).toContain(
    '김영철(이하 “채권자”)과 박민준(이하 “채무자”)은 ',
  );
  expect(opening('loan-note', {})).toContain('__(이하 “채권자”)과(와) __________(이하 “채무자”)은(는) ');
});

test.each([
  ['construction-contract', 'partnerName'],
  ['employment-contract', 'workerName'],
  ['nda', 'partnerName'],
  ['part-time-contract', 'workerName'],
  ['salary-agreement', 'workerName'],
  ['service-contract', 'partnerName'],
  ['settlement-agreement', 'partnerName'],
  ['supply-contract', 'partnerName'],
])('%s', (id, key) => {
  expect(opening(id, { issuerName: '가나물산', [key]: '박민수' })).toMatch(
    /가나물산\(.+?\)과 박민수\(.+?\)는 /,
  );
  expect(opening(id, { issuerName: '가나상사', [key]: '박민준' })).toMatch(
    /가나상사\(.+?\)와 박민준\(.+?\)은 /,
  );
});
