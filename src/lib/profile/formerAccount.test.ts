import { item } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { createMemoryRepository } from '@test/storage/createMemoryRepository';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import type { Values } from '@/types/document';

import { formerAccountIn, todaysAccount } from './formerAccount';
import { accountMark, PROFILE_ACCOUNT } from './ownDetails';

/** An invoice of 가나상사, whose account has since gone from 111-11 to 222-22. */
async function afterMoving(typed: Values = {}) {
  const { workspace, write } = await openWorkspace(createMemoryRepository());
  await workspace.updateProfile({ companyName: '가나상사', bankName: '가나은행', accountNumber: '111-11' });
  const invoice = withValues(await write('invoice', { items: [item('1', '100')] }), typed);
  await workspace.updateProfile({ bankName: '다라은행', accountNumber: '222-22' });
  const isCautioned = (form: FilledForm) =>
    form.template.sections.some((section) => formerAccountIn(section, form, workspace.profile()));
  return { workspace, invoice, isCautioned };
}

const withValues = ({ template, draft }: FilledForm, values: Values) =>
  fillForm(template, { ...draft, values: { ...draft.values, ...values } });

test.each<[string, Values, boolean]>([
  ["the profile's former one", {}, true],
  ['one typed on purpose', { accountNumber: '333-33' }, false],
  ['none', { accountNumber: '' }, false],
  ['another, from 1.1.0', { [PROFILE_ACCOUNT]: null }, true],
  ["today's without its hyphen, from 1.1.0", { [PROFILE_ACCOUNT]: null, accountNumber: '22222' }, false],
  ["another company's, from 1.1.0", { [PROFILE_ACCOUNT]: null, issuerName: '마바상회' }, false],
])('whether an account gets a caution: %s', async (_, typed, expected) => {
  const { invoice, isCautioned } = await afterMoving(typed);
  expect(isCautioned(invoice)).toBe(expected);
});

test('either answer ends the caution, and only a mended paper follows the next move', async () => {
  const { workspace, invoice, isCautioned } = await afterMoving();
  const mended = withValues(invoice, todaysAccount(invoice.template, workspace.profile()));
  const kept = withValues(invoice, accountMark(invoice.template, workspace.profile()));
  expect(mended.draft.values).toMatchObject({ bankName: '다라은행', accountNumber: '222-22' });
  expect([mended, kept].map(isCautioned)).toEqual([false, false]);
  await workspace.updateProfile({ accountNumber: '444-44' });
  expect([mended, kept].map(isCautioned)).toEqual([true, false]);
});
