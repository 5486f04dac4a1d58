import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Font, openSync } from 'fontkit';

import { fontFaceRule } from '@/lib/page/html/fontFaceRule';
import type { FaceMetrics } from '@/types/fontMetrics';
import type { Face } from '@/types/marks';

import { fontsFolder } from './fontsFolder';

const FACES: Record<Face, { family: string; weight: number }> = {
  sans: { family: 'noto-sans-kr', weight: 400 },
  sansBold: { family: 'noto-sans-kr', weight: 700 },
  serif: { family: 'nanum-myeongjo', weight: 700 },
};

// A browser would place or hide these by rules of its own, so the page treats them as outside the face.
const NEEDS_SHAPING = /[\p{M}\p{C}\u3164]/u;

/** Fontsource numbers its slices from the rarest characters up, and names the other scripts' slices. */
function slicesOf(family: string): string[] {
  const ranges = readFileSync(require.resolve(`@fontsource/${family}/unicode.json`), 'utf8');
  const names = Object.keys(JSON.parse(ranges));
  const numbered = names.flatMap((name) => /^\[(\d+)\]$/.exec(name)?.[1] ?? []);
  return [...numbered.reverse(), ...names.filter((name) => !name.startsWith('[')).reverse()];
}

type WithMetrics = Font & { hmtx: { metrics: { length: number; get(glyph: number): { advance: number } } } };

/** In ems, from the table itself: a glyph's `advanceWidth` unpacks all the file's outlines each time. */
function advanceOf(font: Font, code: number): number {
  const { metrics } = (font as WithMetrics).hmtx;
  return metrics.get(Math.min(font.glyphForCodePoint(code).id, metrics.length - 1)).advance / font.unitsPerEm;
}

/** Copies a face's files, and reads which of them has each character and how wide it is. */
function bundleFace({ family, weight }: (typeof FACES)[Face]): FaceMetrics {
  const taken = new Set<number>();
  return slicesOf(family).flatMap((slice) => {
    const name = `${family}-${slice}-${weight}-normal.woff`;
    const source = require.resolve(`@fontsource/${family}/files/${name}`);
    const font = openSync(source);
    if ('fonts' in font) throw new Error(`${name} is a collection of fonts`);
    const codes = font.characterSet.filter(
      (code) =>
        code <= 0xffff &&
        !taken.has(code) &&
        font.hasGlyphForCodePoint(code) &&
        !NEEDS_SHAPING.test(String.fromCharCode(code)),
    );
    if (codes.length === 0) return [];
    const byAdvance = new Map<number, string>();
    for (const code of codes) {
      const ems = advanceOf(font, code);
      byAdvance.set(ems, (byAdvance.get(ems) ?? '') + String.fromCharCode(code));
      taken.add(code);
    }
    copyFileSync(source, path.join(fontsFolder, name));
    return { name, widths: [...byAdvance].map(([ems, characters]) => ({ ems, characters })) };
  });
}

/** Fills public/fonts from the font packages, and returns each face's metrics. */
export function bundleFonts(): Record<Face, FaceMetrics> {
  mkdirSync(fontsFolder, { recursive: true });
  const sans = bundleFace(FACES.sans);
  const sansBold = bundleFace(FACES.sansBold);
  writeFileSync(path.join(fontsFolder, 'interface.css'), interfaceCss({ 400: sans, 700: sansBold }));
  return { sans, sansBold, serif: bundleFace(FACES.serif) };
}

/** A browser fetches a slice only for a character that no earlier font of the interface has. */
const interfaceCss = (weights: Record<number, FaceMetrics>) =>
  Object.entries(weights)
    .flatMap(([weight, files]) =>
      files.map((file) => fontFaceRule('Bundled Sans', Number(weight), file, file.name).html),
    )
    .join('\n');
