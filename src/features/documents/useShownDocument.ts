import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

import { type DocumentList, isSearching } from './useDocumentList';

/** The document in the split view's right half: the one chosen, or else the first. */
export function useShownDocument({ rows, loadedFilter, filter, change, live }: DocumentList, wide: boolean) {
  const { list } = useWorkspace();
  const [chosen, choose] = useState<DocumentSummary>();
  const loaded = rows.find(({ id }) => id === chosen?.id);

  // Once a search is cleared, the chosen document can lie past the pages that are loaded.
  const isOutOfSight =
    wide && chosen !== undefined && !loaded && loadedFilter !== undefined && !isSearching(loadedFilter);
  const { data: isListed = true } = useQuery({
    queryKey: ['documents', 'listed', loadedFilter, chosen?.id],
    queryFn: async () => (await list({ text: '', ...loadedFilter, id: chosen?.id, limit: 1 })).length > 0,
    enabled: live && isOutOfSight,
    meta: { failure: '목록을 불러오지 못했습니다.' },
  });
  const shown = wide ? (loaded ?? (isOutOfSight && isListed ? chosen : rows[0])) : undefined;

  return {
    shown,
    choose,
    search(text: string) {
      if (text === '' && isSearching(filter) && shown) choose(shown);
      change({ text });
    },
  };
}
