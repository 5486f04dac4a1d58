import { ImageError } from '@/lib/errors';

import { type InkKind, inkMapOf, levelAt } from './inkMap';
import type { PixelBox, Pixels } from './pixels';

/** A pale impression is deepened until its darkest channel is this share of white. */
const FULL_STRENGTH = 0.14;
/** As shares of the strokes' usual level: where a pixel begins to show, and where it is opaque. */
const CLEAR = 0.35;
const OPAQUE = 0.85;

/** The mean colour of the strokes' cores, at full strength. */
function inkColourOf({ data }: Pixels, levels: Uint8ClampedArray, core: number): number[] {
  const shares = [0, 1, 2].map((channel) => {
    let sum = 0;
    let count = 0;
    for (let at = 0; at < levels.length; at++) {
      if (levels[at]! < core) continue;
      sum += data[at * 4 + channel]!;
      count++;
    }
    return sum / count / 255;
  });
  // Twice the ink lets the square of the light through.
  const layers = Math.max(1, Math.log(FULL_STRENGTH) / Math.log(Math.min(...shares)));
  return shares.map((share) => Math.round(255 * share ** layers));
}

/** The box drawn in to the pixels that show. */
function trimmed(box: PixelBox, shows: (x: number, y: number) => boolean): PixelBox {
  const columns = Array.from({ length: box.width }, (_, at) => box.x + at);
  const rows = Array.from({ length: box.height }, (_, at) => box.y + at);
  const isInkedColumn = (x: number) => rows.some((y) => shows(x, y));
  const isInkedRow = (y: number) => columns.some((x) => shows(x, y));
  const x = columns.find(isInkedColumn);
  const y = rows.find(isInkedRow);
  if (x === undefined || y === undefined) throw new ImageError('noMark');
  return {
    x,
    y,
    width: columns.findLast(isInkedColumn)! + 1 - x,
    height: rows.findLast(isInkedRow)! + 1 - y,
  };
}

/** The ink within a box of an evenly lit picture, in one colour on a transparent ground. */
export function liftInk(picture: Pixels, within: PixelBox, kind: InkKind): Pixels {
  const { levels, threshold } = inkMapOf(picture, kind);
  const usual = levelAt(0.6, levels, threshold);
  const clear = Math.max(usual * CLEAR, threshold * 0.8);
  const range = Math.max(1, usual * OPAQUE - clear);
  const colour = inkColourOf(picture, levels, usual);

  const levelOf = (x: number, y: number) => levels[y * picture.width + x]!;
  const box = trimmed(within, (x, y) => levelOf(x, y) > clear + range / 3);
  const { width, height } = box;
  const data = new Uint8ClampedArray(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = (y * width + x) * 4;
      data.set(colour, at);
      data[at + 3] = (255 * (levelOf(box.x + x, box.y + y) - clear)) / range;
    }
  }
  return { width, height, data };
}
