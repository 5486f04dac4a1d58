import { charactersOf } from '@/lib/fields/characters';
import { type Markup, markup } from '@/lib/page/markup';

import type { Block } from './block';
import { emsOf } from './textWidth';
import { type Line, wrapText } from './wrapText';

/** The user's own seal, centred on the last few characters of a text. */
export type Seal = { uri: string; size: number; characters: number };

export type TextStyle = {
  size?: number;
  /** Line height over size. */
  leading?: number;
  /** Ems between letters. */
  spacing?: number;
  align?: 'left' | 'center' | 'right';
  /** Classes of the stylesheet. */
  look?: string;
  padX?: number;
  padY?: number;
  minHeight?: number;
  /** Starts at the top of a taller box, not in its middle. */
  top?: boolean;
  /** Wrapped lines hang under a typed bullet or number. */
  hanging?: boolean;
  /** Shrinks, no further than the smallest size, to keep to that many lines. */
  fit?: { lines: number; smallest: number };
  seal?: Seal;
};

export const BODY_SIZE = 13.5;
const RULE = 1;
const FEWEST_LINES_AT_A_BREAK = 2;

const pixels = (length: number) => Math.round(length * 10) / 10;

/** The width at which a text stays on one line. */
export const widthFor = (content: string, { size = BODY_SIZE, spacing, padX = 0 }: TextStyle) =>
  Math.ceil(emsOf(content, spacing) * size) + 2 * padX + RULE + 1;

function drawSealed(content: string, { uri, size, characters }: Seal): Markup {
  const all = charactersOf(content);
  const [before, under] = [all.slice(0, -characters).join(''), all.slice(-characters).join('')];
  return markup`${before}<span class="sealed">${under}<img class="seal" alt="도장" src="${uri}" style="width:${size}px;height:${size}px;margin:${-size / 2}px"></span>`;
}

function drawLine({ text: content, lead, indent }: Line, size: number, spacing: number, seal?: Seal): Markup {
  const letters = seal ? drawSealed(content, seal) : markup`${content}`;
  const gap = pixels(spacing * size);
  const line = gap
    ? markup`<span style="letter-spacing:${gap}px;margin-right:${-gap}px">${letters}</span>`
    : letters;
  return indent
    ? markup`<i style="width:${pixels(indent * size)}px">${lead}</i>${line}\n`
    : markup`${line}\n`;
}

function linesBlock(lines: Line[], width: number, size: number, style: TextStyle): Block {
  const { leading = 1.45, spacing = 0, padX = 0, padY = 0, minHeight = 0, align = 'left', look = '' } = style;
  const lineHeight = Math.round(size * leading);
  const textHeight = lines.length * lineHeight;
  return {
    width,
    height: Math.max(minHeight, textHeight + 2 * padY),
    draw(height) {
      const top = style.top ? padY : Math.floor((height - textHeight) / 2);
      const drawn = lines.map((line, at) =>
        drawLine(line, size, spacing, at === lines.length - 1 ? style.seal : undefined),
      );
      return markup`<p class="${align} ${look}" style="width:${width}px;height:${height}px;padding:${top}px ${padX}px 0;font-size:${size}px;line-height:${lineHeight}px">${drawn}</p>`;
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
  const { fit, padX = 0, spacing, hanging } = style;
  const wrapAt = (size: number) => wrapText(content, (width - 2 * padX - RULE) / size, spacing, hanging);
  let size = style.size ?? BODY_SIZE;
  let lines = wrapAt(size);
  while (fit && lines.length > fit.lines && size > fit.smallest) {
    size = Math.max(fit.smallest, size - (size > 16 ? 2 : 0.5));
    lines = wrapAt(size);
  }
  return linesBlock(lines, width, size, style);
}
