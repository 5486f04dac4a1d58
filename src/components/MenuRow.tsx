import { StyleSheet, View } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LineWidthInset } from './lineWidth';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & { label: string; detail?: string; icon?: IconName };

/** A name over a line of detail, across the width of a sheet or card. */
export function MenuRow({ label, detail, icon = 'chevron-forward', style, ...props }: Props) {
  return (
    <Touch aria-label={label} accessibilityHint={detail} style={[styles.row, style]} {...props}>
      <View style={styles.words}>
        <LineWidthInset by={theme.size.target}>
          <AppText look="title">{label}</AppText>
          {detail ? (
            <AppText look="note" tone="softInk">
              {detail}
            </AppText>
          ) : null}
        </LineWidthInset>
      </View>
      <Icon name={icon} tone="softInk" size={18} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.gap.snug, paddingVertical: theme.gap.snug },
  words: { flex: 1, gap: 2 },
});
