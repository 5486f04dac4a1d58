import { useEffect, useState } from 'react';

import { useEditorState } from '@/features/editor/state/editorContext';
import { showToast } from '@/shell/toast';

import type { DragHandles } from './DragHandles';

// After the table has been drawn.
const WAIT_MS = 300;

/** Loads dragging once a table has rows to drag. */
export function useDragHandles(needed: boolean) {
  const [loaded, setLoaded] = useState<{ DragHandles: typeof DragHandles } | 'failed'>();
  // Not while the user types, since running the libraries takes several frames.
  const due = useEditorState(({ saved }) => needed && !loaded && saved !== 'pending');

  useEffect(() => {
    if (!due) return;
    const timer = setTimeout(() => void load().then(setLoaded), WAIT_MS);
    return () => clearTimeout(timer);
  }, [due]);

  return needed && loaded !== 'failed' ? loaded : undefined;
}

const load = () =>
  import('./DragHandles').catch(() => {
    showToast('끌어서 옮기기를 불러오지 못했습니다. 줄을 열고 화살표로 옮겨 주십시오.');
    return 'failed' as const;
  });
