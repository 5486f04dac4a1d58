import { madeUpTemplate } from '@test/logic/forms';

import { checkTemplate } from './checkTemplate';

const sumOf = (key: string) => ({ derive: { op: 'sum', of: [key] } });

function faultsOf(section: Record<string, unknown>, file = 'trade/made-up.json') {
  const template = madeUpTemplate([{ print: 'grid', fields: [{ key: 'name' }], ...section }]);
  return checkTemplate(template, file).join('\n');
}

test('accepts a sound form, in its own folder only', () => {
  expect(faultsOf({ text: '성명: {name}[[ ({name:bare})]]' })).toBe('');
  expect(faultsOf({}, 'hr/made-up.json')).toContain('should be trade/made-up.json');
});

test.each([
  [{ text: '{nome}' }, '{nome} names no field'],
  [{ text: '{totals.total}' }, 'names no field'],
  [{ text: '{name:loud}' }, 'no format :loud'],
  [{ text: '[[{name}' }, 'unmatched bracket'],
  [{ text: '{name}을 맡는다' }, 'a particle follows'],
  [{ text: '{name}(이하 “갑”)은 맡는다' }, 'a particle follows'],
  [{ text: '업무을(를) 맡는다' }, 'undecided'],
  [{ paperRows: [['nome']] }, 'nome names no field'],
  [{ fields: [{ key: 'seal', type: 'image', picture: 'seal' }] }, 'the meaning showSeal'],
  [{ printWhen: ['nome'] }, 'the condition nome'],
  [{ pen: [{ label: '확인', printUnless: ['nome'] }] }, 'the condition nome'],
  [{ text: [{ printWhen: ['nome'], text: '가' }] }, 'the condition nome'],
  [
    { print: 'clauses', clauses: [{ paragraphs: ['가', [{ printWhen: ['name'], text: '{nome}' }]] }] },
    '{nome} names no field',
  ],
  [{ fields: [{ key: 'a' }, { key: 'a' }] }, 'used twice'],
  [
    {
      fields: [
        { key: 'a', ...sumOf('b') },
        { key: 'b', ...sumOf('a') },
      ],
    },
    'derives from itself',
  ],
  [{ fields: [{ key: 'a', label: '주민등록번호' }] }, 'no form may ask'],
])('refuses %j', (section, fault) => {
  expect(faultsOf(section)).toContain(fault);
});

test.each([
  [{ print: 'table' }, 'repeat'],
  [{ print: 'signature' }, 'signers'],
  [{ print: 'strip', repeat: { key: 'rows' } }, 'repeat'],
  [{ print: 'grid', endMark: true }, 'endMark'],
  [{ print: 'none', heading: '가' }, 'heading'],
])('a section has the keys of its kind and no others: %j', (section, key) => {
  expect(() => faultsOf(section)).toThrow(key);
});
