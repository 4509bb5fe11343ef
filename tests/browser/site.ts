import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { accepted } from '@tests/journeys/operator';
import { serveFolder, type FolderServer } from '../../scripts/serveFolder';
import { addServiceWorker } from '../../scripts/serviceWorker';

export const BUNDLES = '_expo/static/js/web';

/** Each test serves its own copy of the export. It also fails on any error, or any request to another origin. */
export const test = base.extend<{ site: FolderServer & { folder: string } }>({
  serviceWorkers: 'allow',
  site: async ({ context }, provide, { outputDir }) => {
    const folder = join(outputDir, 'site');
    cpSync(join(__dirname, '../../dist'), folder, { recursive: true });
    const server = await serveFolder(folder);
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(error.error().message));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== server.url) faults.push(`Request to ${request.url()}`);
    });
    await provide({ ...server, folder });
    server.stop();
    expect(faults).toEqual([]);
  },
});

export async function visitOnce(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.evaluate((rows) => void Object.assign(localStorage, rows), accepted());
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Replaces the export with one whose bundle has another name, and marks the page that runs it. */
export async function release(folder: string): Promise<string> {
  const [old = ''] = readdirSync(join(folder, BUNDLES));
  const bundle = join(folder, BUNDLES, 'entry-second.js');
  renameSync(join(folder, BUNDLES, old), bundle);
  writeFileSync(
    bundle,
    `document.documentElement.dataset.release = 'second';${readFileSync(bundle, 'utf8')}`,
  );
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace(old, 'entry-second.js'));
  await addServiceWorker(folder);
  return bundle;
}

/** Runs in the page. */
export async function emptyCaches(): Promise<void> {
  for (const name of await caches.keys()) await caches.delete(name);
}
