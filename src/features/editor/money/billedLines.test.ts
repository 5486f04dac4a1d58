import { item, type Typing } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { createMemoryRepository } from '@test/storage/createMemoryRepository';

import { createEditor } from '@/features/editor/state/editorStore';
import { ITEMS } from '@/lib/document/values';

// Its question is a sheet, which cannot load in Node.
jest.mock('@/shell/confirm', () => ({}));

beforeAll(() => jest.useFakeTimers());

/** Two statements of 110,000, with 20,000 and 30,000 paid on them. */
async function openBundle(typing: Typing = {}) {
  const { workspace, write, open, edited } = await openWorkspace(createMemoryRepository());
  const ids: string[] = [];
  for (const paid of ['20,000', '30,000']) {
    const statement = { partnerName: '다라물산', items: [item('1', '100,000')], paid };
    ids.push((await write('transaction-statement', statement)).draft.id);
  }
  const { id } = await workspace.bundle(ids);
  const { template, store, rows } = createEditor(workspace, edited(await open(id), typing));
  const section = template.sections.find(({ repeat }) => repeat?.key === ITEMS)!;
  return { rows, section, due: () => store.getState().form.pricing().due };
}

test('what was paid on a statement goes with its line, and comes back with it', async () => {
  const { rows, section, due } = await openBundle();
  expect(due()).toBe(170_000n);
  const cells = rows.remove(section, 1);
  expect(due()).toBe(90_000n);
  rows.restore(section, 1, cells);
  rows.move(section, 1, 0);
  expect(due()).toBe(170_000n);
});

test.each([
  ['raised keeps what was added', '55,000', 85_000n],
  ['lowered is left alone', '10,000', 100_000n],
])('a 기수령액 that was %s', async (_, received, left) => {
  const { rows, section, due } = await openBundle({ received });
  rows.remove(section, 1);
  expect(due()).toBe(left);
});
