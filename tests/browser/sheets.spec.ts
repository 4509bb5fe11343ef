import { expect } from '@playwright/test';
import type { Operator } from '@tests/journeys/operator';
import { test } from './browserOperator';

/** Sheets that open another screen as they close: the tool, the tap that opens the sheet, the tap in it, and where it leads. */
const LEADING_ON: Record<string, [string, (app: Operator) => Promise<void>, string, RegExp]> = {
  'a hand-off': ['pipe', (app) => app.tap('Use in…'), 'Gas velocity', /tool\/velocity$/],
  'the method list': ['linefill', (app) => app.tapId('methods'), 'Line pack', /methods\/linePack/],
  'a glossary term': [
    'glossary',
    (app) => app.fill('search', 'hydrate').then(() => app.tap('Hydrate')),
    'Hydrate temperature',
    /tool\/hydrate$/,
  ],
};

test('Back closes a sheet and leaves its tool as it was, and the next Back leaves', async ({ app, page }) => {
  await app.launch('/');
  await app.tapId('tile-blowdown');
  await app.tap('More inputs');
  const fields = await page.getByTestId(/^input-/).count();
  for (let visit = 0; visit < 2; visit++) {
    await app.tapId('source');
    await app.sees('Opens in browser');
    await page.goBack();
    await app.seesNo('Opens in browser');
    await expect(page).toHaveURL('/tool/blowdown');
    await expect(page.getByTestId(/^input-/)).toHaveCount(fields);
  }
  await page.goBack();
  await app.sees('Calculators');
});

test('Back closes a sheet in a tool that was opened by its address', async ({ app, page }) => {
  await app.launch('/tool/pipe');
  await app.tapId('choice-nps');
  await app.sees('Cancel');
  await page.goBack();
  await app.seesNo('Cancel');
  await app.reads('result-value', '6.065');
});

test('a cancelled sheet leaves no step behind, even after Forward', async ({ app, page }) => {
  await app.launch('/');
  await app.tapId('tile-pipe');
  await app.tapId('choice-nps');
  await app.tap('Cancel');
  await app.lacks('tap-cover');
  await page.goForward();
  await page.waitForFunction(() => !history.state.isOverlay);
  await page.goBack();
  await app.sees('Calculators');
});

for (const [name, [toolId, open, row, address]] of Object.entries(LEADING_ON)) {
  for (const whose of ['browser', 'app']) {
    test(`after ${name}, each of the ${whose}’s Backs goes back one screen`, async ({ app, page }) => {
      const back = () => (whose === 'app' ? app.tap('Back') : page.goBack());
      await app.launch('/');
      await app.tapId(`tile-${toolId}`);
      await open(app);
      await page.getByRole('dialog').getByText(row).first().tap();
      await expect(page).toHaveURL(address);
      await back();
      await expect(page).toHaveURL(`/tool/${toolId}`);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await back();
      await app.sees('Calculators');
      await page.goBack();
      await expect(page).toHaveURL('/metadata.json');
    });
  }
}
