import { filled, item, TODAY, type Typing, withTyping } from '@test/logic/forms';
import { sampleProfile } from '@test/storage/sampleRecords';

import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';

import { copyDraft } from './copyDraft';
import { plansAsResults, previewRenewal, type RenewalSeed, renewDraft } from './renewDraft';

const saved = (id: string, typing: Typing) => {
  const { template, draft } = filled(id, typing);
  return fillForm(template, editDraft(template, draft, TODAY));
};

function copyOf(source: FilledForm, typing: Typing = {}) {
  const draft = copyDraft(source, 'copy', TODAY);
  return fillForm(source.template, { ...draft, values: withTyping(draft.values, typing) });
}

const renewed = (copy: FilledForm, seed: Partial<RenewalSeed> = {}) =>
  fillForm(copy.template, renewDraft(copy, { now: TODAY, serial: 12, profile: null, ...seed }));

const textsOf = ({ read }: FilledForm, keys: object) =>
  Object.fromEntries(Object.keys(keys).map((key) => [key, read(key).text]));

// Today is Wednesday, 6 January 2027.
test.each<[string, Typing, Record<string, string>]>([
  [
    'invoice',
    {
      date: '2026. 12. 7.',
      dueDate: '2026. 12. 17.',
      arrears: '5,000',
      received: '1,000',
      note: '감사합니다',
    },
    {
      date: '2027. 1. 6.',
      number: '2027-012',
      dueDate: '2027. 1. 16.',
      arrears: '',
      received: '',
      note: '감사합니다',
    },
  ],
  [
    'invoice',
    {
      date: '2026. 11. 5.',
      dueDate: '2026. 11. 30.',
      periodStart: '2026. 10. 1.',
      periodEnd: '2026. 10. 31.',
    },
    { dueDate: '2027. 1. 31.', periodStart: '2026. 12. 1.', periodEnd: '2026. 12. 31.' },
  ],
  [
    'invoice',
    { dueDate: '2027. 1. 20.', periodStart: '2026. 12. 1.', periodEnd: '2026. 12. 31.' },
    { dueDate: '2027. 1. 20.', periodStart: '2026. 12. 1.', periodEnd: '2026. 12. 31.' },
  ],
  [
    'transaction-statement',
    { previous: '100,000', paid: '80,000', items: [{ ...item('1', '130,000'), date: '2026. 12. 1.' }] },
    { previous: '', paid: '', balance: '143,000', 'items.0.date': '' },
  ],
  [
    'work-report',
    { date: '2026. 12. 31.', start: '2026. 12. 28.', end: '2027. 1. 1.', summary: '끝', reporter: '성춘향' },
    { start: '2027. 1. 4.', end: '2027. 1. 8.', summary: '', reporter: '성춘향' },
  ],
  [
    'work-report',
    { start: '2027. 1. 4.', end: '2027. 1. 8.' },
    { start: '2027. 1. 11.', end: '2027. 1. 15.' },
  ],
  [
    'work-report',
    { start: '2027. 1. 1.', end: '2027. 1. 31.' },
    { start: '2027. 2. 1.', end: '2027. 2. 28.' },
  ],
  [
    'work-report',
    { start: '2026. 10. 1.', end: '2026. 12. 31.' },
    { start: '2027. 1. 1.', end: '2027. 3. 31.' },
  ],
  [
    'work-report',
    { start: '2026. 11. 21.', end: '2026. 12. 20.' },
    { start: '2026. 12. 21.', end: '2027. 1. 20.' },
  ],
  ['work-report', { start: '2026. 11. 3.', end: '2026. 12. 20.' }, { start: '', end: '' }],
  ['work-report', { date: '2026. 12. 30.', start: '2026. 12. 30.' }, { start: '2027. 1. 6.', end: '' }],
  [
    'payslip',
    { date: '2026. 12. 25.', month: '2026. 12.', overtime: '8' },
    { month: '2027. 1.', overtime: '' },
  ],
  ['payslip', { date: '2026. 12. 10.', month: '2026. 11.' }, { month: '2026. 12.' }],
  ['payslip', { month: '2027. 1.' }, { month: '2027. 1.' }],
  [
    'cash-book',
    {
      date: '2026. 10. 31.',
      start: '2026. 10. 1.',
      end: '2026. 10. 31.',
      opening: '500',
      entries: [{ income: '300' }],
    },
    { start: '2026. 11. 1.', end: '2026. 11. 30.', opening: '800', 'entries.0.income': '' },
  ],
  [
    'inventory-ledger',
    { opening: '10', moves: [{ outgoing: '3' }] },
    { opening: '7', 'moves.0.outgoing': '' },
  ],
  ['inventory-ledger', { opening: '10' }, { opening: '10' }],
  [
    'daily-cash-report',
    { day: '2027. 1. 5.', accounts: [{ account: '보통예금', before: '900', paid: '1,000' }] },
    {
      day: '2027. 1. 6.',
      'accounts.0.account': '보통예금',
      'accounts.0.before': '-100',
      'accounts.0.paid': '',
    },
  ],
  ['employment-certificate', { joined: '2020. 3. 2.' }, { joined: '2020. 3. 2.' }],
  ['leave-request', { start: '2026. 8. 3.', usedDays: '1' }, { start: '', usedDays: '' }],
])('%s with %j is renewed as %j', (id, typing, expected) => {
  expect(textsOf(renewed(copyOf(saved(id, typing))), expected)).toEqual(expected);
});

test('the title follows again, the issuer is today’s, and on a full disk the number is left', () => {
  const copy = copyOf(
    saved('invoice', { partnerName: '다라물산', number: '2026-009', accountNumber: '111' }),
  );
  expect(copy.draft.title).toBe('다라물산 사본');
  expect(renewed(copy, { profile: sampleProfile(), serial: null }).draft).toMatchObject({
    title: '다라물산',
    offersRenewal: false,
    values: { accountNumber: '000-0000-0000', number: '2026-009' },
    replacedDetails: { accountNumber: '111' },
  });
});

test('what was typed into the copy before renewing stays', () => {
  const results = [{ task: '끝난 일' }];
  const original = saved('work-report', { summary: '지난주', issues: '없음', results });
  const copy = copyOf(original, { summary: '이번 주', results: [...results, { task: '새 일' }] });
  const expected = { summary: '이번 주', issues: '', 'results.0.task': '새 일', 'results.1.task': '' };
  expect(textsOf(renewed(copy, { original }), expected)).toEqual(expected);
});

test('an earlier deal’s payment and row dates that are out of sight go too', () => {
  const { template, draft } = copyOf(
    saved('delivery-note', { items: [{ name: '볼펜', date: '2026. 12. 1.' }] }),
  );
  const handedOn = { received: '80,000', 'partner.businessType': '도소매' };
  const next = renewed(fillForm(template, { ...draft, handedOn })).draft;
  expect(next.handedOn).toEqual({ 'partner.businessType': '도소매' });
  expect(next.values['items.0.date']).toBeUndefined();
});

test('the offer says what moves and what is cleared, and plans can become results', () => {
  const period = { start: '2027. 1. 4.', end: '2027. 1. 8.' };
  const copy = copyOf(saved('work-report', { ...period, summary: '끝', plans: [{ task: '할 일' }] }));
  expect(previewRenewal(copy, TODAY)).toEqual({
    moved: ['보고기간 시작일 → 2027. 1. 11.', '보고기간 종료일 → 2027. 1. 15.'],
    cleared: ['요약', '계획'],
  });
  expect(plansAsResults(copy, renewed(copy).draft.values)).toMatchObject({
    'results.0.task': '할 일',
    summary: null,
  });
});
