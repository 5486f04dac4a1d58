import { filled, item, seedOf, TWO_ITEMS } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import { sampleProfile } from '@test/storage/sampleRecords';
import * as fc from 'fast-check';

import { templateFor } from '@/lib/workspace/draftKeeper';
import { formSummaries } from '@/templates/catalogue';
import type { FormTemplate } from '@/types/template';

import { canCarryOver, carryOver } from './carryOver';
import { type FilledForm, fillForm } from './fillForm';
import { fieldMeaning } from './places';

const priced = formSummaries.filter(({ hasLineItems }) => hasLineItems).map(({ id }) => templateFor(id));
const invoice = templateFor('invoice');

const carried = (source: FilledForm, target: FormTemplate, seed = seedOf({ id: 'next' })) =>
  fillForm(target, carryOver(source, target, seed));

test('the parties, items, discount and VAT mode come along, with a date and number of its own', () => {
  const shared = {
    partnerName: '다라물산',
    partnerBizNo: '123-45-67891',
    issuerName: '가나상사',
    discount: '2,500',
  };
  const own = { date: '2026. 12. 1.', number: '2026-031', note: '견적에만 쓰는 말' };
  const source = filled('quotation', { ...shared, ...own, items: TWO_ITEMS }, 'included');

  const { draft } = carried(source, invoice, seedOf({ id: 'next', serial: 4 }));
  expect(draft).toMatchObject({
    id: 'next',
    templateId: 'invoice',
    title: '다라물산',
    vatMode: 'included',
    sourceDocumentId: source.draft.id,
    values: { ...shared, date: '2027. 1. 6.', number: '2027-004', 'items.rows': 2, 'items.1.name': '볼펜' },
  });
  expect(draft.values).not.toHaveProperty('note');
});

test('견적서 → 거래명세서 → 청구서 → 간이영수증 keeps the grand total', () => {
  let form = filled('quotation', { items: TWO_ITEMS, discount: '2,500' });
  for (const target of ['transaction-statement', 'invoice', 'simple-receipt'].map(templateFor)) {
    expect(canCarryOver(form, target)).toBe(true);
    form = carried(form, target);
    expect(form.pricing().totals?.total).toBe(49_500n);
  }
});

test('the profile fills what was never filled, and not what the user cleared', () => {
  const source = filled('quotation', {
    issuerName: '마바공방',
    issuerBizNo: '',
    seal: null,
    showSeal: false,
  });
  const profile = sampleProfile({ sealImagePath: 'seal.png' });
  expect(carried(source, invoice, seedOf({ profile })).draft.values).toMatchObject({
    issuerName: '마바공방',
    issuerBizNo: '',
    seal: null,
    showSeal: false,
    bankName: '보기은행',
  });
});

describe('a form is not offered', () => {
  const source = filled('quotation', { items: TWO_ITEMS });
  const withoutVat = { ...invoice, vatMode: 'none' } as const;
  const withoutDiscount = {
    ...invoice,
    sections: invoice.sections.filter(({ fields }) => fields.every(({ meaning }) => meaning !== 'discount')),
  };
  const withOneRow = {
    ...invoice,
    sections: invoice.sections.map(({ repeat, ...rest }) => ({
      ...rest,
      repeat: repeat && { ...repeat, maxRows: 1 },
    })),
  };

  test('to itself, without prices, or with too few rows', () => {
    for (const target of [source.template, templateFor('resume'), withOneRow]) {
      expect(canCarryOver(source, target)).toBe(false);
    }
    expect(canCarryOver(filled('resume'), invoice)).toBe(false);
  });

  test('without VAT, unless the source has none', () => {
    expect(canCarryOver(source, withoutVat)).toBe(false);
    expect(canCarryOver(filled('quotation', {}, 'none'), withoutVat)).toBe(true);
  });

  test.each([
    ['2,500', false],
    ['2.500', false],
    ['0', true],
  ])('without a place for the discount, unless there is none: %s', (discount, offered) => {
    expect(canCarryOver(filled('quotation', { discount }), withoutDiscount)).toBe(offered);
  });
});

test('any chain of offered forms keeps the totals and leaves each source as it was', () => {
  const anyItem = fc.oneof(
    {
      weight: 20,
      arbitrary: fc.tuple(fc.nat(99_999), fc.nat(9_999_999_999)).map(([q, p]) => item(`${q / 100}`, `${p}`)),
    },
    fc.constantFrom<Record<string, string>>({ quantity: '1' }, item('2', ''), item('1', '1,5')),
  );
  holds(
    fc.property(
      fc.array(fc.constantFrom(...priced), { minLength: 2, maxLength: 8 }),
      fc.array(anyItem, { maxLength: 5 }),
      fc.constantFrom('', '', '0', '2,500', '1억'),
      fc.constantFrom('none', 'separate', 'included'),
      ([first, ...chain], items, discount, mode) => {
        const typing = { items, [fieldMeaning(first, 'discount')?.key ?? 'hidden']: discount };
        let form = filled(first, typing, first.vatMode === 'none' ? 'none' : mode);
        const pricing = form.pricing();
        for (const target of chain) {
          if (!canCarryOver(form, target)) continue;
          const [source, before] = [form.draft, JSON.stringify(form.draft)];
          form = carried(form, target);
          expect(JSON.stringify(source)).toBe(before);
          expect(form.pricing()).toEqual(pricing);
        }
      },
    ),
    500,
  );
});
