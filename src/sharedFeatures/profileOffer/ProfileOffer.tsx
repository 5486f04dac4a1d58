import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { FilledForm } from '@/lib/document/fillForm';
import { answered, keptFrom, type ProfilePart } from '@/lib/profile/profileOffer';
import { reportFailure, showToast } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';

type Props = { parts: ProfilePart[]; form(): FilledForm; onAnswer(kept: boolean): void };

function describe(parts: ProfilePart[]): string {
  if (!parts.includes('person')) return '회사나 내 정보를 저장해 두면 다음 서류부터 자동으로 채웁니다.';
  const details = parts.includes('company') ? '회사 정보와 내 인적사항을' : '내 인적사항으로';
  return `본인이 쓰는 서류라면 ${details} 저장해 두십시오. 다음 서류부터 자동으로 채웁니다.`;
}

/** Offers to keep the company or the writer that was typed into a document as the profile. */
export function ProfileOffer({ parts, form, onAnswer }: Props) {
  const { profile, updateProfile } = useWorkspace();

  function answer(kept: boolean) {
    onAnswer(kept);
    updateProfile({ ...(kept && keptFrom(form(), parts, profile())), ...answered(parts) }).then(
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
