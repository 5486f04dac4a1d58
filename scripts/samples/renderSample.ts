import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FilledForm } from '@/lib/document/fillForm';
import { layOutPages } from '@/lib/page/layOutPages';
import { type Pages, pagesOf } from '@/lib/page/pages';

import { sampleImages } from './sampleImages';
import { fontsFolder } from '../fonts/fontsFolder';

/** The pages as the app makes them, with the sample seal and photo unless given others. */
export function renderSample(form: FilledForm, images: Record<string, string> = sampleImages): Pages {
  const layout = layOutPages(form, images);
  const fonts = layout.fontFiles.map((file) => [file, readFileSync(path.join(fontsFolder, file), 'base64')]);
  return pagesOf(layout, Object.fromEntries(fonts));
}
