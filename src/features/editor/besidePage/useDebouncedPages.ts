import { useEffect, useState } from 'react';

import { useEditor } from '@/features/editor/state/editorContext';
import { runAtPauses } from '@/features/editor/state/runAtPauses';
import { loadPages, type Pages } from '@/lib/workspace/loadPages';
import { loadFonts } from '@/platform/loadFonts';
import { useWorkspace } from '@/shell/workspaceContext';

// Longer than the gap between two keys of a word, so that no key waits for a layout.
const PAUSE_MS = 250;

/** The open document's pages, laid out whenever the typing pauses. A key only restarts a timer. */
export function useDebouncedPages() {
  const { store } = useEditor();
  const { images } = useWorkspace();
  const [pages, setPages] = useState<Pages | 'failed'>();

  useEffect(() => {
    function layOut() {
      const { form } = store.getState();
      const show = (result: Pages | 'failed') => store.getState().form === form && setPages(result);
      loadPages(form, images, loadFonts).then(show, () => show('failed'));
    }
    return runAtPauses(store, PAUSE_MS, layOut);
  }, [store, images]);

  return pages;
}
