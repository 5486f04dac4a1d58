import { expect, test } from '@test/browser/fixtures';
import { sampleSignature } from '@test/pictures/sampleSignature';

import { fillForm } from '@/lib/document/fillForm';

import { pictureFaults, samplePdf } from '../../scripts/samples/inspectPdf';
import { inspectSheets } from '../../scripts/samples/inspectSheets';
import { renderSample } from '../../scripts/samples/renderSample';
import { sampleForm } from '../../scripts/samples/sampleForms';
import { readTemplates } from '../../scripts/templates/readTemplates';

const signature = { strokes: sampleSignature, own: true };

// The logo stands in for a portrait that is far too wide, and the photo for a logo that is narrow.
for (const [id, pictures, line, fit] of [
  ['resume', { photo: 'logo' }, 'name', 'cover'],
  ['quotation', { logo: 'photo' }, 'issuerRepresentative', 'left'],
] as const) {
  test(`a signed ${id} places its picture alike in the preview and the PDF`, async ({ page }) => {
    const { template, draft } = sampleForm(readTemplates([id])[0], 'typical');
    const values = { ...draft.values, ...pictures };
    const pages = renderSample(fillForm(template, { ...draft, values, signatures: { [line]: signature } }));
    expect(pages.layout.sheets[0].filter(({ kind }) => kind === 'picture' || kind === 'path')).toMatchObject([
      { kind: 'picture', fit },
      { kind: 'path' },
    ]);
    expect(await inspectSheets(page, pages)).toEqual([]);
    expect(await pictureFaults(page, await samplePdf(page, pages), [0])).toEqual([]);
  });
}
