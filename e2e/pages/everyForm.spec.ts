import { expect, test } from '@test/browser/fixtures';

import { exportWarnings } from '@/lib/document/problems';

import { countPdfPages, inspectSheets } from '../../scripts/samples/inspectSheets';
import { printedText } from '../../scripts/samples/printedText';
import { renderSample } from '../../scripts/samples/renderSample';
import { formWith, SAMPLE_KINDS, sampleForm } from '../../scripts/samples/sampleForms';
import { unprintedValues } from '../../scripts/samples/unprintedValues';
import { readTemplates } from '../../scripts/templates/readTemplates';

const A4 = {
  portrait: /MediaBox \[0 0 59[45][\d.]* 84[12]/,
  landscape: /MediaBox \[0 0 84[12][\d.]* 59[45]/,
};

for (const template of readTemplates()) {
  test(`${template.id} prints every value, on A4, empty, typical and full`, async ({ page }) => {
    expect(unprintedValues(template)).toEqual([]);

    for (const kind of SAMPLE_KINDS) {
      const form = sampleForm(template, kind);
      const pages = renderSample(form);
      const { pageCount, landscape } = pages;
      expect(await inspectSheets(page, pages), kind).toEqual([]);
      if (kind !== 'typical') continue;

      expect(exportWarnings(form)).toEqual([]);
      if (template.featured) expect(pageCount).toBe(1);
      const pdf = await page.pdf({ preferCSSPageSize: true });
      expect(countPdfPages(pdf)).toBe(pageCount);
      expect(pdf.toString('latin1')).toMatch(landscape ? A4.landscape : A4.portrait);
    }

    // An example may also be part of the form's own wording, so the page is compared without them.
    const sections = template.sections.map((section) => ({
      ...section,
      fields: section.fields.map((field) => ({ ...field, placeholder: undefined })),
    }));
    expect(printedText(formWith(template, {}))).toBe(printedText(formWith({ ...template, sections }, {})));
  });
}
