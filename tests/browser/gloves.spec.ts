import { expect } from '@playwright/test';
import { accessFaults, layoutFaults, setTextSize } from './audits';
import { test } from './browserOperator';
import { SCENES } from './scenes';

for (const [topic, scenes] of Object.entries(SCENES)) {
  for (const colorScheme of ['dark', 'light'] as const) {
    test(`check 9: ${topic} have 7:1 contrast, roles and names in the ${colorScheme} theme`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });
      // axe measures only what is in view.
      await page.setViewportSize({ width: 390, height: 4000 });
      for (const [name, scene] of Object.entries(scenes)) {
        await scene(app);
        expect.soft(await accessFaults(page), name).toEqual([]);
      }
    });
  }

  for (const textPercent of [100, 200]) {
    test(`${topic} fit gloves and narrow screens with text at ${textPercent} %`, async ({ app, page }) => {
      await setTextSize(page, textPercent);
      for (const [name, scene] of Object.entries(scenes)) {
        await scene(app);
        expect(await page.evaluate(() => getComputedStyle(document.body).fontSize)).toBe(
          `${(16 * textPercent) / 100}px`,
        );
        for (const width of [320, 390]) {
          await page.setViewportSize({ width, height: 700 });
          await page.evaluate(
            () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
          );
          expect.soft(await layoutFaults(page), `${name} at ${width} pt`).toEqual([]);
        }
      }
    });
  }
}
