import { createContext, useContext } from 'react';

import type { Workspace } from '@/lib/workspace/createWorkspace';

export const WorkspaceContext = createContext<Workspace | undefined>(undefined);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('The workspace is not open yet');
  return workspace;
}
