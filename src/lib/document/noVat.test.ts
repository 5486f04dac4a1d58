import { seedOf, type Typing, withTyping } from '@test/logic/forms';
import { sampleProfile } from '@test/storage/sampleRecords';

import { templateFor } from '@/lib/workspace/draftKeeper';
import type { VatMode } from '@/types/template';

import { fillForm } from './fillForm';
import { newDraft } from './newDraft';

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
