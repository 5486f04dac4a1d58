import { startTransition, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { locate } from '@/lib/document/places';
import { rowCountOf } from '@/lib/document/values';
import { hideToast, showToast, type Toast, useToast } from '@/shell/toast';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { ColumnSums } from './ColumnSums';
import { useEditor, useEditorState } from './editorContext';
import { RowCard } from './RowCard';

// A long table opens with its first rows, and the rest follow in batches that typing can interrupt.
const FIRST_ROWS = 4;
const BATCH = 8;

/** The one row editor, for line items and every other repeating section. */
export function RowList({ section, repeat }: { section: Section; repeat: Repeat }) {
  const { template, addRow, removeRow, insertRow } = useEditor();
  const count = useEditorState(({ form }) => rowCountOf(form.draft.values, repeat.key));
  const wantedRow = useEditorState(({ wanted }) => {
    const place = wanted === null ? undefined : locate(template, wanted);
    return place?.section === section ? (place.row ?? 0) : 0;
  });
  const [mounted, setMounted] = useState(FIRST_ROWS);
  const [early, setEarly] = useState<number[]>([]);
  const isMounted = (row: number) => row < mounted || early.includes(row);
  if (!isMounted(wantedRow)) setEarly([...early, wantedRow]);

  useEffect(() => {
    if (mounted >= count) return;
    const timer = setTimeout(() => startTransition(() => setMounted((rows) => rows + BATCH)));
    return () => clearTimeout(timer);
  }, [mounted, count]);

  // Undo belongs to this editor, so its toast does not outlive it.
  const [undoToast, setUndoToast] = useState<Toast | null>(null);
  useEffect(() => () => hideToast(undoToast), [undoToast]);

  function remove(row: number) {
    const cells = removeRow(repeat, row);
    showToast(`${repeat.rowName} ${row + 1}번을 삭제했습니다.`, {
      label: '되돌리기',
      onPress: () => insertRow(repeat, row, cells),
    });
    setUndoToast(useToast.getState().toast);
  }

  return (
    <>
      {Array.from({ length: count }, (_, row) =>
        isMounted(row) ? (
          <RowCard
            key={row}
            section={section}
            repeat={repeat}
            row={row}
            last={row === count - 1}
            onRemove={remove}
          />
        ) : (
          <Card key={row} style={styles.reserved} />
        ),
      )}
      <Button icon="add" label={`${repeat.rowName} 추가`} onPress={() => addRow(section, repeat)} />
      {section.fields.some(({ sum }) => sum) && section.print !== 'items' && (
        <ColumnSums section={section} repeat={repeat} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ reserved: { height: theme.size.typicalRow } });
