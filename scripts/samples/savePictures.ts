import path from 'node:path';

import type { Browser } from '@playwright/test';

import type { FormTemplate } from '@/types/template';

import { inspectSheets } from './inspectSheets';
import { renderSample } from './renderSample';
import { sampleForm } from './sampleForms';

/** A small picture of the first sheet of each featured form's typical sample. */
export async function savePictures(browser: Browser, templates: FormTemplate[], folder: string) {
  const page = await browser.newPage({ deviceScaleFactor: 0.75 });
  for (const template of templates.filter(({ featured }) => featured)) {
    const faults = await inspectSheets(page, renderSample(sampleForm(template, 'typical')));
    if (faults.length > 0) throw new Error(`${template.id}: ${faults.join('; ')}`);
    const file = path.join(folder, `${template.id}.jpg`);
    await page.locator('.sheet').first().screenshot({ path: file, quality: 70 });
  }
}
