import { useEffect, useRef, useState } from 'react';

import { reportFailure } from '@/shell/toast';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

const PAGE = 30;

export type Listing = { text: string; rows: DocumentSummary[]; more: boolean; failed?: true };

/** A page at a time, kept up to date while it is `live`. */
export function useDocumentList(live: boolean) {
  const { list, subscribe } = useWorkspace();
  const [query, setQuery] = useState('');
  const [listing, setListing] = useState<Listing>();
  const [revision, setRevision] = useState(0);
  const once = useOneAtATime();
  // Coming back from a document must not cut the list short under the scroll position.
  const depth = useRef(PAGE);
  const lastRead = useRef<Promise<unknown>>(undefined);
  const reload = () => setRevision((count) => count + 1);

  useEffect(
    () => (live ? subscribe('documents', () => setRevision((count) => count + 1)) : undefined),
    [subscribe, live],
  );

  useEffect(() => {
    let wanted = live;
    const limit = depth.current;
    // Waiting for the read before lets fast typing skip the searches that it has already outrun.
    lastRead.current = Promise.resolve(lastRead.current)
      .then(() => (wanted ? list({ text: query, limit }) : []))
      .then(
        (rows) => wanted && setListing({ text: query, rows, more: rows.length >= limit }),
        () => wanted && setListing({ text: query, rows: [], more: false, failed: true }),
      );
    return () => {
      wanted = false;
    };
  }, [list, query, live, revision]);

  async function readNextPage({ text, rows }: Listing) {
    const next = await list({ text, limit: PAGE, after: rows.at(-1) });
    depth.current = rows.length + PAGE;
    setListing((current) =>
      current?.rows === rows ? { text, rows: [...rows, ...next], more: next.length === PAGE } : current,
    );
  }

  return {
    query,
    search(text: string) {
      depth.current = PAGE;
      setQuery(text);
    },
    listing,
    reload,
    loadMore: () =>
      listing?.more &&
      once(() => readNextPage(listing).catch(reportFailure('목록을 더 불러오지 못했습니다.'))),
  };
}
