import { item, type Typing } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { seededRandom } from '@test/logic/seededRandom';
import { connectNodeSqlite } from '@test/storage/connectNodeSqlite';

import { OFFERED_BALANCE } from '@/lib/billing/billingFigures';
import { exportWarnings } from '@/lib/checks/problems';
import { fillForm } from '@/lib/document/fillForm';
import { summarizeRow } from '@/lib/document/rowSummary';
import { rowsOf } from '@/lib/document/values';
import { previewRenewal, renewDraft } from '@/lib/reuse/renewDraft';
import { createSqlRepository } from '@/lib/storage/createSqlRepository';
import type { VatMode } from '@/types/template';

const CUSTOMER = '다라물산';

/** Today is 2027. 1. 6. */
async function openShop() {
  const opened = await openWorkspace(await createSqlRepository(async () => connectNodeSqlite()));
  const { workspace, write, open, edited } = opened;
  const row = async (id: string) => (await workspace.list({ text: '', id, limit: 1 }))[0];
  const edit = async (id: string, typing: Typing) => workspace.save(edited(await open(id), typing));

  async function paper(templateId: string, typing: Typing, vatMode: VatMode) {
    const { template, draft } = await write(templateId, { partnerName: CUSTOMER, ...typing });
    await workspace.save(fillForm(template, { ...draft, vatMode }));
    return draft.id;
  }

  return {
    ...opened,
    row,
    edit,
    /** Without VAT, so that the figures can be read off. */
    invoice: (date: string, won: number, more: Typing = {}) =>
      paper('invoice', { date, items: [item('1', String(won))], ...more }, 'none'),
    statement: (date: string, won: number, more: Typing = {}, vatMode: VatMode = 'none') =>
      paper('transaction-statement', { date, items: [item('1', String(won))], ...more }, vatMode),
    pay: (id: string) => workspace.markPaid(id, new Date(2027, 0, 5)),
    bill: async (...ids: string[]) => (await workspace.bundle(ids)).id,
    state: async (id: string) => (await row(id))?.standing?.state,
    owed: async () => Number((await workspace.tally({ text: '', status: 'unpaid' })).owed?.sum),
    offered: async (id: string) => (await workspace.balanceOffer(await open(id)))?.won,
    /** Taps the offer, if there is one. */
    async takeOffer(id: string, key = 'previous') {
      const offer = await workspace.balanceOffer(await open(id));
      if (offer) await edit(id, { [key]: String(offer.won), [OFFERED_BALANCE]: String(offer.won) });
      return Number(offer?.won ?? 0);
    },
    /** What a new statement of today would be offered. */
    async balance(partnerName = CUSTOMER) {
      const form = edited(await open(await workspace.start('transaction-statement')), { partnerName });
      return (await workspace.balanceOffer(form))?.won;
    },
  };
}

test("a wholesaler's two months", async () => {
  const { workspace, open, row, edit, statement, bill, pay, state, owed, offered, balance } =
    await openShop();

  /** Takes the 전잔금 that is offered, which must be the one worked out by hand. */
  async function deliver(date: string, before: bigint | undefined, more: Typing, vatMode: VatMode) {
    const id = await statement(date, 0, more, vatMode);
    expect(await offered(id)).toBe(before);
    if (before) await edit(id, { previous: String(before) });
    return id;
  }

  // 123,450 + 12,345 = 135,795
  const nov3 = await deliver('2026. 11. 3.', undefined, { items: [item('10', '12,345')] }, 'separate');
  // 100,000 with VAT is 90,909 + 9,091, and 60,000 of rice is tax-free. 135,795 + 160,000 − 50,000 = 245,795
  const rice = { ...item('1', '60,000', '쌀'), taxFree: true };
  const nov17 = await deliver(
    '2026. 11. 17.',
    135_795n,
    { items: [item('4', '25,000', '식용유'), rice], paid: '50,000' },
    'included',
  );
  // A return: −12,345 − 1,234 = −13,579, which leaves 232,216
  const back = { ...item('1', '12,345'), returned: true };
  const nov24 = await deliver('2026. 11. 24.', 245_795n, { items: [back] }, 'separate');

  const november = await bill(nov24, nov3, nov17);
  await edit(november, { date: '2026. 11. 30.', dueDate: '2026. 12. 10.' });
  const first = await open(november);
  expect(first.pricing()).toMatchObject({
    totals: { supply: 262_014n, vat: 20_202n, total: 282_216n },
    due: 232_216n,
  });
  expect(rowsOf(first.draft.values, 'items')).toMatchObject([
    { name: '11/3 복사용지', spec: 'No. 2027-001' },
    { name: '11/17 식용유 외 1건', spec: 'No. 2027-002' },
    { name: '11/24 복사용지', spec: 'No. 2027-003' },
  ]);
  expect(['periodStart', 'periodEnd', 'arrears'].map((key) => first.read(key).text)).toEqual([
    '2026. 11. 3.',
    '2026. 11. 24.',
    '',
  ]);
  expect([await state(nov3), await state(nov17), await state(nov24)]).toEqual(Array(3).fill('billed'));
  expect((await workspace.tally({ text: '', status: 'unpaid' })).owed).toEqual({
    sum: '232216',
    overdueCount: 1,
    overdueSum: '232216',
  });

  // Billed is not yet paid. 232,216 + 220,000 = 452,216
  const dec2 = await deliver('2026. 12. 2.', 232_216n, { items: [item('2', '100,000')] }, 'separate');
  await workspace.markPaid(november, new Date(2026, 11, 12));
  expect(await owed()).toBe(0);
  // 452,216 − 232,216 = 220,000. Then 10% off 80,000, and VAT, is 79,200; 20,000 is paid, leaving 279,200
  const dec15 = await deliver(
    '2026. 12. 15.',
    220_000n,
    { items: [item('8', '10,000')], discountRate: '10', paid: '20,000' },
    'separate',
  );
  expect(await balance()).toBe(279_200n);

  const unbilled = await workspace.list({ text: '', status: 'unbilled', limit: 9 });
  expect(unbilled.map(({ id }) => id)).toEqual([dec15, dec2]);
  const december = await bill(dec2, dec15);
  await edit(december, { dueDate: '2027. 1. 6.' });
  expect((await open(december)).pricing()).toMatchObject({
    totals: { supply: 272_000n, vat: 27_200n, total: 299_200n },
    due: 279_200n,
  });
  expect(await offered(december)).toBeUndefined();
  expect((await workspace.tally({ text: '', customer: CUSTOMER })).owed).toMatchObject({
    sum: '279200',
    overdueCount: 0,
  });

  await pay(december);
  expect([await owed(), await balance()]).toEqual([0, undefined]);
  expect((await row(november))?.standing).toMatchObject({ payment: { day: '2026-12-12' } });
});

describe('입금 확인', () => {
  test('leaves the time of change, is not copied, outlives an edit, and can be taken back', async () => {
    const { workspace, row, edit, invoice, pay, state, owed } = await openShop();
    const id = await invoice('2026. 12. 1.', 100);
    const before = await row(id);
    await pay(id);
    expect(await row(id)).toEqual({ ...before, standing: expect.objectContaining({ state: 'paid' }) });
    expect(await state(await workspace.duplicate(id))).toBe('copy');
    await edit(id, { note: '감사합니다' });
    expect((await row(id))?.standing).toMatchObject({ state: 'paid', isChanged: false });
    await workspace.setPayment(id, null);
    expect(await owed()).toBe(100);
  });

  test('says so when the amount was changed afterwards', async () => {
    const { row, edit, invoice, pay } = await openShop();
    const id = await invoice('2026. 12. 1.', 100);
    await pay(id);
    await edit(id, { 'items.0.unitPrice': '900' });
    expect((await row(id))?.standing).toMatchObject({ state: 'paid', isChanged: true });
  });
});

describe('what is owed', () => {
  async function chain() {
    const shop = await openShop();
    const october = await shop.invoice('2026. 10. 31.', 100);
    const november = await shop.invoice('2026. 11. 30.', 200, { arrears: '100' });
    const december = await shop.invoice('2026. 12. 31.', 50, {
      arrears: '300',
      partnerName: '(주)다라 물산',
    });
    return { ...shop, october, november, december };
  }

  test('a chain is owed once, on its last invoice, and is settled with it', async () => {
    const { workspace, row, pay, owed, october, december } = await chain();
    expect(await workspace.tally({ text: '', status: 'unpaid' })).toMatchObject({ count: 1 });
    expect(await owed()).toBe(350);
    await pay(december);
    expect(await owed()).toBe(0);
    expect((await row(october))?.standing).toMatchObject({ state: 'carried', isSettled: true });
  });

  test('a carried invoice that is paid by itself comes off the last', async () => {
    const { workspace, pay, owed, october, november } = await chain();
    await pay(october);
    expect(await owed()).toBe(250);
    await pay(november);
    expect(await owed()).toBe(50);
    await workspace.setPayment(october, null);
    expect(await owed()).toBe(50);
  });

  test('but not if the later invoice has deducted that payment itself', async () => {
    const { edit, pay, owed, november, december } = await chain();
    await edit(december, { received: '300' });
    await pay(november);
    expect(await owed()).toBe(50);
  });

  test('deleting the later invoice, or its 전월 미수금, gives the debt back', async () => {
    const { workspace, edit, state, owed, october, november, december } = await chain();
    await workspace.remove(december);
    expect([await state(november), await owed()]).toEqual(['unpaid', 300]);
    await edit(november, { arrears: '' });
    expect([await state(october), await owed()]).toEqual(['unpaid', 300]);
  });

  test('what a smaller 전월 미수금 leaves out stays owed, until it is marked paid', async () => {
    const { row, edit, pay, owed, november, december } = await chain();
    await edit(december, { arrears: '120' });
    expect((await row(november))?.standing).toMatchObject({ state: 'unpaid', owed: '180' });
    expect(await owed()).toBe(350);
    await pay(november);
    expect(await owed()).toBe(170);
  });

  test('a larger one is owed in full', async () => {
    const { edit, owed, december } = await chain();
    await edit(december, { arrears: '1,000' });
    expect(await owed()).toBe(1050);
  });

  test('a 전월 미수금 is found in the invoice of that amount, and never in a paid one or another customer’s', async () => {
    const { invoice, pay, state, owed } = await openShop();
    const september = await invoice('2026. 9. 30.', 70);
    const october = await invoice('2026. 10. 31.', 100);
    await pay(await invoice('2026. 11. 1.', 70));
    const others = await invoice('2026. 11. 2.', 70, { partnerName: '마바상회' });
    await invoice('2026. 11. 30.', 5, { arrears: '70' });
    expect([await state(september), await state(october), await state(others)]).toEqual([
      'carried',
      'unpaid',
      'unpaid',
    ]);
    expect(await owed()).toBe(245);
  });

  test('a copy counts once it is another invoice, and a blank or fully prepaid one never', async () => {
    const { workspace, write, edit, invoice, owed, december } = await chain();
    await workspace.start('invoice');
    await write('invoice', { partnerName: CUSTOMER });
    await invoice('2027. 1. 2.', 80, { received: '80' });
    const copy = await workspace.duplicate(december);
    expect(await workspace.tally({ text: '', status: 'unpaid' })).toMatchObject({ count: 1 });
    await edit(copy, { date: '2027. 1. 6.', arrears: '' });
    expect(await owed()).toBe(400);
  });

  test('whatever is carried and paid, the sum is what was charged less what was paid', async () => {
    const random = seededRandom(18);
    const { workspace, row, edit, invoice, offered, pay, owed } = await openShop();
    let expected = 0;
    for (let day = 1; day <= 28; day++) {
      const won = 1000 * (1 + Math.floor(random() * 3));
      const id = await invoice(`2026. 12. ${day}.`, won);
      expected += won;
      if (random() < 0.6) await edit(id, { arrears: String((await offered(id)) ?? '') });
      const all = await workspace.list({ text: '', limit: 99 });
      const { id: chosen = id } = all[Math.floor(random() * random() * all.length)] ?? {};
      const standing = (await row(chosen))?.standing;
      const open = standing?.state === 'carried' && !standing.isSettled ? standing.left : undefined;
      const paying = standing?.state === 'unpaid' ? standing.owed : open;
      if (paying && random() < 0.5) {
        await pay(chosen);
        expected -= Number(paying);
      }
      expect(await owed()).toBe(expected);
    }
  });
});

describe('the last 잔액', () => {
  test('is of the latest statement before this one, of this customer', async () => {
    const { workspace, write, statement, offered, balance } = await openShop();
    const second = await statement('2026. 12. 9.', 200, { previous: '100', paid: '30' });
    await statement('2026. 12. 1.', 100);
    await workspace.duplicate(second);
    await write('transaction-statement', { partnerName: CUSTOMER });
    expect([await offered(second), await balance('㈜다라물산'), await balance('다라')]).toEqual([
      100n,
      270n,
      undefined,
    ]);
  });

  test('is a credit where too much was paid, and unknown where the last is in doubt', async () => {
    const { edit, statement, balance } = await openShop();
    const id = await statement('2026. 12. 1.', 100, { paid: '150' });
    expect(await balance()).toBe(-50n);
    await edit(id, { paid: '많이' });
    expect(await balance()).toBeUndefined();
  });

  test('loses nothing to an invoice whose statements it never held', async () => {
    const { statement, bill, pay, balance } = await openShop();
    const invoice = await bill(await statement('2026. 11. 1.', 100));
    await statement('2026. 12. 1.', 300);
    await pay(invoice);
    expect(await balance()).toBe(300n);
  });

  test('keeps an older debt until an invoice has asked for it', async () => {
    const { edit, statement, bill, pay, offered, balance } = await openShop();
    const invoice = await bill(await statement('2026. 11. 1.', 100, { previous: '900' }));
    expect(await offered(invoice)).toBe(900n);
    await pay(invoice);
    expect(await balance()).toBe(900n);
    await edit(invoice, { arrears: '900' });
    expect(await balance()).toBeUndefined();
  });

  test('follows an earlier statement that is corrected, added or deleted, until a 전잔금 is typed', async () => {
    const { workspace, edit, statement, takeOffer, balance } = await openShop();
    const first = await statement('2026. 12. 1.', 100);
    const last = await statement('2026. 12. 3.', 200);
    await takeOffer(last);
    await edit(first, { paid: '30' });
    expect(await balance()).toBe(270n);
    await takeOffer(await statement('2026. 12. 2.', 5));
    expect(await balance()).toBe(275n);
    await workspace.remove(first);
    expect(await balance()).toBe(205n);
    await edit(last, { previous: '1,000' });
    expect(await balance()).toBe(1200n);
  });

  test('keeps what a statement has grown by since its invoice was paid', async () => {
    const { edit, statement, bill, pay, balance } = await openShop();
    const id = await statement('2026. 12. 1.', 100);
    await pay(await bill(id));
    await edit(id, { 'items.0.unitPrice': '110' });
    expect(await balance()).toBe(10n);
  });

  test('is nothing after a paid month that began with a return', async () => {
    const { statement, bill, pay, balance } = await openShop();
    const back = await statement('2026. 12. 1.', 0, { items: [{ ...item('1', '10'), returned: true }] });
    await pay(await bill(back, await statement('2026. 12. 2.', 100, { previous: '-10' })));
    expect(await balance()).toBeUndefined();
  });

  test('a payment that is both marked and written on the next statement counts once', async () => {
    const { workspace, open, statement, bill, pay, balance } = await openShop();
    await pay(await bill(await statement('2026. 11. 1.', 100)));
    const next = await statement('2026. 12. 1.', 300, { previous: '100', paid: '100' });
    expect(await balance()).toBe(300n);
    const { id, leftOut } = await workspace.bundle([next]);
    expect([(await open(id)).pricing().due, leftOut]).toEqual([300n, 100n]);
  });
});

describe('묶어서 청구하기', () => {
  test("adds up each statement's own VAT, in lines that read well and need nothing more", async () => {
    const { open, statement, bill } = await openShop();
    const of = (date: string) => statement(date, 12_345, { subject: date }, 'separate');
    const form = await open(await bill(await of('2026. 12. 1.'), await of('2026. 12. 2.')));
    expect(form.pricing().totals).toEqual({ supply: 24_690n, vat: 2_468n, total: 27_158n });
    expect(form.read('subject').text).toBe('');
    expect(exportWarnings(form).filter(({ key }) => key.startsWith('items'))).toEqual([]);
    const [, items] = form.template.sections;
    expect(summarizeRow(form, items, 0)).toEqual({
      title: '12/1 복사용지',
      detail: 'No. 2027-001 · 합계 13,579원',
      figure: '12,345원',
    });
  });

  test('says why it cannot', async () => {
    const { workspace, statement, invoice } = await openShop();
    const sound = await statement('2026. 12. 1.', 100);
    const refusalWith = async (id: string) => workspace.checkBundle([sound, id]);
    const cases: [string, RegExp][] = [
      [
        await statement('2026. 12. 2.', 1, { partnerName: '마바상회' }),
        /서로 다릅니다.*\n· 다라물산\n· 마바상회/,
      ],
      [await statement('2026. 12. 2.', 1, { items: [] }), /합계가 없는.*\n.*2027-003/],
      [await statement('2026. 12. 2.', 1, { paid: '많이' }), /입금액을 읽을 수 없는/],
      [await statement('2026. 12. 2.', 1, { partnerName: '' }), /거래처가 비어/],
      [await invoice('2026. 12. 2.', 1), /거래명세서만/],
    ];
    for (const [id, message] of cases) {
      expect(await refusalWith(id)).toEqual({ refusal: expect.stringMatching(message) });
    }
    expect(await workspace.checkBundle(Array(101).fill(sound))).toHaveProperty('refusal');
  });

  test('청구함 leaves the time of change, is not copied, and goes with the line or the invoice', async () => {
    const { workspace, open, row, edit, statement, bill, state } = await openShop();
    const a = await statement('2026. 12. 1.', 100);
    const b = await statement('2026. 12. 2.', 200);
    const before = await row(a);
    const invoice = await bill(a, b);
    expect(await row(a)).toEqual({ ...before, standing: expect.objectContaining({ isChanged: false }) });
    expect(await state(await workspace.duplicate(a))).toBeUndefined();
    await edit(a, { 'items.0.quantity': '2' });
    expect((await row(a))?.standing).toMatchObject({ state: 'billed', isChanged: true });
    await edit(invoice, { items: rowsOf((await open(invoice)).draft.values, 'items').slice(0, 1) });
    expect([await state(a), await state(b)]).toEqual(['billed', undefined]);
    await workspace.remove(invoice);
    expect(await state(a)).toBeUndefined();
  });

  test('notices a statement that was billed, a copy, and one inside a billed 전잔금', async () => {
    const { workspace, statement, state } = await openShop();
    const a = await statement('2026. 12. 1.', 100);
    const b = await statement('2026. 12. 2.', 200, { previous: '100' });
    const c = await statement('2026. 12. 3.', 300, { previous: '300' });
    const copy = await workspace.duplicate(c);
    const invoice = { id: await workspace.carryOver(b, 'invoice') };
    expect(await state(b)).toBe('billed');
    expect(await workspace.rebillingsOf(b)).toHaveLength(1);
    expect(await workspace.checkBundle([a, b, c, copy])).toMatchObject({
      rebillings: [
        { statement: { id: a }, as: 'arrears', invoice },
        { statement: { id: b }, as: 'line', invoice },
        { statement: { id: copy }, as: 'copy' },
      ],
    });
  });

  test('doubts a statement that a later invoice typed by hand could hold', async () => {
    const { workspace, statement, invoice } = await openShop();
    const held = await statement('2026. 11. 1.', 100);
    const tooLarge = await statement('2026. 11. 2.', 900);
    const later = await statement('2026. 12. 1.', 100);
    const typed = await invoice('2026. 11. 30.', 150);
    await invoice('2026. 12. 31.', 5000, { partnerName: '마바상회' });
    expect(await workspace.checkBundle([held, tooLarge, later])).toMatchObject({
      rebillings: [{ statement: { id: held }, as: 'maybeTyped', invoice: { id: typed } }],
    });
  });

  test("a renewed copy does not bill last month's statements again", async () => {
    const { workspace, open, statement, bill } = await openShop();
    const copy = await open(await workspace.duplicate(await bill(await statement('2026. 12. 1.', 100))));
    expect(previewRenewal(copy, workspace.now()).cleared).toContain('묶어서 청구한 거래명세서');
    const renewed = fillForm(copy.template, renewDraft(copy, await workspace.renewalSeed(copy)));
    expect(renewed.pricing().state).toBe('empty');
    expect(rowsOf(renewed.draft.values, 'items')).toHaveLength(1);
  });
});

describe('an 입금액 that may have paid an earlier invoice', () => {
  /** November's 100 is billed, and 40 comes in with December's delivery of 300. */
  async function partPaid(more: Typing = {}, won = 300) {
    const shop = await openShop();
    const november = await shop.bill(await shop.statement('2026. 11. 1.', 100));
    const next = await shop.statement('2026. 12. 1.', won, { previous: '100', paid: '40', ...more });
    const doubts = async () => {
      const check = await shop.workspace.checkBundle([next]);
      return 'doubts' in check ? check.doubts : undefined;
    };
    return { ...shop, november, next, doubts };
  }

  test('is asked about while that invoice is open, and once it is marked paid', async () => {
    const { workspace, pay, november, next, doubts } = await partPaid();
    const asked = [{ statement: { id: next }, invoices: [{ id: november }], received: '40' }];
    expect(await doubts()).toMatchObject(asked);
    await pay(november);
    expect(await doubts()).toMatchObject(asked);
    // Paid before the delivery, but the 전잔금 still holds it.
    await workspace.markPaid(november, new Date(2026, 10, 20));
    expect(await doubts()).toMatchObject(asked);
  });

  test('is deducted or not as the user says, and the next 전잔금 agrees', async () => {
    const { workspace, open, row, pay, balance, november, next } = await partPaid();
    await pay(november);
    const deducted = await workspace.bundle([next]);
    expect([(await open(deducted.id)).pricing().due, await balance()]).toEqual([260n, 260n]);
    await workspace.remove(deducted.id);
    const { id } = await workspace.bundle([next], [next]);
    expect([(await open(id)).pricing().due, await balance()]).toEqual([300n, 300n]);
    expect((await row(next))?.standing).toMatchObject({ isReceiptChanged: false });
    await pay(id);
    expect(await balance()).toBeUndefined();
  });

  test('comes off the invoice that it paid, and so off the 전월 미수금', async () => {
    const { workspace, row, edit, takeOffer, owed, november, next } = await partPaid();
    const { id } = await workspace.bundle([next], [next]);
    expect((await row(november))?.standing).toMatchObject({ state: 'unpaid', owed: '60' });
    expect([await takeOffer(id, 'arrears'), await owed()]).toEqual([60, 360]);
    await edit(november, { received: '40' });
    expect(await owed()).toBe(360);
  });

  test('pays that invoice off, and the rest is deducted', async () => {
    const { workspace, open, state, owed, balance, november, next } = await partPaid({ paid: '350' });
    const { id } = await workspace.bundle([next], [next]);
    expect((await open(id)).read('received').text).toBe('250');
    expect([await state(november), await owed(), await balance()]).toEqual(['paidOnStatements', 50, 50n]);
  });

  test('is flagged once the invoice that it paid is deleted', async () => {
    const { workspace, row, november, next } = await partPaid();
    await workspace.bundle([next], [next]);
    await workspace.remove(november);
    expect((await row(next))?.standing).toMatchObject({ isReceiptChanged: true });
  });

  test.each([
    [true, 300n],
    [false, 260n],
  ])('is settled at 입금 확인 (part of it: %s), and not asked about again', async (isPart, left) => {
    const { workspace, open, bill, balance, november, next, doubts } = await partPaid();
    expect(await workspace.paymentDoubts(november)).toMatchObject([{ received: '40' }]);
    await workspace.markPaid(november, new Date(2026, 11, 9), isPart ? [next] : []);
    await workspace.markPaid(november, new Date(2026, 11, 10), []);
    expect([await balance(), await doubts()]).toEqual([left, []]);
    expect((await open(await bill(next))).pricing().due).toBe(left);
  });

  test.each([1, 2, 3])('however a customer pays, each offer is what they owe (seed %i)', async (seed) => {
    const random = seededRandom(seed);
    const { workspace, edit, statement, takeOffer, owed } = await openShop();
    let debt = 0;
    for (let month = 7; month <= 12; month++) {
      const ids: string[] = [];
      let billedDebt = debt;
      for (let day = 1; day <= 4; day++) {
        // No two amounts are alike, so that only the answers decide.
        const won = 1000 + Math.floor(random() * 90_000);
        const paid = random() < 0.5 ? Math.floor(random() * (debt + won)) : 0;
        const id = await statement(`2026. ${month}. ${day}.`, won, { paid: String(paid) });
        expect(await takeOffer(id)).toBe(debt);
        ids.push(id);
        debt += won - paid;
        billedDebt = Math.max(0, billedDebt - paid);
        if (random() < 0.85) continue;
        for (const invoice of await workspace.list({ text: '', status: 'unpaid', limit: 9 }))
          await workspace.markPaid(invoice.id, new Date(2026, month - 1, day), ids);
        debt -= billedDebt;
        billedDebt = 0;
      }
      const { id } = await workspace.bundle(ids, ids);
      await edit(id, { date: `2026. ${month}. 28.` });
      if (random() < 0.6) await takeOffer(id, 'arrears');
      expect(await owed()).toBe(debt);
    }
  });

  test('is not asked about where it can mean one thing only', async () => {
    const onTheSpot = await partPaid({ paid: '300' });
    expect(await onTheSpot.doubts()).toEqual([]);
    const repeat = await partPaid({ paid: '100' });
    await repeat.pay(repeat.november);
    expect(await repeat.doubts()).toEqual([]);
    const afresh = await partPaid({ previous: '' });
    await afresh.workspace.markPaid(afresh.november, new Date(2026, 10, 20));
    expect(await afresh.doubts()).toEqual([]);
  });

  test('is asked about where each month comes to the same', async () => {
    const { doubts } = await partPaid({ paid: '100' }, 100);
    expect(await doubts()).toHaveLength(1);
  });
});

test('an 입금액 typed after billing is flagged until the invoice deducts it or is paid', async () => {
  const { row, edit, statement, bill, pay } = await openShop();
  const id = await statement('2026. 12. 1.', 100, { paid: '10' });
  const invoice = await bill(id, await statement('2026. 12. 2.', 200, { paid: '5' }));
  const isFlagged = async (isReceiptChanged: boolean) =>
    expect((await row(id))?.standing).toMatchObject({ isChanged: false, isReceiptChanged });
  await isFlagged(false);
  await edit(id, { paid: '40' });
  await isFlagged(true);
  await edit(invoice, { received: '45' });
  await isFlagged(false);
  await edit(id, { paid: '' });
  await isFlagged(true);
  await pay(invoice);
  await isFlagged(false);
});

test('a statement is flagged while the unpaid invoice that was carried over from it says otherwise', async () => {
  const { workspace, row, edit, statement } = await openShop();
  const id = await statement('2026. 12. 1.', 100, { previous: '7', paid: '10' });
  const invoice = await workspace.carryOver(id, 'invoice');
  const isFlagged = async (flagged: boolean) =>
    expect((await row(id))?.standing).toMatchObject({ isChanged: flagged, isReceiptChanged: flagged });
  await isFlagged(false);
  await edit(id, { 'items.0.quantity': '2', paid: '40' });
  await isFlagged(true);
  await edit(invoice, { 'items.0.quantity': '2', received: '40' });
  await isFlagged(false);
});

test("a statement's second line in one invoice is cautioned", async () => {
  const { open, edit, statement, bill } = await openShop();
  const invoice = await bill(await statement('2026. 12. 1.', 100), await statement('2026. 12. 2.', 100));
  const rows = rowsOf((await open(invoice)).draft.values, 'items');
  await edit(invoice, { items: [...rows, { ...rows[0], name: '다른 이름' }] });
  expect(exportWarnings(await open(invoice)).filter(({ key }) => key.startsWith('items'))).toMatchObject([
    { key: 'items.2.name', caution: true, message: expect.stringMatching(/1번.*두 번 청구/) },
  ]);
});

test('미청구 leaves out what was paid on the spot, unless that may have paid an invoice', async () => {
  const { workspace, invoice, statement } = await openShop();
  await invoice('2026. 11. 30.', 100);
  await statement('2026. 12. 1.', 70, { paid: '70', previous: '100' });
  const listed = [
    await statement('2026. 12. 2.', 70, { paid: '69' }),
    await statement('2026. 12. 3.', 70, { paid: '71' }),
    await statement('2026. 12. 4.', 100, { paid: '100' }),
  ];
  await statement('2026. 12. 5.', 100, { paid: '100', partnerName: '마바상회' });
  const unbilled = await workspace.list({ text: '', status: 'unbilled', limit: 9 });
  expect(unbilled.map(({ id }) => id).reverse()).toEqual(listed);
});

test('an 입금표 is for what the books say was left of its invoice', async () => {
  const { workspace, open, invoice, statement, pay, takeOffer } = await openShop();
  const slipFor = async (id: string) =>
    (await open(await workspace.carryOver(id, 'payment-slip'))).read('paid').text;
  const november = await invoice('2026. 11. 30.', 100);
  const delivery = await statement('2026. 12. 5.', 300, { paid: '40' });
  const { id: december } = await workspace.bundle([delivery], [delivery]);
  await takeOffer(december, 'arrears');
  expect([await slipFor(november), await slipFor(december)]).toEqual(['60', '360']);
  await pay(november);
  expect([await slipFor(november), await slipFor(december)]).toEqual(['60', '300']);
  expect((await open(december)).pricing().due).toBe(360n);
});

test("a bundle's 입금표 counts the items of all its statements", async () => {
  const { workspace, open, statement, bill } = await openShop();
  const items = [item('1', '100', '양파'), item('1', '100', '두부')];
  const bundle = await bill(
    await statement('2026. 12. 5.', 0, { items }),
    await statement('2026. 12. 6.', 0, { items }),
  );
  const slip = await open(await workspace.carryOver(bundle, 'payment-slip'));
  expect(slip.read('subject').text).toBe('12/5 양파 외 3건');
});
