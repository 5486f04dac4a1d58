import type { PathMark } from '@/types/marks';

const GOLD = '#a9842f';
// 11 mm, so that no printer's own margin cuts the frame.
const INSET = 42;

const line = (d: string, width = 1.2): PathMark => ({ kind: 'path', d, stroke: { color: GOLD, width } });
const solid = (d: string): PathMark => ({ kind: 'path', d, fill: GOLD });
const dot = (x: number, y: number) => `M${x - 2.5} ${y}a2.5 2.5 0 0 0 5 0a2.5 2.5 0 0 0-5 0z`;

const CORNER = [
  line('M20 92V44h24V20h48M20 20h14v14H20zM28 120V52h24V28h68'),
  solid(`M66 57l9 9-9 9-9-9zM27 23l4 4-4 4-4-4z${dot(132, 28)}${dot(28, 132)}`),
];
const CREST = [
  solid('M0 17l11 11L0 39l-11-11zM22 23l5 5-5 5-5-5zM-22 23l5 5-5 5-5-5z'),
  line('M34 28h70M-34 28h-70'),
];

/** A double gold frame with fretwork corners, drawn as vectors so that it prints sharp. */
export function ornamentalFrame({ width, height }: { width: number; height: number }): PathMark[] {
  const right = width - INSET;
  const bottom = height - INSET;
  const border = (inset: number, stroke: number) =>
    line(`M${INSET + inset} ${INSET + inset}H${right - inset}V${bottom - inset}H${INSET + inset}z`, stroke);
  const placed = (art: PathMark[], x: number, y: number) =>
    art.map((path): PathMark => ({
      ...path,
      transform: [x === right ? -1 : 1, 0, 0, y === bottom ? -1 : 1, x, y],
    }));
  const edges = [INSET, bottom].flatMap((y) => [
    ...placed(CORNER, INSET, y),
    ...placed(CREST, width / 2, y),
    ...placed(CORNER, right, y),
  ]);
  return [border(3, 6), border(12, 1.5), ...edges];
}
