import { markup } from '@/lib/page/markup';

import type { Block } from './block';

/** A ruled cell holding an image whole and in its own proportions. */
export function picture(uri: string, name: string, width: number, height: number): Block {
  return {
    width,
    height,
    draw: (filled) =>
      markup`<div class="cell picture" style="width:${width}px;height:${filled}px"><img alt="${name}" src="${uri}"></div>`,
  };
}
