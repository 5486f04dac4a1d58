import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/Button';
import { useEditorState } from '@/features/editor/state/editorContext';
import { initialRows } from '@/lib/document/newDraft';
import { typedAt } from '@/lib/document/values';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { Repeat, Section } from '@/types/template';

/** An office has one line of approval, so one that was changed can be kept for every later paper. */
export function KeepApprovalButton({ section, repeat }: { section: Section; repeat: Repeat }) {
  const { profile, updateProfile, subscribe, now } = useWorkspace();
  const current = useSyncExternalStore((listener) => subscribe('profile', listener), profile);
  const titles = useEditorState(
    useShallow(({ form }) => form.lookUp(`${repeat.key}.title`).flatMap(({ text }) => text || [])),
  );
  const usual = initialRows(section, repeat, now(), current).map((cells) => typedAt(cells, 'title'));
  if (shallow(titles, usual)) return null;

  const keep = () =>
    updateProfile({ approvalTitles: titles }).then(
      () => showToast('새로 만드는 서류부터 적용합니다.'),
      reportFailure('결재란을 저장하지 못했습니다.'),
    );
  const label = titles.length > 0 ? '다음 서류에도 이 결재란 쓰기' : '다음 서류에도 결재란 넣지 않기';
  return <Button kind="plain" label={label} onPress={keep} />;
}
