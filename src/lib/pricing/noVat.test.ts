import { filled, seedOf, type Typing, withTyping } from '@test/logic/forms';
import { sampleProfile } from '@test/storage/sampleRecords';

import { fillForm, isHidden } from '@/lib/document/fillForm';
import { newDraft } from '@/lib/document/newDraft';
import { singleFieldsOf } from '@/lib/document/places';
import { templateFor } from '@/lib/workspace/formOf';
import type { VatMode } from '@/types/template';

describe.each<[string, Typing, string[]]>([
  ['payment-slip', { supply: '110,000' }, ['10,000', '110,000']],
  ['construction-cost-breakdown', { works: [{ material: '110,000' }] }, ['11,000', '121,000']],
  ['construction-contract', { supply: '110,000' }, ['11,000', '121,000']],
])('%s', (id, typing, taxed) => {
  function figuresFor(defaultVatMode: VatMode) {
    const template = templateFor(id);
    const draft = newDraft(template, seedOf({ profile: sampleProfile({ defaultVatMode }) }));
    const { read } = fillForm(template, { ...draft, values: withTyping(draft.values, typing) });
    return [read('vat').text, read('total').text];
  }

  test('has no VAT where that is the default', () => {
    expect(figuresFor('none')).toEqual(['0', '110,000']);
  });

  test('has VAT without the tick, which is also how 1.1.0 stored it', () => {
    expect(figuresFor('separate')).toEqual(taxed);
  });
});

test('an 입금표 without VAT asks nothing else about VAT, and has its answers again without the tick', () => {
  const slip = (noVat: boolean) => filled('payment-slip', { supply: '330,000', exempt: '110,000', noVat });
  const hiddenIn = (form: ReturnType<typeof slip>) =>
    singleFieldsOf(form.template).flatMap((field) => (isHidden(form, field) ? [field.key] : []));

  expect(hiddenIn(slip(true))).toEqual(['vatIncluded', 'exempt', ...hiddenIn(slip(false))]);
  expect(['net', 'vat', 'exempt'].map((key) => slip(true).read(key).text)).toEqual(['330,000', '0', '']);
  expect(['net', 'vat'].map((key) => slip(false).read(key).text)).toEqual(['310,000', '20,000']);
});
