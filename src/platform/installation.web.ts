import type { Installation } from '@/types/ports';

async function storeApp(): Promise<boolean> {
  // The development server's files change with every edit.
  if (__DEV__) return true;
  // Private windows may have no service workers.
  if (!('serviceWorker' in navigator)) return false;
  try {
    await navigator.serviceWorker.register('serviceWorker.js');
    return true;
  } catch {
    return navigator.serviceWorker.controller !== null;
  }
}

export const installation: Installation = {
  async secure() {
    const [worksOffline, keepsData] = await Promise.all([
      storeApp(),
      navigator.storage.persist().catch(() => false),
    ]);
    return { worksOffline, keepsData };
  },
};
