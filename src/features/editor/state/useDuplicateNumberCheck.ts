import { useEffect } from 'react';

import { NUMBER_UNCHECKED } from '@/lib/checks/duplicateNumber';
import { numbersOf } from '@/lib/people/sheetForms';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';

import type { Editor } from './editorStore';
import { runAtPauses } from './runAtPauses';

const PAUSE_MS = 500;

/** Looks for another paper with this one's number, after opening and once the number has stopped changing. */
export function useDuplicateNumberCheck(store: Editor['store']) {
  const { findDuplicateNumber } = useWorkspace();
  useEffect(() => {
    const look = () =>
      findDuplicateNumber(store.getState().form).then(
        // Nearly always there is none, and then no field need look again.
        (duplicateNumber) =>
          duplicateNumber !== store.getState().duplicateNumber && store.setState({ duplicateNumber }),
        reportFailure(NUMBER_UNCHECKED),
      );
    return runAtPauses(store, PAUSE_MS, look, (form) => String(numbersOf(form)));
  }, [store, findDuplicateNumber]);
}
