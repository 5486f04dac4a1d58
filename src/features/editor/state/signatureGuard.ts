import { altersSignedPaper, signaturesWhere } from '@/lib/signature/signedPaper';
import { confirmLoss } from '@/shell/confirm';
import { hideActionToast } from '@/shell/toast';
import type { Draft } from '@/types/document';

import type { EditorState, EditorStore } from './editorState';

const QUESTION = {
  title: '서명받은 서류를 고치시겠습니까?',
  text: '내용을 고치면 다른 사람에게 받은 서명이 지워지고, 다시 받아야 합니다.',
  yes: '서명 지우고 고치기',
};

type Host = {
  store: EditorStore;
  edit(change: Partial<Draft>): void;
  /** Puts the editor back as it was. */
  revert(state: EditorState): void;
};

/**
 * Asks before a paper that another person signed is changed, by whichever control. The edit shows behind the
 * question, so that no control need know of it, but is not saved until the answer is yes.
 */
export function createSignatureGuard({ store, edit, revert }: Host) {
  let asSigned: EditorState | undefined;

  return {
    formToSave: () => (asSigned ?? store.getState()).form,

    async afterEdit(before: EditorState) {
      if (asSigned || !altersSignedPaper(before.form, store.getState().form)) return;
      asSigned = before;
      const goesAhead = await confirmLoss(QUESTION);
      asSigned = undefined;
      if (goesAhead)
        return edit({ signatures: signaturesWhere(store.getState().form.draft, ({ own }) => own) });
      hideActionToast();
      revert(before);
    },
  };
}
