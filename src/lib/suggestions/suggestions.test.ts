import { filled, item, type Typing } from '@test/logic/forms';

import { fillForm } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';
import { templateFor } from '@/lib/workspace/formOf';
import type { Suggestion, Values } from '@/types/document';
import type { VatMode } from '@/types/template';

import { createDetailLog } from './detailLog';
import { type ItemSuggestion, suggestionKindAt, suggestionsFrom, valuesFromSuggestion } from './suggestions';

const quotation = templateFor('quotation');
const at = (key: string) => locate(quotation, key)!;

test('in a quotation, only a customer’s and an item’s name get suggestions', () => {
  const keys = ['partnerName', 'items.3.name', 'items.3.spec', 'issuerName'];
  expect(keys.map((key) => suggestionKindAt(quotation, at(key)))).toEqual([
    'partner',
    'item',
    undefined,
    undefined,
  ]);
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

test('an emptied detail is passed on as such, and one that was never filled is not', () => {
  const [partner] = suggestionsFrom(
    filled('quotation', { partnerName: '다라물산', partnerContact: '', partnerPhone: null }),
  );
  expect(partner?.details).toEqual({ 'partner.honorific': '귀하', 'partner.contact': '' });
});

/** An open quotation, typed into and picked in as the editor does it. */
function editing(typing: Typing = {}) {
  let form = filled(quotation, typing);
  const log = createDetailLog(form);
  const put = (values: Values) => {
    form = fillForm(quotation, { ...form.draft, values: { ...form.draft.values, ...values } });
  };
  const editor = {
    type(typed: Record<string, string>) {
      for (const [key, text] of Object.entries(typed)) {
        put({ [key]: text });
        log.noteTyped(form, key);
      }
      return editor;
    },
    pick(suggestion: Suggestion) {
      const before = form;
      const place = at(suggestion.kind === 'item' ? 'items.0.name' : 'partnerName');
      put(valuesFromSuggestion(form, place, suggestion, (key) => log.originOf(form, key, suggestion)));
      log.noteReplaced(form, before);
      return editor;
    },
    partner: () => ['partnerName', 'partnerAddress', 'partnerPhone'].map((key) => form.read(key).text),
    row: () =>
      ['name', 'spec', 'unit', 'unitPrice', 'quantity'].map((key) => form.read(`items.0.${key}`).text),
  };
  return editor;
}

describe('picking a customer', () => {
  const phone = '02-000-0000';
  const dara: Suggestion = { kind: 'partner', name: '다라물산', details: { 'partner.phone': phone } };
  const maba: Suggestion = { kind: 'partner', name: '마바공방', details: { 'partner.address': '마바로 1' } };
  const ofMaba = { partnerName: '마바공방', partnerAddress: '마바로 1' };

  test('replaces the details of the one before, whether picked, typed or copied', () => {
    for (const editor of [editing().pick(maba), editing().type(ofMaba), editing(ofMaba)]) {
      expect(editor.type({ partnerName: '다라물산' }).pick(dara).partner()).toEqual(['다라물산', '', phone]);
    }
  });

  test('leaves an address that was typed for them', () => {
    const address = { partnerAddress: '새 주소' };
    for (const editor of [
      editing().type({ ...address, partnerName: 'ㄷ' }),
      editing().type({ partnerName: '다라', ...address }),
      editing(ofMaba).type({ ...address, partnerName: 'ㄷ' }),
      editing(address),
      editing({ partnerName: '다라물산', ...address }),
    ]) {
      expect(editor.pick(dara).partner()).toEqual(['다라물산', '새 주소', phone]);
    }
    expect(editing().type(address).pick(maba).partner()).toEqual(['마바공방', '새 주소', '']);
  });
});

describe('picking an item', () => {
  const known = (name: string, details: Partial<ItemSuggestion['details']>): Suggestion => ({
    kind: 'item',
    name,
    details: { spec: '', unit: '', unitPrice: '', vatMode: 'separate', ...details },
  });
  const paper = known('복사용지', { spec: 'A4', unit: '박스', unitPrice: '15,000' });

  test('leaves nothing of the one before but the quantity', () => {
    const editor = editing().pick(paper).type({ 'items.0.quantity': '3', 'items.0.name': '볼' });
    expect(editor.pick(known('볼펜', { unitPrice: '500' })).row()).toEqual(['볼펜', '', '', '500', '3']);
    const otherSize = known('복사용지', { spec: 'A3' });
    expect(editing().pick(paper).pick(otherSize).row()).toEqual(['복사용지', 'A3', '', '', '1']);
  });

  test('leaves a typed cell that it knows nothing of', () => {
    const editor = editing().type({ 'items.0.unit': '자루', 'items.0.unitPrice': '1' });
    expect(editor.pick(known('볼펜', { unitPrice: '500' })).row()).toEqual(['볼펜', '', '자루', '500', '1']);
  });

  test('puts its price on the paper’s VAT basis', () => {
    const priceOf = (vatMode: VatMode) =>
      editing()
        .pick(known('볼펜', { unitPrice: '11,000', vatMode }))
        .row()[3];
    expect([priceOf('included'), priceOf('separate'), priceOf('none')]).toEqual([
      '10,000',
      '11,000',
      '11,000',
    ]);
  });
});
