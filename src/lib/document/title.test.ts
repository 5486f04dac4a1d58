import { filled, type Typing } from '@test/logic/forms';

import { withFollowingTitle, withTypedTitle } from './title';

function titleOf(id: string, typing: Typing, typedTitle = '') {
  const { template, draft } = filled(id, typing);
  return withFollowingTitle(template, withTypedTitle(draft, typedTitle)).title;
}

test.each<[string, Typing, string]>([
  ['quotation', {}, '견적서'],
  ['quotation', { partnerName: ' 다라물산\n' }, '다라물산'],
  ['quotation', { partnerName: '다라물산', subject: '1월 납품' }, '다라물산 1월 납품'],
  ['cash-book', { start: '20261201', end: '2026. 12. 31.' }, '2026년 12월'],
  ['work-report', { start: '2026. 12. 21.', end: '2026. 12. 25.' }, '2026. 12. 21.~12. 25.'],
  ['work-report', { start: '2026. 12. 28.', end: '2027. 1. 1.' }, '2026. 12. 28.~2027. 1. 1.'],
  ['work-report', { start: '2026. 12. 21.' }, '2026. 12. 21.'],
  ['employment-certificate', { name: '성춘향' }, '성춘향'],
])('the title of %s with %j follows as %s', (id, typing, title) => {
  expect(titleOf(id, typing)).toBe(title);
});

test('a typed title stays, and a blank one follows again', () => {
  expect(titleOf('quotation', { partnerName: '다라물산' }, '급한 건')).toBe('급한 건');
  expect(titleOf('quotation', { partnerName: '다라물산' }, '  ')).toBe('다라물산');
});

test('a following title is cut at 200 whole characters', () => {
  expect(titleOf('quotation', { partnerName: '👍🏽'.repeat(200), subject: '납품' })).toBe('👍🏽'.repeat(200));
});
