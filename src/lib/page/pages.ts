import type { Fonts, Layout } from '@/types/marks';

import { paintHtml } from './html/paintHtml';

/** A document that is ready to be shown, printed or painted as a PDF. */
export type Pages = { layout: Layout; fonts: Fonts; html: string; pageCount: number; landscape: boolean };

export const pagesOf = (layout: Layout, fonts: Fonts): Pages => ({
  layout,
  fonts,
  html: paintHtml(layout, fonts),
  pageCount: layout.sheets.length,
  landscape: layout.landscape,
});
