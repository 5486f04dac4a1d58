import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Copy } from '@/components/Copy';
import { timeOfDay } from '@/lib/fields/dateText';
import { formatWon } from '@/lib/money/digits';
import { theme } from '@/theme/theme';

import { useEditor, useEditorState } from './editorContext';

const UNSAVED = { pending: '저장 중…', failed: '저장 안 됨' } as const;

/** Under the header, so that no keyboard hides the total while items are typed. */
export function StatusStrip() {
  const { template } = useEditor();
  const saved = useEditorState((state) => state.saved);
  const total = useEditorState(({ form }) => {
    const { state, totals } = form.pricing();
    return totals || state === 'empty' ? formatWon(totals?.total ?? '0') : '확인 필요';
  });
  return (
    <Bar style={styles.strip}>
      <Copy look="caption" tone={saved === 'failed' ? 'error' : 'softInk'}>
        {typeof saved === 'string' ? UNSAVED[saved] : `저장됨 ${timeOfDay(saved)}`}
      </Copy>
      {template.hasLineItems && <Copy look="title" tone="brand">{`합계 ${total}`}</Copy>}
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
