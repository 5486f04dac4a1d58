import { Notice } from '@/components/Notice';
import { useEditorState } from '@/features/editor/state/editorContext';
import { hidesWithholding } from '@/lib/reuse/carryOver';

/** The total is the same as on the paper that this one was made from, but more than the customer pays. */
export function WithholdingNotice() {
  return (
    useEditorState(({ form }) => hidesWithholding(form)) && (
      <Notice text="앞 서류의 원천징수는 이 서류에 나오지 않습니다. 옮겨 온 금액은 세금을 떼기 전의 합계입니다." />
    )
  );
}
