import { type Markup, markup } from '@/lib/page/markup';

/** A rectangle of the page whose size, in CSS pixels, is known without a browser. */
export type Block = {
  width: number;
  height: number;
  /** Fills a height of at least its own. */
  draw(height: number): Markup;
  /**
   * The most that fits in less than its height, and the rest; nothing where it should not break there.
   * When forced, it breaks wherever it can.
   */
  split?(room: number, forced: boolean): [Block, Block] | undefined;
  /** Space above it in a stack, dropped at the top of a sheet. */
  gap?: number;
  /** No sheet starts with it: it stays with the end of what comes before. */
  tied?: boolean;
  /** A label, printed again beside the rest of a row that broke. */
  repeats?: boolean;
};

export const blank = (width: number, height = 0, look = ''): Block => ({
  width,
  height,
  draw: (filled) => markup`<div class="${look}" style="width:${width}px;height:${filled}px"></div>`,
});

export const below = (gap: number, block: Block): Block => ({ ...block, gap });

export const tied = (block: Block): Block => ({ ...block, tied: true });

/** Moves to the next sheet in one piece, unless it is taller than the limit. */
export const keptWhole = (block: Block, limit = Infinity): Block =>
  block.height > limit
    ? block
    : { ...block, split: (room, forced) => (forced ? block.split?.(room, forced) : undefined) };

export const totalOf = (lengths: readonly number[]) => lengths.reduce((sum, length) => sum + length, 0);

/** Whole pixels in the given proportions that add up to the length. */
export function shareOut(length: number, weights: readonly number[]): number[] {
  const whole = totalOf(weights);
  let before = 0;
  return weights.map((weight) => {
    const start = Math.round((length * before) / whole);
    before += weight;
    return Math.round((length * before) / whole) - start;
  });
}

export const shareEqually = (length: number, count: number): number[] =>
  shareOut(length, Array<number>(count).fill(1));
