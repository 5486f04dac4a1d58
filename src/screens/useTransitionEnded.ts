import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { useStack } from './useStack';

// A browser has no transition, and reports none.
const slides = Platform.OS !== 'web';

/** True while this screen is on top and nothing is sliding any more, so that a field can take the focus. */
export function useTransitionEnded(): boolean {
  const stack = useStack();
  const onTop = useIsFocused();
  const [atRest, setAtRest] = useState(false);

  useEffect(() => stack.addListener('transitionEnd', ({ data }) => setAtRest(!data.closing)), [stack]);
  useEffect(() => stack.addListener('blur', () => setAtRest(false)), [stack]);

  return onTop && (atRest || !slides);
}
