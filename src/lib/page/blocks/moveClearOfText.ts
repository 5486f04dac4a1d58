import type { PictureMark, Rect, TextMark } from '@/types/marks';

/** Where a line's letters are inked: nearly their em squares. */
export const inkedAreaOf = ({ x, width, baseline, size }: TextMark): Rect => ({
  x,
  y: baseline - 0.84 * size,
  width,
  height: 0.94 * size,
});

/**
 * A seal may lie over its own line, but not over a telephone number above it or an address below. It moves
 * up or down between such lines, and shrinks only where they leave it too little room.
 */
export function moveClearOfText(seal: PictureMark, texts: TextMark[]): PictureMark {
  const centre = seal.x + seal.width / 2;
  const middle = seal.y + seal.height / 2;
  const inks = texts.filter(({ text }) => text.trim() !== '').map(inkedAreaOf);
  for (let size = seal.width; size > 0; size--) {
    const x = centre - size / 2;
    const near = inks.filter((ink) => ink.x < x + size && x < ink.x + ink.width);
    const top = Math.max(...near.map(({ y, height }) => Math.ceil(y + height)).filter((end) => end < middle));
    const bottom = Math.min(...near.map(({ y }) => Math.floor(y)).filter((start) => start > middle));
    if (bottom - top < size) continue;
    const y = Math.min(Math.max(middle - size / 2, top), bottom - size);
    return { ...seal, x, y, width: size, height: size };
  }
  return seal;
}
