import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Workspace } from '@/lib/workspace/createWorkspace';

import { reportFailure } from './toast';

declare module '@tanstack/react-query' {
  interface Register {
    /** `failure` is what a toast says did not happen. Without it, the screen must show the error. */
    queryMeta: { failure?: string };
  }
}

// By default a result waits for a timer, which can cost it a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/**
 * Everything is read from this device, so nothing waits for a network, is tried again or goes stale by itself.
 * A query whose key starts with a topic is read again when that changes, or once it is next enabled.
 */
export function createQueryClient(workspace: Workspace) {
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
    queryCache: new QueryCache({
      onError: (error, { meta }) => meta?.failure && reportFailure(meta.failure)(error),
    }),
  });
  for (const topic of ['documents', 'favourites'] as const) {
    workspace.subscribe(topic, () => void client.invalidateQueries({ queryKey: [topic] }));
  }
  return client;
}

const keys = new WeakMap<object, number>();
let keyCount = 0;

/** Stands for an object in a query's key, which would otherwise be compared by its whole content. */
export function keyOf(object: object): number {
  if (!keys.has(object)) keys.set(object, ++keyCount);
  return keys.get(object) ?? 0;
}
