import type { Page } from '@playwright/test';

// Runs in the browser, so it can use nothing from outside itself.
function findFaults(): string[] {
  const faults: string[] = [];
  const range = document.createRange();
  document.querySelectorAll<HTMLElement>('.sheet').forEach((sheet, at) => {
    const name = `sheet ${at + 1}`;
    sheet.style.contentVisibility = 'visible';
    const main = sheet.querySelector('main');
    if (!main) return;
    const [page, body] = [sheet.getBoundingClientRect(), main.getBoundingClientRect()];
    if (body.bottom > page.bottom - parseFloat(getComputedStyle(sheet).paddingBottom) + 0.5) {
      faults.push(`${name} overflows`);
    }

    const texts = [...main.querySelectorAll('p')].filter((box) => box.textContent?.trim());
    for (const box of texts) {
      const edges = box.getBoundingClientRect();
      const spaced = box.querySelector<HTMLElement>('span');
      // A seal and the space after a last letter may pass a text's edge; letters may not.
      range.selectNodeContents(box);
      const seal = box.querySelector('img');
      if (seal) range.setEndBefore(seal);
      const ink = range.getBoundingClientRect();
      const right = ink.right - parseFloat(spaced?.style.letterSpacing || '0');
      const slack = parseFloat(box.style.fontSize) * 0.15 + 1;
      if (right > edges.right + 0.5 || ink.bottom > edges.bottom + slack || edges.right > body.right + 0.5) {
        faults.push(`${name} spills "${box.textContent?.slice(0, 30)}"`);
      }
    }

    for (const seal of main.querySelectorAll('.seal')) {
      const edge = (seal.closest('.cell') ?? main).getBoundingClientRect().right;
      if (seal.getBoundingClientRect().right > edge + 0.5) faults.push(`${name} has a seal over the edge`);
    }

    const closing = main.querySelector('.closing');
    if (texts.length === 0 && !main.querySelector('img, .cell')) faults.push(`${name} is blank`);
    else if (closing && texts.every((box) => closing.contains(box))) {
      // A closing taller than half a sheet, with dozens of signers say, has to run on.
      const runsOn = sheet.previousElementSibling?.querySelector('.closing');
      if (!runsOn && !main.querySelector('.cell')) faults.push(`${name} holds only the closing`);
    }
    const last = texts.at(-1);
    const continues = sheet.nextElementSibling && last?.classList.contains('heading');
    if (last && continues && last.getBoundingClientRect().bottom > body.bottom - 2) {
      faults.push(`${name} ends with the heading "${last.textContent?.slice(0, 30)}"`);
    }
    const leak = /undefined|NaN|\bnull\b|\[object|\{[a-z][\w.:~|]*\}|\[\[/.exec(main.textContent ?? '');
    if (leak) faults.push(`${name} prints ${leak[0]}`);
  });
  return faults;
}

/** Loads a document into the browser and lists what an office would send back. */
export async function inspectSheets(page: Page, html: string): Promise<string[]> {
  await page.setContent(html);
  if (html.includes('@font-face'))
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load().then(String))));
  return page.evaluate(findFaults);
}

export const countPdfPages = (pdf: Buffer): number =>
  pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)?.length ?? 0;
