import { metricsOf } from '@/lib/page/fonts/faces';
import type { Face, Fonts, Layout } from '@/lib/page/marks';

import { fontFaceRule } from './fontFaceRule';
import { type Markup, markup } from './markup';

const FAMILIES: { face: Face; family: string; weight: number }[] = [
  { face: 'sans', family: 'Page Sans', weight: 400 },
  { face: 'sansBold', family: 'Page Sans', weight: 700 },
  { face: 'serif', family: 'Page Serif', weight: 700 },
];

// A page beside the editor is painted at every pause, and its fonts are most of its text.
const rules = new Map<string, Markup>();

/** Print views are given neither the app's fonts nor its files, so the fonts travel inside the page. */
function fontFaces(fonts: Fonts): Markup[] {
  return FAMILIES.flatMap(({ face, family, weight }) =>
    metricsOf(face).flatMap((file) => {
      const font = fonts[file.name];
      if (!font) return [];
      const rule =
        rules.get(file.name) ?? fontFaceRule(family, weight, file, `data:font/woff;base64,${font}`);
      rules.set(file.name, rule);
      return rule;
    }),
  );
}

/**
 * A line has no height but that of its `:before`, one em standing on the baseline, so no engine's reading of
 * a font's ascent can move it. Whatever would change an advance (kerning, ligatures, local forms) is off.
 */
export const stylesheet = ({ width, height, landscape }: Layout, fonts: Fonts): Markup => markup`
@page{size:A4 ${landscape ? 'landscape' : 'portrait'};margin:0}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;width:${width}px;line-height:0;text-rendering:geometricPrecision;font-kerning:none;font-variant-ligatures:none;font-feature-settings:"locl" 0,"ccmp" 0;text-spacing-trim:space-all;text-autospace:no-autospace}
.sheet{position:relative;z-index:0;height:${height}px;overflow:hidden;background:#fff;break-inside:avoid}
.sheet+.sheet{break-before:page;page-break-before:always}
.sheet>*{position:absolute;margin:0;white-space:pre}
.sheet>svg{width:100%;height:100%;pointer-events:none}
img{object-fit:contain}
p:before,h1:before,h2:before{content:"";display:inline-block;height:1em}
.sans{font-family:"Page Sans",sans-serif;font-weight:400}
.sansBold{font-family:"Page Sans",sans-serif;font-weight:700}
.serif{font-family:"Page Serif","Page Sans",serif;font-weight:700}
svg{overflow:visible}
text{font-family:sans-serif;fill:currentColor;letter-spacing:0;word-spacing:0;white-space:pre}
@media screen{html{background:#dcdde0}.sheet{content-visibility:auto}.sheet+.sheet{margin-top:16px}}
${fontFaces(fonts)}`;
