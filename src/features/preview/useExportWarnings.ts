import { useQuery } from '@tanstack/react-query';

import { NUMBER_UNCHECKED } from '@/lib/checks/duplicateNumber';
import { exportWarnings } from '@/lib/checks/problems';
import type { FilledForm } from '@/lib/document/fillForm';
import { formerAccountIn } from '@/lib/profile/formerAccount';
import { missingPictures } from '@/lib/workspace/missingPictures';
import { keyOf } from '@/shell/queryClient';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';

/** Undefined until the other papers have been asked for this one's number and payment, and its pictures looked for. */
export function useExportWarnings(form: FilledForm) {
  const { findDuplicateNumber, images, profile, isSettled } = useWorkspace();

  async function formerAccounts() {
    const found = form.template.sections.flatMap(
      (section) => formerAccountIn(section, form, profile()) ?? [],
    );
    const isPaid =
      found.length > 0 &&
      (await isSettled(form.draft.id).catch(reportFailure('입금 여부를 확인하지 못했습니다.')));
    return isPaid ? [] : found;
  }

  const { data } = useQuery({
    queryKey: ['export checks', keyOf(form)],
    queryFn: () =>
      Promise.all([
        findDuplicateNumber(form).catch(reportFailure(NUMBER_UNCHECKED)),
        missingPictures(form, images),
        formerAccounts(),
      ]),
  });
  if (!data) return undefined;
  const [duplicate, missing, accounts] = data;
  return [...accounts, ...missing, ...exportWarnings(form, duplicate ?? null)];
}
