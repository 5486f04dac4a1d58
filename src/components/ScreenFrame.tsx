import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '@/theme/theme';

import { LineWidthProvider } from './lineWidth';

/** A screen's ground, clear of the status bar and notches. What sits at its foot clears the home bar. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <LineWidthProvider width={width - left - right}>{children}</LineWidthProvider>
    </View>
  );
}

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: theme.color.page } });
