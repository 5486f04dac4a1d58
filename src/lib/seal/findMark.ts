import type { InkMap } from './inkMap';
import { longestSideOf, type PixelBox } from './pixels';

/** Inked pixels that touch one another. */
type Blot = PixelBox & { area: number };

const SMALLEST_MARK = { side: 10, area: 40 };
/** Anything longer for its height is a ruled line or a fold. */
const LONGEST_SHAPE = 8;
/** As shares of the mark so far: a blot further away is something else, and a smaller one is dust. */
const WIDEST_GAP = 0.3;
const SMALLEST_PART = 0.01;
/** A frame is at most this much larger than the letters in it. */
const WIDEST_FRAME = 2;

function blotsOf({ width, height, levels, threshold }: InkMap): Blot[] {
  const seen = new Uint8Array(levels.length);
  const waiting: number[] = [];
  function visit(at: number) {
    if (seen[at] || levels[at]! < threshold) return;
    seen[at] = 1;
    waiting.push(at);
  }

  const blots: Blot[] = [];
  for (let start = 0; start < levels.length; start++) {
    visit(start);
    if (waiting.length === 0) continue;
    let left = width;
    let top = height;
    let right = 0;
    let bottom = 0;
    let area = 0;
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const x = at % width;
      const y = (at - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y + 1);
      area++;
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      if (y > 0) visit(at - width);
      if (y < height - 1) visit(at + width);
    }
    blots.push({ x: left, y: top, width: right - left, height: bottom - top, area });
  }
  return blots;
}

function joined(a: Blot, b: Blot): Blot {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  const right = Math.max(a.x + a.width, b.x + b.width);
  const bottom = Math.max(a.y + a.height, b.y + b.height);
  return { x, y, width: right - x, height: bottom - y, area: a.area + b.area };
}

const gapBetween = (a: Blot, b: Blot) =>
  Math.max(a.x - b.x - b.width, b.x - a.x - a.width, a.y - b.y - b.height, b.y - a.y - a.height);

/** The largest blot with all that lie near it. */
function gather(blots: Blot[]): Blot | undefined {
  const [largest, ...others] = [...blots].sort((a, b) => b.area - a.area);
  if (!largest) return undefined;
  const apart = new Set(others.filter(({ area }) => area >= largest.area * SMALLEST_PART));
  let mark = largest;
  for (let before = Infinity; apart.size < before;) {
    before = apart.size;
    for (const blot of apart) {
      if (gapBetween(mark, blot) > longestSideOf(mark) * WIDEST_GAP) continue;
      mark = joined(mark, blot);
      apart.delete(blot);
    }
  }
  return mark;
}

/**
 * Where the mark is. What touches the picture's edge is taken for the desk or a shadow, unless `trustsEdges`
 * is set or it is the frame of a closely cropped seal.
 */
export function findMark(ink: InkMap, trustsEdges: boolean): PixelBox | undefined {
  const isInside = ({ x, y, width, height }: Blot) =>
    trustsEdges || (x > 0 && y > 0 && x + width < ink.width && y + height < ink.height);
  const blots = blotsOf(ink);
  const inner = gather(blots.filter(isInside));
  if (!inner || inner.area < SMALLEST_MARK.area) return undefined;

  const framesIt = (blot: Blot) =>
    gapBetween(inner, blot) < 0 && longestSideOf(joined(inner, blot)) <= longestSideOf(inner) * WIDEST_FRAME;
  const mark = blots.filter((blot) => !isInside(blot) && framesIt(blot)).reduce(joined, inner);
  const shortestSide = Math.min(mark.width, mark.height);
  const isMark = shortestSide >= SMALLEST_MARK.side && longestSideOf(mark) <= shortestSide * LONGEST_SHAPE;
  return isMark ? mark : undefined;
}
