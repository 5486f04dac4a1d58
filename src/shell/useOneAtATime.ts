import { useRef } from 'react';

/** Drops a second tap that comes while the first is still at work. */
export function useOneAtATime() {
  const busy = useRef(false);
  return (work: () => Promise<unknown>) => {
    if (busy.current) return;
    busy.current = true;
    void work().finally(() => {
      busy.current = false;
    });
  };
}
