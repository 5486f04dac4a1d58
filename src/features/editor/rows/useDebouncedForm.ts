import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useEditor } from '@/features/editor/state/editorContext';

const PAUSE_MS = 250;

/**
 * The form as closed rows show it: at once after any change but a key, and after a key when the typing pauses.
 * One digit in a ledger changes every balance under it.
 */
export function useDebouncedForm() {
  const { store } = useEditor();
  // A store, so that it is drawn together with the rows' ids, which React's own state might lag behind.
  const [debounced] = useState(() => createStore(() => ({ form: store.getState().form })));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = () => debounced.setState({ form: store.getState().form });
    catchUp();
    const stop = store.subscribe((now, before) => {
      const sameRowsOpen = now.openRows === before.openRows;
      if (now.form === before.form && sameRowsOpen) return;
      clearTimeout(timer);
      if (now.lastEdit.typed && sameRowsOpen) timer = setTimeout(catchUp, PAUSE_MS);
      else catchUp();
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store, debounced]);

  return useStore(debounced, ({ form }) => form);
}
