import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { Bar } from './Bar';
import { Copy } from './Copy';
import { IconButton } from './IconButton';

export function TabHeader({ title, onSettings }: { title: string; onSettings(): void }) {
  return (
    <Bar style={styles.header}>
      <Copy role="heading" look="display" tone="brand">
        {title}
      </Copy>
      <IconButton icon="settings-outline" label="설정" onPress={onSettings} />
    </Bar>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: theme.size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: theme.gap.wide,
    paddingRight: theme.gap.snug,
    marginTop: 4,
  },
});
