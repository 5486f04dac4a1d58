import { useEffect, useState } from 'react';

import { useEditor } from '@/features/editor/state/editorContext';
import { loadPages, type Pages } from '@/lib/workspace/loadPages';
import { loadFonts } from '@/platform/loadFonts';
import { useWorkspace } from '@/shell/workspaceContext';

// Longer than the gap between two keys of a word, so that no key waits for a layout.
const PAUSE_MS = 250;

/** The open document's pages, laid out whenever the typing pauses. A key only restarts a timer. */
export function usePagesAtPauses() {
  const { store } = useEditor();
  const { images } = useWorkspace();
  const [pages, setPages] = useState<Pages | 'failed'>();

  useEffect(() => {
    function layOut() {
      const { form } = store.getState();
      const show = (result: Pages | 'failed') => store.getState().form === form && setPages(result);
      loadPages(form, images, loadFonts).then(show, () => show('failed'));
    }
    let timer = setTimeout(layOut);
    const unsubscribe = store.subscribe(({ form }, before) => {
      if (form === before.form) return;
      clearTimeout(timer);
      timer = setTimeout(layOut, PAUSE_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, images]);

  return pages;
}
