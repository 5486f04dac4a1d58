import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './test/browser/chromium';
import { KOREAN_PHONE } from './test/browser/koreanPhone';

const port = process.env.E2E_PORT ?? '4173';
const site = process.env.E2E_SITE ?? 'dist/web';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: chromiumLaunchOptions(),
    ...KOREAN_PHONE,
    // Storing the whole site is slow, and is tested once, in offline.spec.ts.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  // A plain static server: no fallback page and no special headers.
  webServer: { command: `npx sirv "${site}" --host 127.0.0.1 --port ${port} --quiet`, url: baseURL },
});
