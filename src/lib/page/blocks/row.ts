import { blank, type Block, totalOf } from './block';
import type { Border } from './boxStyle';

/** Blocks side by side, all as tall as the tallest. `border` rules a cell that has ended at a break. */
export function row(cells: readonly Block[], border?: Border): Block {
  return {
    width: totalOf(cells.map(({ width }) => width)),
    height: Math.max(0, ...cells.map(({ height }) => height)),
    draw(canvas, x, y, height) {
      let left = x;
      for (const cell of cells) {
        cell.draw(canvas, left, y, height);
        left += cell.width;
      }
    },
    split(room, forced) {
      const heads: Block[] = [];
      const tails: Block[] = [];
      for (const cell of cells) {
        const parts =
          cell.height <= room
            ? ([cell, cell.repeatsAfterBreak ? cell : blank(cell.width, 0, border)] as const)
            : cell.split?.(room, forced);
        if (!parts) return undefined;
        heads.push(parts[0]);
        tails.push(parts[1]);
      }
      return [row(heads, border), row(tails, border)];
    },
  };
}

export const ruledRow = (cells: readonly Block[]): Block => row(cells, 'cell');
