import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { theme } from '@/theme/theme';

/**
 * Lies over an empty box, in place of a placeholder: one in the box's own type reads as a value. It shows
 * only in the field with the focus, but always takes its room, so that the focus moves nothing.
 */
export function Example({ text, shown, atTop }: { text: string; shown: boolean; atTop: boolean }) {
  return (
    <View aria-hidden style={[styles.over, atTop && styles.atTop, !shown && styles.unseen]}>
      <AppText look="note" tone="hint">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { width: '100%', marginLeft: '-100%', paddingLeft: 4, alignSelf: 'center', pointerEvents: 'none' },
  atTop: { alignSelf: 'flex-start', paddingTop: theme.gap.snug + 2 },
  unseen: { opacity: 0 },
});
