import { type Block, divideEqually } from './block';
import { drawFrame } from './boxStyle';
import type { Canvas } from './canvas';

type StackStyle = Partial<Pick<Canvas, 'ink' | 'role'>> & {
  hasFrame?: boolean;
  /** Printed first, and again on every sheet that the stack runs on to. */
  header?: Block;
  /** In a taller box its blocks grow, so that ruled boxes side by side end level. */
  stretches?: boolean;
};

/** Blocks one under another. It breaks at the last place that `keepWithPrevious` allows. */
export function stack(parts: readonly (Block | undefined)[], style: StackStyle = {}): Block {
  const { header, hasFrame, stretches } = style;
  const blocks = parts.filter((block) => block !== undefined);
  const gapAbove = (at: number) => (at > 0 && blocks[at]?.gap) || 0;
  let height = header?.height ?? 0;
  const tops = blocks.map((block, at) => {
    const top = height + gapAbove(at);
    height = top + block.height;
    return top;
  });
  const width = blocks.reduce((widest, block) => Math.max(widest, block.width), header?.width ?? 0);

  return {
    width,
    height,
    draw(outer, x, y, filled) {
      const canvas = { ...outer, ink: style.ink ?? outer.ink, role: style.role ?? outer.role };
      const extras = stretches ? divideEqually(filled - height, blocks.length) : [];
      header?.draw(canvas, x, y, header.height);
      let start = y;
      blocks.forEach((block, at) => {
        const extra = extras[at] ?? 0;
        block.draw(canvas, x, start + (tops[at] ?? 0), block.height + extra);
        start += extra;
      });
      if (hasFrame) drawFrame(canvas, { x, y, width, height: filled });
    },
    split(room, forced) {
      const over = blocks.findIndex((block, at) => (tops[at] ?? 0) + block.height > room);
      for (let at = over; at >= 0; at--) {
        const block = blocks[at];
        if (!block) break;
        const before = blocks.slice(0, at);
        const after = blocks.slice(at + 1);
        const left = Math.min(room - (tops[at] ?? 0), block.height - 1);
        const halves = left > 0 ? block.split?.(left, forced) : undefined;
        if (halves) {
          const head = { ...halves[0], gap: block.gap, keepWithPrevious: block.keepWithPrevious };
          return [stack([...before, head], style), stack([halves[1], ...after], style)];
        }
        if (at > 0 && (forced || !block.keepWithPrevious))
          return [stack(before, style), stack([block, ...after], style)];
      }
      return undefined;
    },
  };
}

/** Ruled rows inside a heavier border. */
export const framed = (rows: readonly (Block | undefined)[], header?: Block): Block =>
  stack(rows, { hasFrame: true, header, stretches: true });
