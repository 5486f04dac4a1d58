import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { ListFilter } from '@/lib/workspace/documentFinder';
import { reportFailure } from '@/shell/toast';
import { useOnWipe } from '@/shell/useOnWipe';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

type Ticked = { filter: ListFilter; documents: DocumentSummary[] };

const ALL_ROWS = Number.MAX_SAFE_INTEGER;

export type Selection = ReturnType<typeof useSelection>;

/** Ticks hold under one filter only, so that nothing out of sight is deleted with the rest. */
export function useSelection(filter: ListFilter, focused: boolean) {
  const { list } = useWorkspace();
  const [ticked, setTicked] = useState<Ticked>();
  const end = () => setTicked(undefined);
  useOnWipe(end);
  if (ticked && !focused) end();

  const active = ticked !== undefined;
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setTicked(undefined);
      return true;
    });
    return () => listener.remove();
  }, [active]);

  const documentsOf = (some?: Ticked) => (some?.filter === filter ? some.documents : []);
  const selected = documentsOf(ticked);

  return {
    active,
    selected,
    ids: new Set(selected.map(({ id }) => id)),
    begin: () => setTicked({ filter, documents: [] }),
    end,
    toggle: (document: DocumentSummary) =>
      setTicked((current) => {
        const others = documentsOf(current).filter(({ id }) => id !== document.id);
        return {
          filter,
          documents: others.length < documentsOf(current).length ? others : [...others, document],
        };
      }),
    /** Those past the pages that are loaded too. */
    selectAll: () =>
      list({ ...filter, limit: ALL_ROWS }).then(
        (documents) => setTicked((current) => current && { filter, documents }),
        reportFailure('목록을 불러오지 못했습니다.'),
      ),
  };
}
