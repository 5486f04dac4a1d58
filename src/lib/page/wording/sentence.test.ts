import { formOf } from '@test/pages/paperOf';

import { fillSentence, fillOrEmpty } from './sentence';

const invoice = formOf('invoice', {
  partnerName: '{date} [[x]] $&',
  arrears: '113560',
  periodStart: '2026-10-14',
  dueDate: '다음 달',
  items: [
    { name: '가', quantity: '1.5', unitPrice: '1000' },
    { name: '나', unitPrice: '500' },
  ],
});

test.each([
  [
    '{date} {date:long} {date:weekday} {date:monthDay}',
    '2026. 10. 14. 2026년 10월 14일 2026. 10. 14.(수) 10. 14.',
  ],
  ['{arrears} {arrears:bare} {arrears:sign}', '113,560원 113,560 ₩113,560'],
  ['{arrears:words}', '일금 일십일만삼천오백육십원정 (₩113,560)'],

  ['{items.amount} {items.name} {totals.total}', '2,000원 가, 나 2,200원'],
  ['{periodStart~periodEnd|현재}', '2026. 10. 14. ~ 현재'],
  ['{periodStart~periodEnd|}', '2026. 10. 14.'],
  ['{periodStart~date}', '2026. 10. 14.'],
  ['{subject|없음}', '없음'],
  ['가[[ ({subject})]][[ ({arrears})]]', '가 (113,560원)'],

  ['{honorific:boxes}', '■\u00a0귀하    □\u00a0귀중'],
])('%s', (sentence, printed) => {
  expect(fillSentence(invoice, sentence)).toBe(printed);
});

test.each([
  [
    [{ printWhen: ['subject'], text: '가' }, { printWhen: ['arrears'], text: '{arrears}' }, '다'],
    '113,560원',
  ],
  [[{ printWhen: ['subject', 'items'], text: '가' }, '나'], '가'],
  [[{ printUnless: ['subject', 'items.name'], text: '가' }, '나'], '나'],
  [[{ printUnless: ['subject', 'items.spec'], text: '가' }, '나'], '가'],
  [[{ printWhen: ['totals.incomeTax'], text: '가' }], ''],
])('prints the first case that applies of %j', (cases, printed) => {
  expect(fillSentence(invoice, cases)).toBe(printed);
});

test('prints typed text as it is, readable or not', () => {
  expect(fillSentence(invoice, '{partnerName} [[{partnerName}]]')).toBe('{date} [[x]] $& {date} [[x]] $&');
  expect(fillSentence(invoice, '{dueDate:long}')).toBe('다음 달');
});

test('leaves a blank for the pen in a sentence, and nothing in a cell', () => {
  expect(fillSentence(invoice, '금 {received}')).toBe('금 __________원');
  expect(fillSentence(invoice, '{periodEnd:long}까지')).toMatch(/^\u3000+년\u3000+월\u3000+일까지$/);
  expect(fillOrEmpty(invoice, '{periodEnd:long}까지')).toBe('');
});
