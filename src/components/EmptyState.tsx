import { StyleSheet, View } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; title: string; text: string; action?: { label: string; onPress(): void } };

/** Says why there is nothing to show and what to do next. */
export function EmptyState({ icon, title, text, action }: Props) {
  return (
    <View style={styles.area}>
      <View style={styles.medallion}>
        <Icon name={icon} tone="brand" size={28} />
      </View>
      <AppText role="heading" aria-level={2} look="heading" style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="softInk" style={styles.centred}>
        {text}
      </AppText>
      {action && <Button kind="solid" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', gap: theme.gap.snug, paddingVertical: 48, paddingHorizontal: theme.gap.side },
  medallion: {
    padding: theme.gap.wide,
    borderRadius: theme.corner.round,
    backgroundColor: theme.color.brandTint,
  },
  centred: { textAlign: 'center', maxWidth: theme.size.column },
  action: { marginTop: theme.gap.tight },
});
