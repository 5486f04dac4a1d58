import { charactersOf } from '@/lib/fields/characters';
import { emsOf, runsOf, SPACES, type Font } from '@/lib/page/fonts/measureText';
import type { Face, Rect, TextMark } from '@/types/marks';

import type { Canvas } from './canvas';
import type { Line } from './wrapText';

/** The user's own seal, centred on the last few characters of a text. */
export type Seal = { uri: string; size: number; characters: number };

export type LineStyle = Required<Font> & {
  size: number;
  /** `justify` spreads the words of a line that wrapped out to the right edge. */
  align: 'left' | 'center' | 'right' | 'justify';
  color: string;
  role: TextMark['role'];
};

/** Ems from the middle of a syllable down to its baseline. */
const BASELINE_DROP: Record<Face, number> = { sans: 0.38, sansBold: 0.38, serif: 0.32 };
/** Ems. A line that would need more in each space looks better short. */
const WIDEST_WORD_SPACING = 0.45;
/** The share of a line's unused width that lies before it. */
const SLACK_AT_LEFT: Record<LineStyle['align'], number> = { left: 0, justify: 0, center: 0.5, right: 1 };

function wordSpacingFor(words: string, slack: number): number {
  const each = slack / (words.match(SPACES)?.length ?? 0);
  return each > 0 && each <= WIDEST_WORD_SPACING ? each : 0;
}

/** Sets a line in the middle of a rectangle's height. */
export function drawLine(canvas: Canvas, line: Line, rect: Rect, style: LineStyle, seal?: Seal): void {
  const { face, size, spacing, align, color, role } = style;
  const text = line.lead + line.text;
  const indent = line.lead ? 0 : line.indent;
  const ems = Math.max(0, emsOf(text, style) - spacing);
  const slack = rect.width / size - indent - ems;
  const wordSpacing = align === 'justify' && line.wraps ? wordSpacingFor(text, slack) : 0;
  const x = rect.x + size * (indent + slack * SLACK_AT_LEFT[align]);
  const width = size * (wordSpacing ? ems + slack : ems);
  const middle = rect.y + rect.height / 2;
  const runs = runsOf(text, style, wordSpacing);
  for (const run of runs) {
    run.x = x + run.x * size;
    run.width *= size;
  }
  canvas.layers.texts.push({
    kind: 'text',
    text,
    runs,
    x,
    baseline: Math.round(middle + BASELINE_DROP[face] * size),
    width,
    face,
    size,
    spacing: spacing * size,
    wordSpacing: wordSpacing * size,
    color,
    role: canvas.role ?? role,
  });
  if (!seal) return;

  const sealed = charactersOf(text).slice(-seal.characters).join('');
  const centre = x + width - ((emsOf(sealed, style) - spacing) * size) / 2;
  canvas.layers.seals.push({
    kind: 'picture',
    uri: seal.uri,
    name: '도장',
    blends: true,
    x: Math.round(centre - seal.size / 2),
    y: Math.round(middle - seal.size / 2),
    width: seal.size,
    height: seal.size,
  });
}
