import type { Run, TextMark } from '@/types/marks';

import type { PdfFont } from './embedFonts';

/** Characters outside the bundled faces, to be drawn in a font of the system so that they fill the width. */
export type SystemText = {
  text: string;
  size: number;
  bold: boolean;
  color: string;
  width: number;
  /** The room around them, for accents, tails and overhangs. `above` counts from the baseline. */
  above: number;
  below: number;
  beside: number;
};

export type TextTools = {
  fontOf(file: string): PdfFont;
  /** Any font of the document: invisible text needs one too. */
  anyFont(): PdfFont;
  /** A PNG `data:` URI. */
  drawSystemText(text: SystemText): Promise<string>;
};

type Pdf = PDFKit.PDFDocument;

const rounded = (length: number) => Math.round(length * 100) / 100;

/** The sheet's y runs down, so the letters are turned back upright. */
const moveTo = (x: number, baseline: number) => `1 0 0 -1 ${rounded(x)} ${baseline} Tm`;

/** Runs in bundled fonts, as one text object. */
function showRuns(pdf: Pdf, runs: Run[], { baseline, size, spacing, color }: TextMark, tools: TextTools) {
  if (runs.length === 0) return;
  let pen = Infinity;
  const shown = runs.map(({ text, x, width, file = '' }) => {
    const font = tools.fontOf(file);
    const move = Math.abs(x - pen) > 0.01 ? `${moveTo(x, baseline)} ` : '';
    pen = x + width;
    return `${move}${font.select()} ${size} Tf ${font.encode(text)} Tj`;
  });
  pdf.fillColor(color).addContent(`BT ${rounded(spacing)} Tc ${shown.join(' ')} ET`);
}

/** A picture of the characters, under an invisible glyph that stands for them in a search or a copy. */
async function showSystemRun(pdf: Pdf, { text, x, width }: Run, mark: TextMark, tools: TextTools) {
  const { baseline, size, color, face } = mark;
  if (width > 0) {
    const above = Math.ceil(size * 1.4);
    const below = Math.ceil(size * 0.6);
    const beside = Math.ceil(size * 0.3);
    const bold = face !== 'sans';
    const uri = await tools.drawSystemText({ text, size, bold, color, width, above, below, beside });
    pdf.image(uri, x - beside, baseline - above, { width: width + 2 * beside, height: above + below });
  }
  const font = tools.anyFont();
  // Every font's missing glyph is about an em wide.
  const stretch = `${rounded(Math.max(1, (100 * width) / size))} Tz`;
  pdf.save().markContent('Span', { actual: text });
  pdf.addContent(`BT 3 Tr 0 Tc ${stretch} ${moveTo(x, baseline)} ${font.select()} ${size} Tf <0000> Tj ET`);
  pdf.endMarkedContent().restore();
}

export async function paintText(pdf: Pdf, mark: TextMark, tools: TextTools): Promise<void> {
  let bundled: Run[] = [];
  for (const run of mark.runs) {
    if (run.file) bundled.push(run);
    else {
      showRuns(pdf, bundled, mark, tools);
      bundled = [];
      await showSystemRun(pdf, run, mark, tools);
    }
  }
  showRuns(pdf, bundled, mark, tools);
}
