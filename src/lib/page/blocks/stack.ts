import { markup } from '@/lib/page/markup';

import { blank, type Block, shareEqually } from './block';

type StackStyle = {
  /** Classes of the stylesheet. */
  look?: string;
  /** Printed first, and again on every sheet that the stack runs on to. */
  header?: Block;
  /** In a taller box its blocks grow, so that ruled boxes side by side end level. */
  stretches?: boolean;
};

/** Blocks one under another. It breaks at the last place that parts no tied blocks. */
export function stack(parts: readonly (Block | undefined)[], style: StackStyle = {}): Block {
  const { header, look = '', stretches } = style;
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
    draw(filled) {
      const extra = stretches ? shareEqually(filled - height, blocks.length) : [];
      const drawn = blocks.flatMap((block, at) => [
        ...(gapAbove(at) ? [blank(0).draw(gapAbove(at))] : []),
        block.draw(block.height + (extra[at] ?? 0)),
      ]);
      return markup`<div class="${look}" style="width:${width}px">${header?.draw(header.height) ?? ''}${drawn}</div>`;
    },
    split(room, forced) {
      const over = blocks.findIndex((block, at) => (tops[at] ?? 0) + block.height > room);
      for (let at = over; at >= 0; at--) {
        const [block, before, after] = [blocks[at], blocks.slice(0, at), blocks.slice(at + 1)];
        if (!block) break;
        const left = Math.min(room - (tops[at] ?? 0), block.height - 1);
        const halves = left > 0 ? block.split?.(left, forced) : undefined;
        if (halves) {
          const head = { ...halves[0], gap: block.gap, tied: block.tied };
          return [stack([...before, head], style), stack([halves[1], ...after], style)];
        }
        if (at > 0 && (forced || !block.tied)) return [stack(before, style), stack([block, ...after], style)];
      }
      return undefined;
    },
  };
}

/** Ruled rows inside a heavier border. */
export const framed = (rows: readonly (Block | undefined)[], header?: Block): Block =>
  stack(rows, { look: 'frame', header, stretches: true });
