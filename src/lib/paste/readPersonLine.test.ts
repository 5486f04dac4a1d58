import { TODAY } from '@test/logic/forms';

import { recipientsSection } from '@/lib/people/recipients';
import { templateFor } from '@/lib/workspace/formOf';

import { readPaste } from './readPaste';

const fields = recipientsSection(templateFor('award-certificate'))?.fields ?? [];
const rowsOf = (text: string) =>
  readPaste(text, { fields, room: 100, today: TODAY }).rows.map(({ cells }) => cells);

it.each(['홍길동 영업팀', '영업팀 홍길동', '2. 홍길동(영업팀)', '홍길동 / 영업팀'])(
  'reads %p as a name and a 소속',
  (line) =>
    expect(rowsOf(`성춘향\n${line}`)).toEqual([{ name: '성춘향' }, { name: '홍길동', department: '영업팀' }]),
);

it('keeps a 직위 that has no column', () =>
  expect(rowsOf('영업팀 홍길동 대리')).toEqual([{ name: '홍길동', department: '영업팀 대리' }]));

it.each(['John Smith', '남궁 민수', '영업1팀', '가나상사 서울 영업팀 일동'])('leaves %p whole', (name) =>
  expect(rowsOf(`성춘향\n${name}`)[1]).toEqual({ name }),
);

it.each(['홍길동 성춘향', '홍길동, 성춘향'])('reads %p as two people', (line) =>
  expect(rowsOf(line)).toEqual([{ name: '홍길동' }, { name: '성춘향' }]),
);

it.each(['가나대학교', '(주)다라물산', '다라전자(주)', '마바협회'])('reads %p as a 소속', (department) =>
  expect(rowsOf(`김병원\n홍길동 ${department}`)).toEqual([
    { name: '김병원' },
    { name: '홍길동', department },
  ]),
);

it('reads one line of people who each have a 소속', () =>
  expect(rowsOf('홍길동(영업팀), 총무팀 성춘향, 이몽룡')).toEqual([
    { name: '홍길동', department: '영업팀' },
    { name: '성춘향', department: '총무팀' },
    { name: '이몽룡' },
  ]));
