import type { Pixels, PixelSize } from './pixels';

/** `red` overlooks whatever else is on the paper, such as print, ruled lines and dust. */
export type InkKind = 'red' | 'any';

/** How much ink each pixel has, from 0 to 255, and the level from which that is more than the paper's grain. */
export type InkMap = PixelSize & { levels: Uint8ClampedArray; threshold: number };

// Looked up once, not for each pixel.
const { max, min } = Math;

const FAINTEST_INK = 32;

/** The level that so large a share of the pixels from `least` up stays under. */
export function levelAt(share: number, levels: Uint8ClampedArray, least = 0): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < levels.length; at++) counts[levels[at]!]!++;
  let left = share * counts.subarray(least).reduce((sum, count) => sum + count, 0);
  return counts.findIndex((count, level) => level >= least && (left -= count) <= 0);
}

/** Of an evenly lit picture. */
export function inkMapOf({ width, height, data }: Pixels, kind: InkKind): InkMap {
  const darkness = new Uint8ClampedArray(width * height);
  const levels = kind === 'red' ? new Uint8ClampedArray(darkness.length) : darkness;
  for (let at = 0; at < darkness.length; at++) {
    const red = data[at * 4]!;
    const green = data[at * 4 + 1]!;
    const blue = data[at * 4 + 2]!;
    darkness[at] = 255 - min(red, green, blue);
    // Red ink takes green and blue alike. Wood and stains take more blue.
    if (kind === 'red') levels[at] = min(darkness[at]!, 2 * (red - green - max(0, green - blue)));
  }
  const grain = levelAt(0.3, darkness);
  return { width, height, levels, threshold: min(255, FAINTEST_INK + 2 * grain) };
}
