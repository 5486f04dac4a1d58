import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Copy } from '@/components/Copy';
import type { FilledForm } from '@/lib/document/fillForm';
import { timeOfDay } from '@/lib/fields/dateText';
import { formatWon } from '@/lib/money/digits';
import { theme } from '@/theme/theme';

import { useEditor, useEditorState } from './editorContext';
import { Figure } from './Figure';

const UNSAVED = { pending: '저장 중…', failed: '저장 안 됨' } as const;

function runningTotal(form: FilledForm): string {
  const { state, totals } = form.pricing();
  return `합계 ${totals || state === 'empty' ? formatWon(totals?.total ?? 0n) : '확인 필요'}`;
}

/** Under the header, so that no keyboard hides the total while items are typed. */
export function StatusStrip() {
  const { template } = useEditor();
  const saved = useEditorState((state) => state.saved);
  return (
    <Bar style={styles.strip}>
      <Copy look="caption" tone={saved === 'failed' ? 'error' : 'softInk'}>
        {typeof saved === 'string' ? UNSAVED[saved] : `저장됨 ${timeOfDay(saved)}`}
      </Copy>
      {template.hasLineItems && <Figure of={runningTotal} look="title" tone="brand" />}
    </Bar>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.gap.snug,
    paddingHorizontal: theme.gap.wide,
    paddingVertical: theme.gap.tight,
    borderBottomWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.card,
  },
});
