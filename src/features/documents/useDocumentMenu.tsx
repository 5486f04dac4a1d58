import type { IconName } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { CARRY_OVER, useCarryOver } from '@/sharedFeatures/carryOver/useCarryOver';
import { ask } from '@/shell/sheet';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import { findSummary } from '@/templates/catalogue';
import type { DocumentSummary } from '@/types/document';

import { titleOf } from './describeDocument';
import { RenameForm } from './RenameForm';
import { awaitsPayment, paymentOf, usePayment } from './usePayment';
import { useRemoveDocuments } from './useRemoveDocuments';

type Action = {
  label: string;
  icon: IconName;
  /** Always, if left out. */
  isOffered?(document: DocumentSummary): boolean;
  run(document: DocumentSummary): unknown;
};

/** Opens the sheet of what can be done with one document. */
export function useDocumentMenu(onOpen: (id: string) => void) {
  const workspace = useWorkspace();
  const carryOver = useCarryOver(onOpen);
  const remove = useRemoveDocuments();
  const payment = usePayment();
  const confirmPayment = (document: DocumentSummary) => payment.confirm([document]);
  const isPaid = (document: DocumentSummary) => paymentOf(document) !== null;

  const duplicate = ({ id }: DocumentSummary) =>
    workspace
      .duplicate(id)
      .then(
        (copy) =>
          workspace.isUnsaved(copy)
            ? onOpen(copy)
            : showToast('사본을 만들었습니다.', { label: '사본 열기', onPress: () => onOpen(copy) }),
        reportFailure('복제하지 못했습니다.'),
      );

  async function rename(document: DocumentSummary) {
    const title = await ask<string>('이름 바꾸기', (answer) => (
      <RenameForm initial={titleOf(document)} onAnswer={answer} />
    ));
    if (title === undefined || title === document.title) return;
    await workspace.rename(document.id, title).catch(reportFailure('바꾼 이름을 저장하지 못했습니다.'));
  }

  const actions: Action[] = [
    { label: '입금 확인', icon: 'checkmark-circle-outline', isOffered: awaitsPayment, run: confirmPayment },
    { label: '입금일 바꾸기', icon: 'calendar-outline', isOffered: isPaid, run: confirmPayment },
    { label: '입금 확인 취소', icon: 'arrow-undo-outline', isOffered: isPaid, run: payment.takeBack },
    {
      label: CARRY_OVER,
      icon: 'arrow-redo-outline',
      isOffered: ({ templateId }) => findSummary(templateId)?.hasLineItems === true,
      run: ({ id }) => carryOver(id),
    },
    { label: '복제', icon: 'copy-outline', run: duplicate },
    { label: '이름 바꾸기', icon: 'pencil-outline', run: rename },
    { label: '삭제', icon: 'trash-outline', run: (document) => remove([document]) },
  ];

  return async (document: DocumentSummary) => {
    const chosen = await ask<Action>(titleOf(document), (answer) =>
      actions
        .filter(({ isOffered }) => isOffered?.(document) ?? true)
        .map((action) => (
          <MenuRow
            key={action.label}
            label={action.label}
            icon={action.icon}
            onPress={() => answer(action)}
          />
        )),
    );
    chosen?.run(document);
  };
}
