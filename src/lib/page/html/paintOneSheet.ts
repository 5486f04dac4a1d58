import type { Pages } from '@/lib/page/pages';

import { paintHtml } from './paintHtml';

/** One sheet as a document with only its own fonts, so that it stays the same text until its marks change. */
export function paintOneSheet({ layout, fonts }: Pages, at: number): string {
  const marks = layout.sheets[at] ?? [];
  const files = new Set(
    marks.flatMap((mark) => (mark.kind === 'text' ? mark.runs.map(({ file }) => file) : [])),
  );
  const used = Object.entries(fonts).filter(([file]) => files.has(file));
  return paintHtml({ ...layout, title: `${at + 1}쪽`, sheets: [marks] }, Object.fromEntries(used));
}
