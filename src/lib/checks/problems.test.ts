import { filled, item, madeUpTemplate, TWO_ITEMS, type Typing } from '@test/logic/forms';

import type { FilledForm } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';

import { exportWarnings, problemAt } from './problems';

const COMPLETE = {
  partnerName: '다라물산',
  issuerName: '가나상사',
  issuerRepresentative: '홍길동',
  items: TWO_ITEMS,
};
const quotation = (typing: Typing) => filled('quotation', { ...COMPLETE, ...typing });
const warnedKeys = (form: FilledForm) => exportWarnings(form).map(({ key }) => key);
const problemIn = (form: FilledForm, key: string) => problemAt(form, locate(form.template, key)!);

test('an empty quotation lists what is required, in the order of the editor', () => {
  expect(exportWarnings(filled('quotation'))).toEqual([
    { key: 'partnerName', name: '수신', message: '필수 항목입니다.' },
    { key: 'items.0.name', name: '품목', message: '하나 이상 필요합니다.' },
    { key: 'issuerName', name: '상호', message: '필수 항목입니다.' },
    { key: 'issuerRepresentative', name: '성명', message: '필수 항목입니다.' },
  ]);
});

test.each<[string, Typing, string[]]>([
  ['a complete form', {}, []],
  ['an untouched row', { items: [{ quantity: '1' }, ...TWO_ITEMS] }, []],
  ['a wrong check digit, which only warns', { issuerBizNo: '123-45-67890' }, []],
  ['only spaces', { partnerName: ' \u200b' }, ['partnerName']],
  ['no rows at all', { items: [] }, ['items.0.name']],
  ['a row with no name', { items: [{ quantity: '1' }, item('1', '100', '')] }, ['items.1.name']],
  ['unreadable values', { date: '2027-02-30', 'items.1.unitPrice': '1,5' }, ['date', 'items.1.unitPrice']],
  ['too large a discount', { discount: '47,501' }, ['discount']],
])('export with %s', (_, typing, keys) => {
  expect(warnedKeys(quotation(typing))).toEqual(keys);
});

test('a cell is named with its row', () => {
  expect(exportWarnings(quotation({ 'items.1.unitPrice': '' }))[0].name).toBe('단가 2');
});

test('the grand total may be 999,999,999,999 and no more', () => {
  const withExtra = (won: string) =>
    filled('quotation', { ...COMPLETE, items: [item('100', '9,999,999,999'), item('1', won)] }, 'none');
  expect(exportWarnings(withExtra('99'))).toEqual([]);
  expect(exportWarnings(withExtra('100'))).toEqual([
    { key: 'totals.total', name: '합계금액', message: '합계금액은 999,999,999,999원을 넘을 수 없습니다.' },
  ]);
});

test.each([
  ['2026-10-14', undefined],
  ['2026-10-15', '입사일이 발급일보다 늦습니다.'],
])('입사일 %s against 발급일 2026-10-14', (joined, message) => {
  expect(problemIn(filled('employment-certificate', { joined, date: '20261014' }), 'joined')?.message).toBe(
    message,
  );
});

test('a check in a row compares with the same row', () => {
  const career = [
    { from: '2024.1', to: '2024.1' },
    { from: '2019.3', to: '2019.2' },
  ];
  const form = filled('resume', { career });
  expect([0, 1].map((row) => problemIn(form, `career.${row}.to`)?.severity)).toEqual([undefined, 'error']);
});

test('a check does not compare with a column that is partly unreadable', () => {
  const template = madeUpTemplate([
    { fields: [{ key: 'paid', type: 'won', check: { atMost: 'lines.cost', message: '너무 큽니다.' } }] },
    { repeat: { key: 'lines' }, fields: [{ key: 'cost', type: 'won' }] },
  ]);
  const withSecond = (cost: string) =>
    warnedKeys(filled(template, { paid: '300', lines: [{ cost: '100' }, { cost }] }));
  expect(withSecond('199')).toEqual(['paid']);
  expect(withSecond('2.000')).toEqual(['lines.1.cost']);
});

test('a missing answer is warned of even when the first row is blank', () => {
  const form = filled('self-introduction', { name: '성춘향', questions: [{}, { title: '지원동기' }] });
  expect(warnedKeys(form)).toEqual(['questions.1.answer']);
});

test('a field that the editor hides has no value and no problem', () => {
  const template = madeUpTemplate([
    { fields: [{ key: 'switch' }, { key: 'day', type: 'date', showWhen: 'switch' }] },
  ]);
  expect(filled(template, { day: '20270106' }).read('day')).toEqual({ text: '' });
  expect(warnedKeys(filled(template, { day: '?' }))).toEqual([]);
  expect(warnedKeys(filled(template, { day: '?', switch: '예' }))).toEqual(['day']);
});

test.each([
  ['공백 포함', '8', undefined],
  ['공백 포함', '6', '글자 수 제한(공백 포함)을 2자 넘었습니다.'],
  ['공백 제외', '6', undefined],
  ['공백 제외', '5', '글자 수 제한(공백 제외)을 1자 넘었습니다.'],
])('an answer against a limit (%s) of %s is a caution', (basis, limit, message) => {
  const form = filled('self-introduction', {
    name: '성춘향',
    basis,
    questions: [{ answer: '안녕 하세요\n네', limit }],
  });
  expect(problemIn(form, 'questions.0.answer')?.message).toBe(message);
  expect(exportWarnings(form)).toMatchObject(message ? [{ message, caution: true }] : []);
});
