import { expect, test } from '@test/browser/fixtures';

import { countPdfPages } from '../../scripts/samples/inspectSheets';
import { pdfImages } from '../../scripts/samples/poppler';
import { renderSample } from '../../scripts/samples/renderSample';
import { formWith } from '../../scripts/samples/sampleForms';
import { readTemplates } from '../../scripts/templates/readTemplates';

const [award] = readTemplates(['award-certificate']);

test('a seal is in the page once, and prints on every sheet as on a single one', async ({ page }) => {
  const firstSheetOf = async (html: string) => {
    await page.setContent(html);
    return page.locator('.sheet').first().screenshot();
  };
  const recipients = Array.from({ length: 6 }, () => ({ name: '성춘향' }));
  const single = await firstSheetOf(renderSample(formWith(award, { name: '성춘향' })).html);
  const { html } = renderSample(formWith(award, { recipients }));

  expect(html.match(/data:image/g)).toHaveLength(1);
  expect((await firstSheetOf(html)).equals(single)).toBe(true);
  const pdf = await page.pdf({ preferCSSPageSize: true });
  expect(countPdfPages(pdf)).toBe(6);
  expect(await pdfImages(pdf)).toMatch(/^ +6 +\d+ image/m);
});
