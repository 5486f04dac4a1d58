import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { plansAsResults } from '@/lib/document/copyDraft';
import { fieldMeaning } from '@/lib/document/places';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';

import { useEditor, useEditorState } from './editorContext';

/** A copy keeps its original's date and number until the user says otherwise. */
export function RenewalOffer() {
  const { renewalValues } = useWorkspace();
  const { template, store, edit, setValues } = useEditor();
  const offered = useEditorState(({ form }) => form.draft.offersRenewal);
  const hasPlans = useEditorState(({ form }) => form.draft.offersRenewal && plansAsResults(form) !== null);
  const once = useOneAtATime();
  const parts = [
    fieldMeaning(template, 'documentDate') && '오늘 날짜',
    fieldMeaning(template, 'documentNumber') && '새 번호',
  ];
  const renewed = parts.filter(Boolean).join('와 ');
  if (!offered || !renewed) return null;

  async function renew() {
    setValues(await renewalValues(template));
    edit({ offersRenewal: false });
  }

  async function renewFromPlans() {
    const values = plansAsResults(store.getState().form);
    if (values) edit({ values });
    await renew();
  }

  return (
    <Notice text="복제한 서류입니다. 새 서류로 쓰시겠습니까?">
      <Button kind="solid" label={`${renewed}로 바꾸기`} onPress={() => once(renew)} />
      {hasPlans && (
        <Button label="지난 계획을 실적으로 옮겨 새로 쓰기" onPress={() => once(renewFromPlans)} />
      )}
      <Button kind="plain" label="그대로 두기" onPress={() => edit({ offersRenewal: false })} />
    </Notice>
  );
}
