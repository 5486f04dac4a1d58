import PDFDocument from 'pdfkit';
import { toBytes } from 'pdfkit/output';

import type { Fonts, Layout } from '@/types/marks';

import { embedFonts } from './embedFonts';
import { paintBox, paintPath, paintPicture } from './paintShapes';
import { paintText, type TextTools } from './paintText';

const POINTS_PER_PIXEL = 0.75;

type Tools = Pick<TextTools, 'drawSystemText'> & {
  /** Awaited between small steps, so that a long document need not freeze the screen. */
  yieldIfBusy?(): Promise<void> | undefined;
};

/** The layout as an A4 PDF with selectable text and subset fonts. */
export async function paintPdf(
  { title, landscape, sheets, fontFiles }: Layout,
  fonts: Fonts,
  { drawSystemText, yieldIfBusy }: Tools,
): Promise<Uint8Array<ArrayBuffer>> {
  const pdf = new PDFDocument({
    size: 'A4',
    layout: landscape ? 'landscape' : 'portrait',
    autoFirstPage: false,
    // No Helvetica, which the browser's PDFKit lacks.
    font: '',
    pdfVersion: '1.5',
    objectStreams: true,
    lang: 'ko',
    displayTitle: true,
    info: { Title: title, Creator: '서류뚝딱' },
  });
  const { fontOf, opened } = embedFonts(pdf, fonts);
  const textTools = { fontOf, anyFont: () => fontOf(fontFiles[0] ?? ''), drawSystemText };

  for (const marks of sheets) {
    pdf.addPage().scale(POINTS_PER_PIXEL);
    for (const mark of marks) {
      if (mark.kind === 'text') await paintText(pdf, mark, textTools);
      else if (mark.kind === 'box') paintBox(pdf, mark);
      else if (mark.kind === 'path') paintPath(pdf, mark);
      else paintPicture(pdf, mark);
      await yieldIfBusy?.();
    }
  }
  for (const font of opened.values()) {
    font.finish();
    await yieldIfBusy?.();
  }
  pdf.end();
  return toBytes(pdf);
}
