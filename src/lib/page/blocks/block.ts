import { type Border, drawBox } from './boxStyle';
import type { Canvas } from './canvas';

/** A rectangle of the page whose size, in CSS pixels, is known without a browser. */
export type Block = {
  width: number;
  height: number;
  /** Leaves its marks with its top left at a point, filling a height of at least its own. */
  draw(canvas: Canvas, x: number, y: number, height: number): void;
  /**
   * The most that fits in less than its height, and the rest; nothing where it should not break there.
   * When forced, it breaks wherever it can.
   */
  split?(room: number, forced: boolean): [Block, Block] | undefined;
  /** Space above it in a stack, dropped at the top of a sheet. */
  gap?: number;
  /** No sheet starts with it: it stays with the end of what comes before. */
  keepWithPrevious?: boolean;
  /** A label, printed again beside the rest of a row that broke. */
  repeatsAfterBreak?: boolean;
};

export const blank = (width: number, height = 0, border?: Border): Block => ({
  width,
  height,
  draw: (canvas, x, y, filled) => drawBox(canvas, { x, y, width, height: filled }, { border }),
});

export const withGap = (gap: number, block: Block): Block => ({ ...block, gap });

export const keepWithPrevious = (block: Block): Block => ({ ...block, keepWithPrevious: true });

/** Moves to the next sheet in one piece, unless it is taller than the limit. */
export const keepTogether = (block: Block, limit = Infinity): Block =>
  block.height > limit
    ? block
    : { ...block, split: (room, forced) => (forced ? block.split?.(room, forced) : undefined) };

export const totalOf = (lengths: readonly number[]) => lengths.reduce((sum, length) => sum + length, 0);

/** Whole pixels in the given proportions that add up to the length. */
export function divideByWeights(length: number, weights: readonly number[]): number[] {
  const whole = totalOf(weights);
  let before = 0;
  return weights.map((weight) => {
    const start = Math.round((length * before) / whole);
    before += weight;
    return Math.round((length * before) / whole) - start;
  });
}

export const divideEqually = (length: number, count: number): number[] =>
  divideByWeights(length, Array<number>(count).fill(1));
