import { convertIndexedToRgb, decode, encode } from 'fast-png';

import type { Pixels } from './pixels';

export const toPng = ({ width, height, data }: Pixels): Uint8Array => encode({ width, height, data });

/** A phone's encoder may write grey, a palette, no alpha or 16 bits a channel, as its source had. */
export function fromPng(bytes: Uint8Array): Pixels {
  const png = decode(bytes);
  const { width, height, palette } = png;
  const source = palette ? convertIndexedToRgb(png) : png.data;
  const channels = source.length / (width * height);
  const shift = png.depth === 16 ? 8 : 0;
  const step = channels < 3 ? 0 : 1;
  const data = new Uint8Array(width * height * 4);
  for (let from = 0, to = 0; to < data.length; from += channels, to += 4) {
    data[to] = source[from]! >> shift;
    data[to + 1] = source[from + step]! >> shift;
    data[to + 2] = source[from + 2 * step]! >> shift;
    data[to + 3] = channels % 2 === 0 ? source[from + channels - 1]! >> shift : 255;
  }
  return { width, height, data };
}
