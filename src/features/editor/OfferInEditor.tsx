import { useEffect, useState, useSyncExternalStore } from 'react';

import { profileTypedIn } from '@/lib/document/profile';
import { awaitsOffer, ProfileOffer } from '@/shell/ProfileOffer';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';

import { useEditor, useEditorState } from './editorContext';

/** The profile offer, under the section that holds the company. */
export function OfferInEditor({ companyKey }: { companyKey: string }) {
  const { profile, updateProfile, subscribe } = useWorkspace();
  const { store } = useEditor();
  const open = useSyncExternalStore(
    (listener) => subscribe('profile', listener),
    () => awaitsOffer(profile()),
  );
  const hasCompany = useEditorState(({ form }) => form.read(companyKey).text !== '');
  const [kept, setKept] = useState(false);

  // The address or account that is typed after saying yes is kept too.
  useEffect(() => {
    if (!kept) return;
    return () => {
      updateProfile(profileTypedIn(store.getState().form)).catch(
        reportFailure('내 정보를 저장하지 못했습니다.'),
      );
    };
  }, [kept, store, updateProfile]);

  return (
    open &&
    hasCompany && <ProfileOffer typed={() => profileTypedIn(store.getState().form)} onAnswer={setKept} />
  );
}
