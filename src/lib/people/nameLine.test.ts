import { fitsInLine, namesIn, rowsFromLine, toggleName } from './nameLine';

it.each([
  ['홍길동, 성춘향,이몽룡, ', ['홍길동', '성춘향', '이몽룡']],
  ['홍길동 심청 이몽룡', ['홍길동', '심청', '이몽룡']],
  ['영업팀 홍길동 팀장, 남궁 민수', ['영업팀 홍길동 팀장', '남궁 민수']],
  ['홍길동(영업, 기획), Minsu Kim', ['홍길동(영업, 기획)', 'Minsu Kim']],
  ['Park, Jiho, Kim, Lee, 홍길동', ['Park, Jiho', 'Kim', 'Lee', '홍길동']],
  ['John, Mary', ['John', 'Mary']],
])('finds the people in %j', (line, names) => expect(namesIn(line)).toEqual(names));

const known = [
  { name: '홍길돈', position: '팀장' },
  { name: '성춘향', position: '대리' },
];

it('keeps each post with its name, through a new order or a mended spelling', () => {
  expect(rowsFromLine('심청, 성춘향, 홍길돈', known, 'name')).toEqual([{ name: '심청' }, known[1], known[0]]);
  expect(rowsFromLine('홍길동, 이몽룡', known, 'name')).toEqual([
    { name: '홍길동', position: '팀장' },
    { name: '이몽룡' },
  ]);
});

it('leaves to the table what a line cannot hold', () => {
  expect(fitsInLine([...known, {}], 'name')).toBe(true);
  expect(fitsInLine([{ name: '홍길동, 심청' }], 'name')).toBe(false);
  expect(fitsInLine([{ name: '', department: '영업팀' }], 'name')).toBe(false);
});

it('adds a picked name, and takes it out again', () => {
  expect(toggleName('홍길동', '성춘향')).toBe('홍길동, 성춘향');
  expect(toggleName('홍길동, 성춘향', '홍길동')).toBe('성춘향');
});
