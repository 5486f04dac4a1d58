import type { Run, TextMark } from '@/types/marks';

import { type Markup, markup } from './markup';

// WebKit on Linux rounds each advance to a pixel. Over a few characters that does not show.
const LONGEST_WITHOUT_FIXED_LENGTH = 8;

const pixels = (length: number) => Math.round(length * 100) / 100;

/** The browser picks among the bundled files by itself, so runs that touch and have files are one. */
function joinTouchingRuns(runs: Run[]): Run[] {
  const joined: Run[] = [];
  for (const run of runs) {
    const last = joined.at(-1);
    if (last?.file && run.file && run.x - (last.x + last.width) < 0.001) {
      last.text += run.text;
      last.width += run.width;
    } else joined.push({ ...run });
  }
  return joined;
}

/** Engines disagree on whether `textLength` counts letter spacing, so a text has one or the other. */
function paintRun({ text, x, width, file }: Run, { baseline, face, size, spacing, color }: TextMark): Markup {
  const hasFixedLength = !file || (spacing === 0 && text.length > LONGEST_WITHOUT_FIXED_LENGTH);
  const length = hasFixedLength ? markup` textLength="${pixels(width)}"` : '';
  const font = file
    ? markup`class="${face}"`
    : markup`class="${face} system" lengthAdjust="spacingAndGlyphs"`;
  const letters = file && spacing ? `;letter-spacing:${pixels(spacing)}px` : '';
  return markup`<text ${font} x="${pixels(x)}" y="${baseline}"${length} style="font-size:${size}px;fill:${color}${letters}">${text}</text>`;
}

/** The words of a justified line each start at their own place, and are still read as one text. */
function paintWords(words: Run[], { baseline, face, size, color }: TextMark): Markup {
  const placed = words.map(({ text, x }) => markup`<tspan x="${pixels(x)}">${text}</tspan>`);
  return markup`<text class="${face}" y="${baseline}" style="font-size:${size}px;fill:${color}">${placed}</text>`;
}

/**
 * A line as one element of SVG, which has a true baseline, is never moved by a print engine's page breaks
 * and is not held to a browser's smallest font size.
 */
export function paintText(mark: TextMark): Markup {
  const runs = joinTouchingRuns(mark.runs);
  if (runs.length === 0) return markup``;
  const isJustified = mark.wordSpacing > 0 && runs.every(({ file }) => file);
  const parts = isJustified ? [paintWords(runs, mark)] : runs.map((run) => paintRun(run, mark));
  if (mark.role === 'title' || mark.role === 'heading') {
    const level = mark.role === 'title' ? 1 : 2;
    return markup`<g role="heading" aria-level="${level}">${parts}</g>\n`;
  }
  return parts.length > 1 ? markup`<g>${parts}</g>\n` : markup`${parts}\n`;
}
