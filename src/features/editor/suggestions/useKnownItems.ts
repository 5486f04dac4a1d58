import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useWorkspace } from '@/shell/workspaceContext';

/** The paper that items are wanted for. */
export type AskingPaper = { documentId: string; buying: boolean };

/** Items from the user's other papers and 단가표, the latest first. With no paper, none are looked for. */
export function useKnownItems(paper: AskingPaper | undefined, text: string, limit: number) {
  const { listSuggestions } = useWorkspace();
  return useQuery({
    queryKey: ['knownItems', paper, text, limit],
    queryFn: paper
      ? () =>
          listSuggestions({
            kind: 'item',
            text,
            exceptDocumentId: paper.documentId,
            buying: paper.buying,
            limit,
          })
      : skipToken,
    select: (found) => found.filter((suggestion) => suggestion.kind === 'item'),
    placeholderData: keepPreviousData,
    meta: { failure: '품목을 불러오지 못했습니다.' },
  }).data;
}
