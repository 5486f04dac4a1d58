import { type Markup, markup } from '@/lib/page/markup';

const GOLD = '#a9842f';
// 11 mm, so that no printer's own margin cuts the frame.
const INSET = 42;

const CORNER = markup`<path d="M20 92V44h24V20h48M20 20h14v14H20zM28 120V52h24V28h68" fill="none" stroke-width="1.2"/><path d="M66 57l9 9-9 9-9-9zM27 23l4 4-4 4-4-4z" stroke="none"/><circle cx="132" cy="28" r="2.5" stroke="none"/><circle cx="28" cy="132" r="2.5" stroke="none"/>`;
const CREST = markup`<path d="M0 17l11 11L0 39l-11-11zM22 23l5 5-5 5-5-5zM-22 23l5 5-5 5-5-5z" stroke="none"/><path d="M34 28h70M-34 28h-70" stroke-width="1.2"/>`;

/** A double gold frame with fretwork corners, drawn as vectors so that it prints sharp. */
export function ornamentalFrame(sheet: { width: number; height: number }): Markup {
  const [width, height] = [sheet.width - 2 * INSET, sheet.height - 2 * INSET];
  const placed = (art: Markup, x: number, y: number) =>
    markup`<g transform="translate(${x} ${y}) scale(${x === width ? -1 : 1} ${y === height ? -1 : 1})">${art}</g>`;
  const border = (inset: number, stroke: number) =>
    markup`<rect x="${inset}" y="${inset}" width="${width - 2 * inset}" height="${height - 2 * inset}" fill="none" stroke-width="${stroke}"/>`;
  const art = [0, height].flatMap((y) => [
    placed(CORNER, 0, y),
    placed(CREST, width / 2, y),
    placed(CORNER, width, y),
  ]);
  return markup`<svg aria-hidden="true" width="${sheet.width}" height="${sheet.height}"><g transform="translate(${INSET} ${INSET})" fill="${GOLD}" stroke="${GOLD}">${border(3, 6)}${border(12, 1.5)}${art}</g></svg>`;
}
