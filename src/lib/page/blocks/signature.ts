import { fittedInto, pathOf } from '@/lib/signature/strokes';
import type { Strokes } from '@/types/signature';

import type { Block } from './block';

/** About 25 × 11 mm. */
export const SIGNATURE = { width: 96, height: 42 };
const PADDING = 3;
const PEN = { color: '#101a40', width: 1.3, round: true };

/** A signature across a blank block. It replaces the (인), since text is painted last and would cut its strokes. */
export const withSignature = (place: Block, strokes: Strokes): Block => ({
  ...place,
  draw(canvas, x, y, filled) {
    place.draw(canvas, x, y, filled);
    const height = Math.min(filled, SIGNATURE.height) - 2 * PADDING;
    const box = { x: x + PADDING, y: y + (filled - height) / 2, width: place.width - 2 * PADDING, height };
    canvas.layers.borders.push({ kind: 'path', d: pathOf(fittedInto(box, strokes)), stroke: PEN });
  },
});
