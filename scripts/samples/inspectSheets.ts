import type { Page } from '@playwright/test';

import type { Pages } from '@/lib/page/pages';

import { layoutFaults } from './layoutFaults';
import { textsOn } from './printedText';

// Browsers round each run of a font up to a 64th of a pixel, and the page's spacings to a 100th.
const TOLERANCE = 1;

// Runs in the browser, so it can use nothing from outside itself.
async function measureLines() {
  await Promise.all([...document.fonts].map((font) => font.load()));
  return [...document.querySelectorAll<HTMLElement>('.sheet')].map((sheet) => {
    const { left, top } = sheet.getBoundingClientRect();
    return [...sheet.querySelectorAll('p, h1, h2')].map((line) => {
      const { right, bottom } = line.getBoundingClientRect();
      return { end: right - left, baseline: bottom - top };
    });
  });
}

/** Loads a document into the browser. Lists its layout's faults, and each line that is not where it was laid. */
export async function inspectSheets(page: Page, { html, layout }: Pages): Promise<string[]> {
  await page.setContent(html);
  const shown = await page.evaluate(measureLines);
  const strays = layout.sheets.flatMap((sheet, at) =>
    textsOn(sheet)
      .filter(({ runs }) => runs.length > 0)
      .filter(({ x, width, spacing, baseline }, index) => {
        const line = shown[at]?.[index];
        const offsets = line && [line.end - (x + width + spacing), line.baseline - baseline];
        return !offsets?.every((offset) => Math.abs(offset) <= TOLERANCE);
      })
      .map(({ text }) => `sheet ${at + 1} misplaces "${text.slice(0, 30)}"`),
  );
  return [...layoutFaults(layout), ...strays];
}

export const countPdfPages = (pdf: Buffer): number =>
  pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
