import Ionicons from '@expo/vector-icons/Ionicons';

import { theme, type Tone } from '@/theme/theme';

import { useLimitedTextScale } from './useTypeStyle';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; tone?: Tone; size?: number };

export function Icon({ name, tone = 'ink', size = theme.size.icon }: Props) {
  const scaled = size * Math.min(useLimitedTextScale(), theme.textScale.barLimit);
  return <Ionicons aria-hidden name={name} size={scaled} color={theme.color[tone]} />;
}
