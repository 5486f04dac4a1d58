import { type RefObject, useContext } from 'react';
import type { ViewInstance } from 'react-native';

import { ColumnViewport } from '@/components/Column';
import { useEditor } from '@/features/editor/state/editorContext';
import { theme } from '@/theme/theme';

/** Scrolls just far enough to show a row, once it has been laid out. */
export function useScrollIntoView(card: RefObject<ViewInstance | null>) {
  const { store } = useEditor();
  const viewport = useContext(ColumnViewport);
  return () =>
    void requestAnimationFrame(() => {
      if (!card.current) return;
      const { top, bottom } = card.current.getBoundingClientRect();
      const edges = viewport.edges();
      const above = top - edges.top - theme.gap.snug;
      const below = bottom - edges.bottom + theme.gap.snug;
      // In a row that is taller than the screen, the focused field decides the scroll position.
      if (below > above && store.getState().active) return;
      if (above < 0 || below > 0) viewport.scrollBy(Math.min(above, Math.max(below, 0)));
    });
}
