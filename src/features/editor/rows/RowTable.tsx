import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import type { RowId } from '@/features/editor/state/editorState';
import { rowOfKey } from '@/lib/document/values';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { shiftOf } from './dragGeometry';
import { CarriedRow, RowCard } from './RowCard';
import { rowDisplayOf } from './rowDisplay';
import { useDebouncedForm } from './useDebouncedForm';
import { useDragHandles } from './useDragHandles';
import { useRowDrag } from './useRowDrag';

type Props = { section: Section; repeat: Repeat; onRemove(row: number): void };

const NO_ROWS: RowId[] = [];
// More than a phone's screen shows on either side of a row.
const ROWS_IN_SIGHT = 12;

/** A table's rows, of which one may be open and one dragged. */
export function RowTable({ section, repeat, onRemove }: Props) {
  const { store, rows } = useEditor();
  const table = useRef<ViewInstance>(null);
  const ids = useEditorState(({ rowIds }) => rowIds[repeat.key] ?? NO_ROWS);
  const openId = useEditorState(({ openRows }) => openRows[repeat.key]);
  const requestedId = useEditorState(({ keyToShow }) => {
    const cell = rowOfKey(keyToShow ?? '');
    return cell?.table === repeat.key ? ids[cell.row] : undefined;
  });
  const checked = useEditorState((state) => state.checked);
  const form = useDebouncedForm();
  const latest = { ids, form };
  const earlier = useDeferredValue<typeof latest | null>(latest, null);
  // The row that took a deleted one's place, so that the keyboard's focus is not lost with it.
  const [rowToFocus, setRowToFocus] = useState<{ id?: RowId }>();
  const { drag, pickUp } = useRowDrag(table, ids.length, (from, to) => rows.move(section, from, to));
  const dragging = useDragHandles(ids.length > 1);

  // The row that was open closes only once the requested field has the focus, so the keyboard stays up.
  useEffect(() => {
    if (requestedId) rows.open(section, requestedId);
  }, [rows, section, requestedId]);

  function remove(row: number) {
    onRemove(row);
    const left = store.getState().rowIds[repeat.key];
    setRowToFocus({ id: left?.[row] ?? left?.at(-1) });
  }

  const atHand = [requestedId, openId, rowToFocus?.id].map((near) => ids.findIndex((id) => id === near));
  const middle = atHand.find((row) => row >= 0) ?? 0;

  // Rows out of sight follow a frame later, so that a deletion, which renumbers them all, costs no more at 100.
  function card(id: RowId, row: number) {
    const open = id === openId || id === requestedId;
    const inSight = open || Math.abs(row - middle) <= ROWS_IN_SIGHT;
    if (!inSight && !earlier) return null;
    const shown = !inSight && earlier?.ids.includes(id) ? earlier : latest;
    return (
      <RowCard
        key={id}
        form={shown.form}
        checked={checked}
        section={section}
        repeat={repeat}
        row={shown.ids.indexOf(id)}
        last={id === shown.ids.at(-1)}
        open={open}
        takesFocus={id === rowToFocus?.id ? rowToFocus : undefined}
        carried={row === drag?.from}
        shift={drag ? shiftOf(row, drag) : 0}
        onRemove={remove}
      />
    );
  }

  if (ids.length === 0) return null;
  return (
    <View ref={table} testID="rows" collapsable={false} style={styles.table}>
      {ids.map(card)}
      {dragging && (
        <dragging.DragHandles pickUp={pickUp}>
          {drag && (
            <CarriedRow face={rowDisplayOf(form, section, drag.from, checked)} repeat={repeat} to={drag.to} />
          )}
        </dragging.DragHandles>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { borderRadius: theme.corner.field, backgroundColor: theme.color.card, boxShadow: theme.lift.card },
});
