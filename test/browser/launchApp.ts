import { type BrowserContextOptions, chromium } from '@playwright/test';

import { AppUser } from './AppUser';
import { chromiumLaunchOptions } from './chromium';
import { KOREAN_PHONE } from './koreanPhone';

/** A browser of its own whose profile is really on disk; a private context keeps OPFS in memory. */
export async function launchApp(profileFolder: string, url: string, options: BrowserContextOptions = {}) {
  const context = await chromium.launchPersistentContext(profileFolder, {
    ...chromiumLaunchOptions(),
    ...KOREAN_PHONE,
    serviceWorkers: 'block',
    ...options,
  });
  const page = context.pages()[0] ?? (await context.newPage());
  await page.goto(url);
  return { context, page, user: new AppUser(page) };
}
