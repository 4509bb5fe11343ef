import { expect, type Page } from '@playwright/test';
import { accepted, type, type Operator } from '@tests/journeys/operator';
import { test } from './browserOperator';

/** Low enough that a calculator's bar is always showing, so that it is watched with the panel. */
test.use({ viewport: { width: 390, height: 400 } });

/** Records each distinct state of the panel and the bar, at every change of the document. */
function watch(): void {
  const states: string[] = [];
  const part = (testID: string) => document.querySelector(`[data-testid=${testID}]`);
  const record = () => {
    const fields = document.querySelectorAll<HTMLInputElement>('[data-testid^=input-]');
    if (fields.length === 0 && !part('result-panel')) return;
    const typed = Array.from(fields, ({ value }) => value).join(' ');
    const state = `Typed ${typed}. ${part('result-bar')?.textContent} ${part('result-panel')?.outerHTML}`;
    if (state !== states.at(-1)) states.push(state);
  };
  const everything = { childList: true, characterData: true, attributes: true, subtree: true };
  new MutationObserver(record).observe(document, everything);
  record();
  Object.assign(window, { states });
}

async function statesSeen(page: Page): Promise<string[]> {
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 500)));
  return page.evaluate<string[]>('states');
}

interface Change {
  toolId: string;
  from?: Record<string, string>;
  act: (app: Operator) => Promise<void>;
  shows: [before: RegExp, after: RegExp];
}

const CHANGES: Record<string, Change> = {
  'Methanol from 20 to 30 °F': {
    toolId: 'methanol',
    from: { depression: '20' },
    act: (app) => type(app, { depression: '30' }),
    shows: [/^(?!.*Outside published range).*21\.5/s, /^(?!.*21\.5).*Outside published range.*29\.1/s],
  },
  'Purge from dilution to cycles': {
    toolId: 'purge',
    act: (app) => app.tap('Pressure cycles'),
    shows: [/Dilution purge/, /^(?!.*Dilution purge).*Pressure-cycle purge/s],
  },
  'the converter from 100 to 250 psig': {
    toolId: 'converter',
    act: (app) => type(app, { pressure: '250' }),
    shows: [/114\.696/, /264\.696/],
  },
  'the converter from pressures to temperatures': {
    toolId: 'converter',
    act: (app) => app.tap('Temperature'),
    shows: [/114\.696/, /15\.5556/],
  },
};

for (const [name, { toolId, from = {}, act, shows }] of Object.entries(CHANGES)) {
  test(`${name} shows the old result, then the new one, and nothing between`, async ({ app, page }) => {
    await app.launch(`/tool/${toolId}`);
    await app.reads('result-panel', /Estimate only/);
    await type(app, from);
    await page.evaluate(watch);
    await act(app);
    expect(await statesSeen(page)).toEqual(shows.map((text) => expect.stringMatching(text)));
  });
}

for (const [way, path] of Object.entries({ 'from Home': '/', 'by a link': '/tool/letdown' })) {
  test(`a stored letdown opened ${way} shows its own inputs and result first`, async ({ app, page }) => {
    const values = {
      p1: { value: '900', unit: 'psig' },
      t1: { value: '40', unit: 'degF' },
      p2: { value: '60', unit: 'psig' },
      mdmt: { value: '-20', unit: 'degF' },
    };
    const row = JSON.stringify({ toolId: 'letdown', values, updatedAt: '2027-01-06T06:00:00.000Z' });
    await page.addInitScript(watch);
    await app.launch(path, { ...accepted(), 'lastInputs:letdown': row });
    if (path === '/') await app.tapId('tile-letdown');
    await app.reads('result-value', '−29.8');
    // The panel is out of view, so it follows the first frame.
    const states = await statesSeen(page);
    expect(states).toEqual(
      Array(2).fill(expect.stringMatching(/^Typed 900 40 60 .*−29\.8.*Below your MDMT/s)),
    );
  });
}
