import { filled, item, madeUpTemplate, TWO_ITEMS, type Typing, withTyping } from '@test/logic/forms';

import { type FilledForm, refillForm } from './fillForm';

const edited = (form: FilledForm, typing: Typing) =>
  refillForm(form, { ...form.draft, values: withTyping(form.draft.values, typing) });

test('an edit gives new figures, and parses no text again, also where its row has moved', () => {
  const before = filled('quotation', { items: TWO_ITEMS });
  expect(before.pricing().totals?.total).toBe(52_250n);

  const after = edited(before, { items: [item('2', '2,500', '볼펜'), item('3', '15,000')] });
  expect(after.pricing().totals?.total).toBe(55_000n);
  expect(after.read('items.1.unitPrice')).toBe(before.read('items.0.unitPrice'));
});

test('an unchanged text still follows the fields that it depends on', () => {
  const before = filled('quotation', { items: [item('3포', '1,000')] });
  expect(before.read('items.0.quantity').unreadable).toBe(true);
  expect(edited(before, { 'items.0.unit': '포' }).read('items.0.quantity').text).toBe('3');
});

test('an edit on another day judges the dates anew', () => {
  const template = madeUpTemplate([{ fields: [{ key: 'born', type: 'birthDate' }] }]);
  const before = filled(template, { born: '2027. 1. 7.' });
  expect(before.read('born').unreadable).toBe(true);

  const after = refillForm(before, { ...before.draft, updatedAt: new Date(2027, 0, 7, 9).toISOString() });
  expect(after.read('born').day).toEqual(new Date(2027, 0, 7));
});
