import { filled, item, madeUpTemplate, TWO_ITEMS, type Typing } from '@test/logic/forms';

import { UNKNOWN } from '@/lib/fields/parsedValue';
import type { Derivation, FieldType } from '@/types/template';

import { columnSum } from './fillForm';
import { repeatingSection } from './places';

const INPUTS = {
  won: ['a', 'b', 'c'],
  number: ['n', 'm'],
  date: ['from', 'to'],
  time: ['start', 'end'],
  text: ['kind'],
};

function derived(derive: Derivation, typing: Typing, type: FieldType = 'won') {
  const inputs = Object.entries(INPUTS).flatMap(([type, keys]) => keys.map((key) => ({ key, type })));
  const template = madeUpTemplate([
    { fields: [...inputs, { key: 'result', type, derive }] },
    { repeat: { key: 'lines' }, fields: [{ key: 'name' }, { key: 'cost', type: 'won' }] },
  ]);
  return filled(template, typing).read('result');
}

const LINES = [{ name: '가', cost: '1,005' }, {}, { cost: '2,000' }, { name: '나' }];
const hours: Derivation = { op: 'hours', from: 'start', to: 'end', breakMinutes: 'n' };
const addDays: Derivation = { op: 'addDays', date: 'from', days: 'n' };
const days: Derivation = { op: 'days', from: 'from', to: 'to' };

const EXAMPLES: [Derivation, Typing, string, FieldType?][] = [
  [{ op: 'sum', of: ['a', 'b', 'lines.cost'] }, { a: '1만', lines: LINES }, '13,005'],
  [{ op: 'difference', of: ['a', 'b'], minus: ['c'] }, { a: '100', b: '50', c: '500' }, '-350'],
  [{ op: 'difference', of: ['a'], minus: ['c'] }, { c: '500' }, '-500'],
  [{ op: 'product', of: 'n', by: 'a' }, { n: '1.15', a: '1,350' }, '1,553'],
  [{ op: 'product', of: 'n', by: 'm' }, { n: '1.25', m: '0.5' }, '0.63', 'number'],
  [{ op: 'ratio', of: 'a', over: 'b' }, { a: '2', b: '3' }, '66.7', 'number'],
  [{ op: 'vat', of: ['a', 'b'] }, { a: '1,005', b: '2,010' }, '301'],
  [{ op: 'vat', of: ['a'], exempt: 'b' }, { a: '30,000', b: '10,000' }, '2,000'],
  [addDays, { from: '2026-10-14', n: '30' }, '2026. 11. 13.', 'date'],
  [days, { from: '2028-02-28', to: '2028-03-31' }, '33', 'number'],
  [days, { from: '2026-10-14', to: '2026-10-14' }, '1', 'number'],
  [hours, { start: '9', end: '18:20', n: '60' }, '8.33', 'number'],
  [hours, { start: '22:00', end: '0130' }, '3.5', 'number'],
  [{ op: 'age', birth: 'from', on: 'to' }, { from: '1995-10-15', to: '2026-10-14' }, '만 30세', 'text'],
  [{ op: 'tenure', from: 'from', to: 'to' }, { from: '2021-03-02', to: '2026-10-14' }, '5년 7개월', 'text'],
];

describe.each(EXAMPLES.map(([rule, typing, text, type]) => ({ rule, typing, text, type })))(
  '$rule.op of $typing',
  ({ rule, typing, text, type }) => {
    test(`is ${text}`, () => {
      expect(derived(rule, typing, type).text).toBe(text);
    });

    test('is unknown when any input is unreadable, and empty when all are', () => {
      for (const key of Object.keys(typing)) {
        const spoilt = key === 'lines' ? { 'lines.2.cost': '?' } : { [key]: '?' };
        expect(derived(rule, { ...typing, ...spoilt }, type)).toEqual(UNKNOWN);
      }
      expect(derived(rule, {}, type)).toEqual({ text: '' });
    });
  },
);

test.each<[string, Derivation, Typing]>([
  ['a period that ends before it starts', days, { from: '2026-10-14', to: '2026-10-13' }],
  ['a break longer than the work', hours, { start: '9', end: '10', n: '61' }],
  ['a date past the calendar', addDays, { from: '2026-10-14', n: '999,999,999' }],
  ['more exempt than there is', { op: 'vat', of: ['a'], exempt: 'b' }, { a: '100', b: '101' }],
  ['half a day later', addDays, { from: '2026-10-14', n: '0.5' }],
])('%s is unknown, so that no sum takes it for 0', (_, rule, typing) => {
  expect(derived(rule, typing, 'number')).toEqual(UNKNOWN);
});

test.each<[string, Derivation, Typing]>([
  ['a share of 0', { op: 'ratio', of: 'a', over: 'b' }, { a: '2', b: '0' }],
  ['a distance with no end reading', { op: 'difference', of: ['n'], minus: ['m'] }, { m: '500' }],
])('%s is empty', (_, rule, typing) => {
  expect(derived(rule, typing, 'number')).toEqual({ text: '' });
});

test('a count is of the filled cells', () => {
  expect(derived({ op: 'count', of: 'lines.name' }, { lines: LINES }, 'number').text).toBe('2');
});

test.each([
  ['주간', '금주'],
  ['constructor', ''],
])('a look-up of %s gives %j', (kind, text) => {
  expect(derived({ op: 'lookup', of: 'kind', table: { 주간: '금주' } }, { kind }, 'text').text).toBe(text);
});

describe('a ledger', () => {
  const ledger = madeUpTemplate([
    { fields: [{ key: 'opening', type: 'won' }] },
    {
      repeat: { key: 'entries' },
      fields: [
        { key: 'day', type: 'date', initial: '@today' },
        { key: 'copies', type: 'number', initial: '1000' },
        { key: 'in', type: 'won' },
        { key: 'out', type: 'won' },
        {
          key: 'left',
          type: 'won',
          derive: { op: 'balance', opening: 'opening', of: ['in'], minus: ['out'] },
        },
      ],
    },
  ]);
  const section = ledger.sections[1];
  const withEntries = (second: string) =>
    filled(ledger, { opening: '1,000', entries: [{ in: '500' }, {}, { out: second }, { in: '1' }] });
  const balances = (second: string) => withEntries(second).lookUp('entries.left');

  test('runs its balance past an empty row and below zero', () => {
    expect(balances('2,000').map(({ text }) => text)).toEqual(['1,500', '-500', '-499']);
  });

  test('has no balance from an unreadable row on, and no sum of that column', () => {
    expect(balances('2.000').slice(1)).toEqual([UNKNOWN, UNKNOWN]);
    const sums = section.fields.map((field) => columnSum(withEntries('2.000'), section.repeat!, field));
    expect(sums.slice(2, 4)).toEqual([{ text: '501', hundredths: 50_100n }, UNKNOWN]);
  });

  test('does not count a row that holds only what was proposed', () => {
    expect(filled(ledger).usedRows(section)).toEqual([]);
  });
});

describe('in the bundled forms', () => {
  test('거래명세서: 잔액 is 전잔금 + 합계금액 − 입금액, with no VAT on the old balance', () => {
    const form = filled('transaction-statement', { items: TWO_ITEMS, previous: '100,000', paid: '50,000' });
    expect(form.read('balance').text).toBe('102,250');
    expect(form.pricing().totals?.total).toBe(52_250n);
  });

  test('청구서: 청구금액 is 합계 + 미수금 − 기수령액, and unknown without the total', () => {
    const typing = { items: TWO_ITEMS, arrears: '10,000', received: '2,250' };
    expect(filled('invoice', typing).read('due').text).toBe('60,000');
    expect(filled('invoice', { ...typing, discount: '1억' }).read('due')).toEqual(UNKNOWN);
  });

  const careerOf = (...career: Record<string, string>[]) =>
    filled('resume', { date: '2026-10-14', career }).read('careerTotal');

  test.each(['', '재직 중'])('이력서: a job that ends in %j runs until 작성일', (to) => {
    expect(careerOf({ from: '2019.3', to: '2023.2' }, { from: '2026.1', to }).text).toBe('4년 10개월');
  });

  test('이력서: months after 작성일 are not counted', () => {
    expect(careerOf({ from: '2026.1', to: '2027.12' }).text).toBe('10개월');
    const ahead = [{ from: '2026.11', to: '2027.2' }, { from: '2027.3' }];
    expect(careerOf({ from: '2019.3', to: '2023.2' }, ...ahead).text).toBe('4년');
  });

  test.each([
    ['overtime-request', 3, '18:00', '19:20', '4'],
    ['part-time-contract', 3, '18:00', '19:20', '4'],
    ['part-time-contract', 6, '13:00', '15:30', '15'],
    ['part-time-contract', 9, '13:00', '14:40', '15'],
  ])('%s: %i times %s to %s are %s hours', (id, length, from, to, hours) => {
    const form = filled(id, { shifts: Array.from({ length }, () => ({ from, to })) });
    const { repeat, fields } = repeatingSection(form.template, 'shifts')!;
    expect(
      columnSum(
        form,
        repeat!,
        fields.find(({ key }) => key === 'hours')!,
      ).text,
    ).toBe(hours);
  });

  test('a quantity may end in its row’s unit, and in no other', () => {
    const form = filled('quotation', { items: [{ ...item('3포', '1,000'), unit: '포' }] });
    expect(form.read('items.0.amount').text).toBe('3,000');
    const inBoxes = filled('quotation', { items: [{ ...item('3포', '1,000'), unit: '박스' }] });
    expect(inBoxes.read('items.0.amount')).toEqual(UNKNOWN);
  });

  test('재고수불부: a quantity may end in the ledger’s unit', () => {
    const form = filled('inventory-ledger', { unit: '포', opening: '5 포', moves: [{ incoming: '3포' }] });
    expect(form.read('moves.0.stock').text).toBe('8');
  });

  test('이력서: a job with no dates yet is passed over', () => {
    expect(careerOf({ from: '2019.3', to: '2023.2' }, { company: '가나상사' }).text).toBe('4년');
  });

  test.each([
    { from: '2024.3', to: '2023.3' },
    { from: '', to: '2024.3' },
    { from: '2024.3', to: '작년' },
  ])('이력서: the period %j leaves 총 경력 unknown, not short', (period) => {
    expect(careerOf({ from: '2019.3', to: '2023.2' }, period)).toEqual(UNKNOWN);
  });
});

test.each([
  [['홍길동', '심청'], '2'],
  [['홍길동, 심청,', '임꺽정，장길산'], '4'],
  [['홍길동(영업, 기획)'], '1'],
  [['Kim, Minsu', '김, 민수', 'Kim, Min Su (CTO)', 'John Smith, Jr.'], '4'],
  [['Kim, Minsu, Lee, Jiho', 'John Smith, Mary Lee', 'Tom, 홍길동'], '6'],
  [['John, Mary', 'Amy, Tom, Sue', 'PARK, Ji-ho', 'Tanaka, Hiro'], '7'],
  [['홍길동 외 2명', '심청'], '4'],
])('the cells %j name %s people', (names, people) => {
  const lines = names.map((name) => ({ name }));
  expect(derived({ op: 'headcount', of: 'lines.name' }, { lines }, 'number').text).toBe(people);
});

test.each<[Typing, string[]]>([
  [{ supply: '100,000' }, ['90,909', '9,091', '100,000']],
  [{ supply: '150만', exempt: '40만' }, ['1,400,000', '100,000', '1,500,000']],
  [{ supply: '100,000', vatIncluded: false }, ['100,000', '10,000', '110,000']],
  // As the form's first version stored it.
  [{ supply: '100,000', vatIncluded: null }, ['100,000', '10,000', '110,000']],
])('a 입금표 for %j prints supply, VAT and total as %j', (typing, figures) => {
  const { read } = filled('payment-slip', typing);
  expect(['net', 'vat', 'total'].map((key) => read(key).text)).toEqual(figures);
});

test('a 해고통지서 has a 수당 금액 only while one is paid', () => {
  const amountWhen = (noticePay: string) =>
    filled('dismissal-notice', { noticePay, noticePayAmount: '300만' }).read('noticePayAmount').text;
  expect([amountWhen('지급'), amountWhen('해당 없음')]).toEqual(['3,000,000', '']);
});
