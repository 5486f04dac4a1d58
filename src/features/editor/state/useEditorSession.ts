import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { FilledForm } from '@/lib/document/fillForm';
import { repeatingSection } from '@/lib/document/places';
import { rowCountOf } from '@/lib/document/values';
import { useSaveOnLeaving } from '@/shell/useSaveOnLeaving';
import { useWorkspace } from '@/shell/workspaceContext';

import { createEditor } from './editorStore';
import { createFocusOrder } from './focusOrder';
import { followDetails } from './followDetails';
import { useDuplicateNumberCheck } from './useDuplicateNumberCheck';

export function useEditorSession(opened: FilledForm) {
  const workspace = useWorkspace();
  const [editor] = useState(() => {
    const created = createEditor(workspace, opened);
    return {
      ...created,
      documentId: opened.draft.id,
      focusOrder: createFocusOrder(created),
      detailLog: followDetails(created.store),
    };
  });
  const { store, flush, save, template } = editor;

  useSaveOnLeaving(flush);
  useDuplicateNumberCheck(store);

  useEffect(
    () =>
      workspace.onPicturePlaced(({ documentId, key, name }) => {
        if (documentId !== editor.documentId) return;
        editor.setValue(key, name);
        editor.flush();
      }),
    [workspace, editor],
  );

  useEffect(() => {
    // A document that opens unsaved is tried again at once, which also tells the user why.
    if (store.getState().saved === 'failed') void save();
  }, [store, save]);

  /** Before another screen reads the document. */
  function finishEditing() {
    const { active } = store.getState();
    if (active) editor.formatField(active);
    editor.rows.dropAbandoned();
    Keyboard.dismiss();
    flush();
  }

  function goToField(key: string) {
    const section = repeatingSection(template, key.split('.')[0] ?? '');
    const { values } = store.getState().form.draft;
    if (section?.repeat && rowCountOf(values, section.repeat.key) === 0) editor.rows.add(section);
    store.setState({ checked: true, keyToShow: key });
  }

  return { editor, finishEditing, goToField };
}
