// Writes each form's filled sample and its thumbnail. It lays pages out, so it follows bundleTemplates.ts.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { formSummaries } from '@/templates/catalogue';
import { findTemplate } from '@/templates/findTemplate';
import type { Draft } from '@/types/document';

import { formWith, sampleForm } from './samples/sampleForms';
import { sampleImages } from './samples/sampleImages';
import { writeAssets, writeModule } from './templates/writeGenerated';
import { bundleThumbnails } from './thumbnails/bundleThumbnails';

const hasSample = (id: string) => existsSync(path.join(__dirname, 'samples/typical', `${id}.json`));

// A form that is still being written shows its blank paper.
const samples = formSummaries
  .flatMap(({ id }) => findTemplate(id) ?? [])
  .map((template) => (hasSample(template.id) ? sampleForm(template, 'typical') : formWith(template, {})));

// The app knows a picture by its file name.
const asFile = (name: string) => `${name}.png`;
const isPicture = (value: unknown): value is string => typeof value === 'string' && value in sampleImages;

function withPictureFiles(draft: Draft): Draft {
  const values = Object.entries(draft.values).map(([key, value]) => [
    key,
    isPicture(value) ? asFile(value) : value,
  ]);
  return { ...draft, values: Object.fromEntries(values) };
}

writeModule('samples', {
  drafts: Object.fromEntries(samples.map(({ template, draft }) => [template.id, withPictureFiles(draft)])),
  images: Object.fromEntries(Object.entries(sampleImages).map(([name, uri]) => [asFile(name), uri])),
});
writeAssets(
  'thumbnailAssets',
  '../../../public/thumbnails',
  samples.map(({ template }) => `${template.id}.webp`),
);
bundleThumbnails(samples).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
