import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { theme } from '@/theme/theme';

/** A row's number, over the two lines that say it can be dragged from here. */
export function RowNumber({ row, movable }: { row: number; movable: boolean }) {
  return (
    <Bar style={styles.grip}>
      <AppText look="caption" tone="softInk">
        {row + 1}
      </AppText>
      {movable && <View style={styles.lines} />}
    </Bar>
  );
}

const styles = StyleSheet.create({
  grip: { width: theme.size.grip, alignItems: 'center', gap: 3 },
  lines: { width: 14, height: 6, borderTopWidth: 1.5, borderBottomWidth: 1.5, borderColor: theme.color.hint },
});
