import { expect, test } from '@test/browser/fixtures';

import { exportWarnings } from '@/lib/checks/problems';

import { pictureFaults, samplePdf, textFaults } from '../../scripts/samples/inspectPdf';
import { inspectSheets } from '../../scripts/samples/inspectSheets';
import { lostCharacters } from '../../scripts/samples/lostCharacters';
import { printedText } from '../../scripts/samples/printedText';
import { renderSample } from '../../scripts/samples/renderSample';
import { formWith, SAMPLE_KINDS, sampleForm } from '../../scripts/samples/sampleForms';
import { unprintedValues } from '../../scripts/samples/unprintedValues';
import { readTemplates } from '../../scripts/templates/readTemplates';

for (const template of readTemplates()) {
  test(`${template.id} prints every value, and its PDF matches the preview`, async ({ page }) => {
    expect(unprintedValues(template)).toEqual([]);

    for (const kind of SAMPLE_KINDS) {
      const form = sampleForm(template, kind);
      const pages = renderSample(form);
      expect(await inspectSheets(page, pages), kind).toEqual([]);
      if (kind === 'empty') continue;

      const pdf = await samplePdf(page, pages);
      // `npm run samples` compares the sheets between these too.
      const firstAndLast = new Set([0, pages.pageCount - 1]);
      const faults = await Promise.all([
        pictureFaults(page, pdf, firstAndLast),
        textFaults(pdf, pages.layout),
      ]);
      expect(faults.flat(), kind).toEqual([]);
      // The PDF's text is the layout's, so this holds for the file as well.
      expect(lostCharacters(form, printedText(form)), kind).toEqual([]);
      if (kind !== 'typical') continue;

      expect(exportWarnings(form)).toEqual([]);
      if (template.featured) expect(pages.pageCount).toBe(1);
    }

    // An example may also be part of the form's own wording, so the page is compared without them.
    const sections = template.sections.map((section) => ({
      ...section,
      fields: section.fields.map((field) => ({ ...field, placeholder: undefined })),
    }));
    expect(printedText(formWith(template, {}))).toBe(printedText(formWith({ ...template, sections }, {})));
  });
}
