import { useEffect, useState } from 'react';

import { reportFailure } from '@/shell/toast';
import { useOpeningWorkspace } from '@/shell/workspaceContext';

export function useFavourites() {
  const { ready, workspace } = useOpeningWorkspace();
  const [favourites, setFavourites] = useState<readonly string[]>([]);

  useEffect(() => {
    if (!workspace) return;
    const load = () =>
      workspace
        .listFavourites()
        .then(
          (list) => setFavourites(list.map(({ templateId }) => templateId)),
          reportFailure('즐겨찾기를 불러오지 못했습니다.'),
        );
    void load();
    return workspace.subscribe('favourites', load);
  }, [workspace]);

  function setFavourite(id: string, on: boolean) {
    setFavourites((ids) => (on ? [id, ...ids] : ids.filter((other) => other !== id)));
    ready
      .then((opened) => opened.setFavourite(id, on))
      .catch(reportFailure('즐겨찾기를 저장하지 못했습니다.'));
  }

  return { favourites, setFavourite };
}
