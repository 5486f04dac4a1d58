import { keepPreviousData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ListFilter } from '@/lib/workspace/documentFinder';
import { useOnWipe } from '@/shell/useOnWipe';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

const PAGE = 30;
const EVERYTHING: ListFilter = { text: '' };

export const isSearching = ({ text }: ListFilter) => text.trim() !== '';

export const hasChoices = ({ templateId, status, customer }: ListFilter) =>
  [templateId, status, customer].some((choice) => choice !== undefined);

export type DocumentList = ReturnType<typeof useDocumentList>;

/** A page at a time, kept up to date while it is `live`. */
export function useDocumentList(live: boolean) {
  const { list } = useWorkspace();
  const client = useQueryClient();
  const [filter, setFilter] = useState(EVERYTHING);
  useOnWipe(() => setFilter(EVERYTHING));

  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['documents', 'list', filter],
    queryFn: async ({ pageParam: after, signal }) => ({
      filter,
      rows: await list({ ...filter, limit: PAGE, after }, signal),
    }),
    initialPageParam: undefined as DocumentSummary | undefined,
    getNextPageParam: ({ rows }) => rows[PAGE - 1],
    placeholderData: keepPreviousData,
    enabled: live,
  });

  return {
    filter,
    change: (changed: Partial<ListFilter>) => setFilter((current) => ({ ...current, ...changed })),
    clearChoices: () => setFilter(({ text }) => ({ text })),
    /** Has SQLite read every document's text into its cache while the keyboard comes up, not at the first key. */
    prepareSearch: () =>
      void client.prefetchQuery({
        queryKey: ['search cache'],
        queryFn: () => list({ text: '없는 낱말', limit: 1 }),
        gcTime: Infinity,
      }),
    live,
    /** The filter that `rows` answer, which follows the user's by a moment. Undefined until there are any. */
    loadedFilter: data?.pages[0]?.filter,
    rows: data?.pages.flatMap(({ rows }) => rows) ?? [],
    failed: isError,
    reload: () => void refetch(),
    loadMore: () => hasNextPage && void fetchNextPage({ cancelRefetch: false }),
  };
}
