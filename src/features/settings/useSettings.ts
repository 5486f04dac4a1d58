import { useState, useSyncExternalStore } from 'react';

import { createAutosave } from '@/lib/workspace/autosave';
import type { Workspace } from '@/lib/workspace/createWorkspace';
import { confirmLoss } from '@/shell/confirm';
import { reportFailure, reportUnsaved, showToast } from '@/shell/toast';
import { useSaveOnLeaving } from '@/shell/useSaveOnLeaving';
import { useWorkspace } from '@/shell/workspaceContext';
import type { IssuerProfile } from '@/types/document';
import type { Person } from '@/types/person';

const FIRST_QUESTION = {
  title: '모든 데이터를 삭제하시겠습니까?',
  text: '작성한 서류, 즐겨찾기, 내 정보, 도장, 서명과 로고를 이 기기에서 모두 지웁니다. 이미 내보낸 PDF는 지우지 않습니다.',
  yes: '계속',
};
const SECOND_QUESTION = {
  title: '정말 삭제하시겠습니까?',
  text: '삭제한 데이터는 되살릴 수 없습니다.',
  yes: '모두 삭제',
};

const CLEARED = {
  sealImagePath: { empty: null, message: '도장을 지웠습니다.' },
  logoImagePath: { empty: null, message: '로고를 지웠습니다.' },
  signature: { empty: undefined, message: '내 서명을 지웠습니다.' },
};

function createSettings(workspace: Workspace) {
  const { touch, flush } = createAutosave(() => workspace.saveProfile().catch(reportUnsaved));

  function change(changed: Partial<IssuerProfile>) {
    workspace.holdProfile(changed);
    touch();
  }

  const changePerson = (changed: Person) => change({ person: { ...workspace.profile().person, ...changed } });

  function clear(key: keyof typeof CLEARED) {
    const before = workspace.profile()[key];
    change({ [key]: CLEARED[key].empty });
    showToast(CLEARED[key].message, { label: '되돌리기', onPress: () => change({ [key]: before }) });
  }

  async function wipe() {
    if (!(await confirmLoss(FIRST_QUESTION)) || !(await confirmLoss(SECOND_QUESTION))) return;
    flush();
    await workspace
      .wipe()
      .then(() => showToast('모든 데이터를 삭제했습니다.'), reportFailure('삭제하지 못했습니다.'));
  }

  return { flush, change, changePerson, clear, wipe };
}

export function useSettings() {
  const workspace = useWorkspace();
  const [{ flush, change, changePerson, clear, wipe }] = useState(() => createSettings(workspace));
  useSaveOnLeaving(flush);
  const profile = useSyncExternalStore(
    (listener) => workspace.subscribe('profile', listener),
    workspace.profile,
  );
  return { profile, change, changePerson, clear, wipe };
}
