import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Editor } from './editorStore';
import type { FocusOrder } from './focusOrder';

export const EditorContext = createContext<(Editor & { focusOrder: FocusOrder }) | null>(null);

export function useEditor() {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No editor is open');
  return editor;
}

/** Each control picks its own slice, so that a keystroke redraws only what it changed. */
export function useEditorState<Slice>(
  pick: (state: ReturnType<Editor['store']['getState']>) => Slice,
): Slice {
  return useStore(useEditor().store, pick);
}
