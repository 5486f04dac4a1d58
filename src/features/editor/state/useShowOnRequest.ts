import { useEffect } from 'react';

import { useEditor } from './editorContext';

/** Runs `show` when this is the field that must come into view. */
export function useShowOnRequest(key: string, requested: boolean, show: () => void) {
  const { store } = useEditor();
  useEffect(() => {
    if (!requested || store.getState().keyToShow !== key) return;
    store.setState({ keyToShow: null });
    show();
  }, [store, key, requested, show]);
}
