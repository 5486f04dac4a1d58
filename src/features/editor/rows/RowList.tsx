import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import type { Repeat, Section } from '@/types/template';

import { ColumnSums } from './ColumnSums';
import { createRemovedRows } from './removedRows';
import { RowTable } from './RowTable';
import { TableTools } from './TableTools';

type Props = { section: Section; repeat: Repeat };

/** The one row editor, for line items and every other repeating section. */
export function RowList({ section, repeat }: Props) {
  const { store, rows, focusOrder } = useEditor();
  const [removed] = useState(() =>
    createRemovedRows(repeat, {
      remove: (row) => rows.remove(section, row),
      insert: (row, cells) => rows.restore(section, row, cells),
    }),
  );
  const removedCount = useStore(removed.store, (state) => state.rows.length);
  const undo = useEditorState(({ rowsUndo }) => (rowsUndo?.table === repeat.key ? rowsUndo.undo : null));

  useEffect(() => focusOrder.registerTable(section), [focusOrder, section]);
  // A deletion that was taken back must not be undone a second time.
  useEffect(
    () =>
      store.subscribe(({ lastEdit }, before) => {
        if (lastEdit.reverted && lastEdit !== before.lastEdit) removed.store.setState({ rows: [] });
      }),
    [store, removed],
  );

  return (
    <>
      <RowTable section={section} repeat={repeat} onRemove={removed.remove} />
      <TableTools section={section} repeat={repeat} />
      {undo && (
        <Button
          kind="quiet"
          icon="arrow-undo-outline"
          label={`방금 넣은 ${repeat.rowName} 되돌리기`}
          onPress={undo}
        />
      )}
      {removedCount > 0 && (
        <Button
          kind="quiet"
          icon="arrow-undo-outline"
          label={`삭제한 ${repeat.rowName} 되돌리기 (${removedCount})`}
          onPress={removed.undo}
        />
      )}
      {section.fields.some(({ sum }) => sum) && section.print !== 'items' && (
        <ColumnSums section={section} repeat={repeat} />
      )}
    </>
  );
}
