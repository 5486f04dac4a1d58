import { type QueryClient, QueryObserver } from '@tanstack/react-query';

import type { Workspace } from '@/lib/workspace/createWorkspace';

import { useStarredIds } from './useFavourites';

export function watchFavourites(client: QueryClient, workspace: Workspace) {
  new QueryObserver(client, {
    queryKey: ['favourites'],
    queryFn: async () => (await workspace.listFavourites()).map(({ templateId }) => templateId),
    meta: { failure: '즐겨찾기를 불러오지 못했습니다.' },
  }).subscribe(({ data: ids, isFetching }) => ids && !isFetching && useStarredIds.setState({ ids }));
}
