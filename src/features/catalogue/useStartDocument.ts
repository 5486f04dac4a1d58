import { useOpeningWorkspace } from '@/shell/earlyAccess';
import { useOneAtATime } from '@/shell/useOneAtATime';

export function useStartDocument(onStarted: (id: string) => void) {
  const opening = useOpeningWorkspace();
  const once = useOneAtATime('서류를 만들지 못했습니다.');
  return (templateId: string) =>
    once(() => opening.then((workspace) => workspace.start(templateId)).then(onStarted));
}
