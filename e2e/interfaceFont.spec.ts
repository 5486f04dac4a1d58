import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, expect, type Page, test } from '@playwright/test';
import { chromiumLaunchOptions } from '@test/browser/chromium';

const fontFilesFor = (language: string) =>
  execFileSync('fc-list', ['--format=%{file}\n', `:lang=${language}:fontformat=TrueType`], {
    encoding: 'utf8',
  }).split('\n');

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
  const korean = fontFilesFor('ko');
  const latin = fontFilesFor('en').find((file) => !korean.includes(file));
  copyFileSync(latin, path.join(outputDir, path.basename(latin)));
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
