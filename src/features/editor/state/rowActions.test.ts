import { item, type Typing } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import { openWorkspace } from '@test/logic/openWorkspace';
import { createMemoryRepository } from '@test/storage/createMemoryRepository';
import * as fc from 'fast-check';

import { rowsOf } from '@/lib/document/values';
import { useToast } from '@/shell/toast';

import { createEditor } from './editorStore';

// Its question is a sheet, which cannot load in Node.
jest.mock('@/shell/confirm', () => ({}));

beforeAll(() => jest.useFakeTimers());

const parts = (count: number) =>
  Array.from({ length: count }, (_, row) => item('1', '100', `부품 ${row + 1}`));

async function openTable(formId: string, typing: Typing = {}) {
  const { workspace, write } = await openWorkspace(createMemoryRepository());
  const editor = createEditor(workspace, await write(formId, typing));
  const section = editor.template.sections.find(({ repeat }) => repeat)!;
  const table = section.repeat!.key;
  const state = editor.store.getState;
  const column = (key: string) => rowsOf(state().form.draft.values, table).map((cells) => cells[key]);
  return { ...editor, section, state, column, ids: () => state().rowIds[table]! };
}

test('an id stays with its row through any moves, insertions, copies and deletions', async () => {
  const step = fc.tuple(fc.constantFrom('move', 'add', 'duplicate', 'remove'), fc.nat(), fc.nat());
  await holds(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const { rows, section, column, ids } = await openTable('quotation', { items: parts(13) });
      const named = () => ids().map((id, row) => [id, column('name')[row]] as const);
      const first = new Map(named());
      for (const [act, from, to] of steps) rows[act](section, from % ids().length, to % ids().length);

      expect(new Set(ids()).size).toBe(column('name').length);
      for (const [id, name] of named()) if (first.has(id)) expect(name).toBe(first.get(id));
    }),
    40,
  );
});

test('a written table opens closed, and one with a single row at that row', async () => {
  expect((await openTable('quotation', { items: parts(2) })).state().openRows.items).toBeUndefined();
  const { state, ids } = await openTable('quotation', { items: parts(1) });
  expect(state().openRows.items).toBe(ids()[0]);
});

test('many rows take the place of the empty one, stop at 100, and are undone as one', async () => {
  const { rows, section, column, ids } = await openTable('quotation');
  const before = ids();
  expect(rows.addMany(section, parts(120), '넣었습니다.')).toBe(100);
  expect(column('name')[0]).toBe('부품 1');
  useToast.getState().toast?.action?.onPress();
  expect(ids()).toEqual(before);
  expect(column('name')).toEqual([undefined]);
});

test('undoing many rows is withdrawn by the next edit, which it would take along', async () => {
  const { rows, section, state, setValue } = await openTable('quotation');
  rows.addMany(section, parts(3), '넣었습니다.');
  setValue('items.1.quantity', '4');
  expect([state().rowsUndo, useToast.getState().toast]).toEqual([null, null]);
});

test('the field that was being typed in is tidied before its row moves', async () => {
  const { rows, section, store, column, setValue } = await openTable('quotation', { items: parts(2) });
  store.setState({ active: 'items.0.unitPrice' });
  setValue('items.0.unitPrice', '1만5천');
  rows.move(section, 0, 1);
  expect(column('unitPrice')).toEqual(['100', '15,000']);
});

test("a ledger's new row takes the date above it, and goes if nothing else is typed", async () => {
  const entries = ['2027. 1. 4.', '2027. 1. 5.'].map((day) => ({ day, summary: '매출' }));
  const { rows, section, state, column, setValue } = await openTable('cash-book', { entries });
  rows.add(section, 1);
  expect(state().keyToShow).toBe('entries.1.summary');
  setValue('entries.1.summary', '택배비');
  rows.add(section);
  expect(column('day')).toEqual(['2027. 1. 4.', '2027. 1. 4.', '2027. 1. 5.', '2027. 1. 5.']);
  rows.dropAbandoned();
  expect(column('summary')).toEqual(['매출', '택배비', '매출']);
});

test('an opening balance that came with pasted rows is undone with them', async () => {
  const { rows, section, state } = await openTable('cash-book', { opening: '100' });
  rows.addMany(section, [{ outgo: '300' }], '1줄을 넣었습니다.', { opening: '1,000' });
  expect(state().form.read('closing').text).toBe('700');
  state().rowsUndo?.undo();
  expect(state().form.read('closing').text).toBe('100');
});
