import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page, test as base } from '@playwright/test';
import { launchApp } from '@test/browser/launchApp';
import { serveSite } from '@test/browser/serveSite';

import { pdfText } from '../scripts/samples/poppler';
import { writeServiceWorker } from '../scripts/site/writeServiceWorker';

type App = Awaited<ReturnType<typeof launchApp>>;
type Site = { folder: string; stop(): void; launch(): Promise<App> };

const test = base.extend<{ site: Site }>({
  /** A copy of the build in a sub-folder of its own server, and a browser profile that outlives a restart. */
  async site({ browserName: _ }, provide, { outputDir }) {
    const folder = path.join(outputDir, 'host/tools/papers');
    cpSync(process.env.E2E_SITE ?? 'dist/web', folder, { recursive: true });
    const { url, stop } = await serveSite(path.join(outputDir, 'host'), { changing: true });
    let app: App | undefined;
    async function launch() {
      await app?.context.close();
      app = await launchApp(path.join(outputDir, 'profile'), `${url}tools/papers/`, {
        serviceWorkers: 'allow',
      });
      return app;
    }
    await provide({ folder, stop, launch });
    await app?.context.close();
    stop();
  },
});

const appStored = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

/** How the browser's attempt to fetch a new version ends. */
const update = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    if (worker?.state === 'installing') await new Promise((resolve) => (worker.onstatechange = resolve));
    return worker?.state;
  });

const version = (page: Page) => page.locator('html').getAttribute('data-version');

function upload(folder: string, name: string) {
  const index = path.join(folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace(/<html[^>]*>/, `<html data-version="${name}">`));
}

test('10. after a restart with the server gone, a document is created, edited and exported', async ({
  site,
}) => {
  const online = await site.launch();
  await appStored(online.page);
  const devTools = await online.context.newCDPSession(online.page);
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  site.stop();

  const { user, context } = await site.launch();
  const failed: string[] = [];
  context.on('requestfailed', (request) => failed.push(request.url()));
  await user.field('서식 검색').fill('상장');
  await expect(user.button('예시 보기: 상장').locator('img')).toHaveJSProperty('naturalWidth', 264);
  await user.tap('예시 보기: 상장');
  await expect(user.paper()).toContainText('가나상사');
  await user.back();
  await user.start('상장');
  await user.fill({ 성명: '성춘향 成春香' });
  await user.preview();
  await expect(user.paper()).toContainText('성춘향');
  expect(await pdfText((await user.savePdf()).bytes)).toMatch(/성\s*춘\s*향\s*成\s*春\s*香/);
  await user.showDocuments();
  await expect(user.text('내보냄')).toBeVisible();
  expect(failed).toEqual([]);
});

test('a new version waits for a reload or a restart, and a half-uploaded one is not taken', async ({
  site,
}) => {
  const { user, page, context } = await site.launch();
  await appStored(page);
  await user.start('견적서');
  await user.field('수신').pressSequentially('다라');

  upload(site.folder, 'second');
  writeServiceWorker(site.folder);
  expect(await update(page)).toBe('installed');
  // Another tab, opened or reloaded, does not pull the version from under the first.
  const other = await context.newPage();
  await other.goto(page.url());
  await other.reload();
  expect(await version(other)).toBeNull();
  await other.close();
  await page.keyboard.type('물산');
  await expect(user.field('수신')).toHaveValue('다라물산');
  await user.showDocuments();
  await user.documentCard('다라물산').waitFor();

  await page.reload({ waitUntil: 'commit' });
  await user.tab('내 서류').click();
  await expect(user.documentCard('다라물산')).toBeVisible();
  expect(await version(page)).toBe('second');

  upload(site.folder, 'third');
  writeServiceWorker(site.folder);
  upload(site.folder, 'stale');
  expect(await update(page)).toBe('redundant');
  upload(site.folder, 'third');
  expect(await update(page)).toBe('installed');
  expect(await version((await site.launch()).page)).toBe('third');
});

test('설정 says so while the browser has not promised to keep the documents', async ({ site }) => {
  const { user, context } = await site.launch();
  const notice = user.text(/^이 브라우저는 영구 보관을 허용하지 않았습니다/);
  await user.tap('설정');
  await expect(notice).toBeVisible();

  await user.back();
  const devTools = await context.newCDPSession(user.page);
  await devTools.send('Browser.grantPermissions', { permissions: ['durableStorage'] });
  await user.tap('설정');
  await user.page.waitForFunction(() => navigator.storage.persisted());
  await expect(notice).toBeHidden();
});
