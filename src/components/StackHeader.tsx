import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Bar } from './Bar';
import { IconButton } from './IconButton';

type Props = { title: string; onBack(): void; /** The action at the right. */ children?: ReactNode };

export function StackHeader({ title, onBack, children }: Props) {
  return (
    <Bar style={styles.header}>
      <View style={styles.start}>
        <IconButton icon="chevron-back" label="뒤로" onPress={onBack} />
      </View>
      <AppText role="heading" look="title" style={styles.title}>
        {title}
      </AppText>
      <View style={styles.end}>{children}</View>
    </Bar>
  );
}

// Equal sides keep the title centred.
const side = { flexGrow: 1, flexShrink: 0, minWidth: 92 } as const;

const styles = StyleSheet.create({
  header: {
    minHeight: theme.size.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.gap.tight,
    paddingHorizontal: theme.gap.snug,
    paddingVertical: theme.gap.tight,
    borderBottomWidth: 1,
    borderColor: theme.color.hairline,
  },
  start: { ...side, alignItems: 'flex-start' },
  title: { textAlign: 'center' },
  end: { ...side, alignItems: 'flex-end' },
});
