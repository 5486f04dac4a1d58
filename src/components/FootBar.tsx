import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '@/platform/keyboard';
import { theme } from '@/theme/theme';

import { Bar } from './Bar';

/** Under a column, in reach of a thumb. It rides on the keyboard. */
export function FootBar({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard homeBar={bottom}>
      <Bar style={[styles.bar, { paddingBottom: bottom }]}>
        <View style={styles.content}>{children}</View>
      </Bar>
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderColor: theme.color.hairline, backgroundColor: theme.color.card },
  content: {
    width: '100%',
    maxWidth: theme.size.column,
    marginHorizontal: 'auto',
    paddingHorizontal: theme.gap.side,
    paddingVertical: 4,
  },
});
