import { filled, item } from '@test/logic/forms';

import type { Values } from '@/types/document';

import { repeatingSection } from './places';
import { summarizeRow } from './rowSummary';

function wordsOf(formId: string, table: string, cells: Values) {
  const form = filled(formId, { [table]: [cells] });
  const { title, detail, figure } = summarizeRow(form, repeatingSection(form.template, table)!, 0);
  return [title, detail, figure];
}

test('an item reads as its name, its sum and its amount', () => {
  expect(wordsOf('quotation', 'items', { ...item('3', '15000'), spec: 'A4', unit: '박스' })).toEqual([
    '복사용지 · A4',
    '3박스 × 15,000',
    '45,000원',
  ]);
});

test('a price that cannot be read shows as typed, with no amount', () => {
  expect(wordsOf('quotation', 'items', item('1', '15.000'))).toEqual(['복사용지', '1 × 15.000', '']);
});

test("a ledger's figure is what moved, named, and not the balance", () => {
  expect(wordsOf('cash-book', 'entries', { day: '20270104', summary: '매출', income: '5000' })).toEqual([
    '매출',
    '2027. 1. 4. · 잔액 5,000원',
    '수입 5,000원',
  ]);
});

test('two dates side by side read as a period', () => {
  const school = { school: '가나대학교', from: '201403', to: '201802', major: '경영학' };
  expect(wordsOf('resume', 'education', school)).toEqual(['가나대학교', '2014. 3. ~ 2018. 2. · 경영학', '']);
});

test('a long answer shows its start and its length', () => {
  const [, detail, figure] = wordsOf('self-introduction', 'questions', {
    answer: `첫 줄\n${'가'.repeat(1200)}`,
  });
  expect(detail).toMatch(/^첫 줄 가{20,40}…$/);
  expect(figure).toBe('1,204자');
});
