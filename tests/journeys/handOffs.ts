import assert from 'node:assert/strict';
import { accepted, holdsEach, sendTo, tapEach, type, type Journeys } from './operator';

/** Both inhibitor tools, each left with a depression typed for another case. */
function withStaleDepressions(): Record<string, string> {
  const values = { depression: { value: '3', unit: 'degF' } };
  const rows = ['methanol', 'glycol'].map((toolId) => [
    `lastInputs:${toolId}`,
    JSON.stringify({ toolId, values, updatedAt: '2027-01-06T06:00:00.000Z' }),
  ]);
  return { ...accepted(), ...Object.fromEntries(rows) };
}

export const handOffs: Journeys = {
  'from Home, hydrate risk leads to a methanol pump rate with no number typed twice': async (app) => {
    await app.launch('/');
    await app.tapId('tile-hydrate');
    await type(app, { pressure: '885.304', sg: '0.7', temperature: '40' });
    await app.reads('flag-limit', /Hydrates can form/);
    await app.tap('Use in…');
    await app.reads('send-flag', /Hydrates can form/);
    await app.tapId('send-methanol');
    await type(app, { flow: '10', inletTemp: '90' });
    // At 900 psia this case needs 82.26 gal/d, and 392.5 lb/d of water condenses.
    await app.reads('result-value', '82.3');
    await app.tapId('fold-working');
    await app.reads('output-condensed', /^39[23]$/);
    await app.tapId('result-unit');
    await app.reads('result-value', '3.43');
    await app.reads('result-unit', /^gal\/h/);
  },

  'Hydrate temperature sends its line to both inhibitors, and empties a typed depression': async (app) => {
    await app.launch('/tool/hydrate', withStaleDepressions());
    await type(app, { pressure: '750', sg: '0.68', temperature: '38' });
    for (const toolId of ['methanol', 'glycol']) {
      await sendTo(app, toolId);
      await holdsEach(app, { depression: '', pressure: '750', sg: '0.68', temperature: '38' });
      await app.tap('Back');
    }
  },

  'a letdown sends its outlet and inlet to both inhibitors': async (app) => {
    await app.launch('/tool/letdown', withStaleDepressions());
    await type(app, { p1: '800', t1: '60', p2: '400', sg: '0.65' });
    await app.tap('Use in…');
    // The outlet is at 31.3 °F.
    await app.reads('send-values', /Outlet temperature: 26 °F\s*The cold end of its likely range/);
    await app.reads('send-values', /emptied\s*Replaces your 3 °F/);
    await app.tap('Cancel');
    for (const toolId of ['methanol', 'glycol']) {
      await sendTo(app, toolId);
      await holdsEach(app, { depression: '', pressure: '400', inletPressure: '800', inletTemp: '60' });
      await app.reads('error-flow', /Enter the gas flow/);
      await type(app, { flow: '10' });
      // Hydrates form below 50.4 °F, the outlet is sent as 26 °F, and the margin is 5 °F.
      await app.tapId('fold-working');
      await app.reads('output-depression', '29.4 °F');
      await app.tap('Back');
    }
  },

  'a letdown’s typed hydrate temperature is dosed for, and so is an outlet that is only close': async (
    app,
  ) => {
    await app.launch('/tool/letdown');
    await type(app, { t1: '85', hydrateTemp: '65' });
    await sendTo(app, 'methanol');
    await app.reads('output-hydrateTemp', '65.0');
    await app.holds('input-temperature', '47');
    await app.tapId('fold-working');
    await app.reads('output-depression', '23.0 °F');
    await app.tap('Back');
    await type(app, { p1: '1950', p2: '160', t1: '135', sg: '0.67', hydrateTemp: '' });
    await app.reads('flag-limit', /hydrate/i);
    await sendTo(app, 'methanol');
    await app.reads('result-value', '42.8');
  },

  'a second case keeps nothing of the first': async (app) => {
    await app.launch('/');
    await app.tapId('tile-letdown');
    await type(app, { p1: '1400' });
    await sendTo(app, 'methanol');
    await app.holds('input-inletPressure', '1400');
    await app.relaunch('/tool/hydrate');
    await type(app, { pressure: '250', temperature: '35' });
    await sendTo(app, 'methanol');
    await type(app, { flow: '20', inletTemp: '90' });
    await app.holds('input-inletPressure', '');
    await app.reads('result-value', '165');
  },

  'a hand-off can be undone, to one tool or to all': async (app) => {
    await app.launch('/tool/hydrate', withStaleDepressions());
    await type(app, { temperature: '38' });
    await sendTo(app, 'glycol');
    await app.tap('Undo');
    await app.holds('input-depression', '3');
    await app.relaunch('/tool/gas');
    await sendTo(app, 'all');
    await app.tap('Undo');
    await app.relaunch('/tool/flare');
    await app.holds('input-sg', '0.65');
  },

  'a gas sends its gravity to every tool in one tap, and one with helium warns first': async (app) => {
    await app.launch('/');
    await app.tapId('tile-gas');
    await app.tapId('choice-gas');
    await tapEach(app, 'Mixture', 'Clear analysis', 'More inputs');
    await type(app, { C1: '97', He: '3' });
    await app.tap('Use in…');
    await app.reads('send-warning', /helium/);
    await app.tap('Cancel');
    await type(app, { C1: '90', C2: '10', He: '' });
    await app.tap('Use in…');
    await app.lacks('send-warning');
    await app.tapId('send-all');
    await app.tap('Back');
    for (const toolId of ['hydrate', 'methanol', 'letdown', 'blowdown', 'linefill', 'flare']) {
      await app.tapId(`tile-${toolId}`);
      await app.tap('Copy result');
      // (0.9 × 16.043 + 0.1 × 30.07) / 28.96
      assert.match(await app.clipboard(), /gravity.*: 0\.602/i);
      await app.tap('Back');
    }
  },

  'a vessel sends its vapour space to Blowdown, and its whole volume to Purge': async (app) => {
    await app.launch('/tool/vessel');
    await type(app, { diameter: '6', length: '20', level: '3' });
    // pi × 3² × 20, and two 2:1 heads of pi × 6³ / 24 each.
    for (const [toolId, volume] of Object.entries({ blowdown: '311', purge: '622' })) {
      await sendTo(app, toolId);
      await app.holds('input-volume', volume);
      await app.tap('Back');
    }
    await type(app, { level: '6' });
    await app.tap('Use in…');
    await app.sees(/Nothing to send to Blowdown time/);
    await app.lacks('send-blowdown');
  },

  'a line goes to Blowdown as a pipeline, and its volume to Purge': async (app) => {
    await app.launch('/tool/linefill');
    await type(app, { id: '4.026', length: '1000', pressure: '700', temperature: '55', sg: '0.6' });
    await sendTo(app, 'blowdown');
    await holdsEach(app, { id: '4.026', length: '1000', p1: '700', t1: '55', sg: '0.6' });
    await app.reads('unit-length', /^ft/);
    await app.reads('methods', /Weiss/);
    await app.tap('Back');
    await sendTo(app, 'purge');
    await app.tap('Copy result');
    assert.match(await app.clipboard(), /volume: 88\.4\d* ft³/i);
  },

  'a pipe’s bore goes to Line fill, Gas velocity, and Blowdown as a pipeline': async (app) => {
    await app.launch('/tool/pipe');
    for (const toolId of ['linefill', 'velocity', 'blowdown']) {
      await sendTo(app, toolId);
      await app.holds('input-id', '6.065');
      await app.tap('Back');
    }
  },
};
