import { templateSchema } from '@/types/templateSchema';

import { checkTemplate } from './checkTemplate';

const field = (key, more = {}) => ({ key, label: '칸', type: 'text', ...more });
const sumOf = (key) => ({ derive: { op: 'sum', of: [key] } });

function faultsOf(section, file = 'trade/form.json') {
  const sections = [{ title: '절', print: 'grid', fields: [field('name')], ...section }];
  const form = {
    id: 'form',
    categoryId: 'trade',
    name: '서식',
    keywords: [],
    description: '-',
    order: 1,
    sections,
  };
  return checkTemplate(templateSchema.parse(form), file).join('\n');
}

test('accepts a sound form, in its own folder only', () => {
  expect(faultsOf({ text: '성명: {name}[[ ({name:bare})]]' })).toBe('');
  expect(faultsOf({}, 'hr/form.json')).toContain('should be trade/form.json');
});

test.each([
  [{ text: '{nome}' }, '{nome} names no field'],
  [{ text: '{totals.total}' }, 'names no field'],
  [{ text: '{name:loud}' }, 'no format :loud'],
  [{ text: '[[{name}' }, 'unmatched bracket'],
  [{ text: '{name}을 맡는다' }, 'a particle follows'],
  [{ text: '업무을(를) 맡는다' }, 'undecided'],
  [{ paperRows: [['nome']] }, 'nome names no field'],
  [{ print: 'table' }, 'needs "repeat"'],
  [{ fields: [field('a'), field('a')] }, 'used twice'],
  [{ fields: [field('a', sumOf('b')), field('b', sumOf('a'))] }, 'derives from itself'],
  [{ fields: [field('a', { label: '주민등록번호' })] }, 'no form may ask'],
])('refuses %j', (section, fault) => {
  expect(faultsOf(section)).toContain(fault);
});
