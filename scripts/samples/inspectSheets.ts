import type { Page } from '@playwright/test';

import type { Pages } from '@/lib/page/pages';

import { layoutFaults } from './layoutFaults';
import { textsOn } from './printedText';

// Chromium reports each character's advance rounded up to a 64th of a pixel.
const toleranceFor = (text: string) => 0.5 + text.length / 64;

// Runs in the browser, so it can use nothing from outside itself.
async function findLineEnds() {
  await Promise.all([...document.fonts].map((font) => font.load()));
  await Promise.all(document.getAnimations().map(({ finished }) => finished));
  return [...document.querySelectorAll('.sheet')].map((sheet) =>
    [...sheet.querySelectorAll('[role=group] > *')].map((line) => {
      const last = [...line.querySelectorAll('text')].at(-1) ?? (line as SVGTextElement);
      // Its own advances, whatever length it is held to, must bring a bundled font to the line's end.
      if (last.hasAttribute('textLength') && !last.classList.contains('system')) {
        return Number(last.getAttribute('x')) + last.getComputedTextLength();
      }
      return last.getEndPositionOfChar(last.getNumberOfChars() - 1).x;
    }),
  );
}

/** Loads a document into the browser. Lists its layout's faults, and each line that is not where it was laid. */
export async function inspectSheets(page: Page, { html, layout }: Pages): Promise<string[]> {
  await page.setContent(html);
  const ends = await page.evaluate(findLineEnds);
  const strays = layout.sheets.flatMap((sheet, at) =>
    textsOn(sheet)
      .filter(({ runs }) => runs.length > 0)
      .filter(({ runs, text }, index) => {
        const { x = 0, width = 0 } = runs.at(-1) ?? {};
        return Math.abs((ends[at]?.[index] ?? 0) - (x + width)) > toleranceFor(text);
      })
      .map(({ text }) => `sheet ${at + 1} misplaces "${text.slice(0, 30)}"`),
  );
  return [...layoutFaults(layout), ...strays];
}

export const countPdfPages = (pdf: Buffer): number =>
  pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
