import { StyleSheet, View, type ViewProps } from 'react-native';

import { theme } from '@/theme/theme';

/** A row that goes on to the next line when large text leaves no room. */
export function Wrap({ style, ...props }: ViewProps) {
  return <View style={[styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.gap.tight },
});
