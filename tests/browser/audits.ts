import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Contrast under 7:1 at any text size, and missing or wrong roles and names. */
export async function accessFaults(page: Page): Promise<string[]> {
  // The double-tap cover hides from axe whatever is under it.
  await expect(page.getByTestId('tap-cover')).toHaveCount(0);
  await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const checker = (window as unknown as { axe: typeof axe }).axe;
    const contrastRatio = { normal: { expected: 7 }, large: { expected: 7 } };
    checker.configure({ checks: [{ id: 'color-contrast', options: { contrastRatio } } as axe.Check] });
    const { violations, passes } = await checker.run({ runOnly: ['wcag2a', 'wcag2aa'] });
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
    return passes.some(({ id }) => id === 'color-contrast')
      ? faults
      : [...faults, 'No contrast was measured.'];
  });
}

/** Controls that are too small or have no role, and text that is cut off, broken mid-word or off the screen. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const name = (element: Element): string => element.ariaLabel ?? element.textContent.slice(0, 40);

    for (const element of document.querySelectorAll<HTMLElement>('body *')) {
      const box = element.getBoundingClientRect();
      if (!element.checkVisibility() || element.closest('svg, [aria-live], [data-testid=tap-cover]'))
        continue;
      const style = getComputedStyle(element);
      const isInput = element.tagName === 'INPUT';
      const isControl = isInput || ['button', 'link', 'radio'].includes(element.role ?? '');
      const least = isInput || element.dataset.testid?.startsWith('tile-') ? 64 : 56;
      if (isControl && (box.height < least - 0.5 || box.width < 55.5))
        faults.push(`Too small: ${name(element)}`);
      if (style.cursor === 'pointer' && !element.closest('[role]:not([role=main], [role=dialog])'))
        faults.push(`No role: ${name(element)}`);
      if (box.width > 0 && (box.left < -0.5 || box.right > innerWidth + 0.5))
        faults.push(`Off screen: ${name(element)}`);
      const holdsText = isInput || element.textContent !== '';
      if (holdsText && element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1)
        faults.push(`Cut off: ${name(element)}`);
    }

    const texts = document.createTreeWalker(document.querySelector('body')!, NodeFilter.SHOW_TEXT);
    for (let node = texts.nextNode(); node; node = texts.nextNode()) {
      if (node.parentElement?.closest('[aria-live]') || node.textContent?.startsWith('https:')) continue;
      for (const { 0: word, index } of node.textContent?.matchAll(/[A-Za-z]+|\d[\d,.]*\d/g) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (range.getClientRects().length > 1) faults.push(`Broken word: ${word}`);
      }
    }
    return faults;
  });
}

/** As the browser's own setting does. It holds from the next load. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.enable');
  await browser.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
}
