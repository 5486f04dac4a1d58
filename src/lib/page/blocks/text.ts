import { emsOf, type Font } from '@/lib/page/fonts/measureText';

import type { Block } from './block';
import { type BoxStyle, drawBox, RULE } from './boxStyle';
import { drawLine, type LineStyle, type Seal } from './drawLine';
import { type Line, wrapText } from './wrapText';

export type TextStyle = BoxStyle &
  Font & {
    size?: number;
    /** Line height over size. */
    leading?: number;
    align?: LineStyle['align'];
    /** A `label` takes the ink of its copy. */
    tone?: 'muted' | 'label';
    role?: LineStyle['role'];
    padX?: number;
    padY?: number;
    minHeight?: number;
    /** Starts at the top of a taller box, not in its middle. */
    alignTop?: boolean;
    /** Wrapped lines hang under a typed bullet or number. */
    hanging?: boolean;
    /** Shrinks, no further than the smallest size, to keep to that many lines. */
    fit?: { lines: number; smallest: number };
    seal?: Seal;
  };

export const BODY_SIZE = 13.5;
const COLORS = { plain: '#111111', muted: '#444444' };
const FEWEST_LINES_AT_A_BREAK = 2;

/** The width at which a text stays on one line. */
export const widthFor = (content: string, style: TextStyle) =>
  Math.ceil(emsOf(content, style) * (style.size ?? BODY_SIZE)) + 2 * (style.padX ?? 0) + RULE + 1;

const innerWidthOf = (width: number, { padX = 0, border }: TextStyle) =>
  width - 2 * padX - (border === 'cell' ? RULE : 0);

function linesBlock(lines: Line[], width: number, size: number, style: TextStyle): Block {
  const { leading = 1.45, padX = 0, padY = 0, minHeight = 0 } = style;
  const lineHeight = Math.round(size * leading);
  const textHeight = lines.length * lineHeight;
  return {
    width,
    height: Math.max(minHeight, textHeight + 2 * padY),
    draw(canvas, x, y, height) {
      const { face = 'sans', spacing = 0, align = 'left', tone = 'plain', role } = style;
      const color = tone === 'label' ? canvas.ink.label : COLORS[tone];
      const lineStyle = { face, size, spacing, align, color, role };
      const top = y + (style.alignTop ? padY : Math.floor((height - textHeight) / 2));
      drawBox(canvas, { x, y, width, height }, style);
      lines.forEach((line, at) => {
        const rect = {
          x: x + padX,
          y: top + at * lineHeight,
          width: innerWidthOf(width, style),
          height: lineHeight,
        };
        drawLine(canvas, line, rect, lineStyle, at === lines.length - 1 ? style.seal : undefined);
      });
    },
    split(room, forced) {
      const fewest = forced ? 1 : FEWEST_LINES_AT_A_BREAK;
      const count = Math.min(Math.floor((room - 2 * padY) / lineHeight), lines.length - fewest);
      if (count < fewest) return undefined;
      // Empty lines are not carried over a break, where enough of them would make a blank sheet.
      const next = lines.findIndex((line, at) => at >= count && (line.lead + line.text).trim() !== '');
      return [
        linesBlock(lines.slice(0, count), width, size, { ...style, minHeight: 0, seal: undefined }),
        linesBlock(lines.slice(next), width, size, { ...style, minHeight: 0 }),
      ];
    },
  };
}

export function text(content: string, width: number, style: TextStyle = {}): Block {
  const { fit, hanging } = style;
  const wrapAt = (size: number) => wrapText(content, innerWidthOf(width, style) / size, style, hanging);
  let size = style.size ?? BODY_SIZE;
  let lines = wrapAt(size);
  while (fit && lines.length > fit.lines && size > fit.smallest) {
    size = Math.max(fit.smallest, size - (size > 16 ? 2 : 0.5));
    lines = wrapAt(size);
  }
  return linesBlock(lines, width, size, style);
}
