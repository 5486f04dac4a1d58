import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CheckField } from '@/components/fields/CheckField';
import { ShortList } from '@/components/ShortList';
import { listOf } from '@/lib/billing/checkBundle';
import type { ReceiptDoubt } from '@/lib/billing/receiptDoubts';
import { dottedDate } from '@/lib/fields/dateText';
import { formatWon } from '@/lib/money/digits';
import { ask } from '@/shell/sheet';
import { theme } from '@/theme/theme';

import { nameOf } from './askAboutRebilling';

type Props = { doubts: ReceiptDoubt[]; onAnswer(statementIds: string[]): void };

const describe = ({ date, received }: ReceiptDoubt) =>
  `${dottedDate(parseISO(date))} 입금 ${formatWon(received)}`;

function OneByOne({ doubts, onAnswer }: Props) {
  const [ticked, setTicked] = useState<string[]>([]);
  const tick = (id: string, checked: boolean) =>
    setTicked((ids) => (checked ? [...ids, id] : ids.filter((other) => other !== id)));
  return (
    <>
      <AppText tone="softInk">청구서 대금으로 받은 것만 골라 주십시오.</AppText>
      <ShortList label="입금액" share={0.34}>
        {doubts.map((doubt) => (
          <CheckField
            key={doubt.statement.id}
            label={describe(doubt)}
            name={describe(doubt)}
            checked={ticked.includes(doubt.statement.id)}
            onChange={(checked) => tick(doubt.statement.id, checked)}
          />
        ))}
      </ShortList>
      <Button kind="solid" label="확인" onPress={() => onAnswer(ticked)} />
    </>
  );
}

function ReceiptsQuestion({ doubts, onAnswer }: Props) {
  const [oneByOne, setOneByOne] = useState(false);
  if (oneByOne) return <OneByOne doubts={doubts} onAnswer={onAnswer} />;
  const [invoice, ...others] = new Set(
    doubts.flatMap(({ invoices }) => invoices.map((each) => nameOf('청구서', each))),
  );
  const named = others.length > 0 ? `${invoice} 외 ${others.length}건` : invoice;
  return (
    <>
      <AppText tone="softInk">{`거래명세서에 적은 아래 입금액은 ${named}의 대금일 수 있습니다.`}</AppText>
      <AppText>{listOf(doubts.map(describe))}</AppText>
      <AppText look="note" tone="softInk">
        그 청구서의 대금을 채우고 남는 금액은 그 뒤 거래의 대금으로 봅니다.
      </AppText>
      <View style={styles.answers}>
        <Button
          label="예, 그 청구서의 대금입니다"
          onPress={() => onAnswer(doubts.map(({ statement }) => statement.id))}
        />
        <Button label="아니요, 그 뒤 거래의 대금입니다" onPress={() => onAnswer([])} />
        {doubts.length > 1 && <Button kind="plain" label="하나씩 고르기" onPress={() => setOneByOne(true)} />}
      </View>
    </>
  );
}

/** The statements whose 입금액 paid an invoice from before them. Undefined if the user closes the question. */
export async function askAboutReceipts(doubts: ReceiptDoubt[]): Promise<string[] | undefined> {
  if (doubts.length === 0) return [];
  return ask<string[]>('청구서 대금으로 받은 돈입니까?', (answer) => (
    <ReceiptsQuestion doubts={doubts} onAnswer={answer} />
  ));
}

const styles = StyleSheet.create({ answers: { gap: theme.gap.tight, marginTop: theme.gap.snug } });
