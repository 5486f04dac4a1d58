import { useState } from 'react';

import { AnswerRow } from '@/components/AnswerRow';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Calendar } from '@/components/fields/Calendar';
import { isoDate, longDate } from '@/lib/fields/dateText';

type Props = { text: string; initial: Date; today: Date; onAnswer(day?: Date): void };

/** Asks on which day the money came. */
export function PaymentForm({ text, initial, today, onAnswer }: Props) {
  const [day, setDay] = useState(initial);
  const [picking, setPicking] = useState(false);
  const [refused, setRefused] = useState(false);

  function choose(chosen: Date) {
    const isAhead = isoDate(chosen) > isoDate(today);
    setRefused(isAhead);
    setPicking(isAhead);
    if (!isAhead) setDay(chosen);
  }

  if (picking) {
    return (
      <>
        <AppText look="note" tone={refused ? 'error' : 'softInk'} aria-live="polite">
          {refused ? '오늘보다 뒤의 날짜는 고를 수 없습니다.' : '입금된 날을 골라 주십시오.'}
        </AppText>
        <Calendar chosen={day} today={today} onChoose={choose} />
      </>
    );
  }
  return (
    <>
      <AppText tone="softInk">{text}</AppText>
      <Button icon="calendar-outline" label={`입금일 ${longDate(day)}`} onPress={() => setPicking(true)} />
      <AnswerRow
        no={{ label: '취소', onPress: () => onAnswer() }}
        yes={{ label: '확인', onPress: () => onAnswer(day) }}
      />
    </>
  );
}
