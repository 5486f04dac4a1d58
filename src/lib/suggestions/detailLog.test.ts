import { filled, type Typing } from '@test/logic/forms';

import { createDetailLog } from './detailLog';

/** The first key that is typed is the name's. */
function leftAfter(id: string, opened: Typing, typed: Record<string, string>) {
  const log = createDetailLog(filled(id, opened));
  const form = filled(id, { ...opened, ...typed });
  for (const key of Object.keys(typed)) log.noteTyped(form, key);
  return log.leftBehind(form, Object.keys(typed)[0]!).keys;
}

const PERSON = { name: '성춘향', birth: '1995. 10. 15.', address: '마바시 사아로 34' };
const CUSTOMER = { partnerName: '다라물산', partnerBizNo: '123-45-67891' };

test.each<[string, Record<string, string>, string[], Typing]>([
  ['employment-certificate', { name: '이몽룡' }, ['birth', 'address'], PERSON],
  ['employment-certificate', { name: '이몽룡', birth: '19900101' }, ['address'], PERSON],
  ['employment-certificate', { name: '' }, [], PERSON],
  ['employment-certificate', { name: '이몽룡' }, [], { ...PERSON, name: '' }],
  ['transaction-statement', { partnerName: '마바유통' }, ['partnerBizNo'], CUSTOMER],
  ['transaction-statement', { partnerName: '(주) 다라물산' }, [], CUSTOMER],
])('on a filled %s, typing %j leaves %j of the one before', (id, typed, keys, opened) => {
  expect(leftAfter(id, opened, typed)).toEqual(keys);
});
