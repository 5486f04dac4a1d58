import { useShallow } from 'zustand/react/shallow';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { locate } from '@/lib/document/places';

/** Says where today's profile differs from the paper that this one was made from, and offers that one's back. */
export function ReplacedDetailsNotice() {
  const { template, store, edit } = useEditor();
  const replaced = useEditorState(({ form }) => form.draft.replacedDetails);
  const emptyKeys = useEditorState(
    useShallow(({ form }) => Object.keys(replaced ?? {}).filter((key) => !form.draft.values[key])),
  );
  if (!replaced) return null;

  const labelsOf = (keys: string[]) =>
    keys.flatMap((key) => locate(template, key)?.field.label ?? []).join(', ');
  const changed = labelsOf(Object.keys(replaced).filter((key) => !emptyKeys.includes(key)));
  const emptied = labelsOf(emptyKeys);
  const lines = [
    '지금 설정에 있는 내 정보로 바꾸었습니다.',
    changed && `· 바뀐 칸: ${changed}`,
    emptied && `· 비운 칸: ${emptied}`,
  ];
  const restore = () =>
    edit({ values: { ...store.getState().form.draft.values, ...replaced }, replacedDetails: undefined });

  return (
    <Notice text={lines.filter(Boolean).join('\n')}>
      <Button label="원래 서류의 정보로 되돌리기" onPress={restore} />
      <Button kind="plain" label="확인" onPress={() => edit({ replacedDetails: undefined })} />
    </Notice>
  );
}
