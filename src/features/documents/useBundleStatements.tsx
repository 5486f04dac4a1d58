import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { formatWon } from '@/lib/money/digits';
import { askAboutRebilling } from '@/sharedFeatures/carryOver/askAboutRebilling';
import { askAboutReceipts } from '@/sharedFeatures/carryOver/askAboutReceipts';
import { ask } from '@/shell/sheet';
import { showToast } from '@/shell/toast';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';

/** Makes one invoice of the chosen statements, or says why not. */
export function useBundleStatements(onCreated: (id: string) => void) {
  const workspace = useWorkspace();
  const once = useOneAtATime('청구서를 만들지 못했습니다.');

  async function bundle(ids: string[]) {
    const check = await workspace.checkBundle(ids);
    if ('refusal' in check) {
      await ask('묶어서 청구할 수 없습니다', (answer) => (
        <>
          <AppText tone="softInk">{check.refusal}</AppText>
          <Button kind="solid" label="확인" onPress={() => answer()} />
        </>
      ));
      return;
    }
    const chosen = await askAboutRebilling(ids, check.rebillings);
    if (chosen.length === 0) return;
    const paidEarlier = await askAboutReceipts(
      check.doubts.filter(({ statement }) => chosen.includes(statement.id)),
    );
    if (!paidEarlier) return;
    const { id, leftOut } = await workspace.bundle(chosen, paidEarlier);
    onCreated(id);
    // Someone who has just said so need not be told.
    if (leftOut && paidEarlier.length === 0) {
      showToast(`입금액 ${formatWon(leftOut)}은 지난 청구서의 대금이어서 빼지 않았습니다.`);
    }
  }

  return (ids: string[]) => once(() => bundle(ids));
}
