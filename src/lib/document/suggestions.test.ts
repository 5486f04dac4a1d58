import { filled, item } from '@test/logic/forms';

import { templateFor } from '@/lib/workspace/draftKeeper';

import { locate } from './places';
import { suggestionKindAt, suggestionsFrom, valuesFromSuggestion } from './suggestions';

const quotation = templateFor('quotation');
const at = (key: string) => locate(quotation, key)!;

test('only a customer’s and an item’s name get suggestions', () => {
  const keys = ['partnerName', 'items.3.name', 'items.3.spec', 'issuerName'];
  expect(keys.map(at).map(suggestionKindAt)).toEqual(['partner', 'item', undefined, undefined]);
});

test('a document passes on clean values with their VAT mode, and nothing unreadable or unnamed', () => {
  const items = [
    { ...item('3', '1만5천'), spec: 'A4', unit: '박스' },
    item('1', '1,5', '볼펜'),
    item('1', '100', ''),
  ];
  const typing = { partnerName: '다라물산 ', partnerBizNo: '1234567891', partnerPhone: '모름', items };
  expect(suggestionsFrom(filled('quotation', typing, 'included'))).toEqual([
    {
      kind: 'partner',
      name: '다라물산',
      details: { 'partner.bizNo': '123-45-67891', 'partner.honorific': '귀하' },
    },
    {
      kind: 'item',
      name: '복사용지',
      details: { spec: 'A4', unit: '박스', unitPrice: '15,000', vatMode: 'included' },
    },
    { kind: 'item', name: '볼펜', details: { spec: '', unit: '', unitPrice: '', vatMode: 'included' } },
  ]);
  expect(suggestionsFrom(filled('quotation'))).toEqual([]);
});

test('a customer replaces all the details of the one before', () => {
  const details = { 'partner.phone': '02-000-0000' };
  const values = valuesFromSuggestion(quotation, at('partnerName'), {
    kind: 'partner',
    name: '마바공방',
    details,
  });
  expect(values).toMatchObject({
    partnerName: '마바공방',
    partnerPhone: '02-000-0000',
    partnerBizNo: '',
    partnerAddress: '',
    honorific: '귀하',
  });
  expect(values).not.toHaveProperty('subject');
});

test('an item fills its own row with what it knows, and leaves the quantity', () => {
  const details = { spec: '', unit: '개', unitPrice: '2,500', vatMode: 'separate' } as const;
  expect(
    valuesFromSuggestion(quotation, at('items.2.name'), { kind: 'item', name: '볼펜', details }),
  ).toEqual({
    'items.2.name': '볼펜',
    'items.2.unit': '개',
    'items.2.unitPrice': '2,500',
  });
});
