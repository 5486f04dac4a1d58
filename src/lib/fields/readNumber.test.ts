import { holds } from '@test/logic/holds';
import { answersTo, readAs, refusal, toFullWidth } from '@test/logic/readAs';
import * as fc from 'fast-check';
import { numToKorean } from 'num-to-korean';

import { amountInWords } from '@/lib/money/amountInWords';

const won = readAs({ type: 'won' });
const signedWon = readAs({ type: 'won', signed: true });
const quantity = readAs({ type: 'number', max: 999_999 });

describe('won', () => {
  test.each([
    ...['15,000', '15000원', '₩15,000', '\\15,000', '１５０００', ' 15 000 ', '15,000.00', '1만5천', '1.5만'],
    ...['15,000원 ', '₩ 15,000', '￦15,000', 'KRW 15,000', '15,000 KRW', '+15000', '015000', '15\u00a0000'],
    ...['15,000.-', '₩15,000-', '15,000원-', '금15,000원', '금 15,000 원정'],
    ...['1만 5천원', '만오천원', '1만 5,000원', '15천원', '일금 일만오천원정', '1만5천원'.normalize('NFD')],
    ...['15,000\r\n', '\t15,000\t', '"15,000"\n', "'15000", '\u202d15,000\u202c', '\ufeff15,000'],
  ])('%j is 15,000', (typed) => {
    expect(won(typed)).toEqual({ text: '15,000', hundredths: 1_500_000n });
  });

  test.each([
    ['만원', '10,000'],
    ['천만', '10,000,000'],
    ['1.2345만', '12,345'],
    ['2.5천만', '25,000,000'],
    ['1억 5천만원', '150,000,000'],
    ['1만50', '10,050'],
    ['0', '0'],
  ])('%j is %s', (typed, text) => {
    expect(won(typed).text).toBe(text);
  });

  test.each([
    ['15.000', '자릿점'],
    ['1.500.000', '자릿점'],
    ['1.500만원', '자릿점'],
    ['1,5', '쉼표'],
    ['1,5000', '쉼표'],
    ['1e3', '지수'],
    ['1.5E+04', '지수'],
    ['-500', '음수'],
    ['10%', '비율'],
    ['−₩500', '음수'],
    ['1500.5', '1원 미만'],
    ['1.2.3', '두 개 이상'],
    ['15 00', '빈칸'],
    ['3. 00', '빈칸'],
    ['3\t500', '여러 칸'],
    ['15\n000', '여러 칸'],
    ['1만5', '단위'],
    ['만오', '단위'],
    ['1억5천', '단위'],
    ['1.5만5천', '읽을 수 없는'],
    ['5천1만2만', '읽을 수 없는'],
    ['1\\500', '읽을 수 없는'],
    ['10²', '읽을 수 없는'],
    ['①500', '읽을 수 없는'],
    ['500-', '읽을 수 없는'],
    ['(500)', '읽을 수 없는'],
    ['15,00O', '읽을 수 없는'],
    ['$15', '읽을 수 없는'],
    ['원', '읽을 수 없는'],
    ['1조', '999,999,999,999 이하'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(won(typed)).toEqual(refusal(typed, cause));
  });

  test.each([
    ['500 700', ['500,700', '500', '700']],
    ['500\n700', ['500', '700']],
    ['500\r\n700\r\n', ['500', '700']],
    ['1,500 2,700', ['1,500', '2,700']],
    ['15.000', ['15,000', '15']],
    ['1.500만원', ['15,000,000', '15,000']],
    ['1,5', ['15']],
    ['15,0000', ['150,000']],
  ])('%j has no value until one of %j is chosen', (typed, answers) => {
    expect(won(typed).unreadable).toBe(true);
    expect(answersTo(won(typed))).toEqual(answers);
  });

  test('an answer keeps the minus', () => {
    expect(answersTo(signedWon('-1,5'))).toEqual(['-15']);
  });

  test.each(['-500', '−500', 'ㅡ500', '△500', '-₩500', '₩-500', '- 500원'])('signed %j is -500', (typed) => {
    expect(signedWon(typed)).toEqual({ text: '-500', hundredths: -50_000n });
  });

  test('a signed field has its limit on both sides', () => {
    expect(signedWon('-1조')).toEqual(refusal('-1조', '-999,999,999,999 이상'));
  });

  const anyWon = fc.oneof(fc.nat(999_999_999_999), fc.nat(99_999));

  test('an amount reads the same however it is dressed', () =>
    holds(
      fc.property(
        anyWon,
        fc.constantFrom(',', ''),
        fc.constantFrom('', '₩', '\\ ', 'KRW ', '금 '),
        fc.constantFrom('', '원', ' 원', '.00', '.-', '원정'),
        fc.constantFrom(String, toFullWidth, (text: string) => ` "${text}"\r\n`),
        (amount, separator, before, after, wrap) => {
          const text = amount.toLocaleString('en-US');
          const typed = wrap(before + text.replaceAll(',', separator) + after);
          expect(won(typed)).toEqual({ text, hundredths: BigInt(amount) * 100n });
        },
      ),
      1000,
    ));

  test('the words on a paper read back as its amount', () =>
    holds(
      fc.property(fc.oneof(anyWon, fc.constantFrom(100_000_010, 10_005)), (amount) => {
        expect(won(amountInWords(BigInt(amount)) ?? '').hundredths).toBe(BigInt(amount) * 100n);
      }),
    ));

  test('spoken and mixed numerals are read right, or refused where a unit may have been dropped', () =>
    holds(
      fc.property(anyWon.filter(Boolean), fc.constantFrom('lingual', 'spacing', 'mixed'), (amount, style) => {
        const typed = numToKorean(amount, style);
        const { hundredths, problem } = won(typed);
        if (problem) expect(problem.message).toContain('끝자리의 단위');
        else expect(hundredths).toBe(BigInt(amount) * 100n);
      }),
      1000,
    ));

  test('digits never join across a foreign sign', () =>
    holds(
      fc.property(fc.nat(999), fc.constantFrom(...'\\₩원-+/~x*: \t\n²"\''), fc.nat(999), (a, sign, b) => {
        expect(won(`${a}${sign}${b}`).unreadable).toBe(true);
      }),
    ));
});

describe('numbers', () => {
  test.each([
    ['1,000', '1,000', 100_000n],
    ['.5', '0.5', 50n],
    ['2.50', '2.5', 250n],
    ['３', '3', 300n],
    ['2.', '2', 200n],
    ['999999', '999,999', 99_999_900n],
  ])('%j is %s', (typed, text, hundredths) => {
    expect(quantity(typed)).toEqual({ text, hundredths });
  });

  test.each([
    ['1.234', '둘째 자리'],
    ['1.000', '둘째 자리'],
    ['2,5', '쉼표'],
    ['1/2', '숫자만'],
    ['1½', '숫자만'],
    ['3박스', '숫자만'],
    ['999,999.01', '999,999 이하'],
  ])('%j is refused: %s', (typed, cause) => {
    expect(quantity(typed)).toEqual(refusal(typed, cause));
  });

  test.each([
    ['일', '30일'],
    ['%', '30 ％'],
    ['km', '30KM'],
    ['㎡', '30㎡'],
  ])('the unit %s may be typed too', (unit, typed) => {
    expect(readAs({ type: 'number', unit })(typed).text).toBe('30');
  });

  test('a limit may have decimals', () => {
    const grade = readAs({ type: 'number', max: 4.5 });
    expect(grade('4.5').hundredths).toBe(450n);
    expect(grade('4.51')).toEqual(refusal('4.51', '4.5 이하'));
  });

  test('every quantity is held exactly', () =>
    holds(
      fc.property(fc.nat(99_999_900), (hundredths) => {
        expect(quantity((hundredths / 100).toFixed(2)).hundredths).toBe(BigInt(hundredths));
      }),
    ));
});
