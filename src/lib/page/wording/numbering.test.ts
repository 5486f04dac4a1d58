import { after, linesOf } from '@test/pages/paperOf';

import { numberedItem } from './numbering';

test.each([
  ['일정', '1. 일정'],
  ['1. 일정', '1. 일정'],
  ['1)일정', '1)일정'],
  ['3. 일정', '3. 일정'],
  ['가. 일정', '가. 일정'],
  ['1. 2층 공사', '1. 2층 공사'],
  ['2. 2026. 12. 28.자 공문', '2. 2026. 12. 28.자 공문'],
  ['1.5톤 트럭', '1. 1.5톤 트럭'],
  ['1. 5. 납품', '1. 1. 5. 납품'],
  ['1. 20(수) 임원 보고', '1. 1. 20(수) 임원 보고'],
  ['3. 1절 행사', '1. 3. 1절 행사'],
  ['02) 555-1234', '1. 02) 555-1234'],
  ['(사)가나협회', '1. (사)가나협회'],
  ['1. 가\n2. 나', '1. 가\n2. 나'],
  ['가\n나', '1. 가\n    나'],
])('the first item, typed as %j', (typed, printed) => {
  expect(numberedItem(1, typed)).toBe(printed);
});

test('a typed number is printed once in a box, a table, a clause and an attachment', () => {
  const minutes = linesOf('meeting-minutes', {
    agenda: [{ topic: '1. 일정' }],
    actions: [{ task: '1. 발주' }],
  });
  expect(minutes).toContain('1. 일정');
  expect(after(minutes, '1.')).toEqual(['발주']);
  expect(linesOf('supply-contract', { terms: [{ term: '1. 운임 별도' }] })).toContain('1. 운임 별도');
  const attachments = [{ name: '1. 견적서' }, { name: '2. 도면' }];
  expect(after(linesOf('official-letter', { attachments }), '붙임')).toEqual(['1. 견적서 1부.']);
});

test.each(['1. 20(수) 임원 보고', '1. 20 임원 보고', '2. 발주', '1.5톤 배차'])(
  'the task %j stays whole',
  (task) => {
    expect(after(linesOf('meeting-minutes', { actions: [{ task }] }), '1')).toEqual([task]);
  },
);

test.each(['board-minutes', 'shareholder-minutes'])('%s numbers its motions as 제1호 의안', (id) => {
  const agenda = [{ topic: '지점 설치의 건' }, { topic: '제2호 의안: 차입의 건' }];
  expect(linesOf(id, { agenda })).toEqual(
    expect.arrayContaining(['제1호 의안: 지점 설치의 건', '제2호 의안: 차입의 건']),
  );
});

test.each([
  ['award-certificate', '27-1', '제 27-1 호'],
  ['award-certificate', '제27-1호', '제27-1호'],
  ['employment-certificate', '인사 제3호', '인사 제3호'],
  ['quotation', 'No.15', 'No.15'],
  ['quotation', 'NOV-15', 'No. NOV-15'],
])('%s words the number %s once', (id, number, printed) => {
  expect(linesOf(id, { number })).toContain(printed);
});
