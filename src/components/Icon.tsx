import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { theme, type Tone } from '@/theme/theme';

import { useLimitedTextScale } from './useTypeStyle';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; tone?: Tone; size?: number };

export function Icon({ name, tone = 'ink', size = theme.size.icon }: Props) {
  const side = size * Math.min(useLimitedTextScale(), theme.textScale.barLimit);
  // The glyph is empty until its font has loaded, so the box holds its place.
  return (
    <View aria-hidden style={[styles.box, { width: side, height: side }]}>
      <Ionicons name={name} size={side} color={theme.color[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
