import { AnswerRow } from '@/components/AnswerRow';
import { Copy } from '@/components/Copy';

import { ask } from './sheet';

/** Asks before something that cannot be undone. */
export async function confirmLoss(question: { title: string; text: string; yes: string }): Promise<boolean> {
  const answer = await ask<true>(question.title, (reply) => (
    <>
      <Copy tone="softInk">{question.text}</Copy>
      <AnswerRow
        no={{ label: '취소', onPress: () => reply() }}
        yes={{ label: question.yes, kind: 'danger', onPress: () => reply(true) }}
      />
    </>
  ));
  return answer === true;
}
