import { useEffect } from 'react';
import { AppState } from 'react-native';

import { housekeeping } from '@/lib/errors';

import { useWorkspace } from './workspaceContext';

/** Android stops timers in the background and iOS may never wake the app again, so no save may wait. */
export function useSaveOnLeaving(flush: () => void) {
  const { removeUnusedImages } = useWorkspace();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state !== 'active' && flush());
    return () => {
      subscription.remove();
      flush();
      // Pictures that were replaced on this screen. What cannot go now goes at the next start.
      void housekeeping(removeUnusedImages());
    };
  }, [flush, removeUnusedImages]);
}
