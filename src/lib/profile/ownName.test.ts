import { filled, seedOf, TWO_ITEMS, type Typing } from '@test/logic/forms';

import { exportWarnings } from '@/lib/checks/problems';
import { newDraft } from '@/lib/document/newDraft';
import type { VatMode } from '@/types/template';

import { EMPTY_PROFILE } from './profile';
import { keptFrom } from './profileOffer';
import { printedText } from '../../../scripts/samples/printedText';

const DEAL = { partnerName: '다라물산', items: TWO_ITEMS, issuerRepresentative: '성춘향' };
const BUSINESS = { issuerName: '가나상사', issuerBizNo: '123-45-67891' };

test.each(['simple-receipt', 'delivery-note'])("a person's %s has no empty cells of a business", (id) => {
  const form = filled(id, DEAL, 'none');
  expect(exportWarnings(form)).toEqual([]);
  expect(printedText(form).replace(/\s/g, '')).not.toMatch(/등록번호|상호|업태|사업장/);
});

test.each<[string, Typing, VatMode, string[]]>([
  ['simple-receipt', { issuerName: '가나상사' }, 'none', ['issuerBizNo']],
  ['quotation', {}, 'separate', ['issuerBizNo']],
  ['quotation', { issuerName: '가나상사' }, 'separate', []],
  ['quotation', { withholds: true }, 'none', []],
  ['quotation', { withholds: true, ...BUSINESS }, 'none', ['withholds']],
])('a %s with %j and VAT %s warns at %j', (id, typing, vatMode, keys) => {
  expect(exportWarnings(filled(id, { ...DEAL, ...typing }, vatMode)).map(({ key }) => key)).toEqual(keys);
});

test("a person's kept details start an invoice without VAT, and name a contract's party", () => {
  const profile = {
    ...EMPTY_PROFILE,
    ...keptFrom(filled('quotation', DEAL, 'none'), ['company'], EMPTY_PROFILE),
  };
  const started = (id: string) => newDraft(filled(id).template, seedOf({ profile }));
  expect(started('invoice')).toMatchObject({ vatMode: 'none', values: { issuerRepresentative: '성춘향' } });
  expect(started('service-contract').values.issuerName).toBe('성춘향');
  expect(started('service-contract').values.issuerRepresentative).toBeUndefined();
});
