import assert from 'node:assert/strict';
import { accepted, CALCULATORS, FRESH_INSTALL, tapEach, type, type Journeys } from './operator';

export const acceptance: Journeys = {
  'check 1: a fresh install shows the disclaimer, then 16 tools in 4 groups': async (app) => {
    await app.launch('/', FRESH_INSTALL);
    for (const statement of [
      /field estimation tool/,
      /Not design software/,
      /no certified or stamped result/,
      /never be the only basis for a safety-critical decision/,
      /your facility’s approved methods/,
    ]) {
      await app.sees(statement);
    }
    assert.deepEqual(await app.tiles(), []);
    await app.tap('I understand');
    for (const group of [
      'Hydrates and injection',
      'Pressure and temperature',
      'Volumes and flow',
      'Reference',
    ]) {
      await app.sees(group);
    }
    assert.equal((await app.tiles()).length, 16);
    await app.relaunch('/');
    await app.sees('Calculators');
  },

  'check 2: a depression of 20 °F needs 21.5 wt% of methanol, by Hammerschmidt': async (app) => {
    await app.launch('/');
    await app.tapId('tile-methanol');
    await type(app, { depression: '20' });
    await app.reads('output-wtPct', '21.5 wt%');
    await app.reads('methods', /Hammerschmidt/);
  },

  'check 3: above 25 wt% the banner shows, and so does the result': async (app) => {
    await app.launch('/tool/methanol');
    await app.lacks('flag-published');
    await app.tap('Known rate');
    await type(app, { depression: '30', water: '5' });
    await app.reads('flag-published', /Outside published range.*Needs 29.1 wt%; published up to 25 wt%/);
    await app.reads('result-value', '160');
    await app.tapId('fold-working');
    await app.reads('output-rate', '109 gal/d');
  },

  'check 4: the hydrate result carries the sweet-gas constraint': async (app) => {
    await app.launch('/tool/hydrate');
    await app.reads('constraints', /sweet natural gas; no free water chemistry effects/);
  },

  'check 5: line fill values and units survive a full quit': async (app) => {
    await app.launch('/tool/linefill');
    await app.tapId('unit-length');
    await type(app, { id: '7,981', length: '12.5' });
    await app.tapId('result-unit-standard');
    await app.relaunch('/');
    await app.tapId('tile-linefill');
    await app.holds('input-id', '7,981');
    await app.holds('input-length', '12.5');
    await app.reads('unit-length', /^mi/);
    await app.reads('result-unit-standard', /^Mscf/);
  },

  'check 6: Clear all returns every tool to its defaults': async (app) => {
    await app.launch('/', accepted({ theme: 'dark' }));
    const edits = [
      ['hydrate', 'input-pressure', '600'],
      ['flare', 'input-tip', '12'],
    ] as const;
    for (const [tool, field] of edits) {
      await app.tapId(`tile-${tool}`);
      await app.fill(field, '77');
      await app.tap('Back');
    }
    await tapEach(app, 'Settings', 'Clear all remembered inputs', 'Cancel');
    assert.equal(Object.keys(await app.storedRows()).length, 3);
    await tapEach(app, 'Clear all remembered inputs', 'Clear all', 'Back');
    for (const [tool, field, usual] of edits) {
      await app.tapId(`tile-${tool}`);
      await app.holds(field, usual);
      await app.tap('Back');
    }
    assert.deepEqual(await app.storedRows(), accepted({ theme: 'dark' }));
  },

  'check 7: with no network, every calculator gives a result': async (app) => {
    await app.launch('/');
    await app.goOffline();
    for (const tool of CALCULATORS) {
      await app.tapId(`tile-${tool}`);
      await app.reads('result-value', /^−?[\d,.]+$/);
      await app.reads('result-panel', /Estimate only/);
      await app.lacks('result-error');
      await app.tap('Back');
    }
  },

  'check 8: Source opens the browser only on confirmation': async (app) => {
    await app.launch('/tool/blowdown');
    await app.tapId('source');
    await app.sees('Opens in browser');
    await app.sees(/Botros, Jungowski & Weiss \(1989\)/);
    await app.tap('Cancel');
    await app.seesNo('Opens in browser');
    assert.deepEqual(await app.openedLinks(), []);
    await app.tapId('source');
    await app.tap('Open browser');
    assert.deepEqual(await app.openedLinks(), ['https://doi.org/10.1002/cjce.5450670402']);
  },

  // The contrast half of this check is in palettes.test.ts and, on every screen, in gloves.spec.ts.
  'check 9: high-contrast light reaches every kind of screen': async (app) => {
    await app.launch('/settings', accepted({ theme: 'dark' }));
    assert.equal(await app.pageColour(), '#0E1322');
    await app.tap('High-contrast light');
    assert.equal(await app.pageColour(), '#EAF0F8');
    for (const path of [
      '/',
      '/disclaimer',
      '/tool/flare',
      '/tool/converter',
      '/tool/glossary',
      '/methods/kay',
    ]) {
      await app.relaunch(path);
      assert.equal(await app.pageColour(), '#EAF0F8');
    }
  },

  'check 10: 1000 ft of 4.026 in line holds 88.4 ft³': async (app) => {
    await app.launch('/tool/linefill');
    await app.reads('methods', /Line pack.*Sutton.*Kareem/);
    await type(app, { id: '4.026', length: '1000', pressure: '500', temperature: '60', z: '0.92' });
    await app.reads('result-value', '88.4');
    await app.reads('output-standard', '3,370');
    await app.reads('result-status', /^scf is at 60 °F and 14.696 psia/);
    await app.seesNo(/Sutton/);
  },

  'check 11: a mixture that sums to 98 gives no Z': async (app) => {
    await app.launch('/tool/gas');
    await app.tapId('choice-gas');
    await app.tap('Mixture');
    await type(app, { C1: '85' });
    await app.reads('total', 'Total 98 mol%');
    await app.reads('result-error', 'Total must be 100 %');
    await app.reads('result-value', '—');
  },

  'check 12: 6 in Sch 40 goes to Gas velocity as 6.065 in': async (app) => {
    const values = { id: { value: '200', unit: 'mm' }, flow: { value: '33', unit: 'MMSCFD' } };
    const row = JSON.stringify({ toolId: 'velocity', values, updatedAt: '2027-01-06T06:00:00.000Z' });
    await app.launch('/tool/pipe', { ...accepted(), 'lastInputs:velocity': row });
    await app.reads('result-value', '6.065');
    await tapEach(app, 'Use in…', 'Gas velocity');
    await app.holds('input-flow', '33');
    await app.holds('input-id', '6.065');
    await app.reads('unit-id', /^in/);
    await app.tap('Back');
    await app.sees('Pipe schedule');
  },
};
