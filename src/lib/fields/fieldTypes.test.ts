import { holds } from '@test/logic/holds';
import { readAs, refusal } from '@test/logic/readAs';
import * as fc from 'fast-check';

import type { FieldType } from '@/types/template';

import { fieldTypes, limitOf } from './fieldTypes';

const types = Object.keys(fieldTypes) as FieldType[];

const PIECES = [
  ...'0112359.,-/:+() \t\n\r\0₩\\원만천억십일오영금년월시분반@e\'"<>²①ㅡ\u200b\u200d\u1100\u1161\u0301',
  ...['\ud83d', '👍', '000', '2027', '010', '02', '1588', '+82', '오후', '(수)', 'a.kr', '현재'],
];
const anyTyping = fc.oneof(
  { arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 8 }), weight: 6 },
  fc.string({ unit: fc.constantFrom(...'0123456789'), maxLength: 12 }),
  fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
);

test.each(types)('%s: any text is read, or kept with a message, and a clean form reads as itself', (type) => {
  const read = readAs({ type, signed: true });
  holds(
    fc.property(anyTyping, (typed) => {
      const parsed = read(typed);
      if (parsed.unreadable) expect(parsed).toEqual(refusal(typed, ''));
      else expect(read(parsed.text)).toEqual(parsed);
      if (parsed.problem) expect(parsed.problem.message).toMatch(/(니다|십시오)\./);
    }),
    1500,
  );
});

test.each(types)('%s: white space and invisible marks are no value', (type) => {
  expect(readAs({ type })(' \t\n\u3000\u200b\u200e\ufeff')).toEqual({ text: '' });
});

test.each([
  ['가나상사'.normalize('NFD'), '가나상사'],
  [' A4\t복사용지\r\n', 'A4 복사용지'],
  ['㈜가나 10㎡ ①', '㈜가나 10㎡ ①'],
  ['"인용" <b>&', '"인용" <b>&'],
  ['👩‍💻\0\u202e', '👩‍💻'],
])('the line %j is %j', (typed, text) => {
  expect(readAs({ type: 'text' })(typed)).toEqual({ text });
});

test('lines keep their indents and the blank lines between them', () => {
  expect(readAs({ type: 'multiline' })('\n  두께<5mm\r\n\r\nR&D 포함 \n').text).toBe(
    '  두께<5mm\n\nR&D 포함',
  );
});

describe('an e-mail address', () => {
  const email = readAs({ type: 'email' });

  test.each([
    ' hong@example.com\n',
    'mailto:hong@example.com',
    '홍길동 <hong@example.com>',
    'hong＠example.com',
  ])('%j is hong@example.com', (typed) => {
    expect(email(typed)).toEqual({ text: 'hong@example.com' });
  });

  test.each([
    'hong@example',
    'hong@example,com',
    'hong@example.com,',
    'ㅗㅐㅜㅎ@example.com',
    'a b@example.com',
  ])('%j is refused', (typed) => {
    expect(email(typed)).toEqual(refusal(typed, '이메일'));
  });
});

test('a line holds 200 characters and several lines 5,000, unless the form says otherwise', () => {
  expect(limitOf({ type: 'text', maxLength: null })).toBe(200);
  expect(limitOf({ type: 'multiline', maxLength: null })).toBe(5000);
  expect(limitOf({ type: 'multiline', maxLength: 300 })).toBe(300);
});
