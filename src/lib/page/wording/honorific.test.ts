import { splitHonorific } from './honorific';

test.each([
  ['홍길동 귀하', '홍길동', '귀하'],
  ['가나상사 귀중 귀하', '가나상사', '귀중'],
  ['홍길동 님 귀하', '홍길동', '귀하'],
  ['가나상사 대표님 귀하', '가나상사 대표', '귀하'],
  ['김순님 귀하', '김순님', '귀하'],
  ['가나상사', '가나상사', ''],
])('%s', (addressed, name, honorific) => {
  expect(splitHonorific(addressed)).toEqual({ name, honorific });
});
