import type { RescueStore } from '@/types/ports';

/** A phone gives an app that is leaving the time to finish its save, so it needs no copy. */
export const rescueStore: RescueStore = { read: () => null, keep: () => undefined };
