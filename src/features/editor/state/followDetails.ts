import { createDetailLog } from '@/lib/suggestions/detailLog';

import type { Editor } from './editorStore';

/** A log of whose details the form holds, kept up with every edit. */
export function followDetails(store: Editor['store']) {
  const log = createDetailLog(store.getState().form);
  store.subscribe(({ form, lastEdit }, before) => {
    if (form === before.form) return;
    if (lastEdit.typed && lastEdit.key) log.noteTyped(form, lastEdit.key);
    else log.noteReplaced(form, before.form);
  });
  return log;
}
