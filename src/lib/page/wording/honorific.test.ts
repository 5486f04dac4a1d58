import { linesOf } from '@test/pages/paperOf';

import { splitHonorific } from './honorific';

test.each([
  ['홍길동', '홍길동', '귀하'],
  ['홍길동 귀하', '홍길동', '귀하'],
  ['가나상사귀중', '가나상사', '귀중'],
  ['홍길동님', '홍길동님', ''],
  ['홍길동 님께', '홍길동 님께', ''],
  ['가나상사 대표님', '가나상사 대표님', ''],
  ['홍길동님 귀하', '홍길동님', '귀하'],
  ['김순님', '김순님', '귀하'],
])('%s', (typed, name, honorific) => {
  expect(splitHonorific(typed, '귀하')).toEqual({ name, honorific });
});

test.each([
  ['quotation', 'partnerName'],
  ['simple-receipt', 'partnerName'],
  ['money-receipt', 'partnerName'],
  ['resignation-letter', 'recipient'],
  ['job-offer', 'name'],
  ['power-of-attorney', 'submitTo'],
])('%s adds no honorific to a typed one', (id, key) => {
  const honorifics = (typed) =>
    linesOf(id, { [key]: typed })
      .join(' ')
      .match(/홍길순\S*(?: 귀[하중])*/g)
      .at(-1);
  expect(honorifics('홍길순님')).toBe('홍길순님');
  expect(honorifics('홍길순 귀중')).toBe('홍길순 귀중');
  expect(honorifics('홍길순')).toMatch(/^홍길순 귀[하중]$/);
});
