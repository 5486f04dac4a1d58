import type { Installation } from '@/types/ports';

/** A phone app is whole once installed, and the system never clears its documents to make room. */
export const installation: Installation = {
  secure: async () => ({ worksOffline: true, keepsData: true }),
};
