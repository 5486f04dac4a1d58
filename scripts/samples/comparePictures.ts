import type { Picture } from './poppler';

const CELL = 4;
const CELLS_ACROSS_PATCH = 3;
const COLORS = 3;

/** For each cell of 4 × 4 pixels, the mean of each colour, from 0 to 1. */
function cellColors({ data, width, channels, dotsPerPixel }: Picture, columns: number, rows: number) {
  const side = CELL * dotsPerPixel;
  const means = new Float32Array(columns * rows * COLORS);
  for (let y = 0; y < rows * side; y++) {
    for (let column = 0; column < columns; column++) {
      const cell = (Math.floor(y / side) * columns + column) * COLORS;
      const firstDot = (y * width + column * side) * channels;
      for (let color = 0; color < COLORS; color++) {
        let sum = 0;
        for (let dot = 0; dot < side; dot++) sum += data[firstDot + dot * channels + color] ?? 0;
        means[cell + color] = (means[cell + color] ?? 0) + sum / (255 * side * side);
      }
    }
  }
  return means;
}

/**
 * The patch of 12 × 12 pixels, about one letter, whose mean colour differs most, and by what share of full ink.
 * Two renderers smooth edges differently, so single dots never agree, but the ink in a patch does.
 */
export function largestDifference(first: Picture, second: Picture): { share: number; x: number; y: number } {
  const cellsIn = (side: 'width' | 'height') =>
    Math.floor(Math.min(first[side] / first.dotsPerPixel, second[side] / second.dotsPerPixel) / CELL);
  const columns = cellsIn('width');
  const rows = cellsIn('height');
  const others = cellColors(second, columns, rows);
  const cells = cellColors(first, columns, rows).map((mean, at) => mean - (others[at] ?? 0));
  let largest = { share: 0, x: 0, y: 0 };
  for (let row = 0; row <= rows - CELLS_ACROSS_PATCH; row++) {
    for (let column = 0; column <= columns - CELLS_ACROSS_PATCH; column++) {
      for (let color = 0; color < COLORS; color++) {
        let sum = 0;
        for (let down = 0; down < CELLS_ACROSS_PATCH; down++)
          for (let across = 0; across < CELLS_ACROSS_PATCH; across++)
            sum += cells[((row + down) * columns + column + across) * COLORS + color] ?? 0;
        const share = Math.abs(sum) / CELLS_ACROSS_PATCH ** 2;
        if (share > largest.share) largest = { share, x: column * CELL, y: row * CELL };
      }
    }
  }
  return largest;
}
