import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Touch } from '@/components/Touch';
import { typeOf } from '@/lib/fields/fieldTypes';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';
import type { FieldDef } from '@/types/template';

type Props = { field: FieldDef; name: string; onChoose(text: string): void };

/** 오늘 for a date and 지금 for a time. Other types have none. */
export function NowButton({ field, name, onChoose }: Props) {
  const { now } = useWorkspace();
  const { nowButton } = typeOf(field);
  if (!nowButton) return null;
  return (
    <Touch aria-label={`${name} ${nowButton.label}`} onPress={() => onChoose(nowButton.textOf(now()))}>
      <Bar style={styles.pill}>
        <AppText look="caption" tone="brand">
          {nowButton.label}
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
