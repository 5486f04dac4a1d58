import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AnnouncedText } from '@/components/AnnouncedText';
import { Card } from '@/components/Card';
import { VatModeField } from '@/components/fields/VatModeField';
import { ScrollTarget } from '@/features/editor/fields/ScrollTarget';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { TOTAL_KEY, totalProblem } from '@/lib/checks/problems';
import type { FilledForm } from '@/lib/document/fillForm';
import { amountInWords } from '@/lib/money/amountInWords';
import { whyNoTotal } from '@/lib/pricing/pricingProblems';
import { sumLinesOf } from '@/lib/pricing/sumLines';
import { theme } from '@/theme/theme';

import { AmountLine } from './AmountLine';
import { Figure } from './Figure';

const lineNamed = (form: FilledForm, name: string) => sumLinesOf(form).find(({ label }) => label === name);

function SumLine({ label }: { label: string }) {
  const isResult = useEditorState(({ form }) => lineNamed(form, label)?.result !== undefined);
  const endsSum = useEditorState(({ form }) => lineNamed(form, label)?.endsSum);
  function wordsOf(form: FilledForm): string {
    const won = lineNamed(form, label)?.result?.won;
    return (won === undefined ? null : amountInWords(won)) ?? '';
  }
  return (
    <>
      <AmountLine label={label} grand={isResult} of={(form) => lineNamed(form, label)?.text ?? ''} />
      {isResult && <Figure of={wordsOf} look="detail" tone="softInk" style={styles.words} />}
      {endsSum && <View style={styles.rule} />}
    </>
  );
}

export function TotalsCard() {
  const { template, edit } = useEditor();
  const vatMode = useEditorState(({ form }) => form.draft.vatMode);
  const labels = useEditorState(useShallow(({ form }) => sumLinesOf(form).map(({ label }) => label)));
  const problem = useEditorState(({ form }) => totalProblem(form)?.message);

  return (
    <ScrollTarget id={TOTAL_KEY}>
      <Card role="group" aria-label="합계">
        {template.vatMode !== 'none' && (
          <VatModeField
            label="단가 기준"
            value={vatMode}
            onChoose={(mode) => mode !== vatMode && edit({ vatMode: mode })}
          />
        )}
        <View style={styles.figures}>
          {labels.map((label) => (
            <SumLine key={label} label={label} />
          ))}
          {problem ? (
            <AnnouncedText text={problem} look="detail" tone="error" />
          ) : (
            <Figure of={whyNoTotal} look="detail" tone="error" />
          )}
        </View>
      </Card>
    </ScrollTarget>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: theme.gap.tight },
  rule: { marginVertical: theme.gap.tight, borderBottomWidth: 1, borderColor: theme.color.hairline },
  words: { textAlign: 'right' },
});
