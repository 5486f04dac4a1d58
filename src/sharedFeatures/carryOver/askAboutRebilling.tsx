import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { listOf, type Rebilling } from '@/lib/billing/checkBundle';
import { ask } from '@/shell/sheet';
import { theme } from '@/theme/theme';
import type { PaperName } from '@/types/billing';

export const nameOf = (form: string, { title, number }: PaperName) =>
  number ? `${form} ${number}` : `‘${title}’`;

const HOW_BILLED = {
  line: '에서 청구함',
  arrears: '의 전월 미수금에 들어 있음',
  maybeTyped: '에 들어 있을 수 있음',
};

function describe(rebilling: Rebilling): string {
  const statement = nameOf('거래명세서', rebilling.statement);
  if (rebilling.as === 'copy') return `${statement}: 날짜와 번호, 금액이 같은 사본`;
  const invoice = nameOf('청구서', rebilling.invoice);
  return `${statement}: ${invoice}${HOW_BILLED[rebilling.as]}`;
}

/** Which of these statements to bill, once the user knows that some have been. None if they think better of it. */
export async function askAboutRebilling(ids: string[], rebillings: Rebilling[]): Promise<string[]> {
  if (rebillings.length === 0) return ids;
  const others = ids.filter((id) => !rebillings.some(({ statement }) => statement.id === id));
  const isCertain = rebillings.some(({ as }) => as !== 'maybeTyped');
  const title = isCertain ? '이미 청구한 거래명세서가 있습니다' : '이미 청구했는지 확인해 주십시오';
  const risk = isCertain
    ? '그대로 만들면 같은 금액을 두 번 청구하게 됩니다.'
    : '거래 뒤에 직접 입력한 청구서가 있습니다.';
  const chosen = await ask<string[]>(title, (answer) => (
    <>
      <AppText tone="softInk">{`${risk}\n${listOf(rebillings.map(describe))}`}</AppText>
      <View style={styles.answers}>
        {others.length > 0 && (
          <Button
            kind="solid"
            label={`나머지 ${others.length}건만 청구하기`}
            onPress={() => answer(others)}
          />
        )}
        <Button label={isCertain ? '그래도 다시 청구하기' : '그대로 청구하기'} onPress={() => answer(ids)} />
        <Button kind="plain" label="취소" onPress={() => answer()} />
      </View>
    </>
  ));
  return chosen ?? [];
}

const styles = StyleSheet.create({ answers: { gap: theme.gap.tight, marginTop: theme.gap.snug } });
