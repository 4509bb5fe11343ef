import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { transformSync } from 'esbuild';
import { acceptance } from '@tests/journeys/acceptance';
import { test } from './browserOperator';
import { BUNDLES } from './site';

/** As named in docs/browser.md and public/index.html. */
const OLDEST = ['ios14.5', 'chrome85'];

/** Runs in the page, and takes away what one of those lacks. */
function removeLaterBuiltIns(): void {
  const later: [object, string][] = [
    [Array.prototype, 'at findLast findLastIndex toReversed toSorted toSpliced with'],
    [String.prototype, 'at isWellFormed toWellFormed'],
    [Set.prototype, 'union intersection difference isSubsetOf isSupersetOf isDisjointFrom'],
    [Object, 'hasOwn groupBy'],
    [Map, 'groupBy'],
    [Promise, 'withResolvers try'],
    [URL, 'canParse parse'],
    [Crypto.prototype, 'randomUUID'],
    [Object.getPrototypeOf(Object.getPrototypeOf([].values())), 'map filter find some every flatMap toArray'],
    [window, 'structuredClone requestIdleCallback BroadcastChannel reportError'],
  ];
  for (const [owner, names] of later)
    for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
}

test('the bundle holds no syntax that the oldest browsers lack', () => {
  const folder = join(__dirname, '../../dist', BUNDLES);
  const [bundle = ''] = readdirSync(folder).map((file) => readFileSync(join(folder, file), 'utf8'));
  // Chrome has read `?.` since 80. esbuild avoids it until 91, for a fault in calls with spread arguments.
  const supported = { 'optional-chain': true };
  const written = (target: string[]) => transformSync(bundle, { target, supported }).code;
  expect(written(OLDEST) === written(['esnext']), 'esbuild had to rewrite it').toBe(true);
});

test('the acceptance checks pass without later built-ins', async ({ app, page }) => {
  test.slow();
  await page.addInitScript(removeLaterBuiltIns);
  await app.launch('/tool/nothing');
  await app.tap('Go to Home');
  await app.fill('search', 'blow down a line');
  await app.tapId('tile-blowdown');
  await app.reads('result-value', /\d/);
  for (const journey of Object.values(acceptance)) {
    await journey(app);
    await page.context().setOffline(false);
  }
});
