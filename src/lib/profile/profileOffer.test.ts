import { filled } from '@test/logic/forms';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import type { Draft, IssuerProfile } from '@/types/document';

import { EMPTY_PROFILE } from './profile';
import { answered, keptFrom, partsToOffer, partsToOfferUnder, passedOver } from './profileOffer';

const ACCOUNT = { bankName: '가나은행', accountHolder: '홍길동', accountNumber: '000-1234-567890' };
const SHOP = { ...EMPTY_PROFILE, companyName: '가나상사', keepOfferAnswered: true };
const quotation = filled('quotation', { issuerName: '가나상사', seal: 'seal-1.png', ...ACCOUNT });

const changed = (change: Partial<Draft>) => fillForm(quotation.template, { ...quotation.draft, ...change });
const inEditor = (form: FilledForm, profile: IssuerProfile) =>
  form.template.sections.flatMap((section) => partsToOfferUnder(section, form, profile));

test("an offer that was passed over in the preview stays in that paper's editor alone, until it is answered", () => {
  const seen = { ...EMPTY_PROFILE, ...passedOver(['company'], quotation.draft.id) };
  expect(inEditor(quotation, seen)).toEqual(['company']);
  expect(partsToOffer(quotation, seen)).toEqual([]);
  expect(inEditor(changed({ id: 'another' }), seen)).toEqual([]);
  expect(inEditor(quotation, { ...seen, ...answered(['company'], seen) })).toEqual([]);
});

describe('an account and a seal that the profile lacks', () => {
  test('are offered, and each is kept by itself', () => {
    expect(partsToOffer(quotation, SHOP)).toEqual(['account', 'seal']);
    expect(keptFrom(quotation, ['account'], SHOP)).toEqual(ACCOUNT);
    expect(keptFrom(quotation, ['seal'], SHOP)).toEqual({ sealImagePath: 'seal-1.png' });
    expect(partsToOffer(quotation, { ...SHOP, ...answered(['seal'], SHOP) })).toEqual(['account']);
    expect(partsToOffer(quotation, { ...SHOP, accountNumber: '111' })).toEqual(['seal']);
  });

  test('are answered one at a time after a preview has shown both', () => {
    const seen = { ...SHOP, ...passedOver(['account', 'seal'], quotation.draft.id) };
    expect(inEditor(quotation, { ...seen, ...answered(['seal'], seen) })).toEqual(['account']);
  });

  test("are not offered from another company's paper, or from one that was handed over", () => {
    expect(partsToOffer(quotation, { ...SHOP, companyName: '다라물산' })).toEqual([]);
    expect(partsToOffer(changed({ status: 'exported' }), SHOP)).toEqual([]);
  });
});
