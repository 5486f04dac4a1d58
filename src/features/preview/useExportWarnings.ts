import { useCallback } from 'react';

import type { FilledForm } from '@/lib/document/fillForm';
import { NUMBER_UNCHECKED } from '@/lib/document/numberTwin';
import { exportWarnings } from '@/lib/document/problems';
import { reportFailure } from '@/shell/toast';
import { useLoaded } from '@/shell/useLoaded';
import { useWorkspace } from '@/shell/workspaceContext';

/** Undefined until the other papers have been asked for this one's number. */
export function useExportWarnings(form: FilledForm) {
  const { findNumberTwin } = useWorkspace();
  const load = useCallback(
    async () => (await findNumberTwin(form).catch(reportFailure(NUMBER_UNCHECKED))) ?? null,
    [findNumberTwin, form],
  );
  const { value: twin } = useLoaded(load);
  return twin === undefined ? undefined : exportWarnings(form, twin);
}
