import { createStore } from 'zustand';

import { showToast } from '@/shell/toast';
import type { Values } from '@/types/document';
import type { Repeat } from '@/types/template';

type RemovedRow = { row: number; cells: Values };

type Table = {
  /** Returns the row's cells. */
  remove(row: number): Values;
  /** False when the table is full. */
  insert(row: number, cells: Values): boolean;
};

/** Deletes a table's rows so that each can be brought back, the last first, while the editor is open. */
export function createRemovedRows({ rowName }: Repeat, table: Table) {
  const store = createStore<{ rows: RemovedRow[] }>(() => ({ rows: [] }));
  // The row that is deleted to make room for another must not come back before it.
  let awaitsRoom = false;

  const offerUndo = (message: string) => showToast(message, { label: '되돌리기', onPress: undo });

  function remove(row: number) {
    const rows = [...store.getState().rows];
    rows.splice(awaitsRoom ? -1 : rows.length, 0, { row, cells: table.remove(row) });
    store.setState({ rows });
    const deleted = `${rowName} ${row + 1}번을 삭제했습니다.`;
    offerUndo(awaitsRoom ? `${deleted} 이제 먼저 삭제한 줄을 되돌릴 수 있습니다.` : deleted);
    awaitsRoom = false;
  }

  function undo() {
    const rows = [...store.getState().rows];
    const last = rows.pop();
    if (!last) return;
    awaitsRoom = !table.insert(last.row, last.cells);
    if (awaitsRoom) return showToast(`${rowName} 줄이 가득 찼습니다. 한 줄을 삭제한 뒤 되돌려 주십시오.`);
    store.setState({ rows });
    const restored = `${rowName} ${last.row + 1}번을 되돌렸습니다.`;
    if (rows.length > 0) offerUndo(`${restored} 삭제한 줄이 ${rows.length}개 더 있습니다.`);
    else showToast(restored);
  }

  return { store, remove, undo };
}
