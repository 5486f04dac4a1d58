import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { rowOfKey } from '@/lib/document/values';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { shiftOf } from './dragGeometry';
import { useEditor, useEditorState } from './editorContext';
import type { RowId } from './editorState';
import { CarriedRow, RowCard } from './RowCard';
import { faceOf } from './rowFace';
import { useDragHandles } from './useDragHandles';
import { useFormAtRest } from './useFormAtRest';
import { useRowDrag } from './useRowDrag';

type Props = { section: Section; repeat: Repeat; onRemove(row: number): void };

const NO_ROWS: RowId[] = [];

/** A table's rows, of which one may be open and one in the hand. */
export function RowTable({ section, repeat, onRemove }: Props) {
  const { store, rows } = useEditor();
  const table = useRef<ViewInstance>(null);
  const ids = useEditorState(({ rowIds }) => rowIds[repeat.key] ?? NO_ROWS);
  const openId = useEditorState(({ openRows }) => openRows[repeat.key]);
  const wantedId = useEditorState(({ wanted }) => {
    const cell = rowOfKey(wanted ?? '');
    return cell?.table === repeat.key ? ids[cell.row] : undefined;
  });
  const checked = useEditorState((state) => state.checked);
  const form = useFormAtRest();
  const faces = ids.map((_, row) => faceOf(form, section, row, checked));
  // The row that took a deleted one's place, so that the keyboard's focus is not lost with it.
  const [heir, setHeir] = useState<{ id?: RowId }>();
  const { drag, pickUp } = useRowDrag(table, ids.length, (from, to) => rows.move(section, from, to));
  const dragging = useDragHandles(ids.length > 1);

  // The row that was open closes only once the wanted field has the focus, so the keyboard stays up.
  useEffect(() => {
    if (wantedId) rows.open(section, wantedId);
  }, [rows, section, wantedId]);

  function remove(row: number) {
    onRemove(row);
    const left = store.getState().rowIds[repeat.key];
    setHeir({ id: left?.[row] ?? left?.at(-1) });
  }

  if (ids.length === 0) return null;
  return (
    <View ref={table} testID="rows" collapsable={false} style={styles.table}>
      {ids.map((id, row) => (
        <RowCard
          key={id}
          {...faces[row]!}
          section={section}
          repeat={repeat}
          row={row}
          last={row === ids.length - 1}
          open={id === openId || id === wantedId}
          takesFocus={id === heir?.id ? heir : undefined}
          carried={row === drag?.from}
          shift={drag ? shiftOf(row, drag) : 0}
          onRemove={remove}
        />
      ))}
      {dragging && (
        <dragging.DragHandles pickUp={pickUp}>
          {drag && <CarriedRow face={faces[drag.from]!} repeat={repeat} to={drag.to} />}
        </dragging.DragHandles>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: theme.corner.field, backgroundColor: theme.color.card, boxShadow: theme.lift.card },
});
