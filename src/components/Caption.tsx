import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { Copy } from './Copy';

/** The small heading above a list or a card. */
export function Caption({ children }: { children: string }) {
  return (
    <Copy role="heading" aria-level={2} look="caption" tone="softInk" style={styles.caption}>
      {children}
    </Copy>
  );
}

const styles = StyleSheet.create({ caption: { marginLeft: 4, marginTop: theme.gap.tight } });
