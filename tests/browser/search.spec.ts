import { expect } from '@playwright/test';
import { GLOSSARY } from '@/lookup/glossary';
import { LONGEST_QUERY } from '@/lookup/search';
import { test } from './browserOperator';

test('the glossary scrolls to its last term, and a new search returns to the top', async ({ app, page }) => {
  await app.launch('/tool/glossary');
  const list = page.getByTestId('terms');
  const rows = list.getByRole('button');
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    expect(await rows.count()).toBe(GLOSSARY.length);
  }).toPass({ intervals: [100] });
  await app.fill('search', 'pressure');
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBe(0);
});

test('a new search returns Home to the top, and a long paste is cut short', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 400 });
  await app.launch('/');
  await app.fill('search', 'pressure');
  await page
    .getByTestId(/^tile-/)
    .last()
    .scrollIntoViewIfNeeded();
  await page.keyboard.insertText(' pressure'.repeat(100));
  await expect(page.getByText('Calculators')).toBeInViewport();
  expect(await page.getByTestId('search').inputValue()).toHaveLength(LONGEST_QUERY);
});
