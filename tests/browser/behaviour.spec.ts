import { test as base, expect } from '@playwright/test';
import { FRESH_INSTALL, type } from '@tests/journeys/operator';
import { test } from './browserOperator';

test('no result is ever in the document before the disclaimer is accepted, even by Back', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('[data-testid^="result-"]')) sessionStorage.setItem('sawResult', 'yes');
    }).observe(document, { childList: true, subtree: true });
  });
  const sawResult = (): Promise<string | null> => page.evaluate(() => sessionStorage.getItem('sawResult'));
  await app.launch('/tool/hydrate', FRESH_INSTALL);
  await expect(page).toHaveURL('/disclaimer');
  await app.relaunch('/tool/converter');
  await page.goBack();
  await app.sees('I understand');
  expect(await sawResult()).toBeNull();
  await app.relaunch('/tool/flare');
  await app.tap('I understand');
  await app.reads('result-panel', /Estimate only/);
  expect(await sawResult()).toBe('yes');
});

test('on a short screen the flag stays in view while typing, and the bar leads to the panel', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 568 });
  await app.launch('/tool/expander');
  await type(app, { p2: '150' });
  await app.reads('result-bar', /°F.*SRK flash.*Estimate only.*Outside checked range/);
  await expect(page.getByTestId('result-bar')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('input-p2')).toBeInViewport({ ratio: 1 });
  await page
    .getByTestId('result-bar')
    .getByText(/^Outside checked range/)
    .tap();
  await expect(page.getByTestId('result-value')).toBeInViewport();
  await expect(page.getByTestId('flag-checked')).toBeInViewport();
  await app.lacks('result-bar');
});

test('a screen reader hears a new flag once, not at every key', async ({ app, page }) => {
  await app.launch('/tool/methanol');
  for (const depression of ['30', '30.5', '30..', '31']) await type(app, { depression });
  await expect(page.locator('[aria-live]')).toHaveText(
    /^Outside published range\. The total is already corrected for this\. Needs 29\.1 wt%[^O]*$/,
  );
});

test('the system theme is followed until one is chosen', async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.launch('/');
  expect(await app.pageColour()).toBe('#0E1322');
  await app.tap('Switch to light theme');
  expect(await app.pageColour()).toBe('#EAF0F8');
});

test('the scale draws the estimate between its limits, and says so in words', async ({ app, page }) => {
  await app.launch('/tool/letdown');
  await type(app, { p1: '800', t1: '60', p2: '400', sg: '0.65', mdmt: '-20' });
  const scale = page.getByTestId('result-scale');
  await expect(scale).toHaveAccessibleName(
    /^Outlet temperature 31\.3 °F\. Likely .*Above .*MDMT −20 °F.*Below .*Hydrates 50\.4 °F/,
  );
  const [, band, mdmt, hydrates, dot] = await scale
    .locator('> :first-child > *')
    .evaluateAll((parts) => parts.map((part) => part.getBoundingClientRect().toJSON() as DOMRect));
  const middle = (box?: DOMRect) => (box ? box.x + box.width / 2 : NaN);
  const share = (middle(dot) - middle(mdmt)) / (middle(hydrates) - middle(mdmt));
  expect(Math.abs(share - (31.3 + 20) / (50.4 + 20))).toBeLessThan(0.01);
  expect(band?.left).toBeLessThan(middle(dot));
  expect(band?.right).toBeGreaterThan(middle(dot));
});

test('the numbers under the headline stand in one column', async ({ app, page }) => {
  for (const toolId of ['methanol', 'blowdown', 'flare', 'gas', 'pipe']) {
    await app.launch(`/tool/${toolId}`);
    await app.reads('result-panel', /Estimate only/);
    const edges = await page
      .getByTestId(/^output-/)
      .evaluateAll((rows) => rows.map((row) => (row.firstElementChild ?? row).getBoundingClientRect().right));
    expect(Math.max(...edges) - Math.min(...edges), toolId).toBeCloseTo(0, 0);
  }
});

test('a copy is reported only if it happened', async ({ app, page }) => {
  await app.launch('/tool/flare');
  await page.evaluate(() => void (navigator.clipboard.writeText = () => Promise.reject(new Error('Denied'))));
  await app.tap('Copy result');
  await app.reads('toast', 'Result copied');
  expect(await app.clipboard()).toMatch(/^Flare.*\n.*Estimate only/s);

  await page.evaluate(() => void (document.execCommand = () => false));
  await app.tap('Copy result');
  await app.reads('toast', 'Could not copy the result.');
});

test('/index.html opens Home', async ({ app, page }) => {
  // The test server would redirect it, and nginx does not.
  await page.route('/index.html', (route) => route.fulfill({ path: 'dist/index.html' }));
  await app.launch('/index.html');
  await app.sees('Calculators');
});

for (const [cause, bundle] of Object.entries({
  'a browser too old for the bundle': { contentType: 'text/javascript', body: 'syntax from the future' },
  'a sub-folder, where the bundle is not found': { status: 404 },
})) {
  base(`the page says what it needs in ${cause}`, async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('I understand')).toBeVisible();
    await expect(page.getByText('The app could not start')).toBeHidden();
    await page.route('/_expo/**', (route) => route.fulfill(bundle));
    await page.reload();
    for (const text of [/needs Safari .* Chrome/, /sub-folder/])
      await expect(page.getByText(text)).toBeInViewport();
  });
}
