import { createContext, useContext, useEffect, useState } from 'react';

import type { Workspace } from '@/lib/workspace/createWorkspace';

import type { EarlyQuery, WatchQuery } from './earlyAccess.types';

/** `watchQuery` comes with the query library, once the database is open. */
type EarlyAccess = { opening: Promise<Workspace>; watchQuery?: WatchQuery };

export const EarlyAccessContext = createContext<EarlyAccess | null>(null);

function useEarlyAccess() {
  const access = useContext(EarlyAccessContext);
  if (!access) throw new Error('No workspace is being opened');
  return access;
}

export const useOpeningWorkspace = () => useEarlyAccess().opening;

export function useEarlyQuery<Data>(query: EarlyQuery<Data>) {
  const { watchQuery } = useEarlyAccess();
  const [data, setData] = useState<Data>();
  useEffect(() => watchQuery?.(query, setData), [watchQuery, query]);
  return { data, updateData: setData };
}
