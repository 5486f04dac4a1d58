import { filled, type Typing } from '@test/logic/forms';
import { answersTo } from '@test/logic/readAs';

import { locate, placeOf } from '@/lib/document/places';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';

import { problemAt } from './problems';

function problemOf(id: string, typing: Typing, key: string) {
  const form = filled(id, typing);
  return problemAt(form, locate(form.template, key)!);
}

// In every form, a section's first two times are a start and its end.
const spans = formSummaries.flatMap(({ id }) =>
  templateFor(id).sections.flatMap((section) => {
    const times = section.fields.filter(({ type }) => type === 'time');
    const [start, end] = times.map((field) => placeOf(section, field, 0).key);
    const rows = section.repeat && { [section.repeat.key]: [{}] };
    return start && end ? [{ id, start, end, rows }] : [];
  }),
);

describe.each(spans)('$id', ({ id, start, end, rows }) => {
  const ending = (from: string, to: string) => problemOf(id, { ...rows, [start]: from, [end]: to }, end);

  test('may run past midnight', () => {
    expect(ending('2200', '0600')).toBeUndefined();
  });

  test.each([
    ['900', '600', ['06:00', '18:00']],
    ['900', '700', ['19:00']],
    ['1800', '900', ['21:00']],
    ['1300', '1030', ['22:30']],
    ['1400', '1300', undefined],
  ])('%s to %s is pointed out, with the answers %j', (from, to, answers) => {
    const problem = ending(from, to);
    expect(problem).toBeDefined();
    expect(answersTo({ problem })).toEqual(answers);
  });
});

test('a night shift may be 13 hours long', () => {
  expect(problemOf('employment-contract', { startTime: '2000', endTime: '0900' }, 'endTime')).toBeUndefined();
});

test('a leave over several days may end earlier in the day than it began', () => {
  const leave = { start: '20270106', startTime: '1400', endTime: '1300' };
  expect(problemOf('leave-request', { ...leave, end: '20270108' }, 'endTime')).toBeUndefined();
  expect(problemOf('leave-request', { ...leave, end: '20270106' }, 'endTime')?.message).toContain('23시간');
});

test('a 근로계약서 has no daily hours until its end time is clear', () => {
  const hours = (endTime: string) =>
    filled('employment-contract', { startTime: '900', endTime, breakMinutes: '60' }).read('dailyHours').text;
  expect([hours('600'), hours('18:00')]).toEqual(['', '8']);
});
