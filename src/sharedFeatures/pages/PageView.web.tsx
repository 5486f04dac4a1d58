import { useLayoutEffect, useRef, useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { sheetSizeOf } from '@/lib/page/sheets';
import { theme } from '@/theme/theme';

import { pageViewName, type PageViewProps } from './PageView.types';

const zoomFactor = 1.5;
const largestScale = 2;
const margin = theme.gap.tight;

const heightOfPages = (view: HTMLElement | null) =>
  view?.querySelector('iframe')?.contentDocument?.documentElement?.offsetHeight ?? 0;

export function PageView({ html, landscape }: PageViewProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const [viewWidth, setViewWidth] = useState(0);
  const [pagesHeight, setPagesHeight] = useState(0);
  const [zoomSteps, setZoomSteps] = useState(0);

  const pagesWidth = sheetSizeOf({ landscape }).width;
  const scale = Math.min(1, Math.max(0, viewWidth - 2 * margin) / pagesWidth) * zoomFactor ** zoomSteps;

  useLayoutEffect(() => {
    const view = scroller.current;
    if (!view) return;
    const observer = new ResizeObserver(() => {
      // Unlike `onLayout`, this width leaves out the scroll bar.
      setViewWidth(view.clientWidth);
      // Pages that loaded on a hidden screen had no height then.
      setPagesHeight(heightOfPages(view));
    });
    observer.observe(view);
    return () => observer.disconnect();
  }, []);

  // The spot in the middle of the view stays there through a zoom.
  const middle = useRef<{ x: number; y: number } | null>(null);
  useLayoutEffect(() => {
    const view = scroller.current;
    if (!view || !middle.current) return;
    view.scrollLeft = middle.current.x * view.scrollWidth - view.clientWidth / 2;
    view.scrollTop = middle.current.y * view.scrollHeight - view.clientHeight / 2;
    middle.current = null;
  }, [zoomSteps]);

  function zoom(steps: number) {
    const view = scroller.current;
    if (!view) return;
    middle.current = {
      x: (view.scrollLeft + view.clientWidth / 2) / view.scrollWidth,
      y: view.scrollTop > 0 ? (view.scrollTop + view.clientHeight / 2) / view.scrollHeight : 0,
    };
    setZoomSteps(zoomSteps + steps);
  }

  return (
    <View style={styles.view}>
      <div ref={scroller} role="group" aria-label="문서 페이지" tabIndex={0} style={css.scroller}>
        <div style={{ ...css.pages, width: pagesWidth * scale, height: pagesHeight * scale }}>
          <iframe
            // Changing a frame's `srcdoc` in place would add an entry to the browser's history.
            key={html}
            title={pageViewName}
            srcDoc={html}
            // No `allow-scripts`. The same origin lets the app read the document's height.
            sandbox="allow-same-origin"
            tabIndex={-1}
            scrolling="no"
            onLoad={() => setPagesHeight(heightOfPages(scroller.current))}
            style={{ ...css.frame, width: pagesWidth, height: pagesHeight, transform: `scale(${scale})` }}
          />
        </div>
      </div>
      <View style={styles.zoom}>
        <IconButton
          icon="remove"
          label="축소"
          repeatable
          onPress={() => zoom(-1)}
          disabled={zoomSteps === 0}
        />
        <IconButton
          icon="add"
          label="확대"
          repeatable
          onPress={() => zoom(1)}
          disabled={scale * zoomFactor > largestScale}
        />
      </View>
    </View>
  );
}

const css = {
  // A fixed gutter keeps the width from flipping as the scroll bar comes and goes.
  scroller: {
    position: 'absolute',
    inset: 0,
    overflow: 'auto',
    scrollbarGutter: 'stable both-edges',
    scrollbarWidth: 'thin',
    outlineOffset: -2,
  },
  pages: { margin: `${theme.gap.side}px auto`, overflow: 'hidden' },
  frame: { display: 'block', border: 0, transformOrigin: '0 0' },
} satisfies Record<string, CSSProperties>;

const styles = StyleSheet.create({
  view: { flex: 1, backgroundColor: theme.color.desk },
  zoom: {
    position: 'absolute',
    right: theme.gap.side,
    bottom: theme.gap.side,
    flexDirection: 'row',
    borderRadius: theme.corner.round,
    backgroundColor: theme.color.card,
    boxShadow: theme.lift.floating,
  },
});
