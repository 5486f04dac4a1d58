import type { FilledForm } from '@/lib/document/fillForm';

import type { EditorStore } from './editorState';

/** Runs a task at once, and again whenever the `watched` part of the form has stopped changing. Returns a clean-up. */
export function runAtPauses(
  store: EditorStore,
  pauseMs: number,
  task: () => void,
  watched: (form: FilledForm) => unknown = (form) => form,
) {
  let timer = setTimeout(task);
  const unsubscribe = store.subscribe(({ form }, before) => {
    if (form === before.form || watched(form) === watched(before.form)) return;
    clearTimeout(timer);
    timer = setTimeout(task, pauseMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
