import { filled, item, seedOf, type Typing, withTyping } from '@test/logic/forms';
import { after, linesOf } from '@test/pages/paperOf';

import { exportWarnings, problemAt } from '@/lib/checks/problems';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { indexDocument } from '@/lib/document/indexDocument';
import { locate } from '@/lib/document/places';
import { SETTLED, splitOf, writeSplit } from '@/lib/document/settled';
import { fromStored, toStored } from '@/lib/document/storedDocument';
import { EMPTY_PROFILE } from '@/lib/profile/profile';
import { partsToOffer } from '@/lib/profile/profileOffer';
import { canCarryOver, carryOver } from '@/lib/reuse/carryOver';
import { copyDraft } from '@/lib/reuse/copyDraft';
import { renewDraft } from '@/lib/reuse/renewDraft';
import { searchForms } from '@/lib/search/searchForms';
import { suggestionsFrom, valuesFromSuggestion } from '@/lib/suggestions/suggestions';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';
import type { VatMode } from '@/types/template';

import { headlineOf } from './headline';
import { setWithholding } from './setWithholding';
import { sumLinesOf } from './sumLines';
import { printedText } from '../../../scripts/samples/printedText';

const WORK = [item('1', '3,000,000'), item('1', '425,700')];
const GROCERIES = [{ ...item('2', '38,000', '양파'), taxFree: true }, item('1', '52,000', '식용유')];
const CUT = { cutBelow: '만 원 미만 절사' };
const returned = (quantity: string, unitPrice: string) => ({ ...item(quantity, unitPrice), returned: true });

const cardOf = (form: FilledForm) =>
  sumLinesOf(form)
    .map(({ label, text }) => `${label} ${text}`)
    .join(', ');
const problemOf = (form: FilledForm, key: string) => problemAt(form, locate(form.template, key)!);
const retyped = ({ template, draft }: FilledForm, typing: Typing) =>
  fillForm(template, { ...draft, values: withTyping(draft.values, typing) });
const carried = (source: FilledForm, ...ids: string[]) =>
  ids.map(templateFor).reduce((form, target) => fillForm(target, carryOver(form, target, seedOf())), source);
function answered(form: FilledForm, key: string, label: string): FilledForm {
  const { text, alsoSets } = problemOf(form, key)!.answers!.find((answer) => answer.label === label)!;
  return retyped(form, { ...alsoSets, [key]: text });
}

test.each<[VatMode, Typing, string]>([
  ['separate', { items: WORK }, '공급가액 3,425,700원, 부가세 342,570원, 합계금액 3,768,270원'],
  [
    'separate',
    { items: WORK, discountRate: '10' },
    '품목 합계 3,425,700원, 할인 10% -342,570원, 공급가액 3,083,130원, 부가세 308,313원, 합계금액 3,391,443원',
  ],
  [
    'separate',
    { items: WORK, discountRate: '10', ...CUT },
    '품목 합계 3,425,700원, 할인 10% -342,570원, 단수 조정 -1,312원, 공급가액 3,081,818원, 부가세 308,182원, 합계금액 3,390,000원',
  ],
  [
    'separate',
    { items: WORK, fixedTotal: '300만' },
    '품목 합계 3,425,700원, 단수 조정 -698,427원, 공급가액 2,727,273원, 부가세 272,727원, 합계금액 3,000,000원',
  ],
  [
    'separate',
    { items: [item('1', '95,000')], fixedTotal: '100,000' },
    '품목 합계 95,000원, 단수 조정 -4,091원, 공급가액 90,909원, 부가세 9,091원, 합계금액 100,000원',
  ],
  [
    'separate',
    { items: GROCERIES },
    '과세 공급가액 52,000원, 면세 공급가액 76,000원, 부가세 5,200원, 합계금액 133,200원',
  ],
  [
    'included',
    { items: GROCERIES },
    '과세 공급가액 47,273원, 면세 공급가액 76,000원, 부가세 4,727원, 합계금액 128,000원',
  ],
  [
    'separate',
    { items: GROCERIES, discount: '8,000' },
    '품목 합계 128,000원, 할인 -8,000원, 과세 공급가액 48,750원, 면세 공급가액 71,250원, 부가세 4,875원, 합계금액 124,875원',
  ],
  [
    'separate',
    { items: GROCERIES, ...CUT },
    '품목 합계 128,000원, 단수 조정 -3,075원, 과세 공급가액 50,751원, 면세 공급가액 74,174원, 부가세 5,075원, 합계금액 130,000원',
  ],
  [
    'separate',
    { items: [item('5', '10,000'), returned('1', '10,000')] },
    '공급가액 40,000원, 부가세 4,000원, 합계금액 44,000원',
  ],
  [
    'separate',
    { items: [returned('1', '12,345')] },
    '공급가액 -12,345원, 부가세 -1,234원, 합계금액 -13,579원',
  ],
  [
    'none',
    { items: [item('1', '1,234,567')], withholds: true },
    '합계금액 1,234,567원, 소득세 3% -37,030원, 지방소득세 -3,700원, 실지급액 1,193,837원',
  ],
  [
    'none',
    { items: [item('1', '30,000')], withholds: true },
    '합계금액 30,000원, 소득세 3% -900원, 지방소득세 -90원, 실지급액 29,010원',
  ],
  [
    'none',
    { items: [item('1', '1,234,567')], withholds: true, withholdingRate: '2' },
    '합계금액 1,234,567원, 소득세 2% -24,690원, 지방소득세 -2,460원, 실지급액 1,207,417원',
  ],
])('worked figures %#: %s', (mode, typing, card) => {
  for (const id of ['quotation', 'invoice']) expect(cardOf(filled(id, typing, mode))).toBe(card);
});

test('the list, the editor and the page of a 청구서 all show what it asks for', () => {
  const form = filled('invoice', { items: [item('1', '130,000')], arrears: '100,000', received: '80,000' });
  expect(cardOf(form)).toContain(
    '합계금액 143,000원, 전월 미수금 100,000원, 기수령액 -80,000원, 청구금액 163,000원',
  );
  expect(headlineOf(form)).toEqual({ label: '청구금액', won: 163_000n });
  expect(indexDocument(form).total).toBe('163000');
  expect(printedText(form)).toContain('일금 일십육만삼천원정');
  expect(indexDocument(carried(form, 'transaction-statement')).total).toBe('143000');
  expect(headlineOf(retyped(form, { received: '8,0' })).won).toBeUndefined();
});

describe('there is a message and no total for', () => {
  const fixed = filled('quotation', { items: WORK, fixedTotal: '3,500,000' });
  test.each([
    ['a fixed total above the total', retyped(fixed, { fixedTotal: '3,768,271' }), 'fixedTotal'],
    ['the same after a row is deleted', retyped(fixed, { items: WORK.slice(0, 1) }), 'fixedTotal'],
    ['two discounts', retyped(fixed, { discount: '100', discountRate: '5' }), 'discountRate'],
    ['withholding with VAT', retyped(fixed, { withholds: true }), 'withholds'],
    [
      'withholding at no rate',
      filled('invoice', { items: WORK, withholds: true, withholdingRate: '' }, 'none'),
      'withholdingRate',
    ],
  ])('%s', (_, form, key) => {
    expect(form.pricing().totals).toBeUndefined();
    expect(exportWarnings(form).map((warning) => warning.key)).toContain(key);
    expect(printedText(form)).not.toContain('원정');
  });
});

test('what was typed in the wrong place is one tap from the right one', () => {
  const minus = filled('transaction-statement', { items: [item('5', '10,000'), item('-1', '10,000')] });
  expect(answered(minus, 'items.1.quantity', '반품으로 입력').pricing().totals?.total).toBe(44_000n);
  const percent = filled('quotation', { items: WORK, discount: '10%' });
  expect(answered(percent, 'discount', '할인율 10%로 입력').pricing().totals?.total).toBe(3_391_443n);
  const both = retyped(percent, { discount: '700', discountRate: '10' });
  expect(answered(both, 'discountRate', '700원만 할인').pricing().totals?.supply).toBe(3_425_000n);
  const combined = filled(
    'invoice',
    { items: [item('1', '30,000')], withholds: true, withholdingRate: '3.3' },
    'none',
  );
  expect(answered(combined, 'withholdingRate', '3%').pricing().due).toBe(29_010n);
});

describe('the paper', () => {
  test('says that a total is negative, and which row is a return', () => {
    const printed = printedText(filled('transaction-statement', { items: [returned('1', '12,345')] }));
    expect(printed).toContain('일금 마이너스 일만삼천오백칠십구원정 (-₩13,579)');
    expect(printed).toContain('[반품] 복사용지');
  });

  test('marks tax-free rows and has subtotals, only when there are any', () => {
    const lines = linesOf('quotation', { items: GROCERIES });
    expect(after(lines, '76,000')).toEqual(['면세']);
    expect(after(lines, '과세 소계', 5)).toEqual(['52,000', '5,200', '면세 소계', '76,000', '면세']);
    expect(linesOf('simple-receipt', { items: GROCERIES })).toEqual(
      expect.arrayContaining(['*양파', '* 표시는 면세 품목']),
    );
    expect(printedText(filled('quotation', { items: WORK }))).not.toMatch(/면세|소계|소득세|단수/);
    expect(printedText(filled('quotation', { items: GROCERIES }, 'none'))).not.toMatch(/면세|소계/);
  });

  test.each(['quotation', 'invoice'])(
    'of a freelancer’s %s has the taxes, and no empty cells of a business',
    (id) => {
      const form = filled(
        id,
        { issuerRepresentative: '심청', items: [item('1', '30,000')], withholds: true },
        'none',
      );
      expect(printedText(form)).toMatch(/소득세 \(3%\)\n지방소득세\n실지급액\n[^]*30,000\n900\n90\n₩?29,010/);
      expect(printedText(form)).not.toMatch(/등록번호|업태|종목|상호|사업장/);
      expect(exportWarnings(form).map(({ name }) => name)).not.toContain('상호');
      expect(partsToOffer(form, EMPTY_PROFILE)).toEqual(['company']);
      expect(printedText(filled(id))).toMatch(/등록번호[^]*상호[^]*업태/);
      expect(searchForms(formSummaries, '3.3').map((found) => found.id)).toContain(id);
    },
  );
});

describe('a paper made from others keeps their own figures', () => {
  test('as the lines of one 청구서', () => {
    const settled = writeSplit(splitOf(filled('transaction-statement', { items: [item('1', '12,345')] }))!);
    const items = ['1월 5일', '1월 6일'].map((name) => ({ name, [SETTLED]: settled }));
    for (const mode of ['separate', 'included'] as const) {
      const made = filled('invoice', { items }, mode);
      const form = fillForm(made.template, fromStored(toStored(made)));
      expect(form.pricing().totals).toEqual({ supply: 24_690n, vat: 2468n, total: 27_158n });
      expect(exportWarnings(form).filter(({ key }) => key.startsWith('items.'))).toEqual([]);
      expect(suggestionsFrom(form)).toEqual([]);
    }
    expect(filled('invoice', { items }, 'none').pricing().state).toBe('settledWithVat');
  });

  test('on an 입금표, until its amount is changed', () => {
    const slip = carried(
      filled('delivery-note', { partnerName: '다라물산', items: [item('1', '432,736')] }),
      'payment-slip',
    );
    const figures = ({ read }: FilledForm) => ['net', 'vat', 'total'].map((key) => read(key).text);
    expect(figures(slip)).toEqual(['432,736', '43,273', '476,009']);
    expect(slip.draft.values).toMatchObject({ partnerName: '다라물산', subject: '복사용지' });
    expect(figures(retyped(slip, { supply: '110,000' }))).toEqual(['100,000', '10,000', '110,000']);
  });

  test('and an 입금표 is for what a 청구서 asked, and only offers the balance of a 거래명세서', () => {
    const invoice = filled('invoice', { items: [item('1', '130,000')], received: '33,000' });
    expect(carried(invoice, 'payment-slip').read('paid').text).toBe('110,000');
    expect(carried(retyped(invoice, { received: '143,000' }), 'payment-slip').read('paid').text).toBe(
      '143,000',
    );

    const slip = carried(invoice, 'transaction-statement', 'payment-slip');
    expect([slip.read('paid').text, problemOf(slip, 'supply')?.severity]).toEqual(['143,000', 'caution']);
    const balance = answered(slip, 'supply', '110,000원');
    expect([balance.read('paid').text, problemOf(balance, 'supply')]).toEqual(['110,000', undefined]);
    expect(canCarryOver(filled('invoice', { items: [returned('1', '100')] }), slip.template)).toBe(false);
    expect(canCarryOver(slip, invoice.template)).toBe(false);
  });
});

describe('an amount that was agreed for other rows', () => {
  const quotation = filled('quotation', { items: WORK, discount: '342,570' });
  const partial = retyped(carried(quotation, 'delivery-note'), { items: WORK.slice(0, 1) });

  test('is pointed out once rows are gone, until it is answered', () => {
    expect(problemOf(carried(quotation, 'delivery-note'), 'discount')).toBeUndefined();
    expect(exportWarnings(partial)).toContainEqual(
      expect.objectContaining({ key: 'discount', caution: true }),
    );
    for (const label of ['비율대로 300,000원', '지우기', '그대로 두기'])
      expect(problemOf(answered(partial, 'discount', label), 'discount')).toBeUndefined();
  });

  test('and so is a total that would swallow a row added to a renewed copy', () => {
    const original = filled('quotation', { items: WORK, fixedTotal: '3,000,000' });
    const copy = fillForm(original.template, copyDraft(original, 'copy', seedOf().now));
    const renewed = fillForm(original.template, renewDraft(copy, seedOf()));
    expect(renewed.pricing()).toEqual(original.pricing());
    expect(problemOf(retyped(renewed, { items: [...WORK, item('1', '5')] }), 'fixedTotal')?.severity).toBe(
      'caution',
    );
  });
});

test.each([
  ['350', '조정하기 전의 합계는 3,768,270원입니다. 자릿수가 맞는지 확인해 주십시오.', '3,500,000'],
  ['370,000', '조정하기 전의 합계는 3,768,270원입니다. 자릿수가 맞는지 확인해 주십시오.', '3,700,000'],
  ['3,800,000', '조정하기 전의 합계인 3,768,270원보다 클 수 없습니다.', ''],
  ['380,000', undefined, undefined],
  ['0', undefined, undefined],
])('a 맞출 합계 of %s is held against the total before it', (fixedTotal, message, answer) => {
  const problem = problemOf(filled('quotation', { items: WORK, fixedTotal }), 'fixedTotal');
  expect([problem?.message, problem?.answers?.[0]?.text]).toEqual([message, answer]);
});

test('withholding reaches a 청구서 through a form that has none', () => {
  const quotation = filled(
    'quotation',
    { items: [item('1', '1,234,567')], withholds: true, withholdingRate: '2' },
    'none',
  );
  expect(carried(quotation, 'transaction-statement', 'invoice').pricing().due).toBe(1_207_417n);
});

test('the tick of 원천징수 takes the VAT off and gives it back, also on a paper with no stored rate', () => {
  const ticked = (form: FilledForm, on: boolean) =>
    fillForm(form.template, { ...form.draft, ...setWithholding(form, on) });
  const old = filled('invoice', { items: [item('1', '30,000')], withholdingRate: null });
  expect(ticked(old, true).pricing().due).toBe(29_010n);
  expect(ticked(ticked(old, true), false).pricing()).toEqual(old.pricing());
});

test('a remembered item keeps its 면세 and its price, and is no return', () => {
  const [onion, oil] = suggestionsFrom(
    filled('quotation', { items: [{ ...GROCERIES[0], returned: true }, GROCERIES[1]!] }),
  );
  const receipt = filled('simple-receipt');
  const pick = (picked = onion!) =>
    valuesFromSuggestion(receipt, locate(receipt.template, 'items.0.name')!, picked, () => 'foreign');
  expect(pick()).toMatchObject({ 'items.0.taxFree': true, 'items.0.unitPrice': '38,000' });
  expect(pick()).not.toHaveProperty(['items.0.returned']);
  expect(pick(oil)).toMatchObject({ 'items.0.taxFree': null, 'items.0.unitPrice': '57,200' });
});

describe("a freelancer's 청구서", () => {
  const items = [item('2', '123,450'), item('1', '1,500,000')];
  const invoice = filled('invoice', { items, withholds: true, received: '483,500' }, 'none');

  test('gives an 입금표 for the money that came in, and receipts that show the tax', () => {
    const slip = printedText(carried(invoice, 'payment-slip'));
    for (const figure of ['₩1,205,760', '1,746,900원', '57,640원', '483,500원'])
      expect(slip).toContain(figure);
    expect(printedText(carried(invoice, 'simple-receipt'))).toContain('₩1,689,260');
  });

  test('has its tax and deposit pointed out on an 입금표 whose amount was typed over', () => {
    const slip = retyped(carried(invoice, 'payment-slip'), { supply: '600,000' });
    expect(answered(slip, 'supply', '이 금액을 그대로 받음').read('paid').text).toBe('600,000');
  });

  test.each<[Typing, string, bigint]>([
    [{ agreedNetPay: '200만' }, '품목 2 단가를 1,821,340원으로', 2_000_000n],
    [{ agreedNetPay: '150만' }, '합계를 1,551,180원으로', 1_500_000n],
    [{ agreedNetPay: '100만', items: [item('4', '250,000')] }, '품목 1 단가를 258,530원으로', 1_000_000n],
  ])('reaches an agreed take-home amount in one tap: %j', (typing, label, netPay) => {
    const form = answered(retyped(invoice, typing), 'agreedNetPay', label);
    expect([form.pricing().withholding?.netPay, problemOf(form, 'agreedNetPay')]).toEqual([
      netPay,
      undefined,
    ]);
  });

  test('is offered no price that a 할인율 would move off the agreed amount', () => {
    const form = retyped(invoice, { agreedNetPay: '200만', discountRate: '10' });
    expect(problemOf(form, 'agreedNetPay')).toMatchObject({
      severity: 'caution',
      answers: [{ label: '지우기' }],
    });
  });
});
