import { expect } from '@playwright/test';
import { type } from '@tests/journeys/operator';
import { test } from './browserOperator';

test('an edit in one window keeps what was typed in another', async ({ app, context }) => {
  await app.launch('/tool/letdown');
  const other = await context.newPage();
  await other.goto('/tool/letdown');
  await other.getByTestId('input-mdmt').fill('-20');
  await type(app, { p1: '900' });
  await app.holds('input-mdmt', '-20');
  await expect(other.getByTestId('input-p1')).toHaveValue('900');
  await app.relaunch('/tool/letdown');
  await app.holds('input-mdmt', '-20');
  await app.holds('input-p1', '900');
});

test('a change of theme in one window keeps the atmosphere set in another', async ({ app, context }) => {
  await app.launch('/');
  const other = await context.newPage();
  await other.goto('/settings');
  await other.getByTestId('input-atmosphere').fill('12.2');
  await other.getByText('Dark', { exact: true }).tap();
  await app.tap('Switch to light theme');
  await app.relaunch('/settings');
  await app.holds('input-atmosphere', '12.2');
});
