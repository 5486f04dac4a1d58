import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/shell/workspaceContext';

/** Items from the user's other papers and 단가표, the latest first. */
export function useKnownItems(exceptDocumentId: string, text: string, limit: number) {
  const { listSuggestions } = useWorkspace();
  return useQuery({
    queryKey: ['knownItems', exceptDocumentId, text, limit],
    queryFn: () => listSuggestions({ kind: 'item', text, exceptDocumentId, limit }),
    select: (found) => found.filter((suggestion) => suggestion.kind === 'item'),
    placeholderData: keepPreviousData,
    meta: { failure: '품목을 불러오지 못했습니다.' },
  }).data;
}
