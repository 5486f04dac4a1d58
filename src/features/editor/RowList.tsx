import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { rowOfKey } from '@/lib/document/values';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { ColumnSums } from './ColumnSums';
import { useEditor, useEditorState } from './editorContext';
import type { RowId } from './editorState';
import { createRemovedRows } from './removedRows';
import { RowCard } from './RowCard';
import { TableTools } from './TableTools';

type Props = { section: Section; repeat: Repeat };

const NO_ROWS: RowId[] = [];

/** The one row editor, for line items and every other repeating section. */
export function RowList({ section, repeat }: Props) {
  const { rows, focusOrder } = useEditor();
  const [removed] = useState(() =>
    createRemovedRows(repeat, {
      remove: (row) => rows.remove(section, row),
      insert: (row, cells) => rows.restore(section, row, cells),
    }),
  );
  const removedCount = useStore(removed.store, (state) => state.rows.length);
  const ids = useEditorState(({ rowIds }) => rowIds[repeat.key] ?? NO_ROWS);
  const openId = useEditorState(({ openRows }) => openRows[repeat.key]);
  const undo = useEditorState(({ rowsUndo }) => (rowsUndo?.table === repeat.key ? rowsUndo.undo : null));
  const wantedId = useEditorState(({ wanted }) => {
    const cell = rowOfKey(wanted ?? '');
    return cell?.table === repeat.key ? ids[cell.row] : undefined;
  });

  useEffect(() => focusOrder.registerTable(section), [focusOrder, section]);
  // The row that was open closes only once the wanted field has the focus, so the keyboard stays up.
  useEffect(() => {
    if (wantedId) rows.open(section, wantedId);
  }, [rows, section, wantedId]);

  return (
    <>
      {ids.length > 0 && (
        <View style={styles.table}>
          {ids.map((id, row) => (
            <RowCard
              key={id}
              section={section}
              repeat={repeat}
              row={row}
              last={row === ids.length - 1}
              open={id === openId || id === wantedId}
              onRemove={removed.remove}
            />
          ))}
        </View>
      )}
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

const styles = StyleSheet.create({
  table: { borderRadius: theme.corner.field, backgroundColor: theme.color.card, boxShadow: theme.lift.card },
});
