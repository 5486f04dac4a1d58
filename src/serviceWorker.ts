/// <reference lib="webworker" />
// Keeps one whole version of the web build in the browser. scripts/finishSite.ts bundles it.
import { matchPrecache, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';

declare const self: ServiceWorkerGlobalScope;
declare const SITE_FILES: PrecacheEntry[];

/**
 * Stands in for the app while the versions change over, so that no running app sees both. The change waits
 * for the old worker to fall idle, so the page asks it for nothing, not even an icon.
 */
const HANDOVER_PAGE = `<!doctype html><html lang="ko"><meta charset="utf-8"><title>서류뚝딱</title>
<link rel="icon" href="data:,"><p>새 버전으로 바꾸고 있습니다…</p><script>
  navigator.serviceWorker.oncontrollerchange = () => location.reload();
  navigator.serviceWorker.ready.then(({ waiting }) => waiting ? waiting.postMessage('take over') : location.reload());
  setInterval(() => document.hidden || location.reload(), 3000);
</script>`;

async function answerReload(): Promise<Response> {
  const windows = await self.clients.matchAll({ type: 'window' });
  const tabs = windows.filter(({ frameType }) => frameType !== 'nested');
  const alone = tabs.length === 1 && tabs[0]?.visibilityState === 'visible';
  if (alone) return new Response(HANDOVER_PAGE, { headers: { 'Content-Type': 'text/html' } });
  return (await matchPrecache('index.html')) ?? Response.error();
}

// A new version waits until every tab is closed. A reload closes none, so it is handed over here.
self.addEventListener('fetch', (event) => {
  const isReload = event.request.mode === 'navigate' && event.request.cache === 'no-cache';
  if (isReload && self.registration.waiting) event.respondWith(answerReload());
});
self.addEventListener('message', () => void self.skipWaiting());

// The first visit's tab then gets the PDF writer and the fonts from here too, should the network go.
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

precacheAndRoute(SITE_FILES, { ignoreURLParametersMatching: [/.*/] });
