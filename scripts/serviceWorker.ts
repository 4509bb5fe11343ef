import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW, type ManifestTransform } from 'workbox-build';

/** Browsers have no `serviceWorker` over plain HTTP, where the app still runs while online. */
const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

/** With each file's hash, a half-copied release fails to install, and the working one stays. */
const withIntegrity =
  (folder: string): ManifestTransform =>
  (entries) => ({
    manifest: entries.map((entry) => {
      const hash = createHash('sha256').update(readFileSync(join(folder, entry.url)));
      return { ...entry, integrity: `sha256-${hash.digest('base64')}` };
    }),
  });

/** Makes a web export work offline. Only this registers the worker, so the dev server never gets one. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8').replace(REGISTRATION, '');
  writeFileSync(page, html.replace('</body>', `${REGISTRATION}</body>`));

  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    manifestTransforms: [withIntegrity(folder)],
    navigateFallback: '/index.html',
    // An open page already holds its one bundle and its fonts, so a new worker affects only the next start.
    skipWaiting: true,
    clientsClaim: true,
    swDest: join(folder, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
