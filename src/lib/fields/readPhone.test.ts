import { holds } from '@test/logic/holds';
import { readAs, refusal } from '@test/logic/readAs';
import * as fc from 'fast-check';

const phone = readAs({ type: 'phone' });

test.each([
  ['01012345678', '010-1234-5678'],
  ['010.1234.5678', '010-1234-5678'],
  ['010-12345678', '010-1234-5678'],
  ['+82 10-1234-5678', '010-1234-5678'],
  ['+82 (0)10 1234 5678', '010-1234-5678'],
  ['+82 (10) 1234-5678', '010-1234-5678'],
  ['\u202d+821012345678\u202c', '010-1234-5678'],
  ['010ㅡ1234ㅡ5678', '010-1234-5678'],
  ['0212345678', '02-1234-5678'],
  ['02)123-4567', '02-123-4567'],
  ['Tel. (031) 123-4567', '031-123-4567'],
  ['05051234567', '0505-123-4567'],
  ['050712345678', '0507-1234-5678'],
  ['02-123-4567~8', '02-123-4567~8'],
  ['021234567 ∼ 69', '02-123-4567~69'],
  ['15881234', '1588-1234'],
  ['+82 1588-1234', '1588-1234'],
])('%j is %s', (typed, text) => {
  expect(phone(typed)).toEqual({ text });
});

test.each([
  ['010-1234-567', '010-1234-567'],
  ['0101234567', '0101234567'],
  ['02-1234-567', '02-1234-567'],
  ['02-123-4567(8)', '02-123-4567-8'],
  ['1012345678', '1012345678'],
  ['123 4567', '123-4567'],
])('%j is not regrouped into some other number, and gets a warning', (typed, text) => {
  expect(phone(typed)).toEqual({ text, problem: { severity: 'warning', message: expect.any(String) } });
});

test.each(['010-1234-567O', '02-123-4567~', '02~123~4567', '02-123-4567 내선 3', '+1 555 0100', '--'])(
  '%j is refused',
  (typed) => {
    expect(phone(typed)).toEqual(refusal(typed, '숫자로'));
  },
);

test('a number reads the same however it is dressed', () =>
  holds(
    fc.property(
      fc.constantFrom('02', '010', '031', '064', '070', '0507'),
      fc.array(fc.stringMatching(/^\d{4}$/), { minLength: 2, maxLength: 2 }),
      fc.constantFrom('', '-', '.', ' ', ' – '),
      fc.constantFrom('0', '+82', '+82 ', '+82-0'),
      (area, rest, separator, start) => {
        const typed = start + [area.slice(1), ...rest].join(separator);
        expect(phone(typed)).toEqual({ text: [area, ...rest].join('-') });
      },
    ),
  ));
