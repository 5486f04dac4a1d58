import type { BoxMark, Mark, PictureMark, Rect, TextMark } from '@/types/marks';

import { moveClearOfText } from './moveClearOfText';

/** The colours of one copy of a paper. */
export type Ink = { rule: string; border: string; label: string; shade: string; shadeOpacity: number };

export const INKS = {
  black: { rule: '#555555', border: '#111111', label: '#111111', shade: '#000000', shadeOpacity: 0.06 },
  blue: { rule: '#3a5ba8', border: '#1d3f91', label: '#17337a', shade: '#1d3f91', shadeOpacity: 0.07 },
  red: { rule: '#b8484a', border: '#a3262a', label: '#8c1d21', shade: '#c8262a', shadeOpacity: 0.07 },
} satisfies Record<string, Ink>;

/** What a sheet's blocks draw on. A block hands its parts a copy to give them another ink or role. */
export type Canvas = {
  ink: Ink;
  role?: TextMark['role'];
  /**
   * From the bottom up. A seal lies under the rest as well as being blended, since some print engines
   * ignore blending, and shades are translucent so that it shows through.
   */
  layers: { seals: PictureMark[]; fills: Mark[]; rules: Mark[]; borders: Mark[]; texts: TextMark[] };
  /** The last rule drawn along each line of the sheet. */
  lastRules: Map<string, BoxMark>;
};

export const blankCanvas = (): Canvas => ({
  ink: INKS.black,
  layers: { seals: [], fills: [], rules: [], borders: [], texts: [] },
  lastRules: new Map(),
});

export const marksOn = ({ layers: { seals, fills, rules, borders, texts } }: Canvas): Mark[] => [
  ...seals.map((seal) => moveClearOfText(seal, texts)),
  ...fills,
  ...rules,
  ...borders,
  ...texts,
];

/** The rules of neighbouring cells join into one, which is fewer marks and leaves no seam. */
export function drawRule({ ink, layers, lastRules }: Canvas, rect: Rect): void {
  const isHorizontal = rect.height === 1;
  const along = isHorizontal ? 'x' : 'y';
  const length = isHorizontal ? 'width' : 'height';
  const line = isHorizontal ? `y${rect.y}` : `x${rect.x}`;
  const last = lastRules.get(line);
  if (last && last[along] + last[length] === rect[along]) {
    last[length] += rect[length];
    return;
  }
  const rule: BoxMark = { kind: 'box', ...rect, color: ink.rule, opacity: 1 };
  lastRules.set(line, rule);
  layers.rules.push(rule);
}

export function drawBorder({ ink, layers }: Canvas, rect: Rect): void {
  layers.borders.push({ kind: 'box', ...rect, color: ink.border, opacity: 1 });
}
