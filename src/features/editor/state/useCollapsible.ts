import { useState } from 'react';

import { useEditorState } from './editorContext';

/** The open state of something folded, which opens by itself when a field inside it is requested. */
export function useCollapsible(startsOpen: () => boolean, holds: (key: string) => boolean) {
  const [open, setOpen] = useState(startsOpen);
  const requested = useEditorState((state) => state.keyToShow !== null && holds(state.keyToShow));
  if (requested && !open) setOpen(true);
  return [open, setOpen] as const;
}
