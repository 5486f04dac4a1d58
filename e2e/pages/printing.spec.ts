import { expect, test } from '@test/browser/fixtures';

import { renderPages } from '@/lib/page/renderPages';

import { countPdfPages, inspectSheets } from '../../scripts/samples/inspectSheets';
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
      await page.setContent(renderPages(formWith(quotation, {}), { images }).html);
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
  await page.setContent(renderPages(formWith(quotation, {}), { images: { seal: svg('') } }).html);
  const [mark, seal] = [
    await page.getByText('(인)').boundingBox(),
    await page.getByRole('img').boundingBox(),
  ];
  expect(seal.width).toBe(58);
  expect(seal.x + seal.width / 2).toBeCloseTo(mark.x + mark.width / 2, 0);
  expect(seal.y + seal.height / 2).toBeCloseTo(mark.y + mark.height / 2, 0);
});

test('a wide photo keeps its proportions within 30 × 40 mm', async ({ page }) => {
  await page.setContent(
    renderPages(formWith(resume, { photo: 'wide' }), { images: { wide: svg('', 400) } }).html,
  );
  const photo = page.getByRole('img', { name: '사진' });
  await expect(photo).toHaveCSS('object-fit', 'contain');
  expect(await photo.boundingBox()).toMatchObject({ width: 113, height: 151 });
});

test('a quotation of 100 rows prints as many pages as it has sheets', async ({ page }) => {
  const items = Array.from({ length: 100 }, (_, row) => ({ name: `품목 ${row}`, unitPrice: '1005' }));
  const { html, pageCount } = renderPages(formWith(quotation, { items }), { images: {} });
  expect(await inspectSheets(page, html)).toEqual([]);
  expect(countPdfPages(await page.pdf({ preferCSSPageSize: true }))).toBe(pageCount);
});

test('the inspection notices text or a seal that passes its cell, and a sheet that is too full', async ({
  page,
}) => {
  const { html } = renderPages(formWith(quotation, {}), { images: { seal: svg('') } });
  const broken = html.replace('</style>', 'p{letter-spacing:20px}main{padding-top:300px}</style>');
  expect(await inspectSheets(page, broken)).toEqual(
    expect.arrayContaining([
      'sheet 1 overflows',
      'sheet 1 has a seal over the edge',
      expect.stringContaining('spills'),
    ]),
  );
});
