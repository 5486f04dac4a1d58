import type { BoxMark, PathMark, PictureMark } from '@/types/marks';

type Pdf = PDFKit.PDFDocument;

export function paintBox(pdf: Pdf, { x, y, width, height, color, opacity }: BoxMark): void {
  pdf.save();
  if (opacity < 1) pdf.fillOpacity(opacity);
  pdf.rect(x, y, width, height).fill(color).restore();
}

export function paintPath(pdf: Pdf, { d, transform, fill, stroke }: PathMark): void {
  pdf.save();
  if (transform) pdf.transform(...transform);
  if (fill) pdf.fillColor(fill).path(d).fill();
  if (stroke) {
    // SVG's limit, where PDF's is 10.
    pdf.strokeColor(stroke.color).lineWidth(stroke.width).miterLimit(4);
    if (stroke.dash) pdf.dash(stroke.dash[0], { space: stroke.dash[1] });
    if (stroke.round) pdf.lineCap('round').lineJoin('round');
    pdf.path(d).stroke();
  }
  pdf.restore();
}

/** PDFKit has no call for a blend mode. */
function multiply(pdf: Pdf): void {
  if (!pdf.page.ext_gstates.Multiply) {
    const state = pdf.ref({ Type: 'ExtGState', BM: 'Multiply' });
    state.end(undefined);
    pdf.page.ext_gstates.Multiply = state;
  }
  pdf.addContent('/Multiply gs');
}

/** PDFKit keeps pictures by their URI, so one that recurs is embedded once. */
export function paintPicture(pdf: Pdf, { uri, blends, fit, x, y, width, height }: PictureMark): void {
  pdf.save();
  if (blends) multiply(pdf);
  if (fit === 'cover') pdf.rect(x, y, width, height).clip();
  const align = fit === 'left' ? undefined : 'center';
  pdf.image(uri, x, y, { [fit === 'cover' ? 'cover' : 'fit']: [width, height], align, valign: 'center' });
  pdf.restore();
}
