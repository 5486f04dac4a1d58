import { filled, item, TWO_ITEMS } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { printedText } from '../../../scripts/samples/printedText';
const quotation = (items: Record<string, string>[], discount = '') =>
  filled('quotation', { items, discount });

test('1.15 × 1,350 is 1,553', () => {
  expect(quotation([item('1.15', '1,350')]).read('items.0.amount').text).toBe('1,553');
});

test('each line is rounded before the lines are added', () => {
  expect(quotation([item('0.5', '1'), item('0.5', '1')]).pricing().totals?.supply).toBe(2n);
});

test('the editor and the page show the same total, in digits and in words', () => {
  const form = quotation([item('1', '96,297')]);
  expect(form.pricing().totals).toEqual({ supply: 96_297n, vat: 9629n, total: 105_926n });
  expect(form.lookUp('totals.total')[0].text).toBe('105,926');
  const printed = printedText(form);
  expect(printed).toContain('105,926');
  expect(printed).toContain('일십만오천구백이십육원정');
});

test('the printed VAT of three rows of 1,005 adds up to 301', () => {
  const printed = printedText(quotation(Array(3).fill(item('1', '1,005'))));
  expect(printed.match(/^(10[01]|301)$/gm)?.slice(0, 4)).toEqual(['100', '101', '100', '301']);
});

test.each([
  ['separate', 45_000n, 4500n, 49_500n],
  ['included', 40_909n, 4091n, 45_000n],
  ['none', 45_000n, 0n, 45_000n],
] as const)('a discount comes off before the VAT rule: %s', (mode, supply, vat, total) => {
  expect(filled('quotation', { items: TWO_ITEMS, discount: '2,500' }, mode).pricing()).toMatchObject({
    state: 'priced',
    totals: { supply, vat, total },
    adjustments: [{ kind: 'discount', amount: -2500n }],
  });
});

test('a discount may take the whole sum, and no more', () => {
  expect(quotation(TWO_ITEMS, '47,500').pricing().totals?.total).toBe(0n);
  expect(quotation(TWO_ITEMS, '47,501').pricing().state).toBe('discountTooLarge');
});

test('a free item has a total of 0, and no item has none', () => {
  expect(quotation([item('1', '0')]).pricing().totals?.total).toBe(0n);
  expect(filled('quotation').pricing().state).toBe('empty');
});

test('a row that has no price yet leaves the total in sight', () => {
  expect(quotation([...TWO_ITEMS, item('1', '')]).pricing().totals?.total).toBe(52_250n);
});

test.each([
  ['an unreadable price', [item('1', '15.000')], ''],
  ['an unreadable quantity', [item('1,5', '100')], ''],
  ['a price with no quantity', [item('', '100')], ''],
  ['a price over its limit', [item('1', '10,000,000,000')], ''],
  ['an unreadable discount', [], '10%'],
])('%s leaves no total, rather than counting as 0', (_, more, discount) => {
  const form = quotation([...TWO_ITEMS, ...more], discount);
  expect(form.pricing().state).toBe('unreadable');
  expect(form.lookUp('totals.total')).toEqual([{ text: '', unreadable: true }]);
});

test('the sum is that of the lines as worked out on decimal digits', () =>
  holds(
    fc.property(fc.array(fc.tuple(fc.nat(99_999_900), fc.nat(9_999_999_999)), { minLength: 1 }), (lines) => {
      const items = lines.map(([hundredths, price]) => item((hundredths / 100).toFixed(2), String(price)));
      const amounts = lines.map(([hundredths, price]) => {
        const digits = String(BigInt(hundredths) * BigInt(price)).padStart(2, '0');
        return BigInt(digits.slice(0, -2)) + (digits.slice(-2) >= '50' ? 1n : 0n);
      });
      expect(quotation(items).pricing().totals?.supply).toBe(amounts.reduce((a, b) => a + b));
    }),
  ));
