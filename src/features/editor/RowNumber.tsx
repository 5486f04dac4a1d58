import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Copy } from '@/components/Copy';
import { theme } from '@/theme/theme';

export function RowNumber({ row }: { row: number }) {
  return (
    <Bar style={styles.grip}>
      <Copy look="caption" tone="softInk">
        {row + 1}
      </Copy>
    </Bar>
  );
}

const styles = StyleSheet.create({ grip: { width: theme.size.grip, alignItems: 'center' } });
