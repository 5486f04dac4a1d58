import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { locate } from '@/lib/document/places';

/** Says where today's profile differs from the paper that this one was made from, and offers that one's back. */
export function ReplacedDetailsNotice() {
  const { template, store, edit } = useEditor();
  const replaced = useEditorState(({ form }) => form.draft.replacedDetails);
  if (!replaced) return null;

  const labels = Object.keys(replaced).flatMap((key) => locate(template, key)?.field.label ?? []);
  const restore = () =>
    edit({ values: { ...store.getState().form.draft.values, ...replaced }, replacedDetails: undefined });

  return (
    <Notice text={`원래 서류와 달라서 지금의 내 정보로 바꾸었습니다.\n바뀐 칸: ${labels.join(', ')}`}>
      <Button label="원래 서류의 정보로 되돌리기" onPress={restore} />
      <Button kind="plain" label="확인" onPress={() => edit({ replacedDetails: undefined })} />
    </Notice>
  );
}
