import { View, type ViewProps } from 'react-native';

import { theme } from '@/theme/theme';

import { TextScaleLimit } from './useTypeStyle';

/** Anything that stays on screen while the content scrolls. */
export function Bar(props: ViewProps) {
  return (
    <TextScaleLimit value={theme.textScale.barLimit}>
      <View {...props} />
    </TextScaleLimit>
  );
}
