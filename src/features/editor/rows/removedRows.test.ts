import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { useToast } from '@/shell/toast';
import type { Values } from '@/types/document';

import { createRemovedRows } from './removedRows';

const FULL = Array.from({ length: 100 }, (_, row): Values => ({ name: `부품 ${row + 1}` }));

function fullTable() {
  const rows = [...FULL];
  const removed = createRemovedRows(
    { key: 'items', rowName: '품목' },
    {
      remove: (row) => rows.splice(row, 1)[0]!,
      insert(row, cells) {
        if (rows.length === FULL.length) return false;
        rows.splice(row, 0, cells);
        return true;
      },
    },
  );
  return { rows, ...removed };
}

test('the toast undoes any deletions from 100 rows, one by one', () => {
  holds(
    fc.property(fc.array(fc.nat(), { minLength: 1, maxLength: 100, size: 'max' }), (picks) => {
      const { rows, remove } = fullTable();
      picks.forEach((pick) => remove(pick % rows.length));
      picks.forEach(() => useToast.getState().toast?.action?.onPress());
      expect(rows).toEqual(FULL);
      expect(useToast.getState().toast?.action).toBeUndefined();
    }),
  );
});

test('a row that has no room is kept, and comes back once room is made', () => {
  const { rows, remove, undo } = fullTable();
  remove(0);
  rows.push({ name: '새 줄' });
  undo();
  expect(useToast.getState().toast?.message).toContain('가득 찼습니다');
  remove(99);
  undo();
  expect(rows).toEqual(FULL);
});
