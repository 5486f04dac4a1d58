import { useSyncExternalStore } from 'react';

import { useStack } from './useStack';

/** For a tab's screen: whether either tab is on show, with no editor or settings over it. */
export function useTabsVisible(): boolean {
  const tabs = useStack().getParent();
  return useSyncExternalStore(
    (onChange) => tabs?.addListener('state', onChange) ?? (() => undefined),
    () => tabs?.isFocused() ?? true,
  );
}
