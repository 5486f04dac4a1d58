import { useEarlyQuery, useOpeningWorkspace } from '@/shell/earlyAccess';
import type { EarlyQuery } from '@/shell/earlyAccess.types';
import { reportFailure } from '@/shell/toast';

const starredIds: EarlyQuery<string[]> = (workspace) => ({
  queryKey: ['favourites'],
  queryFn: async () => (await workspace.listFavourites()).map(({ templateId }) => templateId),
  meta: { failure: '즐겨찾기를 불러오지 못했습니다.' },
});

export function useFavourites() {
  const opening = useOpeningWorkspace();
  const { data: favourites = [], updateData } = useEarlyQuery(starredIds);

  function setFavourite(id: string, on: boolean) {
    // The star changes at once. The workspace announces the write, failed or not, and the list is read again.
    updateData((ids = []) => (on ? [id, ...ids] : ids.filter((other) => other !== id)));
    opening
      .then((workspace) => workspace.setFavourite(id, on))
      .catch(reportFailure('즐겨찾기를 저장하지 못했습니다.'));
  }

  return { favourites, setFavourite };
}
