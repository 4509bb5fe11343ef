import { PrecacheController, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute, setCatchHandler } from 'workbox-routing';
import type { OfflineCopy } from '@/lib/offlineCopy';

interface AppFile {
  url: string;
  revision: string | null;
  integrity: string;
}

/** Filled in by scripts/serviceWorker.ts. */
declare const APP_FILES: AppFile[];
declare const self: ServiceWorkerGlobalScope;

const precache = new PrecacheController();
precache.precache(APP_FILES);
// With an empty cache it asks for the address itself: some hosts redirect /index.html, which fails a navigation.
registerRoute(
  new NavigationRoute(async ({ request }) => (await precache.matchPrecache('/index.html')) ?? fetch(request)),
);
registerRoute(new PrecacheRoute(precache));
// With an empty cache and a newer release on the server, a file fails its hash. The app still starts online.
setCatchHandler(({ request }) => fetch(request));

// An open page already holds its one bundle and its fonts, so a new worker affects only the next start.
self.addEventListener('install', () => void self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

async function missingFiles(): Promise<AppFile[]> {
  const copies = await Promise.all(APP_FILES.map(({ url }) => precache.matchPrecache(url)));
  return APP_FILES.filter((_file, at) => !copies[at]);
}

function download({ url, integrity }: AppFile, event: ExtendableEvent): Promise<unknown> {
  const request = new Request(url, { cache: 'reload' });
  const params = { cacheKey: precache.getCacheKeyForURL(url), integrity };
  return Promise.all(precache.strategy.handleAll({ request, params, event })).catch(() => undefined);
}

/** Tells the page whether every file is here. A browser may empty the cache and keep the worker, which refills it. */
async function check(event: ExtendableMessageEvent): Promise<void> {
  const answer = (copy: OfflineCopy): void => event.source?.postMessage(copy);
  const missing = await missingFiles();
  if (missing.length === 0) return answer('ready');

  answer('saving');
  await Promise.all(missing.map((file) => download(file, event)));
  if ((await missingFiles()).length === 0) return answer('ready');

  answer('failed');
  // The server may have moved on to a release whose files only its own worker accepts.
  await self.registration.update().catch(() => undefined);
}

self.addEventListener('message', (event) => event.waitUntil(check(event)));
