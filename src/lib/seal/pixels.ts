export type PixelSize = { width: number; height: number };

export type PixelBox = PixelSize & { x: number; y: number };

/** Four bytes a pixel: red, green, blue and alpha. */
export type Pixels = PixelSize & { data: Uint8Array | Uint8ClampedArray };

/** A picture of any size, of which a part is read at a smaller one. */
export type Photo = PixelSize & { read(part: PixelBox, size: PixelSize): Promise<Pixels> };

export const longestSideOf = ({ width, height }: PixelSize) => Math.max(width, height);

/** In the same proportions, and never enlarged. */
export function shrunkTo(longestSide: number, size: PixelSize): PixelSize {
  const scale = Math.min(1, longestSide / longestSideOf(size));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(size.width), height: scaled(size.height) };
}

/** A box in a picture of one size as whole pixels of the same picture at another, with a margin where it fits. */
export function rescaled(box: PixelBox, from: PixelSize, to: PixelSize, margin = 0): PixelBox {
  const across = to.width / from.width;
  const down = to.height / from.height;
  const x = Math.max(0, Math.floor((box.x - margin) * across));
  const y = Math.max(0, Math.floor((box.y - margin) * down));
  const right = Math.min(to.width, Math.ceil((box.x + box.width + margin) * across));
  const bottom = Math.min(to.height, Math.ceil((box.y + box.height + margin) * down));
  return { x, y, width: right - x, height: bottom - y };
}
