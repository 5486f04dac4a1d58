import { holds } from '@test/logic/holds';
import { readAs } from '@test/logic/readAs';
import * as fc from 'fast-check';
import { stdnum } from 'stdnum';

const bizNo = readAs({ type: 'bizNo' });

test.each(['1234567891', '123 45 67891', '123–45–67891', '１２３－４５－６７８９１', '123.45.67891\n'])(
  '%j is 123-45-67891',
  (typed) => {
    expect(bizNo(typed)).toEqual({ text: '123-45-67891' });
  },
);

test('a check digit can be 0', () => {
  expect(bizNo('1234567800')).toEqual({ text: '123-45-67800' });
});

test.each([
  ['123-45-67890', '검증 번호'],
  ['000-00-00000', '쓰이지 않는'],
  ['123-45-6789', '10자리'],
  ['110111-0000000', '10자리'],
])('%s only gets a warning: %s', (text, cause) => {
  expect(bizNo(text)).toEqual({
    text,
    problem: { severity: 'warning', message: expect.stringContaining(cause) },
  });
});

test('agrees with stdnum on each of the ten last digits', () =>
  holds(
    fc.property(fc.oneof(fc.stringMatching(/^\d{9}$/), fc.stringMatching(/^[001]{9}$/)), (first) => {
      for (const last of '0123456789') {
        const digits = first + last;
        expect([digits, !bizNo(digits).problem]).toEqual([digits, stdnum.KR?.brn?.validate(digits).isValid]);
      }
    }),
  ));
