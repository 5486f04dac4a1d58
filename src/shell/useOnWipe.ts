import { useContext, useEffect, useEffectEvent } from 'react';

import { WorkspaceContext } from './workspaceContext';

/** For what a screen remembers of the user's data, such as a search. */
export function useOnWipe(forget: () => void) {
  const workspace = useContext(WorkspaceContext);
  const onWipe = useEffectEvent(forget);
  useEffect(() => workspace?.subscribe('wipe', () => onWipe()), [workspace]);
}
