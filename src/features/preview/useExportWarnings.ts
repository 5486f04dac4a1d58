import { useQuery } from '@tanstack/react-query';

import { NUMBER_UNCHECKED } from '@/lib/checks/duplicateNumber';
import { exportWarnings } from '@/lib/checks/problems';
import type { FilledForm } from '@/lib/document/fillForm';
import { missingPictures } from '@/lib/workspace/missingPictures';
import { keyOf } from '@/shell/queryClient';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';

/** Undefined until the other papers have been asked for this one's number, and its pictures looked for. */
export function useExportWarnings(form: FilledForm) {
  const { findDuplicateNumber, images } = useWorkspace();
  const { data } = useQuery({
    queryKey: ['export checks', keyOf(form)],
    queryFn: () =>
      Promise.all([
        findDuplicateNumber(form).catch(reportFailure(NUMBER_UNCHECKED)),
        missingPictures(form, images),
      ]),
  });
  if (!data) return undefined;
  const [duplicate, missing] = data;
  return [...missing, ...exportWarnings(form, duplicate ?? null)];
}
