import { metricsOf } from '@/lib/page/fonts/faces';
import type { Face, Fonts, Layout } from '@/types/marks';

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
 * Whatever would change an advance of the bundled faces (kerning, ligatures, local forms) is off. On a screen
 * the later sheets stay blank for a moment, so that the first is not kept waiting for their layout.
 */
export const stylesheet = ({ width, height, landscape }: Layout, fonts: Fonts): Markup => markup`
@page{size:A4 ${landscape ? 'landscape' : 'portrait'};margin:0}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0;width:${width}px;text-rendering:geometricPrecision;font-kerning:none;font-variant-ligatures:none;font-feature-settings:"locl" 0,"ccmp" 0;text-spacing-trim:space-all;text-autospace:no-autospace}
.sheet{position:relative;z-index:0;height:${height}px;overflow:hidden;background:#fff;break-inside:avoid}
.sheet+.sheet{break-before:page;page-break-before:always}
.sheet>*{position:absolute}
.sheet>svg{width:100%;height:100%}
img{object-fit:contain}
text{white-space:pre}
.sans{font-family:"Page Sans",sans-serif;font-weight:400}
.sansBold{font-family:"Page Sans",sans-serif;font-weight:700}
.serif{font-family:"Page Serif","Page Sans",serif;font-weight:700}
.system{font-family:sans-serif;font-kerning:auto;font-variant-ligatures:normal;font-feature-settings:normal}
@media screen{html{background:#dcdde0}.sheet{content-visibility:auto}.sheet+.sheet{margin-top:16px;animation:after-first 50ms}}
@keyframes after-first{from,to{content-visibility:hidden}}
${fontFaces(fonts)}`;
