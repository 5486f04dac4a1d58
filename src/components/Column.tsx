import { createContext, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type FormScroller, FormScrollView } from '@/platform/keyboard';
import { styleHints } from '@/platform/styleHints';
import { theme } from '@/theme/theme';

/** Scrolls the enclosing column to one of its views. */
export const ScrollToView = createContext((_view: View) => {});

/** A scrolling column of cards, centred on wide screens. */
export function Column({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<FormScroller>(null);
  const column = useRef<View>(null);

  function scrollTo(view: View) {
    if (!column.current) return;
    view.measureLayout(column.current, (_, y) => scroller.current?.scrollTo({ y: y - theme.size.bar }));
  }

  return (
    <FormScrollView ref={scroller} style={styles.scroller} contentContainerStyle={styleHints.flow}>
      <View ref={column} style={[styles.column, { paddingBottom: bottom + 2 * theme.gap.side }]}>
        <ScrollToView value={scrollTo}>{children}</ScrollToView>
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: theme.size.column,
    marginHorizontal: 'auto',
    gap: theme.gap.snug,
    padding: theme.gap.side,
  },
});
