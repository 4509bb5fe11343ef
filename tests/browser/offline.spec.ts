import { cpSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { accepted } from '@tests/journeys/operator';
import { FONT_SOURCES } from '../../scripts/fontSources';
import { serveFolder, type FolderServer } from '../../scripts/serveFolder';
import { addServiceWorker } from '../../scripts/serviceWorker';

const BUNDLES = '_expo/static/js/web';

/** Each test serves its own copy of the export. It also fails on any error, or any request to another origin. */
const test = base.extend<{ site: FolderServer & { folder: string } }>({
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

test.use({ serviceWorkers: 'allow' });

async function visitOnce(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.evaluate((rows) => void Object.assign(localStorage, rows), accepted());
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

/** Replaces the export with one whose bundle has another name, and marks the page that runs it. */
async function release(folder: string): Promise<string> {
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

/** Makes the check that a browser makes by itself after each start, and gives the new worker's final state. */
function update(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting ?? registration.active;
    while (worker && !['activated', 'redundant'].includes(worker.state))
      await new Promise((resolve) => worker.addEventListener('statechange', resolve));
    return worker?.state ?? 'missing';
  });
}

test('after one visit, the app and its deep links start with the server gone', async ({
  page,
  context,
  site,
}) => {
  await visitOnce(page, site.url);
  site.stop();
  const session = await context.newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await page.close();

  const later = await context.newPage();
  const complaints: string[] = [];
  later.on(
    'console',
    (message) => ['error', 'warning'].includes(message.type()) && complaints.push(message.text()),
  );
  await later.goto(`${site.url}/tool/converter`);
  await later.getByTestId('input-pressure').fill('0');
  await expect(later.getByTestId('output-kPaa')).toHaveText(/^101\.325/);
  await later.goto(site.url);
  await expect(later.getByTestId('tile-hydrate')).toBeVisible();
  expect(await later.evaluate(loadedFonts)).toEqual(FONT_SOURCES.map(({ family }) => family));
  expect(complaints).toEqual([]);
});

async function loadedFonts(): Promise<string[]> {
  const fonts = [...(await document.fonts.ready)];
  return fonts.filter(({ status }) => status === 'loaded').map(({ family }) => family);
}

test('a new release leaves an open calculation alone, and takes over at the next start', async ({
  page,
  site,
}) => {
  await visitOnce(page, site.url);
  await page.goto(`${site.url}/tool/hydrate`);
  const field = page.getByTestId('input-pressure');
  await field.fill('123');

  await release(site.folder);
  expect(await update(page)).toBe('activated');
  site.stop();
  await page.keyboard.type('4');
  await expect(field).toHaveValue('1234');
  await expect(page.locator('html')).not.toHaveAttribute('data-release');
  const answer = await page.getByTestId('result-value').innerText();

  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('data-release', 'second');
  await expect(field).toHaveValue('1234');
  await expect(page.getByTestId('result-value')).toHaveText(answer);
});

test('a half-copied release is refused, and the working one stays', async ({ page, site }) => {
  await visitOnce(page, site.url);
  const bundle = await release(site.folder);
  writeFileSync(bundle, readFileSync(bundle).subarray(0, 1000));
  expect(await update(page)).toBe('redundant');
  site.stop();
  await page.goto(site.url);
  await expect(page.getByTestId('tile-hydrate')).toBeVisible();
});

test('Chromium offers to install it', async ({ playwright, launchOptions, site }, { outputDir }) => {
  // A private window, which is what the other tests get, can install nothing.
  const profile = await playwright.chromium.launchPersistentContext(
    join(outputDir, 'profile'),
    launchOptions,
  );
  const page = await profile.newPage();
  await visitOnce(page, site.url);
  const session = await profile.newCDPSession(page);
  expect((await session.send('Page.getAppManifest')).errors).toEqual([]);
  expect((await session.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  await profile.close();
});

test('the fonts load without waiting for the bundle', async ({ page, site }) => {
  await page.route(`**/${BUNDLES}/*`, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
  await page.goto(site.url);
  await expect.poll(() => page.evaluate(loadedFonts)).toEqual(FONT_SOURCES.map(({ family }) => family));
});
