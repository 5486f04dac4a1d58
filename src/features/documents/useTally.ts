import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/shell/workspaceContext';

import { type DocumentList, isSearching } from './useDocumentList';

const TYPING_PAUSE_MS = 250;

/** The list's count and sums, asked for along with its first page. */
export function useTally({ filter, live }: DocumentList) {
  const { tally } = useWorkspace();
  const { data } = useQuery({
    queryKey: ['documents', 'tally', filter],
    async queryFn({ signal }) {
      // Counting is a second search, which the next key must not have to wait behind.
      if (isSearching(filter)) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? null : tally(filter);
    },
    placeholderData: keepPreviousData,
    enabled: live,
    meta: { failure: '건수와 합계를 불러오지 못했습니다.' },
  });
  return data;
}
