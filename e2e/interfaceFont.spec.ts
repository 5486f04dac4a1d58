import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, expect, type Page, test } from '@playwright/test';
import { chromiumLaunchOptions } from '@test/browser/chromium';

import { fontsFolder } from '../scripts/fonts/fontsFolder';

async function loadedFamilies(page: Page, url: string) {
  await page.goto(url);
  await page.getByRole('button', { name: /^견적서, / }).waitFor();
  return () =>
    page.evaluate(() =>
      [...document.fonts].flatMap(({ status, family }) => (status === 'loaded' ? family : [])).join(),
    );
}

test('the interface takes the bundled sans only where the system has no Korean font', async ({
  page,
  baseURL,
}, { outputDir }) => {
  test.skip(process.platform !== 'linux', 'Only fontconfig can hide the fonts of the system');
  mkdirSync(outputDir, { recursive: true });
  copyFileSync(
    path.join(fontsFolder, 'noto-sans-kr-latin-400-normal.woff'),
    path.join(outputDir, 'latin.woff'),
  );
  const config = path.join(outputDir, 'fonts.conf');
  writeFileSync(
    config,
    `<fontconfig><dir>${outputDir}</dir><cachedir>${outputDir}/cache</cachedir></fontconfig>`,
  );

  const bare = await chromium.launch({
    ...chromiumLaunchOptions(),
    env: { ...process.env, FONTCONFIG_FILE: config },
  });
  try {
    await expect
      .poll(await loadedFamilies(await bare.newPage({ serviceWorkers: 'block' }), baseURL))
      .toContain('Bundled Sans');
  } finally {
    await bare.close();
  }

  await loadedFamilies(page, baseURL);
  await expect(page.locator('link[href$="interface.css"]')).toHaveCount(0);
});
