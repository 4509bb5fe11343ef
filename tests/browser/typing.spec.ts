import { expect } from '@playwright/test';
import { RETAP_MS } from '@tests/journeys/operator';
import { test } from './browserOperator';

test('a mouse replaces the number at its first click, and places the caret at its second', async ({
  app,
  page,
}) => {
  await app.launch('/tool/linefill');
  const field = page.getByTestId('input-temperature');
  await field.click();
  await app.keys('600');
  await field.click({ position: { x: 27, y: 44 } });
  await app.tapId('sign-temperature');
  await app.keys('5');
  await app.holds('input-temperature', '-6500');
});

test('a second touch on the selected number places the caret where it lands', async ({ app, page }) => {
  await app.launch('/tool/linefill');
  await app.tapId('input-temperature');
  await page.waitForTimeout(RETAP_MS);
  await page.getByTestId('input-temperature').tap({ position: { x: 27, y: 44 } });
  await app.keys('5');
  await app.holds('input-temperature', '650');
});

test('a pasted minus counts as a press, and pasting the same number is typing', async ({ app, page }) => {
  await app.launch('/tool/linefill');
  const paste = async (text: string) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await page.keyboard.press('ControlOrMeta+v');
  };
  await app.tapId('input-length');
  await paste('1000');
  await app.lacks('example-length');
  await app.tapId('input-temperature');
  await paste('−40\r\n');
  await app.tapId('sign-temperature');
  await app.holds('input-temperature', '40');
});

test('no field moves when an example is typed over', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.launch('/tool/linefill');
  const places = () =>
    page.locator('input').evaluateAll((all) => all.map((field) => field.getBoundingClientRect().toJSON()));
  const before = await places();
  await expect(page.getByTestId('input-pressure')).toHaveAccessibleName('Pressure, psig, example');
  await app.tapId('input-pressure');
  await app.keys('500');
  await app.lacks('example-pressure');
  expect(await places()).toEqual(before);
});
