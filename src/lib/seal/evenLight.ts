import { longestSideOf, type Pixels } from './pixels';

// Looked up once, not for each pixel.
const { floor, max, min } = Math;

/** The paper's colour changes slowly, so it is worked out for a grid of this many cells across. */
const CELLS = 120;
/** In cells. Whatever is dark and thinner than twice this is ink; whatever is wider is shade or the desk. */
const REACH = 14;
/** Out of 255. In a darker place than this, dividing by the paper would only enlarge the camera's noise. */
const DARKEST_PAPER = 40;

type Grid = { columns: number; rows: number; values: Uint8Array };

/** Gives each cell the brightest (1) or darkest (-1) value within reach. */
function spread({ columns, rows, values }: Grid, reach: number, sign: 1 | -1): Grid {
  function along(source: Uint8Array, step: number, length: number) {
    return source.map((own, at) => {
      const place = floor(at / step) % length;
      const last = at + min(reach, length - 1 - place) * step;
      let best = own * sign;
      for (let other = at - min(reach, place) * step; other <= last; other += step) {
        const value = source[other]! * sign;
        if (value > best) best = value;
      }
      return best * sign;
    });
  }
  return { columns, rows, values: along(along(values, 1, columns), columns, rows) };
}

/** One channel of the paper as it would be with no ink: a morphological closing, which keeps a shadow's edge. */
function paperOf({ width, height, data }: Pixels, channel: number, cell: number): Grid {
  const columns = Math.ceil(width / cell);
  const rows = Math.ceil(height / cell);
  const values = new Uint8Array(columns * rows);
  for (let y = 0; y < height; y++) {
    const start = floor(y / cell) * columns;
    for (let x = 0; x < width; x++) {
      const at = start + floor(x / cell);
      const value = data[(y * width + x) * 4 + channel]!;
      if (value > values[at]!) values[at] = value;
    }
  }
  // One cell further on the way back, so that an edge within a cell counts as its darker side.
  return spread(spread({ columns, rows, values }, REACH, 1), REACH + 1, -1);
}

/** The picture as if its paper were white and evenly lit. */
export function evenLight(picture: Pixels): Pixels {
  const { width, height } = picture;
  const cell = Math.ceil(longestSideOf(picture) / CELLS);
  const data = new Uint8ClampedArray(picture.data);
  for (const channel of [0, 1, 2]) {
    const { columns, values } = paperOf(picture, channel, cell);
    for (let y = 0; y < height; y++) {
      const start = floor(y / cell) * columns;
      for (let x = 0; x < width; x++) {
        const at = (y * width + x) * 4 + channel;
        const paper = values[start + floor(x / cell)]!;
        data[at] = 255 - (255 * (paper - data[at]!)) / max(paper, DARKEST_PAPER);
      }
    }
  }
  return { width, height, data };
}
