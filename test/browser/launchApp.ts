import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../../scripts/chromium';
import { AppUser } from './AppUser';

/** A browser of its own whose profile is really on disk; a private context keeps OPFS in memory. */
export async function launchApp(profileFolder: string, url: string, deviceScaleFactor = 1) {
  const context = await chromium.launchPersistentContext(profileFolder, {
    ...chromiumLaunchOptions(),
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor,
  });
  const page = context.pages()[0] ?? (await context.newPage());
  await page.goto(url);
  return { context, page, user: new AppUser(page) };
}
