import { confirmLoss } from '@/shell/confirm';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

import { countText, titleOf } from './describeDocument';
import { effectsOfDeleting } from './describeStanding';

/** Asks, deletes all or none, and says whether they are gone. */
export function useRemoveDocuments() {
  const { remove } = useWorkspace();

  return async (documents: DocumentSummary[]): Promise<boolean> => {
    const [first, ...others] = documents;
    if (!first) return false;
    const several = others.length > 0;
    const what = `‘${titleOf(first)}’ ${several ? `외 ${countText(others.length)}을` : '서류를'}`;
    const effects = effectsOfDeleting(documents).map((effect) => `\n· ${effect}`);
    const confirmed = await confirmLoss({
      title: `${several ? `서류 ${countText(documents.length)}을` : '서류를'} 삭제하시겠습니까?`,
      text: `${what} 삭제합니다. 삭제한 서류는 되살릴 수 없습니다.${effects.join('')}`,
      yes: '삭제',
    });
    if (!confirmed) return false;
    return remove(...documents.map(({ id }) => id)).then(
      () => {
        showToast('삭제했습니다.');
        return true;
      },
      (error) => {
        reportFailure('삭제하지 못했습니다.')(error);
        return false;
      },
    );
  };
}
