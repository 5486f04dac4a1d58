import { item, type Typing } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { createMemoryRepository } from '@test/storage/createMemoryRepository';

import { problemAt } from '@/lib/checks/problems';
import { locate } from '@/lib/document/places';

import { createEditor, type Editor } from './editorStore';

// Its question is a sheet, which cannot load in Node.
jest.mock('@/shell/confirm', () => ({}));

beforeAll(() => jest.useFakeTimers());

async function openQuotation(typing: Typing = {}) {
  const { workspace, write } = await openWorkspace(createMemoryRepository());
  const editor = createEditor(
    workspace,
    await write('quotation', { items: [item('10', '100,000')], ...typing }),
  );
  return { ...editor, reopen: () => createEditor(workspace, editor.store.getState().form) };
}

const problemIn = ({ store, template }: Editor, key: string) =>
  problemAt(store.getState().form, locate(template, key)!);

const agreedFor = (then: string, now: string) =>
  `품목 합계가 ${then}원일 때 정한 금액입니다. 지금은 ${now}원입니다.`;

test('a 맞출 합계 asks each time that it would give more away', async () => {
  const editor = await openQuotation();
  editor.setValue('fixedTotal', '1000000');
  expect(problemIn(editor, 'fixedTotal')).toBeUndefined();
  editor.setValue('items.0.quantity', '12');
  const { message, answers } = problemIn(editor, 'fixedTotal')!;
  expect(message).toBe(agreedFor('1,000,000', '1,200,000'));

  editor.setValues(answers!.find(({ label }) => label === '그대로 두기')!.alsoSets!);
  expect(problemIn(editor, 'fixedTotal')).toBeUndefined();
  editor.setValue('items.0.quantity', '15');
  expect(problemIn(editor, 'fixedTotal')?.message).toBe(agreedFor('1,200,000', '1,500,000'));
  editor.setValue('fixedTotal', '1600000');
  expect(problemIn(editor, 'fixedTotal')).toBeUndefined();
});

test('a stored discount holds for the rows that its paper opens with, and reopening is no answer', async () => {
  const editor = await openQuotation({ discount: '100,000' });
  editor.setValue('items.0.quantity', '2');
  const reopened = editor.reopen();
  reopened.setValue('partnerName', '다라물산');
  expect(problemIn(reopened, 'discount')?.message).toBe(agreedFor('1,000,000', '200,000'));
});
