import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { IssuerProfile } from '@/types/document';

import { reportFailure, showToast } from './toast';
import { useWorkspace } from './workspaceContext';

/** For a user with no profile who has not been asked yet. */
export const awaitsOffer = ({ companyName, keepOfferAnswered }: IssuerProfile) =>
  !companyName && !keepOfferAnswered;

type Props = { typed(): Partial<IssuerProfile>; onAnswer(kept: boolean): void };

/** Offers to keep the company typed into a document as the profile. */
export function ProfileOffer({ typed, onAnswer }: Props) {
  const { updateProfile } = useWorkspace();

  function answer(kept: boolean) {
    onAnswer(kept);
    updateProfile({ ...(kept && typed()), keepOfferAnswered: true }).then(
      () => kept && showToast('내 정보로 저장했습니다. 설정에서 고칠 수 있습니다.'),
      reportFailure('내 정보를 저장하지 못했습니다.'),
    );
  }

  return (
    <Notice text="회사 정보를 저장해 두면 다음 서류부터 자동으로 채웁니다.">
      <Button kind="solid" label="내 정보로 저장" onPress={() => answer(true)} />
      <Button kind="plain" label="저장하지 않기" onPress={() => answer(false)} />
    </Notice>
  );
}
