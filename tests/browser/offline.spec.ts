import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { FONT_SOURCES } from '../../scripts/fontSources';
import { BUNDLES, emptyCaches, release, test, visitOnce } from './site';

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

test('it installs from a host that drops the router’s images', async ({ page, site }) => {
  rmSync(join(site.folder, 'assets'), { recursive: true });
  await visitOnce(page, site.url);
  site.stop();
  await page.goto(`${site.url}/index.html`);
  await expect(page.getByTestId('tile-hydrate')).toBeVisible();
});

for (const isNewer of [false, true]) {
  test(`one start with a signal refills an emptied cache${isNewer ? ', from a newer release' : ''}`, async ({
    page,
    context,
    site,
  }) => {
    await visitOnce(page, site.url);
    await page.goto(`${site.url}/settings`);
    await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
    await page.evaluate(emptyCaches);
    if (isNewer) await release(site.folder);
    await page.reload();
    await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();

    site.stop();
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await page.goto(`${site.url}/tool/hydrate`);
    await expect(page.getByTestId('result-value')).toHaveText(/\d/);
    expect(await page.evaluate(loadedFonts)).toHaveLength(FONT_SOURCES.length);
  });
}

for (const [browser, asks] of [
  ['Chrome/140.0', 1],
  ['Firefox/140.0', 0],
] as const) {
  test.describe(browser, () => {
    test.use({ userAgent: `Mozilla/5.0 ${browser}` });
    test('persistent storage is asked for only where that does not prompt', async ({ page, site }) => {
      await visitOnce(page, site.url);
      await page.addInitScript(() => {
        navigator.storage.persist = async () =>
          Boolean((sessionStorage.asks = Number(sessionStorage.asks ?? 0) + 1));
      });
      await page.goto(`${site.url}/settings`);
      await expect(page.getByText('Ready offline', { exact: true })).toBeVisible();
      expect(await page.evaluate(() => Number(sessionStorage.asks ?? 0))).toBe(asks);
    });
  });
}
