import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useId } from 'react';

import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import type { FilledForm } from '@/lib/document/fillForm';

import { useWorkspace } from './workspaceContext';

type Props = {
  id: string;
  /** Shown above the waiting and failure states. */ header?: ReactNode;
  children(form: FilledForm): ReactNode;
};

/** Opens a document for its children, or says why it cannot. */
export function DocumentGate({ id, header, children }: Props) {
  const workspace = useWorkspace();
  useEffect(() => workspace.keepOpen(id), [workspace, id]);
  // Each screen reads for itself: the editor under a preview still has the document as it was opened.
  const { data: form, isError: failed } = useQuery({
    queryKey: ['opened', id, useId()],
    queryFn: () => workspace.open(id),
    initialData: () => workspace.justMade(id),
  });
  if (form) return children(form);
  return (
    <>
      {header}
      {form === undefined && !failed ? (
        <Spinner />
      ) : (
        <Column>
          <EmptyState
            icon="alert-circle-outline"
            title="서류를 열 수 없습니다"
            text={
              failed
                ? '저장된 내용을 읽지 못했습니다. 다른 서류에는 영향이 없습니다.'
                : '이미 삭제된 서류입니다.'
            }
          />
        </Column>
      )}
    </>
  );
}
