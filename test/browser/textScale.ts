import type { Page } from '@playwright/test';

/** Changes the browser's own font size, as its settings page does. */
export async function setTextScale(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * scale) } });
}
