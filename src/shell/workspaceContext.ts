import { createContext, useContext } from 'react';

import type { Workspace } from '@/lib/workspace/createWorkspace';

/** The catalogue is on screen before the database is open, so it waits on `ready`. */
export const WorkspaceContext = createContext<{ ready: Promise<Workspace>; workspace?: Workspace } | null>(
  null,
);

export function useOpeningWorkspace() {
  const context = useContext(WorkspaceContext);
  if (!context) throw new Error('No workspace is provided');
  return context;
}

/** For the screens that are mounted only once the database is open. */
export function useWorkspace(): Workspace {
  const { workspace } = useOpeningWorkspace();
  if (!workspace) throw new Error('The workspace is not open yet');
  return workspace;
}
