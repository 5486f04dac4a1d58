import { useEffect, useState } from 'react';

import { useEditor, useEditorState } from './editorContext';

/** Runs `show` when this is the field that must come into view. */
export function useWhenWanted(key: string, wanted: boolean, show: () => void) {
  const { store } = useEditor();
  useEffect(() => {
    if (!wanted || store.getState().wanted !== key) return;
    store.setState({ wanted: null });
    show();
  }, [store, key, wanted, show]);
}

/** The open state of something folded, which opens by itself when a field inside it is wanted. */
export function useFold(startsOpen: () => boolean, holds: (key: string) => boolean) {
  const [open, setOpen] = useState(startsOpen);
  const wanted = useEditorState((state) => state.wanted !== null && holds(state.wanted));
  if (wanted && !open) setOpen(true);
  return [open, setOpen] as const;
}
