import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { theme } from '@/theme/theme';

type Props = { label: string; /** Of the window's height. */ share: number; children: ReactNode };

const LEAST_HEIGHT = 160;

/** A list in a sheet that scrolls by itself, so that the button under it stays in reach. */
export function ShortList({ label, share, children }: Props) {
  const maxHeight = Math.max(LEAST_HEIGHT, useWindowDimensions().height * share);
  return (
    <ScrollView
      role="group"
      aria-label={label}
      tabIndex={0}
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { maxHeight }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderTopWidth: 1, borderBottomWidth: 1, borderColor: theme.color.hairline },
});
