import type { Block } from './block';
import { drawBox, RULE } from './boxStyle';

const PADDING = 3;

/** A ruled cell holding an image whole and in its own proportions. */
export function picture(uri: string, name: string, width: number, height: number): Block {
  return {
    width,
    height,
    draw(canvas, x, y, filled) {
      drawBox(canvas, { x, y, width, height: filled }, { border: 'cell' });
      const size = { width: width - 2 * PADDING - RULE, height: filled - 2 * PADDING - RULE };
      canvas.layers.fills.push({ kind: 'picture', uri, name, x: x + PADDING, y: y + PADDING, ...size });
    },
  };
}

/** A ruled cell with a photo cropped to 3 × 4, which fills it unless its neighbours make it taller. */
export function portrait(uri: string, width: number): Block {
  const size = { width: width - RULE, height: Math.round(((width - RULE) * 4) / 3) };
  return {
    width,
    height: size.height + RULE,
    draw(canvas, x, y, filled) {
      drawBox(canvas, { x, y, width, height: filled }, { border: 'cell' });
      const top = y + Math.floor((filled - RULE - size.height) / 2);
      canvas.layers.fills.push({ kind: 'picture', uri, name: '사진', fit: 'cover', x, y: top, ...size });
    },
  };
}
