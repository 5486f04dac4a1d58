import { createContext, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type FormScroller, FormScrollView } from '@/platform/keyboard';
import { styleHints } from '@/platform/styleHints';
import { theme } from '@/theme/theme';

import { CardsAcross } from './lineWidth';

/** Scrolls the enclosing column to one of its views. */
export const ScrollToView = createContext((_view: ViewInstance) => {});

/** A scrolling column of cards, centred on wide screens. */
export function Column({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<FormScroller>(null);
  const column = useRef<ViewInstance>(null);
  // The guess is right unless a scroll bar or a notch takes some of the window.
  const guessed = Math.min(useWindowDimensions().width, theme.size.column);
  const [measured, setMeasured] = useState(0);

  function scrollTo(view: ViewInstance) {
    if (!column.current) return;
    view.measureLayout(column.current, (_, y) => scroller.current?.scrollTo({ y: y - theme.size.bar }));
  }

  return (
    <FormScrollView ref={scroller} style={styles.scroller} contentContainerStyle={styleHints.flow}>
      <View
        ref={column}
        style={[styles.column, { paddingBottom: bottom + 2 * theme.gap.side }]}
        onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
      >
        <ScrollToView value={scrollTo}>
          <CardsAcross width={measured || guessed}>{children}</CardsAcross>
        </ScrollToView>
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
