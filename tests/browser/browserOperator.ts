import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { accepted, EVERY_TAP_COUNTS, RETAP_MS, type Operator, type Wanted } from '@tests/journeys/operator';
import { hexColour } from '@tests/support/hexColour';

/** A pattern's spaces also match the no-break space that the screen puts between a number and its unit. */
const spaced = (text: Wanted): Wanted =>
  typeof text === 'string'
    ? text
    : new RegExp(text.source.replace(/ /g, '\\s'), `${text.flags.replace('s', '')}s`);

/** Taps these points at a steady pace, without waiting for the page to answer, as a finger does not. */
export async function touchEach(
  page: Page,
  points: { x: number; y: number }[],
  apartMs: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const sent: Promise<unknown>[] = [];
  for (const point of points) {
    sent.push(session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] }));
    sent.push(session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }));
    await new Promise((resolve) => setTimeout(resolve, apartMs));
  }
  await Promise.all(sent);
}

function operate(page: Page, openedLinks: string[]): Operator {
  // Screens further down the stack stay in the document, hidden.
  const byId = (testID: Wanted): Locator => page.getByTestId(testID).filter({ visible: true });
  const byText = (text: Wanted): Locator =>
    page.getByText(spaced(text), { exact: true }).filter({ visible: true });
  const open = async (path: string): Promise<void> => {
    await page.goto(path);
    await expect(byId('page')).toBeVisible();
  };
  const rest = async (control: Locator): Promise<void> => {
    const isAgain = await control.evaluate((node) => {
      const wasTapped = node.hasAttribute('data-tapped');
      node.toggleAttribute('data-tapped', true);
      return wasTapped;
    });
    if (isAgain) await page.waitForTimeout(RETAP_MS);
  };
  const tap = (control: Locator): Promise<void> => rest(control).then(() => control.tap());

  return {
    async launch(path, rows = accepted()) {
      await page.goto('/metadata.json');
      await page.evaluate((stored) => {
        localStorage.clear();
        Object.assign(localStorage, stored);
      }, rows);
      await open(path);
    },
    relaunch: open,
    goOffline: () => page.context().setOffline(true),
    tap: (name) =>
      tap(
        byText(name)
          .or(page.getByLabel(name, { exact: true }).filter({ visible: true }))
          .last(),
      ),
    tapId: (testID) => (EVERY_TAP_COUNTS.test(testID) ? byId(testID).tap() : tap(byId(testID))),
    async doubleTap(testID) {
      await rest(byId(testID));
      await byId(testID).tap({ trial: true });
      const { x, y, width, height } = (await byId(testID).boundingBox())!;
      await touchEach(page, Array(2).fill({ x: x + width / 2, y: y + height / 2 }), 60);
    },
    fill: (testID, text) => byId(testID).fill(text),
    keys: (text) => page.keyboard.type(text),
    sees: (text) => expect(byText(text).first()).toBeVisible(),
    seesNo: (text) => expect(byText(text)).toHaveCount(0),
    reads: (testID, text) => expect(byId(testID)).toHaveText(spaced(text)),
    lacks: (testID) => expect(page.getByTestId(testID)).toHaveCount(0),
    holds: (testID, text) => expect(byId(testID)).toHaveValue(text),
    tiles: () =>
      byId(/^tile-/).evaluateAll((tiles) =>
        tiles.map(({ dataset }) => dataset.testid?.slice('tile-'.length) ?? ''),
      ),
    pageColour: () =>
      byId('page')
        .evaluate((element) => getComputedStyle(element).backgroundColor)
        .then(hexColour),
    async clipboard() {
      await expect(byId(/^toast/).filter({ hasText: 'Result copied' })).toBeVisible();
      return page.evaluate(() => navigator.clipboard.readText());
    },
    openedLinks: () => page.evaluate(() => undefined).then(() => openedLinks),
    storedRows: () => page.evaluate(() => ({ ...localStorage })),
  };
}

/** Every test also fails on a page error, or on any request to another origin. */
export const test = base.extend<{ app: Operator }>({
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    const openedLinks: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await page.exposeFunction('open', (url: string) => void openedLinks.push(url));
    await provide(operate(page, openedLinks));
    expect(faults).toEqual([]);
  },
});
