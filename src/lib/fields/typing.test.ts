import { TODAY } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import type { FieldType } from '@/types/template';

import { readField } from './fieldTypes';
import { plainField } from './plainField';
import { continueTyping, textToStore, startTyping } from './typing';

const fieldOf = (type: FieldType) => plainField({ key: 'value', label: '값', type, signed: true });

/** What a field means after its box has held each of the texts in turn. */
function edited(type: FieldType, value: string, ...texts: string[]) {
  const field = fieldOf(type);
  const typing = texts.reduce(
    (before, text) => continueTyping(field, before, text, TODAY),
    startTyping(field, value, TODAY),
  );
  expect(typing.shown).toBe(texts.at(-1));
  return readField(field, typing.stored, TODAY);
}

test.each<[FieldType, string[], string]>([
  ['won', ['15,000', '15,0000'], '150,000'],
  ['won', ['1,500', '1,50', '1,5'], '15'],
  ['won', ['1,500', ',500'], '500'],
  ['won', ['150,000', '1250,000', '-1250,000'], '-1,250,000'],
  ['number', ['1,000', '1,0000', '1,0000.', '1,0000.5'], '10,000.5'],
  ['date', ['2027. 1. 1.', '2027. 1. 1.5'], '2027. 1. 15.'],
  ['date', ['2027. 1. 6.', '2027. 1.2 6.'], '2027. 12. 6.'],
  ['date', ['2027. 1. 6.', '2027. 1.6.'], '2027. 1. 6.'],
  ['date', ['2027. 1. 6.', '2027. ', '2027. 0215'], '2027. 2. 15.'],
  ['date', ['2027. 1. 6.', '2027.', '2027.215'], '2027. 2. 15.'],
  ['date', ['2027. 1. 6.', '2027. 1', '2027. 1220'], '2027. 12. 20.'],
  ['date', ['2027. 1. 6.', '20271. 6.', '202711. 6.'], '2027. 11. 6.'],
  ['birthDate', ['1995. 10. 1.', '1995. 10. 1.5'], '1995. 10. 15.'],
  ['yearMonth', ['2024. 1.', '2024. 1.2'], '2024. 12.'],
  ['yearMonth', ['2024. 1.', '2024', '20243'], '2024. 3.'],
  ['time', ['14:30', '1:30', '1:530'], '15:30'],
  ['time', ['14:30', '14:'], '14:00'],
  ['time', ['09:00', ':00', ':0', ':', ':1830'], '18:30'],
  ['phone', ['02-123-4567', '02-123-45678'], '02-1234-5678'],
  ['phone', ['010-1234-5678', '010-123-5678', '010-123-56789'], '010-1235-6789'],
  ['phone', ['02-123-4567~8', '02-123-45677~8'], '02-1234-5677~8'],
  ['bizNo', ['123-45-67891', '13-45-67891', '13-45-678911', '123-45-678911', '123-45-67891'], '123-45-67891'],
])('%s: %j is %s', (type, [value = '', ...texts], text) => {
  expect(edited(type, value, ...texts)).toMatchObject({ text });
  expect(edited(type, value, ...texts).problem).toBeUndefined();
});

test.each<[FieldType, string[]]>([
  ['won', ['', '1,5']],
  ['won', ['', '1', '1,', '1,5']],
  ['won', ['15,000', '1,5']],
  ['won', ['15,000', '15.000']],
  ['won', ['1,5', '1,50']],
  ['won', ['500', '500 700']],
  ['date', ['2027. 12. 28.', '2027. 12. ']],
  ['date', ['2027. 12. 28.', '202. 12. 28.']],
  ['date', ['2027. 1. 1.', '2027. 13. 1.']],
  ['date', ['2027. 1. 15.', '2027. 115.']],
  ['time', ['14:30', '14:3']],
  ['phone', ['010-1234-5678', '010-1234-567']],
])('%s: %j still gets its message', (type, [value = '', ...texts]) => {
  expect(edited(type, value, ...texts).problem).toBeDefined();
});

test('after any digits and deletions, an amount is the digits that its box shows', () =>
  holds(
    fc.property(
      fc.nat(99_999_999),
      fc.array(fc.tuple(fc.nat(12), fc.constantFrom('', '', ...'0159')), { minLength: 1, maxLength: 4 }),
      (amount, keys) => {
        const texts = [amount.toLocaleString('en-US')];
        for (const [caret, key] of keys) {
          const text = texts.at(-1) ?? '';
          texts.push(text.slice(0, caret) + key + text.slice(key ? caret : caret + 1));
        }
        const digits = texts.at(-1)?.replaceAll(',', '') ?? '';
        fc.pre(texts.every((text) => /\d/.test(text)));
        expect(edited('won', texts[0] ?? '', ...texts.slice(1)).hundredths).toBe(BigInt(digits) * 100n);
      },
    ),
    1000,
  ));

test('what is stored for a date means the same, or stays in doubt, on every later day', () =>
  holds(
    fc.property(
      fc.constantFrom<FieldType>('date', 'birthDate', 'yearMonth'),
      fc.array(
        fc.integer({ min: 1, max: 12 }).chain((small) => fc.oneof(fc.constant(small), fc.nat(50))),
        {
          minLength: 2,
          maxLength: 3,
        },
      ),
      fc.constantFrom('/', '.'),
      fc.nat(365),
      fc.nat(20 * 365),
      (type, numbers, separator, typedOn, daysLater) => {
        const field = fieldOf(type);
        const today = new Date(2026, 0, 1 + typedOn);
        const stored = textToStore(field, numbers.join(separator), today);
        const later = new Date(2026, 0, 1 + typedOn + daysLater);
        expect(readField(field, stored, later).day).toEqual(readField(field, stored, today).day);
      },
    ),
    2000,
  ));
