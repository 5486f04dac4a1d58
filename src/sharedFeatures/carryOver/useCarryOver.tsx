import { AppText } from '@/components/AppText';
import { MenuRow } from '@/components/MenuRow';
import { INVOICE, RECEIPTS } from '@/lib/billing/papers';
import { ask } from '@/shell/sheet';
import { reportFailure, showToast, showToastOnNextScreen } from '@/shell/toast';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';

import { askAboutRebilling } from './askAboutRebilling';
import { askAboutReceipts } from './askAboutReceipts';

export const CARRY_OVER = '다른 서식으로 이어 쓰기';

/** Asks which form to go on in, and makes the new draft. */
export function useCarryOver(onCreated: (id: string) => void) {
  const workspace = useWorkspace();
  const once = useOneAtATime('이어 쓰지 못했습니다.');

  async function markPaid(id: string) {
    const paidOn = await askAboutReceipts(await workspace.paymentDoubts(id));
    if (!paidOn) return;
    await workspace.markPaid(id, workspace.now(), paidOn);
    showToast('입금을 확인했습니다.');
  }

  /** A receipt may be for a part, or be written ahead, so it marks nothing by itself. */
  async function offerToMarkPaid(id: string) {
    const [source] = await workspace.list({ text: '', id, limit: 1 });
    if (source?.standing?.state !== 'unpaid') return;
    showToastOnNextScreen('청구서는 아직 미수로 남아 있습니다.', {
      label: '입금 확인',
      onPress: () => markPaid(id).catch(reportFailure('입금 확인을 저장하지 못했습니다.')),
    });
  }

  async function carry(id: string) {
    const targets = await workspace.carryOverTargets(id);
    // Read beforehand, so that a second question can follow the first in the same sheet.
    const rebillings = await workspace.rebillingsOf(id);
    const templateId = await ask<string>(CARRY_OVER, (answer) => (
      <>
        <AppText look="note" tone="softInk">
          거래처와 품목, 금액을 그대로 옮겨 새 서류를 만듭니다.
        </AppText>
        {targets.map((form) => (
          <MenuRow
            key={form.id}
            label={form.name}
            detail={form.description}
            onPress={() => answer(form.id)}
          />
        ))}
      </>
    ));
    if (templateId === INVOICE && (await askAboutRebilling([id], rebillings)).length === 0) return;
    if (!templateId) return;
    const createdId = await workspace.carryOver(id, templateId);
    if (RECEIPTS.includes(templateId)) await offerToMarkPaid(id);
    onCreated(createdId);
  }

  return (id: string) => once(() => carry(id));
}
