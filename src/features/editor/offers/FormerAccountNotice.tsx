import { useQuery } from '@tanstack/react-query';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ScrollTarget } from '@/features/editor/fields/ScrollTarget';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { FORMER_ACCOUNT_KEY, formerAccountIn, todaysAccount } from '@/lib/profile/formerAccount';
import { accountMark } from '@/lib/profile/ownDetails';
import { useWorkspace } from '@/shell/workspaceContext';
import type { Section } from '@/types/template';

function Question({ text }: { text: string }) {
  const { profile, isSettled } = useWorkspace();
  const { template, documentId, setValues } = useEditor();
  const settled = useQuery({ queryKey: ['settled', documentId], queryFn: () => isSettled(documentId) });
  if (settled.isPending || settled.data) return null;
  return (
    <ScrollTarget id={FORMER_ACCOUNT_KEY}>
      <Notice text={text}>
        <Button
          kind="solid"
          label="지금 계좌로 바꾸기"
          onPress={() => setValues(todaysAccount(template, profile()))}
        />
        <Button
          kind="plain"
          label="이 계좌로 두기"
          onPress={() => setValues(accountMark(template, profile()))}
        />
      </Notice>
    </ScrollTarget>
  );
}

/** Under the account of a paper that may still be paid. */
export function FormerAccountNotice({ section }: { section: Section }) {
  const { profile } = useWorkspace();
  const message = useEditorState(({ form }) => formerAccountIn(section, form, profile())?.message);
  return message ? <Question text={message} /> : null;
}
