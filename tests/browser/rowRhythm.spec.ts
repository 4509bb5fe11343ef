import { expect } from '@playwright/test';
import { test } from './browserOperator';

test('a card’s rows are one target apart, with a chip or without', async ({ app, page }) => {
  await app.launch('/tool/gas');
  await app.sees('Pseudo-critical pressure');
  const middles = await page
    .getByTestId(/^output-/)
    .evaluateAll((numbers) =>
      numbers.map((number) => number.getBoundingClientRect()).map(({ top, bottom }) => (top + bottom) / 2),
    );
  expect(middles.slice(1).map((middle, row) => Math.round(middle - Number(middles[row])))).toEqual([
    56, 56, 56,
  ]);
});
