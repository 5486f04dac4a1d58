import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';

/** The small heading above a list or a card. */
export function Caption({ children, place = 'column' }: { children: string; place?: keyof typeof styles }) {
  return (
    <AppText role="heading" aria-level={2} look="caption" tone="softInk" style={styles[place]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  column: { marginLeft: 4, marginBottom: -theme.gap.tight },
  list: { marginLeft: 4, marginTop: theme.gap.tight, marginBottom: theme.gap.snug },
  /** For screen readers alone, which move from heading to heading. */
  unseen: { height: 1, marginBottom: -1 - theme.gap.snug, overflow: 'hidden' },
  sheet: { marginTop: theme.gap.tight },
});
