import { Platform, StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

const styles = StyleSheet.create({
  // The last card clears the raised button.
  content: { paddingHorizontal: theme.gap.side, paddingBottom: theme.size.raisedButton / 2 + theme.gap.snug },
});

/** What the two tabs' lists have in common. */
export const tabListProps = {
  keyExtractor: ({ id }: { id: string }) => id,
  // Otherwise every cell is redrawn whenever the list scrolls or draws a few more.
  strictMode: true,
  keyboardShouldPersistTaps: 'handled',
  // A browser would take the scroll of a shrinking result list for a drag.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  contentContainerStyle: styles.content,
} as const;
