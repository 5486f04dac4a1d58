import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { rowCountOf, rowOfKey } from '@/lib/document/values';
import { styleHints } from '@/platform/styleHints';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { ColumnSums } from './ColumnSums';
import { useEditor, useEditorState } from './editorContext';
import { createRemovedRows } from './removedRows';
import { RowCard } from './RowCard';

// A long table opens with its first rows, and the rest follow in batches that typing can interrupt.
const BATCH = 5;

/** The one row editor, for line items and every other repeating section. */
export function RowList({ section, repeat }: { section: Section; repeat: Repeat }) {
  const { addRow, removeRow, insertRow } = useEditor();
  const [removed] = useState(() =>
    createRemovedRows(repeat, {
      remove: (row) => removeRow(repeat, row),
      insert: (row, cells) => insertRow(repeat, row, cells),
    }),
  );
  const removedCount = useStore(removed.store, ({ rows }) => rows.length);
  const count = useEditorState(({ form }) => rowCountOf(form.draft.values, repeat.key));
  const wantedBatch = useEditorState(({ wanted }) => {
    const cell = rowOfKey(wanted ?? '');
    return cell?.table === repeat.key ? Math.floor(cell.row / BATCH) : 0;
  });
  const [mounted, setMounted] = useState(1);
  const [early, setEarly] = useState<number[]>([]);
  const isMounted = (batch: number) => batch < mounted || early.includes(batch);
  if (!isMounted(wantedBatch)) setEarly([...early, wantedBatch]);

  useEffect(() => {
    if (mounted * BATCH >= count) return;
    const timer = setTimeout(() => startTransition(() => setMounted(mounted + 1)));
    return () => clearTimeout(timer);
  }, [mounted, count]);

  return (
    <>
      {Array.from({ length: Math.ceil(count / BATCH) }, (_, batch) => {
        const rows = Array.from(
          { length: Math.min(BATCH, count - batch * BATCH) },
          (_, at) => batch * BATCH + at,
        );
        const height = rows.length * (theme.size.typicalRow + theme.gap.snug);
        if (!isMounted(batch)) return <View key={batch} style={{ height }} />;
        return (
          <View key={batch} style={[styles.batch, styleHints.isolated(height)]}>
            {rows.map((row) => (
              <RowCard
                key={row}
                section={section}
                repeat={repeat}
                row={row}
                last={row === count - 1}
                onRemove={removed.remove}
              />
            ))}
          </View>
        );
      })}
      <Button icon="add" label={`${repeat.rowName} 추가`} onPress={() => addRow(section, repeat)} />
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
  // Reaches past the cards, so that isolating the batch does not clip their shadows.
  batch: { gap: theme.gap.snug, marginHorizontal: -theme.gap.side, paddingHorizontal: theme.gap.side },
});
