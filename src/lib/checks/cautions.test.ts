import { filled, type Typing } from '@test/logic/forms';

import { locate } from '@/lib/document/places';

import { exportWarnings, problemAt, waitsForExport } from './problems';

const cautionedKeys = (id: string, typing: Typing) =>
  exportWarnings(filled(id, typing)).flatMap(({ key, caution }) => (caution ? key : []));

function problemIn(id: string, typing: Typing, key: string) {
  const form = filled(id, typing);
  return problemAt(form, locate(form.template, key)!);
}

test.each<[Typing, string[]]>([
  [{ amount: '1,000,000', rate: '20', lateRate: '20' }, []],
  [{ amount: '100,000', rate: '20.01', lateRate: '24' }, ['rate', 'lateRate']],
  [{ amount: '99,999', rate: '30' }, []],
  [{ rate: '30' }, ['rate']],
  [{ rate: '삼십몇' }, []],
])('interest of %j', (typing, keys) => {
  expect(cautionedKeys('loan-note', typing)).toEqual(keys);
});

// 8 January 2027 is a Friday.
test.each<[Typing, string | undefined]>([
  [{ start: '20270107', end: '20270108', usedDays: '2' }, undefined],
  [{ start: '20270107', end: '20270108', usedDays: '1.5' }, undefined],
  [{ start: '20270107', end: '20270108', usedDays: '5' }, '2'],
  [{ start: '20270108', end: '20270111', usedDays: '4' }, '2'],
  [{ start: '20270104', end: '20270129', usedDays: '21' }, '20'],
  [{ start: '20270108', usedDays: '2' }, '1'],
  [{ start: '20270108', usedDays: '1', kind: '오후 반차' }, '0.5'],
  [{ start: '20270108', usedDays: '0.5', kind: '오후 반차' }, undefined],
  [{ start: '20270109', end: '20270110', usedDays: '2' }, undefined],
  [{ start: '20270109', end: '20270110', usedDays: '3' }, '2'],
  [{ start: '20270108', end: '20270110', usedDays: '4' }, '1'],
  [{ start: '20270110', end: '20270112', usedDays: '4' }, '2'],
  [{ start: '20270108', end: '언젠가', usedDays: '9' }, undefined],
  [{ start: '20270108', end: '20270107', usedDays: '9' }, undefined],
])('a leave of %j is offered %s days', (typing, days) => {
  expect(problemIn('leave-request', typing, 'usedDays')?.answers?.[0]?.text).toBe(days);
  if (days) expect(problemIn('leave-request', { ...typing, usedDays: days }, 'usedDays')).toBeUndefined();
});

test.each([
  ['12:59', '', undefined],
  ['13:00', '', '30분'],
  ['13:30', '30', undefined],
  ['17:29', '30', undefined],
  ['17:30', '30', '60분'],
  ['18:00', '60', undefined],
  ['18:00', '0', '60분'],
])('work from 09:00 to %s with a break of "%s"', (to, rest, due) => {
  const found = [
    problemIn(
      'part-time-contract',
      { shifts: [{ from: '09:00', to, breakMinutes: rest }] },
      'shifts.0.breakMinutes',
    ),
    problemIn('overtime-request', { shifts: [{ from: '09:00', to, rest }] }, 'shifts.0.rest'),
    problemIn(
      'shift-schedule',
      { shifts: [{ start: '09:00', end: to, breakMinutes: rest }] },
      'shifts.0.breakMinutes',
    ),
    problemIn(
      'attendance-sheet',
      { records: [{ arrived: '09:00', departed: to, breakMinutes: rest }] },
      'records.0.breakMinutes',
    ),
    problemIn(
      'employment-contract',
      { startTime: '09:00', endTime: to, breakMinutes: rest || '0' },
      'breakMinutes',
    ),
  ];
  expect(found.map((problem) => problem?.message.match(/\d+분/)?.[0])).toEqual(Array(5).fill(due));
});

test.each([
  ['15', '20260630', true],
  ['15', '20260701', false],
  ['15', '20260710', false],
  ['15', '20260711', true],
  ['15', '20261001', true],
  ['11', '20261010', false],
  ['11', '20261011', true],
  ['2', '20261205', false],
  ['2', '20261206', true],
  ['7.5', '20260705', false],
])('with %s days that expire in December, a notice on %s is mistimed: %s', (granted, date, mistimed) => {
  const problem = problemIn('leave-use-notice', { end: '20261231', granted, date }, 'date');
  expect(problem?.message.includes('2026. 7. 1. ~ 2026. 7. 10.') ?? false).toBe(mistimed);
});

const answered = { title: '지원동기', answer: '일하고 싶습니다.' };

test.each<[string, Typing, string[]]>([
  ['leave-use-notice', { date: '20260703', replyBy: '20260712' }, ['replyBy']],
  ['leave-use-notice', { date: '20260703', replyBy: '20260713' }, []],
  ['leave-use-notice', { plans: [{ start: '20260803', end: '20260807', days: '6' }] }, ['plans.0.days']],
  ['dismissal-notice', { date: '20270106', dismissal: '20270204' }, ['dismissal']],
  ['dismissal-notice', { date: '20270106', dismissal: '20270205' }, []],
  ['dismissal-notice', { date: '20270106', dismissal: '20270107', noticePay: '지급' }, []],
  ['cash-book', { opening: '1,000', entries: [{ outgo: '1,000' }] }, []],
  [
    'cash-book',
    { entries: [{ outgo: '1' }, {}, { outgo: '1' }, { income: '5' }, { outgo: '9' }] },
    ['entries.0.balance', 'entries.4.balance'],
  ],
  ['inventory-ledger', { opening: '10', moves: [{ outgoing: '10.5' }] }, ['moves.0.stock']],
  [
    'daily-cash-report',
    { accounts: [{ paid: '1' }, { paid: '1' }] },
    ['accounts.0.after', 'accounts.1.after'],
  ],
  ['annual-leave-ledger', { staff: [{ granted: '15', used: '16' }] }, ['staff.0.remaining']],
  ['receivables-list', { debts: [{ billed: '100', collected: '1,000' }] }, ['debts.0.balance']],
  ['customer-ledger', { opening: '-1,000' }, []],
  ['self-introduction', { questions: [answered, { title: '포부' }, {}] }, ['questions.1.answer']],
  ['official-letter', { recipient: '수신자참조' }, ['recipients']],
  ['official-letter', { recipient: '수신자 참조', recipients: '다라물산, 마바상회' }, []],
  ['official-letter', { recipient: '다라물산 대표이사' }, []],
  ['payslip', { earnings: [{ item: '식대' }, { item: '시간 외 수당' }] }, ['earnings.1.method']],
  ['payslip', { earnings: [{ item: '연장근로수당', method: '10시간 × 15,000원 × 1.5' }] }, []],
  ['employment-contract', { wages: [{ item: '기본급', amount: '2,600,000' }, {}] }, ['wages.0.method']],
  ['salary-agreement', { parts: [{ item: '기본급', yearly: '36,000,000' }] }, ['parts.0.method']],
  ['payroll-register', { staff: [{ base: '100', overtime: '0', allowance: '0' }] }, []],
  [
    'payroll-register',
    { staff: [{ base: '100', night: '2', allowance: '50', deduction: '200' }] },
    ['staff.0.basis', 'staff.0.allowanceDetail', 'staff.0.net'],
  ],
  ['severance-statement', { severance: '9,000,000' }, ['formula']],
])('%s with %j is cautioned at %j', (id, typing, keys) => {
  expect(cautionedKeys(id, typing)).toEqual(keys);
});

test('an error comes before a caution', () => {
  const typing = { date: '20260703', replyBy: '20260702' };
  expect(problemIn('leave-use-notice', typing, 'replyBy')?.severity).toBe('error');
});

test('the questions of a new 자기소개서 are not pointed out before export', () => {
  expect(waitsForExport(problemIn('self-introduction', {}, 'questions.1.answer'))).toBe(true);
});

test.each([
  [['50', '50'], []],
  [['33.33', '33.33', '33.33'], []],
  [Array(6).fill('16.67'), []],
  [['50', '49.99'], ['shareTotal']],
  [['33', '33', '33'], ['shareTotal']],
])('shares of %j', (shares, keys) => {
  const partners = shares.map((share) => ({ share }));
  expect(cautionedKeys('partnership-agreement', { partners })).toEqual(keys);
});
