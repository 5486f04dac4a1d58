import type { Rect } from '@/types/marks';

import { type Canvas, drawBorder, drawRule } from './canvas';

/**
 * A `cell` is ruled at its right and bottom, and its frame gives the other two sides; an `openCell` runs on
 * into the next. The cuts are dashed, along the top or the left.
 */
export type Border = 'cell' | 'openCell' | 'underline' | 'thickUnderline' | 'cutAcross' | 'cutDown';

export type BoxStyle = { border?: Border; shaded?: boolean };

export const RULE = 1;
const THICK_RULE = 2;

const bottomOf = ({ x, y, width, height }: Rect, thickness: number): Rect => ({
  x,
  y: y + height - thickness,
  width,
  height: thickness,
});

const rightOf = ({ x, y, width, height }: Rect, thickness: number): Rect => ({
  x: x + width - thickness,
  y,
  width: thickness,
  height,
});

function drawCut({ layers }: Canvas, d: string): void {
  layers.rules.push({ kind: 'path', d, stroke: { color: '#777777', width: RULE, dash: [4, 3] } });
}

const borders: Record<Border, (canvas: Canvas, rect: Rect) => void> = {
  cell(canvas, rect) {
    drawRule(canvas, rightOf(rect, RULE));
    drawRule(canvas, bottomOf(rect, RULE));
  },
  openCell: (canvas, rect) => drawRule(canvas, bottomOf(rect, RULE)),
  underline: (canvas, rect) => drawBorder(canvas, bottomOf(rect, RULE)),
  thickUnderline: (canvas, rect) => drawBorder(canvas, bottomOf(rect, THICK_RULE)),
  cutAcross: (canvas, { x, y, width }) => drawCut(canvas, `M${x} ${y + RULE / 2}h${width}`),
  cutDown: (canvas, { x, y, height }) => drawCut(canvas, `M${x + RULE / 2} ${y}v${height}`),
};

export function drawBox(canvas: Canvas, rect: Rect, { border, shaded }: BoxStyle): void {
  const { shade: color, shadeOpacity: opacity } = canvas.ink;
  if (shaded) canvas.layers.fills.push({ kind: 'box', ...rect, color, opacity });
  if (border) borders[border](canvas, rect);
}

/** The heavy border of a table. It lies on the outer cells' rules, so it starts one rule outside them. */
export function drawFrame(canvas: Canvas, { x, y, width, height }: Rect): void {
  const outer = { x: x - RULE, y: y - RULE, width: width + RULE, height: height + RULE };
  drawBorder(canvas, { ...outer, height: THICK_RULE });
  drawBorder(canvas, bottomOf(outer, THICK_RULE));
  drawBorder(canvas, { ...outer, width: THICK_RULE });
  drawBorder(canvas, rightOf(outer, THICK_RULE));
}
