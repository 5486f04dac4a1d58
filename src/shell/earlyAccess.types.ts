import type { UseQueryOptions } from '@tanstack/react-query';

import type { Workspace } from '@/lib/workspace/createWorkspace';

/** Declared outside any component, so that it stays the same function. */
export type EarlyQuery<Data> = (workspace: Workspace) => UseQueryOptions<Data>;

/** Returns the function that stops it. */
export type WatchQuery = <Data>(query: EarlyQuery<Data>, onData: (data: Data) => void) => () => void;
