import { type RefObject, useContext, useEffect } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { ColumnViewport } from '@/components/Column';
import { rowOfKey } from '@/lib/document/values';
import { theme } from '@/theme/theme';
import type { Section } from '@/types/template';

import { useEditor } from './editorContext';
import { FieldGroup } from './FieldGroup';

type Props = { section: Section; row: number; card: RefObject<ViewInstance | null> };

/** The open row's fields. It keeps the row in sight when it is opened or moved, or another closes above it. */
export function OpenRow({ section, row, card }: Props) {
  const { store } = useEditor();
  const viewport = useContext(ColumnViewport);

  useEffect(() => {
    const [now, first] = [store.getState(), store.getInitialState()];
    const table = section.repeat?.key ?? '';
    // A table that opens with a row open does not pull the screen to itself.
    if (now.openRows[table] === first.openRows[table] && now.rowIds[table] === first.rowIds[table]) return;
    const frame = requestAnimationFrame(() => {
      if (!card.current) return;
      const [{ top, bottom }, edges] = [card.current.getBoundingClientRect(), viewport.edges()];
      const [above, below] = [top - edges.top - theme.gap.snug, bottom - edges.bottom + theme.gap.snug];
      // In a row that is taller than the screen, the field with the focus has the say.
      if (below > above && rowOfKey(store.getState().active ?? '')?.row === row) return;
      if (above < 0 || below > 0) viewport.scrollBy(Math.min(above, Math.max(below, 0)));
    });
    return () => cancelAnimationFrame(frame);
  }, [store, section, row, card, viewport]);

  return (
    <View style={styles.fields}>
      <FieldGroup section={section} row={row} />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { marginTop: -theme.gap.tight, paddingHorizontal: theme.gap.card, paddingBottom: theme.gap.tight },
});
