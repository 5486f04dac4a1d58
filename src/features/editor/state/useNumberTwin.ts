import { useEffect } from 'react';

import { NUMBER_UNCHECKED } from '@/lib/checks/numberTwin';
import { numbersOf } from '@/lib/people/sheetForms';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';

import type { Editor } from './editorStore';

const PAUSE_MS = 500;

/** Looks for another paper with this one's number, after opening and once the number has stopped changing. */
export function useNumberTwin(store: Editor['store']) {
  const { findNumberTwin } = useWorkspace();
  useEffect(() => {
    const look = () =>
      findNumberTwin(store.getState().form).then(
        // Nearly always there is none, and then no field need look again.
        (numberTwin) => numberTwin !== store.getState().numberTwin && store.setState({ numberTwin }),
        reportFailure(NUMBER_UNCHECKED),
      );
    let timer = setTimeout(look);
    const unsubscribe = store.subscribe((now, before) => {
      if (now.form === before.form || String(numbersOf(now.form)) === String(numbersOf(before.form))) return;
      clearTimeout(timer);
      timer = setTimeout(look, PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, findNumberTwin]);
}
