import { useEffect, useEffectEvent } from 'react';

import { useOpeningWorkspace } from './workspaceContext';

/** For what a screen remembers of the user's data, such as a search. */
export function useOnWipe(forget: () => void) {
  const { workspace } = useOpeningWorkspace();
  const onWipe = useEffectEvent(forget);
  useEffect(() => workspace?.subscribe('wipe', () => onWipe()), [workspace]);
}
