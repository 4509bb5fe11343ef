import { expect } from '@playwright/test';
import { keyId, keyIn, type } from '@tests/journeys/operator';
import { test, touchEach } from './browserOperator';

test('twenty keys 40 ms apart all land in order, on a flashed letdown at a quarter of the speed', async ({
  app,
  page,
  context,
}) => {
  await app.launch('/tool/letdown');
  await type(app, { p1: '3000', p2: '900' });
  await app.tapId('input-t1');
  await app.lacks('tap-cover');
  const keys = [...'120.3344556677889901'];
  const points = [];
  for (const key of keys) {
    const { x, y, width, height } = (await page.getByTestId(keyId(key)).boundingBox())!;
    points.push({ x: x + width / 2, y: y + height / 2 });
  }
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await touchEach(page, points, 40);
  await app.reads('result-bar', /SRK flash/);
  await app.holds('input-t1', keys.join(''));
});

test('Enter and Tab move on, Escape closes, and no caret or selection has a part', async ({ app, page }) => {
  await app.launch('/tool/expander');
  await page.getByTestId('input-p1').dblclick({ position: { x: 25, y: 40 } });
  for (const key of ['Home', 'Backspace', '5', 'Enter', '-', '7', 'Tab', '2', 'ArrowLeft', '5', '0'])
    await page.keyboard.press(key);
  await expect(page.getByTestId('input-p2')).toBeFocused();
  await page.keyboard.press('Escape');
  await app.lacks('keypad');
  for (const [field, text] of Object.entries({ p1: '905', t1: '-7', p2: '250' }))
    await app.holds(`input-${field}`, text);
});

test('the keypad and a hardware keyboard can take turns', async ({ app, page }) => {
  await app.launch('/tool/expander');
  await keyIn(app, 'p1', '8');
  await app.keys('5');
  await page.getByTestId('key-0').click();
  await page.keyboard.press('Enter');
  await app.keys('9');
  await app.holds('input-p1', '850');
  await app.holds('input-t1', '9');
});

test('a paste replaces the whole number, and two cells are refused', async ({ app, page }) => {
  await app.launch('/tool/linefill');
  const paste = async (text: string) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await page.keyboard.press('ControlOrMeta+v');
  };
  await keyIn(app, 'temperature', '12');
  await paste('−40\r\n');
  await app.holds('input-temperature', '−40');
  await app.tapId('input-length');
  await paste('1\r\n200\r\n');
  await app.reads('error-length', /line break/);
  await paste('1 000');
  await app.reads('result-value', '88.4');
  await app.lacks('example-length');
});

test('Back closes the keypad, and the next Back leaves the tool', async ({ app, page }) => {
  await app.launch('/');
  await app.tapId('tile-hydrate');
  for (const close of [() => page.goBack(), () => app.tapId('key-done'), () => page.goBack()]) {
    await keyIn(app, 'pressure', '7');
    await close();
    await app.lacks('keypad');
    await expect(page).toHaveURL('/tool/hydrate');
  }
  await page.goBack();
  await app.sees('Calculators');
});

test('no field moves when an example is typed over', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 1100 });
  await app.launch('/tool/linefill');
  const places = () =>
    page.locator('input').evaluateAll((all) => all.map((field) => field.getBoundingClientRect().toJSON()));
  const before = await places();
  await expect(page.getByTestId('input-pressure')).toHaveAccessibleName('Pressure, psig, example');
  await expect(page.getByTestId('input-pressure')).toHaveAttribute('inputmode', 'none');
  await keyIn(app, 'pressure', '500');
  await app.lacks('example-pressure');
  await app.tapId('key-done');
  expect(await places()).toEqual(before);
});
