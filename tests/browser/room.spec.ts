import { expect, type Locator, type Page } from '@playwright/test';
import { TOOL_LIST } from '@/calc/tools';
import { keyIn } from '@tests/journeys/operator';
import { setTextSize } from './audits';
import { test } from './browserOperator';

/** Those of these parts that are drawn, and of which some is off the screen or under something else. */
function hiddenAmong(page: Page, testIDs: string[]): Promise<string[]> {
  return page.evaluate(
    (ids) =>
      ids.filter((id) => {
        const part = document.querySelector(`[data-testid="${id}"]`);
        if (!part) return !id.startsWith('error-');
        const { left, width, top, bottom } = part.getBoundingClientRect();
        // An input reaches up behind its label.
        const edges = [top + (id.startsWith('input-') ? 18 : 2), bottom - 2];
        return edges.some(
          (y) => !document.elementsFromPoint(left + Math.min(14, width / 2), y).includes(part),
        );
      }),
    testIDs,
  );
}

/** Each tool, and each option that brings fields of its own. */
const FORMS = TOOL_LIST.filter(({ inputs }) => inputs.length > 0).flatMap(({ id, inputs }) => {
  const modes = new Set(inputs.map(({ shownFor }) => JSON.stringify(shownFor)).filter(Boolean));
  return (modes.size > 0 ? [...modes] : ['{}']).map((mode) => {
    const values = Object.entries(JSON.parse(mode)).map(([key, value]) => [key, { value, unit: '' }]);
    return { id, row: JSON.stringify({ format: 4, values: Object.fromEntries(values) }) };
  });
});

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [844, 390],
] as const) {
  for (const textPercent of [100, 200]) {
    test(`at ${width} × ${height} with text at ${textPercent} %, every field is typed with its message and the answer in view`, async ({
      app,
      page,
    }) => {
      test.slow();
      await page.setViewportSize({ width, height });
      await setTextSize(page, textPercent);
      await app.launch('/');
      for (const { id, row } of FORMS) {
        await page.evaluate((stored) => void Object.assign(localStorage, stored), {
          [`lastInputs:${id}`]: row,
        });
        await app.relaunch(`/tool/${id}`);
        await app.reads('result-panel', /Estimate only/);
        for (const fold of await page.getByTestId(/^fold-(gas|inputs)/).all()) await fold.tap();
        const fields = await page
          .getByTestId(/^input-/)
          .evaluateAll((all) => all.map(({ dataset }) => dataset.testid!));
        await app.tapId(fields[0]!);
        for (const field of fields) {
          // A 9 is an error in some fields, and raises a flag in others.
          await page.keyboard.press('9');
          const parts = [field, field.replace('input', 'error'), 'bar-value', 'key-done', 'key-1'];
          await expect
            .poll(() => hiddenAmong(page, parts), { message: id, intervals: [20, 100] })
            .toEqual([]);
          await page.keyboard.press('Enter');
        }
        await app.lacks('keypad');
      }
    });
  }
}

test('every key is at least 56 pt each way, in four rows or two, and clear of the home indicator', async ({
  app,
  page,
  context,
}) => {
  await (
    await context.newCDPSession(page)
  ).send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  for (const [width, height, rows] of [
    [320, 568, 4],
    [844, 390, 2],
  ] as const) {
    await page.setViewportSize({ width, height });
    await app.launch('/settings');
    await app.tapId('input-atmosphere');
    const keys = await page
      .getByTestId(/^key-/)
      .evaluateAll((all) => all.map((key) => key.getBoundingClientRect().toJSON()));
    expect([keys.length, new Set(keys.map(({ top }) => top)).size]).toEqual([16, rows]);
    expect(keys.filter((key) => key.width < 56 || key.height < 56 || key.bottom > height - 34)).toEqual([]);
  }
});

test('the bar’s text clears the home indicator', async ({ app, page, context }) => {
  await (
    await context.newCDPSession(page)
  ).send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } });
  await app.launch('/tool/methanol');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute('content', /viewport-fit=cover/);
  await expect
    .poll(() => page.getByTestId('bar-second').evaluate((line) => line.getBoundingClientRect().bottom))
    .toBeLessThan(844 - 34);
});

test('at 200 % zoom on its side, the header and the bar give way to the form', async ({ app, page }) => {
  await page.setViewportSize({ width: 422, height: 195 });
  await app.launch('/tool/methanol');
  await app.lacks('result-bar');
  await keyIn(app, 'flow', '12');
  await expect.poll(() => hiddenAmong(page, ['input-flow'])).toEqual([]);
  await app.tapId('key-done');
  await page.getByTestId('result-value').scrollIntoViewIfNeeded();
  await expect(page.getByRole('heading')).not.toBeInViewport();
  await app.tap('Back');
  await app.sees('Calculators');
});

test('a toast hides the whole title, even one of three lines', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await app.launch('/tool/glycol');
  await app.tap('Reset inputs');
  const [title, cover] = [
    await page.getByRole('heading').locator('..').boundingBox(),
    await page.getByTestId('toast').locator('..').boundingBox(),
  ];
  expect(cover!.x <= title!.x && cover!.y <= title!.y).toBe(true);
  expect(cover!.y + cover!.height).toBeGreaterThanOrEqual(title!.y + title!.height);
  await expect(page.getByTestId('toast').locator('..')).toHaveCSS('background-color', 'rgb(234, 240, 248)');
});

test('Vessel’s three heads share a row or take one each, and every card spaces its rows alike', async ({
  app,
  page,
}) => {
  const boxesOf = (parts: Locator) =>
    parts.evaluateAll((all) => all.map((part) => part.getBoundingClientRect().toJSON()));
  await app.launch('/tool/vessel');
  for (const [width, rows] of [
    [390, 1],
    [360, 1],
    [320, 3],
  ] as const) {
    await page.setViewportSize({ width, height: 844 });
    const heads = page.getByRole('radiogroup', { name: 'Heads' }).getByRole('radio');
    await expect.poll(async () => new Set((await boxesOf(heads)).map(({ top }) => top)).size).toBe(rows);
  }
  await page.setViewportSize({ width: 390, height: 844 });
  for (const id of ['vessel', 'letdown', 'velocity', 'gas']) {
    await app.launch(`/tool/${id}`);
    await app.reads('result-panel', /Estimate only/);
    const middles = (await boxesOf(page.getByTestId(/^output-/))).map(({ top, height }) => top + height / 2);
    expect(new Set(middles.slice(1).map((middle, at) => Math.round(middle - middles[at]!)))).toEqual(
      new Set([56]),
    );
  }
});

test('a long form is drawn before the panel under it, and a short one with its panel', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const has = (testID: string) => document.querySelector(`[data-testid=${testID}]`) !== null;
    const watcher = new MutationObserver(() => {
      if (!has('input-sg')) return;
      Object.assign(window, { atFirst: ['result-bar', 'result-panel', 'methods'].filter(has) });
      watcher.disconnect();
    });
    watcher.observe(document, { childList: true, subtree: true });
  });
  for (const [id, parts] of Object.entries({
    methanol: ['result-bar'],
    letdown: ['result-bar', 'result-panel'],
    hydrate: ['result-panel', 'methods'],
  })) {
    await app.launch(`/tool/${id}`);
    await app.reads('result-panel', /Estimate only/);
    expect(await page.evaluate('atFirst')).toEqual(parts);
  }
});
