import { useCallback } from 'react';

import type { FilledForm } from '@/lib/document/fillForm';
import { NUMBER_UNCHECKED } from '@/lib/document/numberTwin';
import { exportWarnings } from '@/lib/document/problems';
import { missingPictures } from '@/lib/workspace/missingPictures';
import { reportFailure } from '@/shell/toast';
import { useLoaded } from '@/shell/useLoaded';
import { useWorkspace } from '@/shell/workspaceContext';

/** Undefined until the other papers have been asked for this one's number, and its pictures looked for. */
export function useExportWarnings(form: FilledForm) {
  const { findNumberTwin, images } = useWorkspace();
  const load = useCallback(
    () =>
      Promise.all([
        findNumberTwin(form).catch(reportFailure(NUMBER_UNCHECKED)),
        missingPictures(form, images),
      ]),
    [findNumberTwin, form, images],
  );
  const { value } = useLoaded(load);
  if (!value) return undefined;
  const [twin, missing] = value;
  return [...missing, ...exportWarnings(form, twin ?? null)];
}
