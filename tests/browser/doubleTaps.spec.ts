import { expect, type Locator, type Page } from '@playwright/test';
import { FRESH_INSTALL, type } from '@tests/journeys/operator';
import { test } from './browserOperator';

const BETWEEN_TAPS_MS = 140;

async function boxOf(control: Locator): Promise<{ x: number; y: number; width: number; height: number }> {
  await control.tap({ trial: true });
  return (await control.boundingBox())!;
}

/** Two touches at one point of the screen. The page's clock is held, so a busy machine cannot stretch the gap. */
async function doubleTap(page: Page, control: Locator, across = 0.5, down = 0.5) {
  const { x, y, width, height } = await boxOf(control);
  const touch = () => page.touchscreen.tap(x + width * across, y + height * down);
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await touch();
  await page.clock.runFor(BETWEEN_TAPS_MS);
  await page.waitForTimeout(BETWEEN_TAPS_MS);
  await touch();
  await page.clock.resume();
  await expect(page.getByTestId('tap-cover')).toHaveCount(0);
}

const atBottomEdge = (control: Locator) => control.evaluate((node) => node.scrollIntoView({ block: 'end' }));

test.beforeEach(({ page }) => page.clock.install());

test('"Clear all remembered inputs" at the bottom edge only asks', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await app.launch('/settings');
  const tile = page.getByRole('button', { name: 'Clear all remembered inputs' });
  await atBottomEdge(tile);
  await doubleTap(page, tile, 0.75);
  await app.sees('Clear all inputs?');
  await app.lacks('toast');
});

test('Source at the end of a method page only asks', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await app.launch('/methods/kay');
  await atBottomEdge(page.getByTestId('source'));
  await doubleTap(page, page.getByTestId('source'), 0.75);
  await app.sees('Open browser');
  expect(await app.openedLinks()).toEqual([]);
});

test('the pipe size field opens its list and picks nothing', async ({ app, page }) => {
  // The list rises from the bottom, so what lies under the finger depends on the screen's height.
  for (const height of [480, 568, 667]) {
    await page.setViewportSize({ width: 375, height });
    await app.launch('/tool/pipe');
    const field = page.getByTestId('choice-nps');
    await doubleTap(page, field, 0.35, 0.9);
    await expect(page.getByRole('dialog')).toBeVisible();
    await expect(field).toContainText('6 in');
  }
});

test('no pick in the gas list falls through to the fields under it', async ({ app, page }) => {
  await app.launch('/tool/gas');
  const fields = () =>
    page.locator('input').evaluateAll((all) => all.map((field) => (field as HTMLInputElement).value));
  const before = await fields();
  for (const across of [0.1, 0.9]) {
    for (const name of ['Ethane (C2)', 'Propane (C3)']) {
      await page.getByTestId(/^choice-/).tap();
      await doubleTap(page, page.getByRole('radio', { name, exact: true }), across);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page.locator('input:focus')).toHaveCount(0);
      expect(await fields()).toEqual(before);
    }
  }
});

test('"I understand" opens Home and no tool', async ({ app, page }) => {
  await app.launch('/', FRESH_INSTALL);
  await doubleTap(page, page.getByRole('button', { name: 'I understand' }));
  await app.sees('Calculators');
  await app.lacks('result-panel');
});

test('a tile opens its tool and focuses no field', async ({ app, page }) => {
  await app.launch('/');
  await doubleTap(page, page.getByTestId('tile-hydrate'), 0.3);
  await expect(page.getByTestId('input-pressure')).toBeVisible();
  await expect(page.locator('input:focus')).toHaveCount(0);
});

test('Back goes back one screen', async ({ app, page }) => {
  await app.launch('/');
  await app.tap('Settings');
  await app.tap('About and method list');
  await doubleTap(page, page.getByRole('button', { name: 'Back' }));
  await app.sees('Unit system');
});

test('Undo after a double tap on Reset restores the typed case', async ({ app, page }) => {
  await app.launch('/tool/hydrate');
  await type(app, { pressure: '610' });
  await doubleTap(page, page.getByRole('button', { name: 'Reset inputs' }));
  await app.tap('Undo');
  await app.holds('input-pressure', '610');
});

test('a control with two states takes a double tap as one, and a longer cycle takes both', async ({
  app,
  page,
}) => {
  await app.launch('/tool/hydrate');
  await type(app, { temperature: '40' });
  await doubleTap(page, page.getByTestId('key-minus'));
  await app.holds('input-temperature', '-40');
  await doubleTap(page, page.getByTestId('unit-temperature'));
  await app.reads('unit-temperature', /^°C/);
  await app.tapId('key-done');
  await doubleTap(page, page.getByTestId('unit-pressure'));
  await app.reads('unit-pressure', /^kPag/);
});

test('a result’s chip with two units takes a double tap as one', async ({ app, page }) => {
  await app.launch('/tool/expander');
  const chip = page.getByLabel(/change the unit of Outlet temperature/);
  await doubleTap(page, chip);
  await expect(chip).toHaveText(/^°C/);
});

for (const [keys, name] of [
  ['800', 'Keep 800 psia'],
  ['1,200', '1200 psia'],
] as const) {
  test(`"${name}" appears where no control was`, async ({ app, page }) => {
    await app.launch('/tool/linefill');
    const controls = await page
      .locator('input, [role=button]')
      .evaluateAll((all) => all.map((control) => control.getBoundingClientRect().toJSON()));
    await app.tapId('input-pressure');
    await app.keys(keys);
    await app.tapId('unit-pressure');
    const { x, y, width, height } = await boxOf(page.getByRole('button', { name }));
    expect(
      controls.filter(
        ({ left, right, top, bottom }) => left < x + width && right > x && top < y + height && bottom > y,
      ),
    ).toEqual([]);
    await app.tap(name);
    await app.holds('input-pressure', keys.replace(',', ''));
  });
}

test('a field low on the screen opens the keypad, and types nothing', async ({ app, page }) => {
  for (const across of [0.15, 0.6]) {
    await app.launch('/tool/methanol');
    const field = page.getByTestId('input-inletTemp');
    await atBottomEdge(field);
    await doubleTap(page, field, across);
    await app.reads('fresh-number', '100');
  }
});

test('Done takes the keypad away, and presses nothing that it covered', async ({ app, page }) => {
  await app.launch('/tool/methanol');
  await app.tapId('input-pressure');
  const before = await page.getByTestId(/^unit-/).allTextContents();
  await doubleTap(page, page.getByTestId('key-done'));
  await app.lacks('keypad');
  expect(await page.getByTestId(/^unit-/).allTextContents()).toEqual(before);
  await expect(page.getByTestId('input-pressure')).toBeInViewport();
});

test('Density in the scrolled converter picks no other category', async ({ app, page }) => {
  await app.launch('/tool/converter');
  const density = page.getByRole('radio', { name: 'Density' });
  await density.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  await doubleTap(page, density);
  await expect(density).toBeChecked();
});

test('a digit straight after a tap on a field counts', async ({ app, page }) => {
  await app.launch('/tool/hydrate');
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await app.tapId('input-pressure');
  await app.tapId('key-5');
  await app.holds('input-pressure', '5');
});
