import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { accepted } from '@tests/journeys/operator';
import { emptyCaches, test, visitOnce } from './site';

async function openHome(page: Page, url: string): Promise<void> {
  await page.addInitScript((rows) => void Object.assign(localStorage, rows), accepted());
  await page.goto(url);
}

/** Makes one file arrive cut short, until the function returned is called. */
function spoil(folder: string): () => void {
  const file = join(folder, 'icons/icon-512.png');
  const whole = readFileSync(file);
  writeFileSync(file, whole.subarray(0, 100));
  return () => writeFileSync(file, whole);
}

const tileTops = (page: Page) =>
  page.getByTestId(/^tile-/).evaluateAll((tiles) => tiles.map((tile) => tile.getBoundingClientRect().top));

test('a first visit ends ready, and Settings says so', async ({ page, site }) => {
  await openHome(page, site.url);
  await page.getByLabel('Settings').tap();
  await expect(page.getByTestId('offline-status')).toHaveText(/^Ready offline/);
  await expect(page.getByTestId('offline-notice')).toHaveCount(0);
});

test('Home tells of a failed download, tries again with the signal, and moves no tile', async ({
  page,
  context,
  site,
}) => {
  const mend = spoil(site.folder);
  await openHome(page, site.url);
  const notice = page.getByTestId('offline-notice');
  await expect(notice).toHaveText(/Not ready offline.*download failed/);
  await expect(notice).toBeInViewport({ ratio: 1 });

  await page
    .getByTestId(/^tile-/)
    .last()
    .evaluate((tile) => tile.scrollIntoView());
  const tops = await tileTops(page);
  const [last, banner] = [
    await page
      .getByTestId(/^tile-/)
      .last()
      .boundingBox(),
    await notice.boundingBox(),
  ];
  expect(tops[0]).toBeLessThan(0);
  expect(last!.y + last!.height).toBeLessThanOrEqual(banner!.y);

  await context.setOffline(true);
  mend();
  await context.setOffline(false);
  await expect(notice).toHaveCount(0);
  expect(await tileTops(page)).toEqual(tops);
});

test('a signal that returns with no event is found by a later try', async ({ page, site }) => {
  const mend = spoil(site.folder);
  await page.clock.install();
  await openHome(page, `${site.url}/settings`);
  await expect(page.getByTestId('offline-status')).toHaveText(/Not ready offline.*download failed/);
  mend();
  await page.clock.fastForward('05:00');
  await expect(page.getByTestId('offline-status')).toHaveText(/^Ready offline/);
});

test('a cache emptied behind the app’s back is noticed on return, and no tile moves', async ({
  page,
  site,
}) => {
  await visitOnce(page, site.url);
  await page.goto(site.url);
  await expect(page.getByTestId('tile-hydrate')).toBeVisible();
  const tops = await tileTops(page);
  site.stop();
  await page.evaluate(emptyCaches);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByTestId('offline-notice')).toHaveText(/download failed/);
  expect(await tileTops(page)).toEqual(tops);
});

test('a browser with no workers is named as the cause', async ({ page, site }) => {
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'serviceWorker'));
  await openHome(page, site.url);
  await expect(page.getByTestId('offline-notice')).toHaveText(/This browser keeps no copy/);
});

base('plain HTTP is named as the cause', async ({ page, baseURL }) => {
  // Browsers count a loopback address as secure, so the test server answers under another name.
  const address = 'http://plant.test';
  await page.route('**', async (route) => {
    const url = baseURL + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await openHome(page, address);
  await expect(page.getByTestId('offline-notice')).toHaveText(/Not ready offline.*plain HTTP/);
});
