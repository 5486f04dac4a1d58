import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import type { FilledForm } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { plansAsResults, previewRenewal, renewDraft } from '@/lib/reuse/renewDraft';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';
import type { FormTemplate } from '@/types/template';

function questionFor(copy: FilledForm, now: Date): string {
  const { moved, cleared } = previewRenewal(copy, now);
  return [
    '복제한 서류입니다. 새 서류로 쓰시겠습니까?',
    ...moved.map((change) => `· ${change}`),
    cleared.length > 0 && `· 비우는 칸: ${cleared.join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function answerFor(template: FormTemplate): string {
  const parts = [
    fieldMeaning(template, 'documentDate') && '오늘 날짜',
    fieldMeaning(template, 'documentNumber') && '새 번호',
  ];
  return `${parts.filter(Boolean).join('와 ') || '새 서류'}로 바꾸기`;
}

function Offer() {
  const { renewalSeed, now } = useWorkspace();
  const { template, store, edit, editWithUndo, flush } = useEditor();
  // Worded once, so that the form does not jump while it is typed in.
  const [question] = useState(() => questionFor(store.getState().form, now()));
  const hasPlans = useEditorState(({ form }) => plansAsResults(form) !== null);
  const once = useOneAtATime('새 서류로 바꾸지 못했습니다.');

  async function renew(fromPlans: boolean) {
    const seed = await renewalSeed(store.getState().form);
    const copy = store.getState().form;
    const renewed = renewDraft(copy, seed);
    const values = (fromPlans && plansAsResults(copy, renewed.values)) || renewed.values;
    editWithUndo({ ...renewed, values }, '새 서류로 바꾸었습니다.');
    // 미리보기 may have been tapped while the number was being taken, and reads the paper next.
    flush();
  }

  return (
    <Notice text={question}>
      <Button kind="solid" label={answerFor(template)} onPress={() => once(() => renew(false))} />
      {hasPlans && (
        <Button label="지난 계획을 실적으로 옮겨 새로 쓰기" onPress={() => once(() => renew(true))} />
      )}
      <Button kind="plain" label="그대로 두기" onPress={() => edit({ offersRenewal: false })} />
    </Notice>
  );
}

/** A copy is the same as its original until the user says otherwise. */
export function RenewalOffer() {
  return useEditorState(({ form }) => form.draft.offersRenewal) && <Offer />;
}
