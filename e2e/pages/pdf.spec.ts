import { readFileSync } from 'node:fs';

import { drawSeal } from '@test/browser/drawSeal';
import { expect, test } from '@test/browser/fixtures';

import { pagesOf } from '@/lib/page/pages';
import { paintPdf } from '@/lib/pdf/paintPdf';
import type { Mark } from '@/types/marks';

import { pictureFaults, samplePdf, textFaults } from '../../scripts/samples/inspectPdf';
import { inspectSheets } from '../../scripts/samples/inspectSheets';
import { pdfFacts, pdfFonts, pdfImages, pdfText } from '../../scripts/samples/poppler';
import { renderSample } from '../../scripts/samples/renderSample';
import { formWith, sampleForm } from '../../scripts/samples/sampleForms';
import { sampleImages } from '../../scripts/samples/sampleImages';
import { readTemplates } from '../../scripts/templates/readTemplates';

const formOf = (id: string) => readTemplates([id])[0];
const quotation = formOf('quotation');
const items = [
  { name: 'A4 복사용지', quantity: '3', unitPrice: '15000' },
  { name: '볼펜', quantity: '1', unitPrice: '2500' },
];
const DIFFERS = [expect.stringContaining('differs from the preview')];

test('a two-row quotation is a small A4 file with a title, a language and subset fonts', async ({ page }) => {
  const pages = renderSample(formWith(quotation, { items }), {});
  const pdf = await samplePdf(page, pages);
  expect(pdf.length).toBeLessThan(60_000);
  expect(await pdfFacts(pdf)).toMatch(/^Title:\s+견적서\n[^]*Page size:.*\(A4\)/);
  expect(await pdfText(pdf)).toContain('일금 오만이천이백오십원정');
  const fonts = (await pdfFonts(pdf)).trim().split('\n').slice(2);
  expect(fonts).toHaveLength(pages.layout.fontFiles.length);
  // Embedded, a subset, and mapped to Unicode.
  for (const font of fonts) expect(font).toMatch(/\+NotoSansKR.* yes yes yes/);
});

test('the comparison fails on blank glyphs, whose text still extracts', async ({ page }) => {
  const pages = renderSample(formWith(quotation, { items }));
  await inspectSheets(page, pages);
  // PDFKit takes a WOFF2 font without complaint, and writes no outlines from it.
  const woff2 = pages.layout.fontFiles.map((file) => [
    file,
    readFileSync(require.resolve(`@fontsource/noto-sans-kr/files/${file}2`), 'base64'),
  ]);
  const pdf = await samplePdf(page, { ...pages, fonts: Object.fromEntries(woff2) });
  expect(await textFaults(pdf, pages.layout)).toEqual([]);
  expect(await pictureFaults(page, pdf, [0])).toEqual(DIFFERS);
});

const spoilers: Record<string, (mark: Mark) => Mark | []> = {
  'one missing syllable': (mark) =>
    mark.kind === 'text' && mark.text === '볼펜' ? { ...mark, runs: mark.runs.slice(0, 1) } : mark,
  'text two pixels too low': (mark) =>
    mark.kind === 'text' ? { ...mark, baseline: mark.baseline + 2 } : mark,
  'a missing seal': (mark) => (mark.kind === 'picture' ? [] : mark),
};

for (const [name, spoil] of Object.entries(spoilers)) {
  test(`the comparison fails on ${name}`, async ({ page }) => {
    const pages = renderSample(formWith(quotation, { items }));
    await inspectSheets(page, pages);
    const layout = { ...pages.layout, sheets: pages.layout.sheets.map((marks) => marks.flatMap(spoil)) };
    expect(await pictureFaults(page, await samplePdf(page, { ...pages, layout }), [0])).toEqual(DIFFERS);
  });
}

test('Hanja, rare syllables and Vietnamese are text; emoji and Thai show as in the preview', async ({
  page,
}) => {
  const bundled = ['株式會社 大韓', '똠방각하 뷁 햏', 'Nguyễn Đức Thắng'];
  const others = ['축하 🎉👨‍👩‍👧🇰🇷 끝', 'สมชาย ใจดี', '☑ 확인'];
  const pagesWith = (names: string[]) =>
    renderSample(formWith(quotation, { items: names.map((name) => ({ name, unitPrice: '1' })) }), {});
  expect(await pdfImages(await samplePdf(page, pagesWith(bundled)))).not.toMatch(/ image /);

  const pages = pagesWith([...bundled, ...others]);
  const pdf = await samplePdf(page, pages);
  await inspectSheets(page, pages);
  expect(await pictureFaults(page, pdf, [0])).toEqual([]);
  expect(await textFaults(pdf, pages.layout)).toEqual([]);

  const blank = await page.evaluate(() => document.createElement('canvas').toDataURL());
  const withGaps = await paintPdf(pages.layout, pages.fonts, { drawSystemText: async () => blank });
  expect(await pictureFaults(page, withGaps, [0])).toEqual(DIFFERS);
});

test('a seal, on white paper or on none, lets what is under it show as in the preview', async ({ page }) => {
  const { layout, fonts } = renderSample(formWith(quotation, {}), {});
  const under: Mark = { kind: 'box', x: 0, y: 40, width: 400, height: 60, color: '#3060c0', opacity: 1 };
  const seals = [
    sampleImages.seal,
    `data:image/png;base64,${(await drawSeal(page, 480)).toString('base64')}`,
  ].map((uri, at): Mark => ({
    kind: 'picture',
    uri,
    name: '도장',
    blends: true,
    x: at * 200,
    y: 0,
    width: 140,
    height: 140,
  }));
  const pages = pagesOf({ ...layout, sheets: [[under, ...seals]] }, fonts);
  await page.setContent(pages.html);
  expect(await pictureFaults(page, await samplePdf(page, pages), [0])).toEqual([]);
});

test('a hundred certificates share one seal and one set of fonts', async ({ page }) => {
  const one = renderSample(sampleForm(formOf('completion-certificate'), 'typical'));
  const layout = { ...one.layout, sheets: Array(100).fill(one.layout.sheets[0]) };
  const pdf = await samplePdf(page, { ...one, layout });
  const pictures = (await pdfImages(pdf)).split('\n').filter((line) => /^[\s\d]+image /.test(line));
  expect(pictures).toHaveLength(100);
  const objectNumbers = pictures.map((line) => line.trim().split(/\s+/)[10]);
  expect(new Set(objectNumbers).size).toBe(1);
  expect(await pdfFonts(pdf)).toHaveLength((await pdfFonts(await samplePdf(page, one))).length);
});
