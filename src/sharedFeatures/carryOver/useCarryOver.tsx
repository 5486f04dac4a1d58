import { AppText } from '@/components/AppText';
import { MenuRow } from '@/components/MenuRow';
import { INVOICE } from '@/lib/billing/papers';
import { ask } from '@/shell/sheet';
import { useOneAtATime } from '@/shell/useOneAtATime';
import { useWorkspace } from '@/shell/workspaceContext';

import { askAboutRebilling } from './askAboutRebilling';

export const CARRY_OVER = '다른 서식으로 이어 쓰기';

/** Asks which form to go on in, and makes the new draft. */
export function useCarryOver(onCreated: (id: string) => void) {
  const workspace = useWorkspace();
  const once = useOneAtATime('이어 쓰지 못했습니다.');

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
    if (templateId) onCreated(await workspace.carryOver(id, templateId));
  }

  return (id: string) => once(() => carry(id));
}
