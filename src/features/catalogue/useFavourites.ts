import { create } from 'zustand';

import { reportFailure } from '@/shell/toast';
import { useOpeningWorkspace } from '@/shell/workspaceContext';

/** The catalogue is drawn before there are queries, so `watchFavourites` hands it theirs through this. */
export const useStarredIds = create<{ ids: readonly string[] }>(() => ({ ids: [] }));

export function useFavourites() {
  const { ready } = useOpeningWorkspace();
  const favourites = useStarredIds(({ ids }) => ids);

  function setFavourite(id: string, on: boolean) {
    // The star changes at once. The workspace announces the write, failed or not, and the list is read again.
    useStarredIds.setState(({ ids }) => ({ ids: on ? [id, ...ids] : ids.filter((other) => other !== id) }));
    ready
      .then((opened) => opened.setFavourite(id, on))
      .catch(reportFailure('즐겨찾기를 저장하지 못했습니다.'));
  }

  return { favourites, setFavourite };
}
