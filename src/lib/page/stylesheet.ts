import type { FormTemplate } from '@/types/template';

import { type Markup, markup } from './markup';
import { CUT_SHEET_MARGIN, MARGINS, sheetSizeOf } from './sheets';

/**
 * Sizes are set on each block; these rules give only colour, weight and rules. The seal is drawn beneath
 * text and rules as well as blended, since some print engines ignore blend modes, and shading is
 * translucent so that it shows through.
 */
export function stylesheet(template: FormTemplate, serifFont?: string): Markup {
  const { width, height } = sheetSizeOf(template);
  const serif = serifFont
    ? markup`@font-face{font-family:"Certificate Serif";font-weight:700;font-display:swap;src:url(${serifFont})}`
    : '';
  return markup`${serif}
@page{size:A4 ${template.landscape ? 'landscape' : 'portrait'};margin:0}
*{box-sizing:border-box;margin:0}
html{-webkit-text-size-adjust:none;text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{width:${width}px;color:#111;font-family:"Apple SD Gothic Neo","Noto Sans CJK KR","Noto Sans KR","Malgun Gothic",NanumGothic,sans-serif;text-rendering:geometricPrecision;font-variant-ligatures:none;--rule:#555;--border:#111;--shade:rgba(0,0,0,.06);--label:#111}
.sheet{position:relative;z-index:0;width:${width}px;height:${height}px;padding:${MARGINS.top}px ${MARGINS.side}px ${MARGINS.bottom}px;background:#fff;break-inside:avoid}
.to-be-cut{padding-top:${CUT_SHEET_MARGIN}px;padding-bottom:${CUT_SHEET_MARGIN}px}
.sheet+.sheet{break-before:page;page-break-before:always}
footer{position:absolute;left:${MARGINS.side}px;right:${MARGINS.side}px;bottom:36px;display:flex;justify-content:space-between;font-size:10px;line-height:14px;color:#444;white-space:pre}
p{white-space:pre}
i{display:inline-block;vertical-align:top;font-style:normal}
.row{display:flex}
.row>*{flex:none}
.center{text-align:center}
.right{text-align:right}
.bold,.title,.heading{font-weight:700}
.muted{color:#444}
.cell{border:solid var(--rule);border-width:0 1px 1px 0}
.label{background:var(--shade);color:var(--label)}
.title,.copy{color:var(--label)}
.open{border-right:0}
.underlined{border-bottom:1px solid var(--border)}
.thick{border-bottom:2px solid var(--border)}
.frame{position:relative}
.frame:after{content:"";position:absolute;top:-1px;left:-1px;right:0;bottom:0;border:2px solid var(--border)}
.blue{--rule:#3a5ba8;--border:#1d3f91;--shade:rgba(29,63,145,.07);--label:#17337a}
.red{--rule:#b8484a;--border:#a3262a;--shade:rgba(200,38,42,.07);--label:#8c1d21}
.cut-across{border-top:1px dashed #777}
.cut-down{border-left:1px dashed #777}
.picture{padding:3px}
.picture img{display:block;width:100%;height:100%;object-fit:contain}
.sealed{position:relative}
.seal{position:absolute;left:50%;top:50%;z-index:-1;object-fit:contain;mix-blend-mode:multiply}
.ceremonial main{font-family:"Certificate Serif",AppleMyungjo,"Noto Serif CJK KR",NanumMyeongjo,Batang,serif;font-weight:700}
.ceremonial footer{bottom:20px;justify-content:center}
.ceremonial svg{position:absolute;left:0;top:0}
@media screen{html{background:#dcdde0}.sheet{content-visibility:auto}.sheet+.sheet{margin-top:16px}}
`;
}
