import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/platform/keyboard';
import { theme } from '@/theme/theme';

/** A scrolling column of cards, centred on wide screens. */
export function Column({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScrollView style={styles.scroller}>
      <View style={[styles.column, { marginBottom: bottom + theme.gap.wide }]}>{children}</View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: theme.size.column,
    alignSelf: 'center',
    gap: theme.gap.snug,
    padding: theme.gap.side,
  },
});
