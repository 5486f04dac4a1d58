import { useOpeningWorkspace } from '@/shell/earlyAccess';
import { reportFailure } from '@/shell/toast';
import { useOneAtATime } from '@/shell/useOneAtATime';

export function useStartDocument(onStarted: (id: string) => void) {
  const opening = useOpeningWorkspace();
  const once = useOneAtATime();
  return (templateId: string) =>
    once(() =>
      opening
        .then((workspace) => workspace.start(templateId))
        .then(onStarted, reportFailure('서류를 만들지 못했습니다.')),
    );
}
