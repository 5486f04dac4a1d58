import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Touch } from '@/components/Touch';
import { dottedDate, timeOfDay } from '@/lib/fields/dateText';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { FieldType } from '@/types/template';

const PRESENT: Partial<Record<FieldType, { word: string; textOf(now: Date): string }>> = {
  date: { word: '오늘', textOf: dottedDate },
  time: { word: '지금', textOf: timeOfDay },
};

type Props = { type: FieldType; name: string; onChoose(text: string): void };

/** 오늘 for a date and 지금 for a time. Other types have none. */
export function NowButton({ type, name, onChoose }: Props) {
  const { now } = useWorkspace();
  const present = PRESENT[type];
  if (!present) return null;
  return (
    <Touch aria-label={`${name} ${present.word}`} onPress={() => onChoose(present.textOf(now()))}>
      <Bar style={styles.pill}>
        <AppText look="caption" tone="brand">
          {present.word}
        </AppText>
      </Bar>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    paddingHorizontal: theme.gap.snug,
    paddingVertical: 4,
    borderRadius: theme.corner.round,
    backgroundColor: theme.color.brandTint,
  },
});
