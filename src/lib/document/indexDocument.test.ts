import { filled, TWO_ITEMS } from '@test/logic/forms';
import { isFoundBy } from '@test/storage/listInMemory';

import { indexDocument } from './indexDocument';

const index = indexDocument(
  filled('quotation', {
    partnerName: 'Dara 물산',
    partnerPhone: '01000001234',
    note: "5% 할인_it's",
    items: TWO_ITEMS,
    seal: 'seal.png',
    dropped: '숨은 값',
    droppedPhoto: 'old.jpeg',
  }),
);
const isFound = (text: string) => isFoundBy(text, index.searchText);

test.each([
  '견적서',
  'dara물산',
  '볼펜 DARA',
  '010-0000-1234',
  '52250',
  '52,250원',
  '15,000원',
  '%',
  '_',
  "'",
])('a search for %s finds it', (text) => {
  expect(isFound(text)).toBe(true);
});

test.each(['숨은', 'seal', 'true', '5_', '%%'])('a search for %s does not', (text) => {
  expect(isFound(text)).toBe(false);
});

test('it has the total, and every image, even one that the form no longer shows', () => {
  expect(index).toMatchObject({ total: '52250', imageNames: ['seal.png', 'old.jpeg'] });
  expect(indexDocument(filled('resume')).total).toBeNull();
});

test.each([
  ['payment-slip', { supply: '100,000', vatIncluded: false }, '110000'],
  ['payment-slip', {}, null],
  ['money-receipt', { amount: '50,000' }, '50000'],
  ['expense-resolution', { costs: [{ amount: '1,000' }, { amount: '2,500' }] }, '3500'],
  ['expense-resolution', { costs: [{ amount: '1,000' }, { amount: '2,5' }] }, null],
])('a %s with %j is listed with the amount at the head of its page', (form, typing, total) => {
  expect(indexDocument(filled(form, typing))).toMatchObject({ total, ownTotal: total });
});
