import { reportFailure } from '@/shell/toast';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useOpeningWorkspace } from '@/shell/workspaceContext';

export function useStartDocument(onStarted: (id: string) => void) {
  const { ready } = useOpeningWorkspace();
  const once = useOneAtATime();
  return (templateId: string) =>
    once(() =>
      ready
        .then((workspace) => workspace.start(templateId))
        .then(onStarted, reportFailure('서류를 만들지 못했습니다.')),
    );
}
