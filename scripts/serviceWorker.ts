import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { getManifest } from 'workbox-build';

/** The app registers the worker that this names. */
const WORKER_TAG = '<meta name="offline-worker" content="/sw.js" />';

/** One missing file fails the whole install, so the router's unused images, which some hosts drop, stay out. */
const IN_USE = [
  'index.html',
  'manifest.json',
  'favicon.ico',
  '_expo/static/js/web/*.js',
  'fonts/*',
  'icons/*',
];

/** With each file's hash, a half-copied release fails to install, and the working one stays. */
function integrityOf(file: string): string {
  return `sha256-${createHash('sha256').update(readFileSync(file)).digest('base64')}`;
}

/** Makes a web export work offline. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = join(folder, 'index.html');
  const html = readFileSync(page, 'utf8').replace(WORKER_TAG, '');
  writeFileSync(page, html.replace('</head>', `${WORKER_TAG}</head>`));

  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: IN_USE,
    maximumFileSizeToCacheInBytes: 10_000_000,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  const files = manifestEntries.map((entry) => ({
    ...entry,
    integrity: integrityOf(join(folder, entry.url)),
  }));

  await build({
    entryPoints: [join(__dirname, 'worker/index.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(files) },
  });
}
