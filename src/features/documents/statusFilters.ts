import type { ListStatus } from '@/lib/workspace/documentFinder';

import { BADGES } from './Badge';

/** In the order in which they are offered. */
export const STATUS_FILTERS: Record<ListStatus, string> = {
  draft: BADGES.draft.label,
  exported: BADGES.exported.label,
  unpaid: '미수',
  overdue: '기한 지남',
  unbilled: '미청구',
};
