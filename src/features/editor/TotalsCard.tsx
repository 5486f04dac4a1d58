import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/Announced';
import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { VatModeField } from '@/components/fields/VatModeField';
import { TOTAL_KEY, totalProblem } from '@/lib/document/problems';
import { amountInWords } from '@/lib/money/amountInWords';
import { formatWon } from '@/lib/money/digits';
import { theme } from '@/theme/theme';

import { AmountLine } from './AmountLine';
import { useEditor, useEditorState } from './editorContext';
import { Target } from './Target';

const WHY_NO_TOTAL = {
  unreadable: '읽을 수 없는 수량, 단가나 할인이 있어 합계를 계산하지 않았습니다.',
  discountTooLarge: '할인이 품목 금액의 합보다 커서 합계를 계산하지 않았습니다.',
  empty: undefined,
  priced: undefined,
} as const;

export function TotalsCard() {
  const { template, edit } = useEditor();
  const form = useEditorState((state) => state.form);
  const { vatMode } = form.draft;
  const pricing = form.pricing();
  const { totals } = pricing;
  const won = (amount?: bigint) => (amount === undefined ? '—' : formatWon(amount));
  const overLimit = totalProblem(form);
  const reason = WHY_NO_TOTAL[pricing.state];

  return (
    <Target id={TOTAL_KEY}>
      <Card role="group" aria-label="합계">
        {template.vatMode !== 'none' && (
          <VatModeField
            label="단가 기준"
            value={vatMode}
            onChoose={(mode) => mode !== vatMode && edit({ vatMode: mode })}
          />
        )}
        <View style={styles.figures}>
          {pricing.state === 'priced' && pricing.discount > 0 && (
            <AmountLine label="할인" amount={won(-pricing.discount)} />
          )}
          {vatMode !== 'none' && <AmountLine label="공급가액" amount={won(totals?.supply)} />}
          {vatMode !== 'none' && <AmountLine label="부가세" amount={won(totals?.vat)} />}
          <AmountLine grand label="합계금액" amount={won(totals?.total)} />
          {totals && (
            <Copy look="detail" tone="softInk" style={styles.words}>
              {amountInWords(totals.total)}
            </Copy>
          )}
          {reason && (
            <Copy look="detail" tone="error">
              {reason}
            </Copy>
          )}
          {overLimit && <Announced text={overLimit.message} look="detail" tone="error" />}
        </View>
      </Card>
    </Target>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: theme.gap.tight },
  words: { textAlign: 'right' },
});
