import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { Builder, Key, type WebDriver } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote';
import { findFreePort } from 'selenium-webdriver/net/portprober';
import escapeRegExp from 'lodash/escapeRegExp';
import { hexColour } from '@tests/support/hexColour';
import { accepted, EVERY_TAP_COUNTS, RETAP_MS, type Operator, type Wanted } from '@tests/journeys/operator';
import { serveFolder, type FolderServer } from '../../scripts/serveFolder';
import { aimAt, find, leaveTraces, markTapped, preparePaste, type Found, type Query } from './inPage';

const WINDOW = { width: 390, height: 882 };
const PATIENCE = { timeout: 20_000, intervals: [25, 50, 100] };

/** The page's text is read with every kind of space as a plain one. */
function patternOf(wanted: Wanted): RegExp {
  return typeof wanted === 'string' ? new RegExp(`^${escapeRegExp(wanted.replace(/\s+/g, ' '))}$`) : wanted;
}

function operate(browser: WebDriver, site: FolderServer): Operator {
  const all = (by: Query['by'], wanted: Wanted): Promise<Found[]> => {
    const { source, flags } = patternOf(wanted);
    return browser.executeScript(find, { by, source, flags });
  };
  const last = async (by: Query['by'], wanted: Wanted): Promise<Found> => {
    const found = (await all(by, wanted)).at(-1);
    if (!found) throw new Error(`Nothing on screen has the ${by} ${wanted}`);
    return found;
  };
  const eventually = async <T>(step: () => Promise<T>): Promise<T> => {
    let outcome: T;
    await expect(async () => void (outcome = await step())).toPass(PATIENCE);
    return outcome!;
  };
  const open = async (path: string): Promise<void> => {
    await browser.get(site.url + path);
    await browser.executeScript(leaveTraces);
    await eventually(() => last('id', 'page'));
  };
  const tap = async (by: Query['by'], wanted: Wanted, times: number = 1): Promise<void> => {
    const { element, testID } = await eventually(() => last(by, wanted));
    if (!EVERY_TAP_COUNTS.test(testID) && (await browser.executeScript(markTapped, element)))
      await browser.sleep(RETAP_MS);
    const point = await eventually(async () => {
      const aim = await browser.executeScript<{ x: number; y: number } | null>(
        aimAt,
        (await last(by, wanted)).element,
      );
      if (!aim) throw new Error(`${wanted} is moving or covered`);
      return aim;
    });
    const finger = browser.actions({ async: true }).move({ ...point, duration: 0 });
    for (let count = 0; count < times; count += 1) finger.press().pause(40).release();
    await finger.perform();
  };

  return {
    async launch(path, rows = accepted()) {
      await browser.get(`${site.url}/metadata.json`);
      await browser.executeScript('localStorage.clear(); Object.assign(localStorage, arguments[0])', rows);
      await open(path);
    },
    relaunch: open,
    async goOffline() {
      await eventually(async () =>
        expect(await browser.executeScript('return navigator.serviceWorker.controller?.state')).toBe(
          'activated',
        ),
      );
      site.stop();
    },
    tap: (name) => tap('name', name),
    tapId: (testID) => tap('id', testID),
    doubleTap: (testID) => tap('id', testID, 2),
    async fill(testID, text) {
      await browser.executeScript(preparePaste, (await eventually(() => last('id', testID))).element, text);
      if (text === '') await browser.actions().sendKeys(Key.DELETE).perform();
      else await browser.actions().keyDown(Key.CONTROL).sendKeys('cv').keyUp(Key.CONTROL).perform();
    },
    // Not an element's sendKeys, which moves the caret itself.
    keys: (text) => browser.actions().sendKeys(text).perform(),
    sees: (text) => eventually(async () => void (await last('text', text))),
    seesNo: (text) => eventually(async () => expect(await all('text', text)).toHaveLength(0)),
    reads: (testID, text) =>
      eventually(async () => expect((await last('id', testID)).text).toMatch(patternOf(text))),
    lacks: (testID) => eventually(async () => expect(await all('id', testID)).toHaveLength(0)),
    holds: (testID, text) => eventually(async () => expect((await last('id', testID)).value).toBe(text)),
    tiles: async () => (await all('id', /^tile-/)).map(({ testID }) => testID.slice('tile-'.length)),
    pageColour: async () =>
      hexColour(
        await browser.executeScript(
          'return getComputedStyle(arguments[0]).backgroundColor',
          (await last('id', 'page')).element,
        ),
      ),
    clipboard: () => browser.executeScript('return traces.copy'),
    openedLinks: () => browser.executeScript('return traces.links'),
    storedRows: () => browser.executeScript('return { ...localStorage }'),
  };
}

/** Tests share a browser. Each has its own server, and so its own storage, and fails on an error in its last page. */
export const test = base.extend<{ app: Operator }, { webkit: WebDriver }>({
  webkit: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const port = await findFreePort();
      const driver = new DriverService('WebKitWebDriver', {
        port,
        args: [`--port=${port}`],
        hostname: '127.0.0.1',
      });
      const browser = await new Builder()
        .usingServer(await driver.start())
        .forBrowser('MiniBrowser')
        .build();
      await browser.manage().window().setRect(WINDOW);
      await provide(browser);
      await browser.quit().finally(() => driver.kill());
    },
    { scope: 'worker', timeout: 60_000 },
  ],
  app: async ({ webkit }, provide) => {
    const site = await serveFolder(join(__dirname, '../../dist'));
    await provide(operate(webkit, site));
    const faults = await webkit.executeScript('return traces.faults');
    await webkit.get('about:blank');
    site.stop();
    expect(faults).toEqual([]);
  },
});
