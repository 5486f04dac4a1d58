import { housekeeping } from '@/lib/errors';
import { createWorkspace } from '@/lib/workspace/createWorkspace';
import type { Progress } from '@/lib/workspace/reindexDocuments';
import { installation } from '@/platform/installation';
import { ports } from '@/platform/ports';
import { createQueryClient } from '@/shell/queryClient';

export type Started = Awaited<ReturnType<typeof startWorkspace>>;

export async function startWorkspace(onProgress: (progress: Progress) => void) {
  // Also after a failure, which a newer version may mend.
  const workspace = await createWorkspace(ports, onProgress).finally(() => void installation.secure());
  // No dialog of the last run can still be reading a file. What cannot be cleared now is at the next start.
  void housekeeping(workspace.exporter.sweep(), workspace.removeUnusedImages());
  return { workspace, queryClient: createQueryClient(workspace) };
}
