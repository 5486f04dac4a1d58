import { josa } from 'es-hangul';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { FilledForm } from '@/lib/document/fillForm';
import { answered, keptFrom } from '@/lib/profile/profileOffer';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import type { ProfilePart } from '@/types/document';

type Props = { parts: ProfilePart[]; form(): FilledForm; onAnswer(kept: boolean): void };

const PART_NAMES: Record<ProfilePart, string> = {
  company: '회사 정보',
  account: '입금계좌',
  seal: '도장',
  person: '내 인적사항',
};

function describe(parts: ProfilePart[]): string {
  const names = parts
    .map((part) => PART_NAMES[part])
    .reduce((list, name) => `${josa(list, '와/과')} ${name}`);
  const what = josa(names, '을/를');
  if (parts.includes('person'))
    return `본인이 쓰는 서류라면 ${what} 저장해 두십시오. 다음 서류부터 자동으로 채웁니다.`;
  // The issuer may be a person with no company.
  return `${parts.includes('company') ? '이 서류에 적은 내 정보를' : what} 저장해 두면 다음 서류부터 자동으로 들어갑니다.`;
}

/** Offers to keep the user's own details that were typed into a document as the profile. */
export function ProfileOffer({ parts, form, onAnswer }: Props) {
  const { profile, updateProfile } = useWorkspace();

  function answer(kept: boolean) {
    onAnswer(kept);
    updateProfile({ ...(kept && keptFrom(form(), parts, profile())), ...answered(parts, profile()) }).then(
      () => kept && showToast('내 정보로 저장했습니다. 설정에서 고칠 수 있습니다.'),
      reportFailure('내 정보를 저장하지 못했습니다.'),
    );
  }

  return (
    <Notice text={describe(parts)}>
      <Button kind="solid" label="내 정보로 저장" onPress={() => answer(true)} />
      <Button kind="plain" label="저장하지 않기" onPress={() => answer(false)} />
    </Notice>
  );
}
