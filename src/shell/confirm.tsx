import { AnswerRow } from '@/components/AnswerRow';
import { AppText } from '@/components/AppText';

import { ask } from './sheet';

/** Asks before something that cannot be undone. */
export async function confirmLoss(question: { title: string; text: string; yes: string }): Promise<boolean> {
  const answer = await ask<true>(question.title, (reply) => (
    <>
      <AppText tone="softInk">{question.text}</AppText>
      <AnswerRow
        no={{ label: '취소', onPress: () => reply() }}
        yes={{ label: question.yes, kind: 'danger', onPress: () => reply(true) }}
      />
    </>
  ));
  return answer === true;
}
