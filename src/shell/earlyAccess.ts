// The user's data for the catalogue and the tab bar, which a browser draws before the database is open.
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { EarlyQuery } from './earlyAccess.types';
import { useWorkspace } from './workspaceContext';

export const useOpeningWorkspace = () => Promise.resolve(useWorkspace());

/** What `updateData` changes is shown until the query is next read. */
export function useEarlyQuery<Data>(query: EarlyQuery<Data>) {
  const client = useQueryClient();
  const options = query(useWorkspace());
  const { data } = useQuery(options);
  const updateData = (update: (old?: Data) => Data) =>
    void client.setQueryData<Data>(options.queryKey, update);
  return { data, updateData };
}
