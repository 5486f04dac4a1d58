import type { Page } from '@playwright/test';
import { decode } from 'fast-png';

import type { Pages } from '@/lib/page/pages';
import { paintPdf } from '@/lib/pdf/paintPdf';
import { drawSystemText } from '@/platform/drawSystemText';
import type { Layout } from '@/types/marks';

import { largestDifference } from './comparePictures';
import { pdfPageTexts, pdfPicture } from './poppler';

/** The most that a letter-sized patch of the PDF may differ from the preview's, as a share of full ink. */
const TOLERANCE = 0.12;

/** The file that the browser would save. `page` lends its system fonts. */
export const samplePdf = (page: Page, { layout, fonts }: Pages) =>
  paintPdf(layout, fonts, { drawSystemText: (text) => page.evaluate(drawSystemText, text) });

/** Poppler reads a glyph that two characters share as the first, and adds marks of direction. */
const squeezed = (text: string) => text.normalize().replace(/[\s\p{Cf}]/gu, '');

/** The sheets whose selectable text is not what was laid out. */
export async function textFaults(pdf: Uint8Array, { sheets }: Layout): Promise<string[]> {
  const texts = await pdfPageTexts(pdf);
  if (texts.length !== sheets.length) return [`${sheets.length} sheets became ${texts.length} pages`];
  return sheets.flatMap((marks, at) => {
    const laidOut = marks.map((mark) => (mark.kind === 'text' ? mark.text : '')).join('');
    return squeezed(laidOut) === squeezed(texts[at] ?? '') ? [] : `page ${at + 1} holds other text`;
  });
}

/** The sheets, of those given, that poppler draws otherwise than the preview that `page` shows. */
export async function pictureFaults(
  page: Page,
  pdf: Uint8Array,
  sheets: Iterable<number>,
): Promise<string[]> {
  await page.setViewportSize({ width: 1124, height: 1124 });
  const devTools = await page.context().newCDPSession(page);
  async function previewPicture(at: number) {
    const clip = await page.evaluate((index) => {
      const sheet = document.querySelectorAll('.sheet')[index];
      sheet?.scrollIntoView();
      const { x, y, width, height } = sheet?.getBoundingClientRect() ?? new DOMRect();
      return { x, y: y + scrollY, width, height, scale: 1 };
    }, at);
    // Three times as fast as Playwright's screenshot.
    const { data } = await devTools.send('Page.captureScreenshot', { clip, optimizeForSpeed: true });
    return { ...decode(Buffer.from(data, 'base64')), dotsPerPixel: 1 };
  }

  const faults: string[] = [];
  for (const at of sheets) {
    const { share, x, y } = largestDifference(
      ...(await Promise.all([previewPicture(at), pdfPicture(pdf, at)])),
    );
    if (share > TOLERANCE)
      faults.push(`page ${at + 1} differs from the preview by ${Math.round(share * 100)}% at ${x}, ${y}`);
  }
  await devTools.detach();
  return faults;
}
