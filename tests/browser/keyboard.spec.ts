import { expect, type Page } from '@playwright/test';
import { test } from './browserOperator';

const SCREEN = { width: 390, height: 844 };
/** What a keyboard of 336 pt leaves. */
const ROOM = 508;

type View = Partial<Pick<VisualViewport, 'width' | 'height' | 'offsetTop' | 'scale'>>;

/** No desktop browser has an on-screen keyboard. This stands in for what a phone's reports of one. */
function setView(page: Page, view: View, event = 'resize'): Promise<void> {
  return page.evaluate(
    ([changes, type]) => {
      for (const [name, value] of Object.entries(changes))
        Object.defineProperty(visualViewport, name, { value, configurable: true });
      visualViewport?.dispatchEvent(new Event(type));
    },
    [view, event] as const,
  );
}

async function edges(page: Page, testID: string) {
  const box = await page.getByTestId(testID).boundingBox();
  return box ? { top: Math.round(box.y), bottom: Math.round(box.y + box.height) } : { top: NaN, bottom: NaN };
}

async function expectBarAt(page: Page, bottom: number, field: string, top = 0) {
  await expect(async () => {
    const [bar, input] = [await edges(page, 'result-bar'), await edges(page, field)];
    expect(bar.bottom).toBe(bottom);
    expect(input.bottom).toBeLessThanOrEqual(bar.top);
    expect(input.top).toBeGreaterThanOrEqual(top);
  }).toPass({ timeout: 15_000 });
}

test('the bar stands on the keyboard, Next walks the fields above it, and Done ends', async ({
  app,
  page,
}) => {
  await app.launch('/tool/letdown');
  await app.reads('result-value', /\d/);
  const fields = await page
    .getByTestId(/^input-/)
    .evaluateAll((inputs) => inputs.map(({ dataset }) => dataset.testid ?? ''));
  await app.tapId('input-p1');
  await app.seesNo('Next');
  await setView(page, { height: ROOM });
  await app.reads('result-bar', /Estimate only.*NextDone$/);

  // A phone drops its keyboard whenever the focus leaves the fields.
  await page.evaluate(() =>
    addEventListener(
      'focusin',
      ({ target }) => target instanceof HTMLInputElement || (document.title = 'Lost'),
    ),
  );
  for (const [at, field] of fields.entries()) {
    if (at > 0) await app.tap('Next');
    await expect(page.getByTestId(field)).toBeFocused();
    await expectBarAt(page, ROOM, field);
  }
  await expect(page).not.toHaveTitle('Lost');

  await app.tap('Done');
  await expect(page.locator('input:focus')).toHaveCount(0);
  await setView(page, { height: SCREEN.height });
  await app.seesNo('Done');
  expect(await edges(page, 'page')).toEqual({ top: 0, bottom: SCREEN.height });
});

test('the app follows when Safari slides the page up', async ({ app, page }) => {
  await app.launch('/tool/letdown');
  await app.tapId('input-mdmt');
  await setView(page, { height: ROOM });
  await setView(page, { offsetTop: 200 }, 'scroll');
  await expectBarAt(page, 200 + ROOM, 'input-mdmt', 200);
  expect((await edges(page, 'page')).top).toBe(200);
});

test('a pinch is no keyboard, and a keyboard is still found under a pinch', async ({ app, page }) => {
  await app.launch('/tool/letdown');
  await app.tapId('input-p1');
  await setView(page, { scale: 2, width: SCREEN.width / 2, height: SCREEN.height / 2, offsetTop: 100 });
  expect(await edges(page, 'page')).toEqual({ top: 0, bottom: SCREEN.height });
  await app.seesNo('Next');
  await setView(page, { height: ROOM / 2 });
  await app.sees('Next');
  expect(await edges(page, 'page')).toEqual({ top: 0, bottom: ROOM });
});

test('a browser that shrinks its window for the keyboard gets Next and Done too', async ({ app, page }) => {
  await app.launch('/tool/letdown');
  await app.tapId('input-mdmt');
  await page.setViewportSize({ ...SCREEN, height: ROOM });
  await app.sees('Next');
  await expectBarAt(page, ROOM, 'input-mdmt');
});

test('a low window and a sliding toolbar are no keyboard', async ({ app, page }) => {
  await app.launch('/tool/letdown');
  await page.setViewportSize({ ...SCREEN, height: ROOM });
  await app.reads('result-bar', /Estimate only/);
  await app.tapId('input-p1');
  await setView(page, { height: ROOM - 90 });
  expect((await edges(page, 'page')).bottom).toBe(ROOM);
  await app.seesNo('Next');
});

test('on its side, a phone keeps the field rather than the bar', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 340 });
  await app.launch('/tool/letdown');
  await app.tapId('input-p1');
  await setView(page, { height: 130 });
  await app.sees('Next');
  await expectBarAt(page, 340, 'input-p1');
});

test('a keyboard put away by Back ends the entry, so the next tap replaces the number', async ({
  app,
  page,
}) => {
  await app.launch('/tool/converter');
  await app.tapId('input-pressure');
  await setView(page, { height: 250 });
  await expect.poll(async () => (await edges(page, 'input-pressure')).bottom).toBeLessThanOrEqual(250);
  await app.keys('80');
  await setView(page, { height: SCREEN.height });
  await app.tapId('input-pressure');
  await app.keys('20');
  await app.holds('input-pressure', '20');
});

test('the bar’s text clears the home indicator', async ({ app, page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await app.launch('/tool/methanol');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /viewport-fit=cover/);
  await expect.poll(async () => (await edges(page, 'bar-second')).bottom).toBeLessThan(SCREEN.height - 34);
});
