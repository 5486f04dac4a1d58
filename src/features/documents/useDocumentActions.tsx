import { confirmLoss } from '@/shell/confirm';
import { ask } from '@/shell/sheet';
import { reportFailure, showToast } from '@/shell/toast';
import { useCarryOver } from '@/shell/useCarryOver';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentSummary } from '@/types/document';

import { titleOf } from './describeDocument';
import { RenameForm } from './RenameForm';

export type DocumentActions = ReturnType<typeof useDocumentActions>;

export function useDocumentActions(onOpen: (id: string) => void) {
  const workspace = useWorkspace();
  const carryOver = useCarryOver(onOpen);
  const once = useOneAtATime();

  const duplicate = ({ id }: DocumentSummary) =>
    once(() =>
      workspace
        .duplicate(id)
        .then(
          (copy) =>
            workspace.isUnsaved(copy)
              ? onOpen(copy)
              : showToast('사본을 만들었습니다.', { label: '사본 열기', onPress: () => onOpen(copy) }),
          reportFailure('복제하지 못했습니다.'),
        ),
    );

  async function rename(document: DocumentSummary) {
    const title = await ask<string>('이름 바꾸기', (answer) => (
      <RenameForm initial={titleOf(document)} onAnswer={answer} />
    ));
    if (title === undefined || title === document.title) return;
    await workspace.rename(document.id, title).catch(reportFailure('바꾼 이름을 저장하지 못했습니다.'));
  }

  async function remove(document: DocumentSummary) {
    const text = `‘${titleOf(document)}’ 서류를 삭제합니다. 삭제한 서류는 되살릴 수 없습니다.`;
    if (!(await confirmLoss({ title: '서류를 삭제하시겠습니까?', text, yes: '삭제' }))) return;
    await workspace
      .remove(document.id)
      .then(() => showToast('삭제했습니다.'), reportFailure('삭제하지 못했습니다.'));
  }

  return { duplicate, rename, remove, carryOver: ({ id }: DocumentSummary) => carryOver(id) };
}
