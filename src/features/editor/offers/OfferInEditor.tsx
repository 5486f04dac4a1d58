import { useEffect, useState, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { accountMark } from '@/lib/profile/ownDetails';
import { keptFrom, partsToOfferUnder } from '@/lib/profile/profileOffer';
import { ProfileOffer } from '@/sharedFeatures/profileOffer/ProfileOffer';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { ProfilePart } from '@/types/document';
import type { Section } from '@/types/template';

/** The profile offer, under the section that holds what it would keep. */
export function OfferInEditor({ section }: { section: Section }) {
  const { profile, updateProfile, subscribe } = useWorkspace();
  const { template, store, setValues } = useEditor();
  const current = useSyncExternalStore((listener) => subscribe('profile', listener), profile);
  const parts = useEditorState(useShallow(({ form }) => partsToOfferUnder(section, form, current)));
  const [kept, setKept] = useState<ProfilePart[]>([]);

  // The address or account that is typed after saying yes is kept too.
  useEffect(() => {
    if (kept.length === 0) return;
    return () => {
      updateProfile(keptFrom(store.getState().form, kept, profile())).catch(
        reportFailure('내 정보를 저장하지 못했습니다.'),
      );
    };
  }, [kept, store, profile, updateProfile]);

  function keep() {
    setKept([...kept, ...parts]);
    const { accountNumber } = keptFrom(store.getState().form, parts, current);
    // Or a digit that is corrected afterwards would make this look like a former account.
    if (accountNumber) setValues(accountMark(template, { ...current, accountNumber }));
  }

  if (parts.length === 0) return null;
  return <ProfileOffer parts={parts} form={() => store.getState().form} onAnswer={(yes) => yes && keep()} />;
}
