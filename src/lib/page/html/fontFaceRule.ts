import type { FontFile } from '@/types/fontMetrics';

import { type Markup, markup } from './markup';

function unicodeRangeOf({ widths }: FontFile): string {
  const codes = widths.flatMap(({ characters }) => [...characters].map((one) => one.charCodeAt(0)));
  const spans: { first: number; last: number }[] = [];
  for (const code of codes.sort((a, b) => a - b)) {
    const span = spans.at(-1);
    if (span?.last === code - 1) span.last = code;
    else spans.push({ first: code, last: code });
  }
  return spans
    .map(({ first, last }) => `U+${first.toString(16)}${last > first ? `-${last.toString(16)}` : ''}`)
    .join();
}

/** `swap`, because a phone prints without waiting for fonts: a late one must not leave the text blank. */
export const fontFaceRule = (family: string, weight: number, file: FontFile, url: string): Markup =>
  markup`@font-face{font-family:"${family}";font-weight:${weight};font-display:swap;unicode-range:${unicodeRangeOf(file)};src:url(${url})}`;
