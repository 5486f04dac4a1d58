import { filled, item, seedOf, TWO_ITEMS, type Typing, withTyping } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import { sampleProfile } from '@test/storage/sampleRecords';
import * as fc from 'fast-check';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { imageNamesHeldBy } from '@/lib/document/imageNames';
import { fieldMeaning } from '@/lib/document/places';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';
import type { FormTemplate } from '@/types/template';

import { canCarryOver, carryOver, hidesWithholding } from './carryOver';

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

const chain = (first: FilledForm, ...ids: string[]) =>
  ids.reduce((form, id) => carried(form, templateFor(id)), first);

const retyped = ({ template, draft }: FilledForm, typing: Typing) =>
  fillForm(template, { ...draft, values: withTyping(draft.values, typing) });

describe('what is owed and paid', () => {
  const statement = (previous: string, paid: string) =>
    filled('transaction-statement', {
      partnerName: '다라물산',
      items: [item('1', '130,000')],
      previous,
      paid,
    });

  test.each([
    ['100,000', '80,000', '163,000'],
    ['', '143,000', '0'],
    ['-43,000', '', '100,000'],
    ['', '', '143,000'],
  ])('with 전잔금 %j and 입금액 %j, the invoice asks for %s', (previous, paid, due) => {
    const source = statement(previous, paid);
    expect(chain(source, 'invoice').read('due').text).toBe(due);
    expect(chain(source, 'delivery-note', 'simple-receipt', 'invoice').read('due').text).toBe(due);
    expect(chain(source, 'invoice', 'transaction-statement').read('balance').text).toBe(due);
  });

  test('does not pass through a new offer, or on to another customer', () => {
    const source = statement('100,000', '80,000');
    expect(chain(source, 'quotation', 'invoice').read('due').text).toBe('143,000');
    const forAnother = retyped(chain(source, 'delivery-note'), { partnerName: '마바유통' });
    expect(chain(forAnother, 'invoice').read('due').text).toBe('143,000');
  });

  test('stays cleared once the user has cleared it', () => {
    const cleared = retyped(chain(statement('', '80,000'), 'invoice'), { received: '' });
    expect(chain(cleared, 'delivery-note', 'invoice').read('due').text).toBe('143,000');
  });
});

describe('buyer and supplier', () => {
  const SELLING = 'quotation transaction-statement invoice simple-receipt delivery-note repair-statement';
  const BUYING = 'purchase-request spending-approval purchase-order return-request';
  const offered = (source: FilledForm) =>
    priced.filter((target) => canCarryOver(source, target)).map(({ id }) => id);

  test.each([
    [SELLING, '공급자'],
    [BUYING, '구매자'],
  ])('%s carry over among themselves, and through a contract as %s', (names, ownRole) => {
    const ids = names.split(' ');
    for (const id of ids) {
      const source = filled(id, {}, 'none');
      expect([...offered(source), id].sort()).toEqual([...ids, 'supply-contract'].sort());
      const contract = chain(source, 'supply-contract');
      expect(contract.read('ownRole').text).toBe(ownRole);
      expect(offered(contract).sort()).toEqual([...ids].sort());
    }
  });
});

test('a row keeps the date that it printed, also through a form without dates', () => {
  const items = [item('1', '100'), { ...item('1', '200'), date: '20261201' }, { quantity: '1' }];
  const source = filled('transaction-statement', { date: '2026. 12. 28.', items });
  const dates = ({ read }: FilledForm) => items.map((_, row) => read(`items.${row}.date`).text);
  expect(dates(chain(source, 'simple-receipt'))).toEqual(['2026. 12. 28.', '2026. 12. 1.', '']);
  expect(dates(chain(source, 'invoice', 'simple-receipt'))).toEqual(['2026. 12. 28.', '2026. 12. 1.', '']);
  expect(dates(chain(source, 'quotation', 'simple-receipt'))).toEqual(['', '', '']);
});

test('a value that the form in between lacks reaches the one after', () => {
  const typed = { issuerFax: '02-000-0001', partnerAddress: '예시로 1', paymentTerms: '월말 결제' };
  const source = filled('quotation', { ...typed, partnerName: '다라물산', issuerName: '가나상사' });
  const between = chain(source, 'transaction-statement', 'simple-receipt');
  expect(chain(between, 'invoice').draft.values).toMatchObject(typed);
  const forAnother = chain(retyped(between, { partnerName: '마바유통' }), 'invoice');
  expect(['issuerFax', 'partnerAddress'].map((key) => forAnother.read(key).text)).toEqual([
    '02-000-0001',
    '',
  ]);
});

describe('the issuer is today’s', () => {
  const profile = sampleProfile({ sealImagePath: 'new.png', phone: '020000000' });
  const carriedWith = (typing: Typing, changes = {}) =>
    carried(filled('quotation', typing), invoice, seedOf({ profile: { ...profile, ...changes } })).draft;

  test('and what it replaced is kept, the seal’s file too', () => {
    const former = { accountNumber: '111-1111', seal: 'old.png' };
    const draft = carriedWith({
      ...former,
      issuerName: '보기문구',
      issuerPhone: '02-000-0000',
      showSeal: false,
    });
    expect(draft.values).toMatchObject({ accountNumber: '000-0000-0000', seal: 'new.png', showSeal: false });
    expect(draft.replacedDetails).toMatchObject(former);
    expect(draft.replacedDetails).not.toHaveProperty('issuerPhone');
    expect(imageNamesHeldBy(draft).sort()).toEqual(['new.png', 'old.png']);
  });

  test('with no notice where it only fills blanks, and a fax that it lacks stays', () => {
    const draft = carriedWith({ issuerName: '보기문구', issuerFax: '02-000-0001' });
    expect(draft.values).toMatchObject({ bankName: '보기은행', issuerFax: '02-000-0001' });
    expect(draft.replacedDetails).toBeUndefined();
  });

  test('and never a mix of two companies or accounts, or a seal that was taken out', () => {
    expect(carriedWith({ issuerName: '마바공방', issuerFax: '02-000-0001' }).values.issuerFax).toBeNull();
    const account = { accountNumber: '111-1111', accountHolder: '성춘향' };
    expect(carriedWith(account, { accountHolder: '' }).values.accountHolder).toBeNull();
    expect(carriedWith({ seal: 'old.png' }, { sealImagePath: null }).values.seal).toBeNull();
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
          const source = form.draft;
          const before = JSON.stringify(form.draft);
          form = carried(form, target);
          expect(JSON.stringify(source)).toBe(before);
          expect(form.pricing()).toEqual(pricing);
        }
      },
    ),
    500,
  );
});

test.each(['quotation', 'invoice'])(
  "%s's withholding is shown by the next paper, or known to be missing",
  (id) => {
    const sourceWith = (withholds: boolean) =>
      filled(id, { items: TWO_ITEMS, withholds, withholdingRate: '3' }, 'none');
    const source = sourceWith(true);
    const targets = formSummaries
      .map((form) => templateFor(form.id))
      .filter((it) => canCarryOver(source, it));
    expect(targets.length).toBeGreaterThan(4);
    for (const target of targets) {
      const next = carried(source, target);
      const isShown = next.pricing().withholding ?? next.read('withheld').text;
      expect([target.id, hidesWithholding(next)]).toEqual([target.id, !isShown]);
      expect(hidesWithholding(carried(sourceWith(false), target))).toBe(false);
    }
  },
);
