import { filled, TODAY, type Typing, withTyping } from '@test/logic/forms';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';
import { copyDraft } from '@/lib/reuse/copyDraft';

import { problemAt } from './problems';

function problemInCopy(original: FilledForm, typing: Typing, key: string) {
  const { template } = original;
  const copy = copyDraft(original, 'copy', TODAY);
  const edited = fillForm(template, { ...copy, values: withTyping(copy.values, typing) });
  return problemAt(edited, locate(template, key)!);
}

test.each([
  ['12월 유지보수비', '2027. 1. 28.', '1월 유지보수비'],
  ['2026년 12월분 용역비', '2027. 1. 28.', '2027년 1월분 용역비'],
  ['26년11월 자문료', '2027. 2. 1.', '27년1월 자문료'],
  ['12월 유지보수비', '2026. 12. 31.', undefined],
  ['12월 25일 행사', '2027. 1. 28.', undefined],
  ['10월~12월 자문료', '2027. 1. 28.', undefined],
])('the subject %j of 28 December, on a copy dated %s, is offered %j', (subject, date, offered) => {
  const original = filled('invoice', { subject, date: '2026. 12. 28.' });
  expect(problemInCopy(original, { date }, 'subject')?.answers?.[0]?.text).toBe(offered);
});
