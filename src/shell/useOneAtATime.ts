import { useRef } from 'react';

import { reportFailure } from './toast';

/** Drops a second tap that comes while the first is still at work. If the work fails, a toast says `failure`. */
export function useOneAtATime(failure: string) {
  const busy = useRef(false);
  return (work: () => Promise<unknown>) => {
    if (busy.current) return;
    busy.current = true;
    work()
      .catch(reportFailure(failure))
      .finally(() => {
        busy.current = false;
      });
  };
}
