import { useEffect, useState } from 'react';

import { useEditor, useEditorState } from './editorContext';

/** Runs `show` when this is the field that must come into view. */
export function useShowOnRequest(key: string, requested: boolean, show: () => void) {
  const { store } = useEditor();
  useEffect(() => {
    if (!requested || store.getState().keyToShow !== key) return;
    store.setState({ keyToShow: null });
    show();
  }, [store, key, requested, show]);
}

/** The open state of something folded, which opens by itself when a field inside it is requested. */
export function useFold(startsOpen: () => boolean, holds: (key: string) => boolean) {
  const [open, setOpen] = useState(startsOpen);
  const requested = useEditorState((state) => state.keyToShow !== null && holds(state.keyToShow));
  if (requested && !open) setOpen(true);
  return [open, setOpen] as const;
}
