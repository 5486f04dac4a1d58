import { useEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';

import { useSheet } from './sheet';

/** The ref for a sheet's first field. `autoFocus` comes before Android's dialog can show a keyboard. */
export function useFocusInSheet() {
  const input = useRef<TextInputInstance>(null);
  const shown = useSheet((state) => state.shown);
  useEffect(() => {
    if (shown) input.current?.focus();
  }, [shown]);
  return input;
}
