import { markup } from '@/lib/page/markup';

import { blank, type Block, totalOf } from './block';

/** Blocks side by side, all as tall as the tallest. `look` also rules a cell that has ended at a break. */
export function row(cells: readonly Block[], look = ''): Block {
  return {
    width: totalOf(cells.map(({ width }) => width)),
    height: Math.max(0, ...cells.map(({ height }) => height)),
    draw: (height) => markup`<div class="row">${cells.map((cell) => cell.draw(height))}</div>`,
    split(room, forced) {
      const [heads, tails]: [Block[], Block[]] = [[], []];
      for (const cell of cells) {
        const parts =
          cell.height <= room
            ? ([cell, cell.repeats ? cell : blank(cell.width, 0, look)] as const)
            : cell.split?.(room, forced);
        if (!parts) return undefined;
        heads.push(parts[0]);
        tails.push(parts[1]);
      }
      return [row(heads, look), row(tails, look)];
    },
  };
}

export const ruledRow = (cells: readonly Block[]): Block => row(cells, 'cell');
