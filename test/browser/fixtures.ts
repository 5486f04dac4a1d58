import { test as base, expect } from '@playwright/test';

import { AppUser } from './AppUser';

// A long list says this of itself after any three scroll events that are half a second apart.
const LIBRARY_REMARKS = /^VirtualizedList: You have a large list|blocked by Playwright$/;

export const test = base.extend<{ sealed: void; user: AppUser }>({
  /** Fails any test in which a request leaves the app's origin, or the page throws or logs anything. */
  sealed: [
    async ({ context, baseURL }, use) => {
      const leaks: string[] = [];
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (!['data:', 'blob:', 'about:'].includes(protocol) && origin !== baseURL) leaks.push(request.url());
      });
      context.on('weberror', (error) => leaks.push(error.error().message));
      // The browser's own remarks carry no arguments; a script's do.
      context.on('console', (message) => {
        if (message.args().length > 0 && !LIBRARY_REMARKS.test(message.text())) leaks.push(message.text());
      });
      await use();
      expect(leaks).toEqual([]);
    },
    { auto: true },
  ],

  async user({ page }, use) {
    await page.goto('/');
    await use(new AppUser(page));
  },
});

export { expect };
