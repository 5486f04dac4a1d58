// Writes every form, or those named, empty, typical and full, as HTML and PDF, and reports what went wrong.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { chromiumLaunchOptions } from '@test/browser/chromium';

import { exportWarnings } from '@/lib/checks/problems';
import type { FormTemplate } from '@/types/template';

import { pictureFaults, samplePdf, textFaults } from './samples/inspectPdf';
import { inspectSheets } from './samples/inspectSheets';
import { renderSample } from './samples/renderSample';
import { SAMPLE_KINDS, sampleForm } from './samples/sampleForms';
import { savePictures } from './samples/savePictures';
import { unprintedValues } from './samples/unprintedValues';
import { readTemplates } from './templates/readTemplates';

async function printSamples(page: Page, template: FormTemplate, folder: string): Promise<string[]> {
  const faults = unprintedValues(template).map((key) => `${key} never reaches the page`);
  const counts: string[] = [];
  for (const kind of SAMPLE_KINDS) {
    const form = sampleForm(template, kind);
    const pages = renderSample(form);
    const pdf = await samplePdf(page, pages);
    const file = path.join(folder, `${template.id}.${kind}`);
    writeFileSync(`${file}.html`, pages.html);
    writeFileSync(`${file}.pdf`, pdf);
    const found = [
      ...(await inspectSheets(page, pages)),
      ...(await textFaults(pdf, pages.layout)),
      ...(await pictureFaults(page, pdf, pages.layout.sheets.keys())),
    ];
    if (kind === 'typical')
      found.push(...exportWarnings(form).map(({ name, message }) => `${name}: ${message}`));
    faults.push(...found.map((fault) => `${kind}: ${fault}`));
    counts.push(`${kind} ${pages.pageCount}`);
  }
  console.log(`${template.id}: pages ${counts.join(', ')}`);
  return faults;
}

async function main([folder, ...options]: string[]) {
  if (!folder) throw new Error('Usage: npm run samples -- DIR [--pictures | form ids]');
  const ids = options.filter((option) => option !== '--pictures');
  const templates = readTemplates(ids.length > 0 ? ids : undefined);
  const unknown = ids.filter((id) => !templates.some((template) => template.id === id));
  if (unknown.length > 0) throw new Error(`There is no form ${unknown.join(', ')}`);

  mkdirSync(folder, { recursive: true });
  const browser = await chromium.launch(chromiumLaunchOptions());
  try {
    if (ids.length < options.length) return await savePictures(browser, templates, folder);
    const page = await browser.newPage();
    for (const template of templates) {
      const faults = await printSamples(page, template, folder);
      for (const fault of faults) console.log(`  ${fault}`);
      if (faults.length > 0) process.exitCode = 1;
    }
  } finally {
    await browser.close();
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
