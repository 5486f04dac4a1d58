import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/Announced';
import { Card } from '@/components/Card';
import { VatModeField } from '@/components/fields/VatModeField';
import type { FilledForm } from '@/lib/document/fillForm';
import { TOTAL_KEY, totalProblem } from '@/lib/document/problems';
import { amountInWords } from '@/lib/money/amountInWords';
import { formatWon } from '@/lib/money/digits';
import type { Totals } from '@/lib/money/totals';
import { theme } from '@/theme/theme';

import { AmountLine } from './AmountLine';
import { useEditor, useEditorState } from './editorContext';
import { Figure } from './Figure';
import { Target } from './Target';

const WHY_NO_TOTAL = {
  unreadable: '읽을 수 없는 수량, 단가나 할인이 있어 합계를 계산하지 않았습니다.',
  discountTooLarge: '할인이 품목 금액의 합보다 커서 합계를 계산하지 않았습니다.',
  empty: '',
  priced: '',
} as const;

const amountOf = (part: keyof Totals) => (form: FilledForm) => {
  const { totals } = form.pricing();
  return totals ? formatWon(totals[part]) : '—';
};

function discountOf(form: FilledForm): string {
  const pricing = form.pricing();
  return pricing.state === 'priced' && pricing.discount > 0n ? formatWon(-pricing.discount) : '';
}

function wordsOf(form: FilledForm): string {
  const { totals } = form.pricing();
  return (totals && amountInWords(totals.total)) ?? '';
}

export function TotalsCard() {
  const { template, edit } = useEditor();
  const vatMode = useEditorState(({ form }) => form.draft.vatMode);
  const discounted = useEditorState(({ form }) => discountOf(form) !== '');
  const overLimit = useEditorState(({ form }) => totalProblem(form));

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
          {discounted && <AmountLine label="할인" of={discountOf} />}
          {vatMode !== 'none' && <AmountLine label="공급가액" of={amountOf('supply')} />}
          {vatMode !== 'none' && <AmountLine label="부가세" of={amountOf('vat')} />}
          <AmountLine grand label="합계금액" of={amountOf('total')} />
          <Figure of={wordsOf} look="detail" tone="softInk" style={styles.words} />
          <Figure of={(form) => WHY_NO_TOTAL[form.pricing().state]} look="detail" tone="error" />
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
