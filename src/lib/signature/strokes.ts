import type { Strokes } from '@/types/signature';

type Point = Strokes[number][number];
type Box = { x: number; y: number; width: number; height: number };

// In points of the pad.
const SHORTEST_STEP = 1.5;
const SMALLEST_SIGNATURE = 16;

const rounded = (length: number) => Math.round(length * 10) / 10;

export const withNewStroke = (strokes: Strokes, [x, y]: Point): Strokes => [
  ...strokes,
  [[rounded(x), rounded(y)]],
];

/** Carries the last stroke on. A resting finger's tremor adds nothing. */
export function withPoint(strokes: Strokes, [x, y]: Point): Strokes {
  const stroke = strokes.at(-1) ?? [];
  const last = stroke.at(-1);
  if (last && Math.hypot(x - last[0], y - last[1]) < SHORTEST_STEP) return strokes;
  return [...strokes.slice(0, -1), [...stroke, [rounded(x), rounded(y)]]];
}

function boundsOf(strokes: Strokes): Box {
  const points = strokes.flat();
  const extreme = (pick: typeof Math.min, axis: 0 | 1) =>
    points.reduce((best, point) => pick(best, point[axis]), points[0]?.[axis] ?? 0);
  const x = extreme(Math.min, 0);
  const y = extreme(Math.min, 1);
  return { x, y, width: extreme(Math.max, 0) - x, height: extreme(Math.max, 1) - y };
}

/** More than a stray touch. */
export function isSignature(strokes: Strokes): boolean {
  const { width, height } = boundsOf(strokes);
  return Math.max(width, height) >= SMALLEST_SIGNATURE;
}

/** As large as the box allows, in its own proportions and centred. */
export function fittedInto(box: Box, strokes: Strokes): Strokes {
  const drawn = boundsOf(strokes);
  const scale = Math.min(box.width / Math.max(1, drawn.width), box.height / Math.max(1, drawn.height));
  const left = box.x + (box.width - drawn.width * scale) / 2;
  const top = box.y + (box.height - drawn.height * scale) / 2;
  return strokes.map((stroke) =>
    stroke.map(([x, y]): Point => [left + (x - drawn.x) * scale, top + (y - drawn.y) * scale]),
  );
}

const written = ([x, y]: Point) => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** Curves from midpoint to midpoint, since a quick stroke has few points. They are cubic because PDF's are. */
function strokePath(stroke: Point[]): string {
  const curves = stroke.map((point, at) => {
    const towards = ([x, y]: Point = point, share: number) =>
      written([point[0] + (x - point[0]) * share, point[1] + (y - point[1]) * share]);
    const before = stroke[at - 1];
    const after = stroke[at + 1];
    if (!before) return `M${written(point)}L${towards(after, 1 / 2)}`;
    return `C${towards(before, 1 / 6)} ${towards(after, 1 / 6)} ${towards(after, 1 / 2)}`;
  });
  return curves.join('');
}

/** SVG path data, to be stroked with round caps, which make a single point a dot. */
export const pathOf = (strokes: Strokes): string => strokes.map(strokePath).join('');
