import { filled, type Typing } from '@test/logic/forms';

import { exportWarnings } from './problems';

const cautioned = (id: string, typing: Typing) =>
  exportWarnings(filled(id, typing)).flatMap(({ key, caution }) => (caution ? key : []));

const DAYS = ['2026. 11. 30.', '2026. 12. 1.', '2026. 12. 31.', '2027. 1. 1.'].map((day) => ({ day }));

test.each<[string, string, Typing]>([
  ['cash-book', 'entries', { start: '2026. 12. 1.', end: '2026. 12. 31.' }],
  ['corporate-card-report', 'charges', { month: '2026. 12.' }],
])('%s points out the days outside its period, once it has one', (id, table, period) => {
  expect(cautioned(id, { ...period, [table]: DAYS })).toEqual([`${table}.0.day`, `${table}.3.day`]);
  expect(cautioned(id, { month: '', [table]: DAYS })).toEqual([]);
});

test('a recipient who is listed twice is pointed out, and a namesake is not', () => {
  const recipients = [
    { name: '김민수', department: '영업팀' },
    { name: '김민수', department: '총무팀' },
    { name: '심청', department: '영업팀' },
    { name: '심청' },
  ];
  expect(cautioned('completion-certificate', { recipients })).toEqual(['recipients.3.name']);
});
