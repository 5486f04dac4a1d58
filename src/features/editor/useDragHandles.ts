import { useEffect, useState } from 'react';

import type { DragHandles } from './DragHandles';

// After the edit that gave the table its second row has been drawn.
const WAIT_MS = 300;

/** Loads dragging once a table has rows to drag. Until then, or if it cannot be fetched, the buttons serve. */
export function useDragHandles(needed: boolean) {
  const [loaded, setLoaded] = useState<{ DragHandles: typeof DragHandles }>();
  useEffect(() => {
    if (!needed) return;
    const timer = setTimeout(
      () => import('./DragHandles').then(setLoaded, () => setLoaded(undefined)),
      WAIT_MS,
    );
    return () => clearTimeout(timer);
  }, [needed]);
  return needed ? loaded : undefined;
}
