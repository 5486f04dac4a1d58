import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useLargeText, useShortScreen } from '@/components/useLayout';
import { paintOneSheet } from '@/lib/page/html/paintOneSheet';
import type { Pages } from '@/lib/workspace/loadPages';
import { theme } from '@/theme/theme';

import { LiveSheet } from './LiveSheet';
import { useDebouncedPages } from './useDebouncedPages';

const GAP = theme.gap.side;
/** The form keeps a large phone's width, and the page needs as much again to be read. */
const LEAST_WINDOW = 900;
const FORM_SHARE = 0.44;

function PaintedSheet({ pages, at, scale }: { pages: Pages; at: number; scale: number }) {
  const { width, height } = pages.layout;
  return <LiveSheet html={paintOneSheet(pages, at)} width={width} height={height} scale={scale} />;
}

/**
 * The app scrolls the sheets, and each has a view of its own. A phone's web view starts at the top whenever
 * its page changes, and with script off nothing can scroll it back.
 */
function LivePages() {
  const pages = useDebouncedPages();
  const [view, setView] = useState({ width: 0, height: 0 });
  const [topSheet, setTopSheet] = useState(0);
  const layout = typeof pages === 'object' ? pages.layout : undefined;
  const scale = layout ? Math.min(1, (view.width - 2 * GAP) / layout.width) : 0;
  const height = (layout?.height ?? 0) * scale;
  const top = Math.min(topSheet, (layout?.sheets.length ?? 1) - 1);
  const isNear = (at: number) => at >= top - 1 && at <= top + Math.ceil(view.height / height);

  return (
    <ScrollView
      role="group"
      aria-label="작성 중인 서류"
      tabIndex={0}
      style={styles.desk}
      contentContainerStyle={styles.sheets}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setView(nativeEvent.layout)}
      onScroll={({ nativeEvent }) =>
        height > 0 && setTopSheet(Math.floor(nativeEvent.contentOffset.y / (height + GAP)))
      }
    >
      {pages === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          title="쪽을 그리지 못했습니다"
          text="다음 입력 때 다시 그립니다."
        />
      )}
      {typeof pages === 'object' &&
        scale > 0 &&
        pages.layout.sheets.map((_, at) => (
          // The form says the same, in the order that a screen reader needs.
          <View key={at} aria-hidden style={{ height }}>
            {isNear(at) && <PaintedSheet pages={pages} at={at} scale={scale} />}
          </View>
        ))}
    </ScrollView>
  );
}

/** The form, with its page beside it where there is room for both. */
export function BesidePage({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const isLarge = useLargeText();
  const isShort = useShortScreen();
  const hasRoom = width >= LEAST_WINDOW * (isLarge ? 1.5 : 1) && !isShort;
  const formWidth = Math.min(theme.size.column, width * FORM_SHARE);
  return (
    <View style={styles.both}>
      <View style={hasRoom ? { width: formWidth } : styles.alone}>{children}</View>
      {hasRoom && <LivePages />}
    </View>
  );
}

const styles = StyleSheet.create({
  both: { flex: 1, flexDirection: 'row' },
  alone: { flex: 1 },
  desk: { flex: 1, backgroundColor: theme.color.desk },
  sheets: { alignItems: 'center', gap: GAP, paddingVertical: GAP },
});
