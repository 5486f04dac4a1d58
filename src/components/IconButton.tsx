import { StyleSheet } from 'react-native';

import { theme, type Tone } from '@/theme/theme';

import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & { icon: IconName; label: string; tone?: Tone };

export function IconButton({ icon, label, tone, style, ...props }: Props) {
  return (
    <Touch aria-label={label} style={[styles.round, style]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touch>
  );
}

const styles = StyleSheet.create({ round: { alignItems: 'center', borderRadius: theme.corner.round } });
