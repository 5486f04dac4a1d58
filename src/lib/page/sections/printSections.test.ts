import { madeUpTemplate } from '@test/logic/forms';
import { after } from '@test/pages/paperOf';

import { layOutPages } from '@/lib/page/layOutPages';

import { printedText } from '../../../../scripts/samples/printedText';
import { formWith } from '../../../../scripts/samples/sampleForms';

const field = (key, type = 'text', more = {}) => ({ key, label: key, type, ...more });
const templateOf = (sections) =>
  madeUpTemplate(
    sections.map((section) => ({ title: '절', fields: [], ...section })),
    { name: '서식' },
  );
const print = (sections, typed = {}) =>
  printedText(formWith(templateOf(sections), typed))
    .replace(/\u00a0/g, ' ')
    .split('\n');

test('a ledger opens with its balance, sums its columns and ends at the last balance', () => {
  const balance = { op: 'balance', opening: 'opening', of: ['in'], minus: ['out'] };
  const columns = [
    field('memo'),
    field('in', 'won', { sum: true }),
    field('out', 'won', { sum: true }),
    field('left', 'won', { derive: balance, sum: true }),
  ];
  const lines = print(
    [
      { print: 'none', fields: [field('opening', 'won')] },
      { print: 'table', repeat: { key: 'rows', rowName: '줄' }, fields: columns, pen: [{ label: '서명' }] },
    ],
    { opening: '1000', rows: [{ memo: '가', in: '500' }, {}, { memo: '나', out: '200' }] },
  );
  expect(after(lines, '서명', 12).join(' ')).toBe(
    'opening 1,000 가 500 1,500 나 200 1,300 합계 500 200 1,300',
  );
});

test('articles are numbered across sections, without the empty ones, and end with the special terms', () => {
  const clauses = [
    { title: '목적', text: '업무: {duties}' },
    { title: '보증', text: '[[{warranty}]]' },
  ];
  const lines = print(
    [
      { print: 'clauses', clauses, fields: [field('duties'), field('warranty')] },
      { print: 'text', text: '사이' },
      { print: 'clauses', heading: '특약', repeat: { key: 'terms', rowName: '줄' }, fields: [field('term')] },
    ],
    { duties: '설계', terms: [{ term: '가' }, { term: '나' }] },
  );
  expect(after(lines, '서식', 6)).toEqual([
    '제1조 (목적)',
    '업무: 설계',
    '사이',
    '제2조 (특약)',
    '1. 가',
    '2. 나',
  ]);
});

test.each([
  [undefined, 2],
  [4, 4],
])('a clause rules whole lines for an empty multiline text of %s lines', (lines, count) => {
  const clauses = [{ title: '범위', text: '① 업무범위: {scope}' }];
  const printed = print([{ print: 'clauses', clauses, fields: [field('scope', 'multiline', { lines })] }]);
  expect(after(printed, '제1조 (범위)')[0]).toMatch(/^① 업무범위: _{60,}$/);
  expect(printed.filter((line) => /_{60}/.test(line))).toHaveLength(count);
});

test('a grid leaves boxes for the pen, adds units and drops what is optional and empty', () => {
  const fields = [
    field('kind', 'choice', { options: ['연차', '반차'] }),
    field('agree', 'checkbox', { label: '동의함' }),
    field('days', 'number', { unit: '일' }),
    field('pay', 'won'),
    field('extra', 'text', { printed: 'whenFilled' }),
  ];
  expect(print([{ print: 'grid', fields }], { days: '1.5' }).slice(1, -1)).toEqual([
    'kind',
    '□ 연차    □ 반차',
    '□ 동의함',
    'days',
    '1.5일',
    'pay',
    '',
  ]);
});

test('a repeating signature has a line for each row', () => {
  const signers = [{ role: '{post}', name: '{name}' }];
  const fields = ['post', 'name'].map((key) => field(key, 'text', { printed: 'elsewhere' }));
  const lines = print([{ print: 'signature', repeat: { key: 'board', rowName: '줄' }, signers, fields }], {
    board: [{ post: '의장', name: '홍길동' }, { post: '이사' }],
  });
  expect(after(lines, '서식', 8)).toEqual(['의장', ':', '홍길동', '(인)', '이사', ':', '', '(인)']);
});

test('이하 여백 stands under the column that names the rows, although another is wider', () => {
  const fields = [field('code'), field('name'), field('method', 'multiline')];
  const repeat = { key: 'rows', rowName: '줄', requires: 'name' };
  const template = templateOf([{ print: 'table', repeat, endMark: true, fields }]);
  const [marks] = layOutPages(formWith(template, { rows: [{ name: '책자' }] })).sheets;
  const middleOf = (words) =>
    marks.filter(({ text }) => text === words).map(({ x, width }) => Math.round(x + width / 2));
  expect(middleOf('- 이하 여백 -')).toEqual(middleOf('name'));
});
