import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Wrap } from '@/components/Wrap';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { usualPeriods } from '@/lib/document/usualPeriods';
import { typedAt } from '@/lib/document/values';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';

/** Fills both ends of the period that a paper covers. Dates of the user's own are never replaced. */
export function PeriodChips({ from, to }: { from: string; to: string }) {
  const { template, setValues } = useEditor();
  const periods = usualPeriods(template, useWorkspace().now());
  const start = useEditorState(({ form }) => typedAt(form.draft.values, from));
  const end = useEditorState(({ form }) => typedAt(form.draft.values, to));
  const chosen = periods.find((period) => period.from === start && period.to === end);
  if (!chosen && (start || end)) return null;

  return (
    <Wrap role="group" aria-label="자주 쓰는 기간" style={styles.chips}>
      {periods.map((period) => (
        <Chip
          key={period.label}
          label={period.label}
          selected={period === chosen}
          aria-pressed={period === chosen}
          style={styles.chip}
          onPress={() => setValues({ [from]: period.from, [to]: period.to })}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  chips: { width: '100%', paddingTop: theme.gap.tight },
  // Narrow enough for the four to share a line at 360 points.
  chip: { paddingHorizontal: 12 },
});
