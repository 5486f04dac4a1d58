import { expect, test } from '@test/browser/fixtures';

import { countPdfPages, inspectSheets } from '../../scripts/samples/inspectSheets';
import { pdfFacts } from '../../scripts/samples/poppler';
import { renderSample } from '../../scripts/samples/renderSample';
import { formWith } from '../../scripts/samples/sampleForms';
import { readTemplates } from '../../scripts/templates/readTemplates';

const [resume, quotation] = readTemplates(['resume', 'quotation']);
const svg = (art: string, width = 100) =>
  `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="100">${art}</svg>`)}`;

for (const [name, seal] of [
  ['on white paper', svg('<rect width="100" height="100" fill="#fff"/>')],
  ['with a transparent ground', svg('')],
]) {
  test(`a seal ${name} hides and moves nothing, even without blend modes`, async ({ page }) => {
    const pictureWith = async (images: Record<string, string>) => {
      await page.setContent(renderSample(formWith(quotation, {}), images).html);
      // Text over another layer loses its subpixel smoothing, so both pictures go without.
      await page.evaluate(() => {
        document.body.style.filter = 'grayscale(1)';
        for (const image of document.images) image.style.mixBlendMode = 'normal';
      });
      return page.locator('.sheet').screenshot();
    };
    const bare = await pictureWith({});
    const sealed = await pictureWith({ seal });
    await expect(page.getByRole('img', { name: '도장' })).toHaveCount(1);
    expect(sealed.equals(bare)).toBe(true);
  });
}

test('the seal is centred on (인) and about 15 mm wide', async ({ page }) => {
  await page.setContent(renderSample(formWith(quotation, {}), { seal: svg('') }).html);
  const mark = await page.getByText('(인)').boundingBox();
  const seal = await page.getByRole('img').boundingBox();
  expect(seal.width).toBe(58);
  expect(Math.abs(seal.x + seal.width / 2 - (mark.x + mark.width / 2))).toBeLessThan(1);
  expect(Math.abs(seal.y + seal.height / 2 - (mark.y + mark.height / 2))).toBeLessThan(1.5);
});

test('a wide photo fills 30 × 40 mm and is not stretched', async ({ page }) => {
  await page.setContent(renderSample(formWith(resume, { photo: 'wide' }), { wide: svg('', 400) }).html);
  const photo = page.getByRole('img', { name: '사진' });
  await expect(photo).toHaveCSS('object-fit', 'cover');
  expect(await photo.boundingBox()).toMatchObject({ width: 114, height: 152 });
});

test('a quotation of 100 rows prints as many pages as it has sheets', async ({ page }) => {
  const items = Array.from({ length: 100 }, (_, row) => ({ name: `품목 ${row}`, unitPrice: '1005' }));
  const pages = renderSample(formWith(quotation, { items }));
  expect(await inspectSheets(page, pages)).toEqual([]);
  expect(countPdfPages(await page.pdf({ preferCSSPageSize: true }))).toBe(pages.pageCount);
});

test('a browser prints upright and sideways sheets on A4', async ({ page }) => {
  const sizes = new Set<string>();
  for (const template of readTemplates(['quotation', 'payroll-register'])) {
    await page.setContent(renderSample(formWith(template, {})).html);
    const facts = await pdfFacts(await page.pdf({ preferCSSPageSize: true }));
    expect(facts).toMatch(/Pages:\s+1\n[^]*\(A4\)/);
    sizes.add(/Page size:.*/.exec(facts)[0]);
  }
  expect(sizes.size).toBe(2);
});

test('the inspection notices a line that the browser sets at another width', async ({ page }) => {
  const pages = renderSample(formWith(quotation, {}));
  const html = pages.html.replace('</style>', '[aria-level="1"] text{font-size:40px!important}</style>');
  expect(await inspectSheets(page, { ...pages, html })).toEqual(['sheet 1 misplaces "견적서"']);
});
