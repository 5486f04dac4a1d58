// A seal on a hundred certificates is written into the page once, in a style, and not as 20 MB of attributes.
import type { Layout } from '@/types/marks';

import { type Markup, markup } from './markup';

/** More than the copies of any one paper. */
const FEWEST_USES = 5;
const FITS_IN_A_STYLE = /^data:[\w/+.-]+;base64,[\w+/=]*$/;

export function sharedPicturesOf({ sheets }: Layout): string[] {
  const uses = new Map<string, number>();
  for (const mark of sheets.flat()) {
    if (mark.kind === 'picture') uses.set(mark.uri, (uses.get(mark.uri) ?? 0) + 1);
  }
  return [...uses].flatMap(([uri, count]) => (count >= FEWEST_USES && FITS_IN_A_STYLE.test(uri) ? uri : []));
}

export const sharedClass = (index: number) => `picture${index}`;

export const sharedPictureRules = (shared: string[]): Markup[] =>
  shared.map((uri, index) => markup`.${sharedClass(index)}{content:url(${uri})}`);
