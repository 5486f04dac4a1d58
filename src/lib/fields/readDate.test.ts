import { holds } from '@test/logic/holds';
import { answersTo, readAs, refusal, toFullWidth } from '@test/logic/readAs';
import * as fc from 'fast-check';

const date = readAs({ type: 'date' });
const birthDate = readAs({ type: 'birthDate' });
const yearMonth = readAs({ type: 'yearMonth' });

describe('a date', () => {
  test.each([
    ...['2027-01-06', '2027.1.6', '2027. 1. 6.', '2027/1/6', '20270106', '2027년 1월 6일', '27.1.6'],
    ...['270106', '’27. 1. 6.', '2027 1 6', '2027,1,6', '2027년1월6', '2027. 1. 6 일', '2027–01–06'],
    ...['2027.01.06(수)', '2027. 1. 6. (수)', '2027년 1월 6일 수요일', '2027-01-06 수'],
    ...['"2027-01-06"\r\n', '2027년 1월 6일 (수요일)'.normalize('NFD')],
  ])('%j is 6 January 2027', (typed) => {
    expect(date(typed)).toEqual({ text: '2027. 1. 6.', day: new Date(2027, 0, 6) });
  });

  test.each([
    ['99.12.31', '1999. 12. 31.'],
    ['26/12/11', '2026. 12. 11.'],
    ['26.12.28', '2026. 12. 28.'],
    ['12년 11월 26일', '2012. 11. 26.'],
    ['45.1.1', '2045. 1. 1.'],
    ['2028-02-29', '2028. 2. 29.'],
    ['2027년 1월 4일 월', '2027. 1. 4.'],
    ['2027. 1. 3. 일', '2027. 1. 3.'],
  ])('%j is %s', (typed, text) => {
    expect(date(typed).text).toBe(text);
  });

  test.each([
    ['2027-02-30', '달력에 없는'],
    ['2027-02-29', '달력에 없는'],
    ['2027-13-01', '달력에 없는'],
    ['0027-01-06', '달력에 없는'],
    ['1/6/2027', '순서'],
    ['10/12/2027', '순서'],
    ['10월 12일 27년', '순서'],
    ['27.1', '모두'],
    ['2027116', '모두'],
    ['46393', '모두'],
    ['2027', '모두'],
    ['115', '모두'],
    ['2027.01.06(목)', '이 날은 수요일'],
    ['2027-01-06 14:30', '날짜 하나만'],
    ['2027.1.6~8', '날짜 하나만'],
    ['2027.1.6-8', '날짜 하나만'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(date(typed)).toEqual(refusal(typed, cause));
  });

  test.each([
    ['1/20', '2027. 1. 20.'],
    ['0120', '2027. 1. 20.'],
    ['1.5', '2027. 1. 5.'],
    ['01-05', '2027. 1. 5.'],
    ['1월 5일', '2027. 1. 5.'],
    ['1월 6일 (수)', '2027. 1. 6.'],
    ['6. 30.', '2027. 6. 30.'],
  ])('%j, typed on 6 January 2027, is %s', (typed, text) => {
    expect(date(typed).text).toBe(text);
  });

  test.each([
    ['12/28', '어느 해인지'],
    ['2/29', '달력에 없는'],
    ['1/6(목)', '이 날은 수요일'],
  ])('%j, typed on 6 January 2027, is refused: %s', (typed, cause) => {
    expect(date(typed)).toEqual(refusal(typed, cause));
  });

  test.each([
    ['12/28', ['2026. 12. 28.', '2027. 12. 28.']],
    ['1228', ['2026. 12. 28.', '2027. 12. 28.']],
    ['12/28(월)', ['2026. 12. 28.']],
    ['12/11/26', ['2026. 12. 11.', '2026. 11. 12.', '2012. 11. 26.']],
    ['12.11.26', ['2026. 12. 11.', '2026. 11. 12.', '2012. 11. 26.']],
    ['12/28/26', ['2026. 12. 28.']],
    ['1/6/2027', ['2027. 1. 6.', '2027. 6. 1.']],
  ])('%j has no value until one of %j is chosen', (typed, answers) => {
    expect(date(typed).unreadable).toBe(true);
    expect(answersTo(date(typed))).toEqual(answers);
  });

  test('reads the same however it is dressed', () =>
    holds(
      fc.property(
        fc.nat(100 * 365),
        fc.constantFrom(
          'Y-M-D',
          'Y.m.d',
          'Y. m. d.',
          'Y/m/D',
          'YMD',
          'Y년 m월 d일',
          'Y.M.D(W)',
          'Y-M-D W요일',
        ),
        fc.constantFrom(String, toFullWidth, (text: string) => `\t${text.normalize('NFD')}\n`),
        (offset, pattern, wrap) => {
          const day = new Date(1950, 0, 1 + offset);
          const Y = `${day.getFullYear()}`;
          const m = `${day.getMonth() + 1}`;
          const d = `${day.getDate()}`;
          const M = m.padStart(2, '0');
          const D = d.padStart(2, '0');
          const W = '일월화수목금토'.charAt(day.getDay());
          const parts: Record<string, string> = { Y, m, d, M, D, W };
          const typed = wrap(pattern.replace(/[a-z]/gi, (letter) => parts[letter]!));
          expect(date(typed)).toEqual({ text: `${Y}. ${m}. ${d}.`, day });
        },
      ),
      1000,
    ));
});

describe('a birth date', () => {
  test.each([
    ['951015', '1995. 10. 15.'],
    ['95.10.15', '1995. 10. 15.'],
    ['1995년 10월 15일생', '1995. 10. 15.'],
    ['05.10.15', '2005. 10. 15.'],
    ['95/10/15', '1995. 10. 15.'],
    ['000229', '2000. 2. 29.'],
    ['270106', '2027. 1. 6.'],
    ['270107', '1927. 1. 7.'],
    ['450815', '1945. 8. 15.'],
  ])('%j is %s, never in the future', (typed, text) => {
    expect(birthDate(typed).text).toBe(text);
  });

  test.each([
    ['05/10/01', '순서'],
    ['20270107', '오늘보다 뒤'],
    ['951015-0000000', '주민등록번호'],
    ['9510150000000', '주민등록번호'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(birthDate(typed)).toEqual(refusal(typed, cause));
  });
});

describe('a year and month', () => {
  test.each(['201903', '2019.3', '2019. 3.', '19.03', '2019년 3월', '2019-03-02', '20190302'])(
    '%j is March 2019',
    (typed) => {
      expect(yearMonth(typed)).toEqual({ text: '2019. 3.', day: new Date(2019, 2, 1) });
    },
  );

  test.each(['현재', '재직 중', '재학중'])('%s leaves a period open', (text) => {
    expect(yearMonth(` ${text.normalize('NFD')}`)).toEqual({ text });
  });

  test.each([
    ['2019', '순서'],
    ['3/2019', '순서'],
    ['11월 19년', '순서'],
    ['12월 11일', '순서'],
    ['2019-2023', '순서'],
    ['2019.13', '달력에 없는'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(yearMonth(typed)).toEqual(refusal(typed, cause));
  });
});
