import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { listOf } from '@/lib/billing/checkBundle';
import type { ReceiptDoubt } from '@/lib/billing/receiptDoubts';
import { formatWon } from '@/lib/money/digits';
import { nameOf } from '@/sharedFeatures/carryOver/askAboutRebilling';
import { ask } from '@/shell/sheet';
import { theme } from '@/theme/theme';

const describe = ({ statement, invoice, received }: ReceiptDoubt) =>
  `${nameOf('거래명세서', statement)}의 ${formatWon(received)}: ${nameOf('청구서', invoice)}의 대금일 수 있음`;

/** The statements whose 입금액 paid an earlier invoice. Undefined if the user thinks better of billing. */
export async function askAboutReceipts(doubts: ReceiptDoubt[]): Promise<string[] | undefined> {
  if (doubts.length === 0) return [];
  return ask<string[]>('입금액이 지난 청구서의 대금입니까?', (answer) => (
    <>
      <AppText tone="softInk">
        {`지난 청구서의 대금을 이번 청구서에서도 빼면 그만큼 덜 청구하게 됩니다.\n${listOf(doubts.map(describe))}`}
      </AppText>
      <AppText look="note" tone="softInk">
        빼지 않은 금액은 지난 청구서에 기수령액이나 입금 확인으로 남겨 주십시오.
      </AppText>
      <View style={styles.answers}>
        <Button
          label="지난 대금이므로 빼지 않기"
          onPress={() => answer(doubts.map(({ statement }) => statement.id))}
        />
        <Button label="이번 청구서에서 빼기" onPress={() => answer([])} />
        <Button kind="plain" label="취소" onPress={() => answer()} />
      </View>
    </>
  ));
}

const styles = StyleSheet.create({ answers: { gap: theme.gap.tight, marginTop: theme.gap.snug } });
