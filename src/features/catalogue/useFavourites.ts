import { useQuery, useQueryClient } from '@tanstack/react-query';

import { reportFailure } from '@/shell/toast';
import { useOpeningWorkspace } from '@/shell/workspaceContext';

const queryKey = ['favourites'];
const NONE: readonly string[] = [];

export function useFavourites() {
  const { ready } = useOpeningWorkspace();
  const client = useQueryClient();
  const { data: favourites = NONE } = useQuery({
    queryKey,
    queryFn: async () => (await (await ready).listFavourites()).map(({ templateId }) => templateId),
    meta: { failure: '즐겨찾기를 불러오지 못했습니다.' },
  });

  function setFavourite(id: string, on: boolean) {
    // The star changes at once. The workspace announces the write, failed or not, and the list is read again.
    client.setQueryData(queryKey, on ? [id, ...favourites] : favourites.filter((other) => other !== id));
    ready
      .then((opened) => opened.setFavourite(id, on))
      .catch(reportFailure('즐겨찾기를 저장하지 못했습니다.'));
  }

  return { favourites, setFavourite };
}
