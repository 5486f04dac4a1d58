import { readFileSync } from 'node:fs';

import { TODAY } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';
import type { FieldDef } from '@/types/template';

import { readField } from './fieldTypes';
import { exampleOf, keyboardOf } from './keyboards';
import { plainField } from './plainField';

/** The keys that each pad has on an iPhone and on Android alike. */
const KEYS: Partial<Record<string, string>> = { numeric: '', tel: '', decimal: '.', signed: '.-' };
const NAMES_OF_KEYS = {
  '-': /음수로|하이픈|빼기 기호를/,
  ',': /쉼표[는를로]/,
  '.': /점[을으]/,
  ':': /쌍점|콜론/,
};

const keysOf = (field: FieldDef) => KEYS[keyboardOf(field) ?? ''];

/** The keys that a sentence names, or uses in an example, and that the pad lacks. */
function keysLacking(sentence: string, keys = ''): string[] {
  const named = Object.entries(NAMES_OF_KEYS).flatMap(([key, name]) => (name.test(sentence) ? key : []));
  const examples = [...sentence.matchAll(/예: (.*)|(\d[^\s가-힣]*)(?:처럼|로 적)|[‘“](.*?)[’”]/g)];
  const shown = examples.flatMap((example) => example.slice(1).join('').match(/\D/g) ?? []);
  return [...named, ...shown].filter((key) => !keys.includes(key));
}

const padFields = formSummaries.flatMap(({ id }) =>
  templateFor(id)
    .sections.flatMap(({ fields }) => fields)
    .filter((field) => !field.derive && keysOf(field) !== undefined)
    .map((field) => ({ name: `${id} ${field.key}`, field })),
);

test('no hint asks for a key that its field’s pad lacks', () => {
  const faulty = padFields.filter(({ field }) => keysLacking(field.hint ?? '', keysOf(field)).length > 0);
  expect(faulty.map(({ name }) => name)).toEqual([]);
});

test('every example comes out of its digits alone', () => {
  const faulty = padFields.filter(({ field }) => {
    const example = exampleOf(field) ?? '';
    const typed = [...example].filter((key) => /\d/.test(key) || keysOf(field)?.includes(key)).join('');
    const parsed = readField(field, typed, TODAY);
    return parsed.unreadable || ![typed, parsed.text].includes(example);
  });
  expect(faulty.map(({ name }) => name)).toEqual([]);
});

test.each(['won', 'number', 'date', 'birthDate', 'yearMonth', 'time', 'phone', 'bizNo'] as const)(
  'no message about a %s asks for a key that its pad lacks',
  (type) => {
    const field = plainField({ key: 'value', label: '값', type });
    const pieces = fc.constantFrom(...'0125,.-/:~ \n만시e%', '000', '2027', '12');
    return holds(
      fc.property(fc.string({ unit: pieces, maxLength: 6 }), (typed) => {
        expect(keysLacking(readField(field, typed, TODAY).problem?.message ?? '', keysOf(field))).toEqual([]);
      }),
      1500,
    );
  },
);

test.each([
  ['금액', 'won'],
  ['수량', 'number'],
  ['날짜', 'date'],
  ['시각', 'time'],
] as const)('the guide shows how to type a %s on its pad', (label, type) => {
  const field = plainField({ key: 'value', label, type });
  const row = new RegExp(`^\\| ${label} +\\|(.*)`, 'm').exec(readFileSync('docs/guide.ko.md', 'utf8'))?.[1];
  const examples = [...(row ?? '').matchAll(/`(.*?)`/g)].map(([, example = '']) => example);
  expect(examples.length).toBeGreaterThan(0);
  expect(examples.flatMap((example) => keysLacking(`예: ${example}`, keysOf(field)))).toEqual([]);
});
