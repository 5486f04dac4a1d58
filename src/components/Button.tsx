import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

const TONES = { solid: 'onFill', soft: 'brand', plain: 'brand', quiet: 'softInk', danger: 'error' } as const;

export type ButtonKind = keyof typeof TONES;

type Props = TouchProps & { label: string; kind?: ButtonKind; icon?: IconName };

export function Button({ label, kind = 'soft', icon, style, ...props }: Props) {
  return (
    <Touch aria-label={label} style={[styles.pill, styles[kind], style]} {...props}>
      {icon && <Icon name={icon} tone={TONES[kind]} size={18} />}
      <AppText look="control" tone={TONES[kind]} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: theme.gap.tight,
    paddingHorizontal: theme.gap.side,
    paddingVertical: theme.gap.tight,
    borderRadius: theme.size.target / 2,
  },
  label: { textAlign: 'center' },
  solid: { backgroundColor: theme.color.brand },
  soft: { backgroundColor: theme.color.brandTint },
  plain: { paddingHorizontal: theme.gap.snug },
  quiet: { paddingHorizontal: theme.gap.snug },
  danger: { backgroundColor: theme.color.errorTint },
});
