import type { StatusFilter } from '@/types/repository';

import { BADGES } from './Badge';

/** In the order in which they are offered. */
export const STATUS_FILTERS: Record<StatusFilter, string> = {
  draft: BADGES.draft.label,
  exported: BADGES.exported.label,
};
