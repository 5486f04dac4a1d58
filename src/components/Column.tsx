import { createContext, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type FormScroller, FormScrollView } from '@/platform/keyboard';
import { styleHints } from '@/platform/styleHints';
import { theme } from '@/theme/theme';

import { LineWidthProvider } from './lineWidth';

/** Scrolls the enclosing column to one of its views. */
export const ScrollToView = createContext((_view: ViewInstance) => {});

type Viewport = {
  /** The part of the window in which the column shows. */
  edges(): { top: number; bottom: number };
  scrollBy(distance: number): void;
};

/** For what moves the enclosing column by small steps. */
export const ColumnViewport = createContext<Viewport>({
  edges: () => ({ top: 0, bottom: 0 }),
  scrollBy() {},
});

/** A scrolling column of cards, centred on wide screens. */
export function Column({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef<FormScroller>(null);
  const frame = useRef<ViewInstance>(null);
  const column = useRef<ViewInstance>(null);
  // The guess is right unless a scroll bar or a notch takes some of the window.
  const guessed = Math.min(useWindowDimensions().width, theme.size.column);
  const [measured, setMeasured] = useState(0);

  function scrollTo(view: ViewInstance) {
    if (!column.current) return;
    view.measureLayout(column.current, (_, y) => scroller.current?.scrollTo({ y: y - theme.size.bar }));
  }

  const edges = () => frame.current?.getBoundingClientRect() ?? { top: 0, bottom: 0 };

  function scrollBy(distance: number) {
    if (!column.current) return;
    const offset = edges().top - column.current.getBoundingClientRect().top;
    scroller.current?.scrollTo({ y: offset + distance, animated: false });
  }

  return (
    <View ref={frame} collapsable={false} style={styles.scroller}>
      <FormScrollView ref={scroller} style={styles.scroller} contentContainerStyle={styleHints.flow}>
        <View
          ref={column}
          style={[styles.column, { paddingBottom: bottom + 2 * theme.gap.side }]}
          onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.width)}
        >
          <ScrollToView value={scrollTo}>
            <ColumnViewport value={{ edges, scrollBy }}>
              <LineWidthProvider width={measured || guessed}>{children}</LineWidthProvider>
            </ColumnViewport>
          </ScrollToView>
        </View>
      </FormScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: theme.size.column,
    marginHorizontal: 'auto',
    gap: theme.gap.snug,
    paddingHorizontal: theme.gap.side,
    paddingTop: theme.gap.tight,
  },
});
