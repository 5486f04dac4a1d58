import { answersTo, readAs, refusal } from '@test/logic/readAs';

const time = readAs({ type: 'time' });

test.each([
  ...['1430', '14:30', '14.30', '14 30', '１４：３０', '14:30:00', '14시 30분', '14시반'],
  ...['오후 2시 30분', '오후 2:30', '오후 2:30:00', '2:30 PM', '오후 14:30'],
])('%j is 14:30', (typed) => {
  expect(time(typed)).toEqual({ text: '14:30', minutes: 870 });
});

test.each([
  ['9', '09:00'],
  ['930', '09:30'],
  ['9시 5분', '09:05'],
  ['오전 2시', '02:00'],
  ['02시', '02:00'],
  ['0230', '02:30'],
  ['02:00', '02:00'],
  ['700', '07:00'],
  ['오전 12시', '00:00'],
  ['오후 12시', '12:00'],
  ['24:00', '24:00'],
])('%j is %s', (typed, text) => {
  expect(time(typed).text).toBe(text);
});

test.each([
  ['24:01', '없는 시각'],
  ['14:60', '없는 시각'],
  ['오전 14시', '없는 시각'],
  ['오전 2시 pm', '없는 시각'],
  ['260', '없는 시각'],
  ['1 2', '읽을 수 없습니다'],
  ['9.5', '읽을 수 없습니다'],
  ['14:00~15:30', '읽을 수 없습니다'],
])('%j is refused: %s', (typed, cause) => {
  expect(time(typed)).toEqual(refusal(typed, cause));
});

test.each([
  ['230', '02:30', '14:30'],
  ['2:00', '02:00', '14:00'],
  ['600', '06:00', '18:00'],
  ['1', '01:00', '13:00'],
  ['2시', '02:00', '14:00'],
  ['6시 반', '06:30', '18:30'],
])('%j is asked: %s or %s', (typed, ...answers) => {
  expect(time(typed)).toEqual(refusal(typed, '오전인지 오후인지'));
  expect(answersTo(time(typed))).toEqual(answers);
});

test('every minute of the day reads back from the number pad', () => {
  for (let minutes = 0; minutes < 24 * 60; minutes++) {
    const typed = String(Math.floor(minutes / 60) * 100 + (minutes % 60)).padStart(4, '0');
    expect(time(typed).minutes).toBe(minutes);
  }
});
