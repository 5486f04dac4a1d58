import { useEffect } from 'react';

import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { Draft } from '@/types/document';

/** A blank paper that was previewed may be wanted as it is, so no later one replaces it. */
export function useMarkUsed({ id, untouched }: Draft) {
  const { markUsed } = useWorkspace();
  useEffect(() => {
    if (untouched) markUsed(id).catch(reportFailure('서류를 저장하지 못했습니다.'));
  }, [markUsed, id, untouched]);
}
