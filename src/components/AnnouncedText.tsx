import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Tone, TypeStyle } from '@/theme/theme';

import { AppText } from './AppText';

/** Text that a screen reader speaks when it appears: by its role in a browser, by the call on a phone. */
export function AnnouncedText({ text, look, tone }: { text: string; look: TypeStyle; tone: Tone }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <AppText role="alert" look={look} tone={tone}>
      {text}
    </AppText>
  );
}
