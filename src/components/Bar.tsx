import { View, type ViewProps } from 'react-native';

import { theme } from '@/theme/theme';

import { LimitedTextScale, useLimitedTextScale } from './useTypeStyle';

/** A view that stays on screen while the content scrolls, so its text is enlarged only up to a limit. */
export function Bar(props: ViewProps) {
  return (
    <LimitedTextScale value={Math.min(useLimitedTextScale(), theme.textScale.barLimit)}>
      <View {...props} />
    </LimitedTextScale>
  );
}
