import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { DetailLog } from '@/lib/suggestions/detailLog';

import type { EditorState } from './editorState';
import type { Editor } from './editorStore';
import type { FocusOrder } from './focusOrder';

type OpenEditor = Editor & {
  documentId: string;
  focusOrder: FocusOrder;
  detailLog: DetailLog;
};

export const EditorContext = createContext<OpenEditor | null>(null);

export function useEditor() {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('No editor is open');
  return editor;
}

/** Each control picks its own slice, so that a keystroke redraws only what it changed. */
export function useEditorState<Slice>(pick: (state: EditorState) => Slice): Slice {
  const { store } = useEditor();
  return useStore(store, pick);
}
