import assert from 'node:assert/strict';
import { accepted, keyIn, remembering, tapEach, type, type Journeys, type Operator } from './operator';
import { randomKeys } from './randomKeys';
import { visits } from './visits';

const SI = accepted({ unitSystem: 'si', stdCondition: 'si' });

const HOLDING_60 = {
  ...accepted(),
  ...remembering('hydrate', { temperature: { value: '60', unit: 'degF' } }),
};

async function switchSystem(app: Operator, system: string, toolId: string): Promise<void> {
  await tapEach(app, 'Back', 'Settings', system, 'Back');
  await app.tapId(`tile-${toolId}`);
}

export const entries: Journeys = {
  ...visits,
  ...randomKeys,

  'a chip converts a number that was just typed, and offers to keep it': async (app) => {
    await app.launch('/tool/vessel');
    await app.tapId('unit-length');
    await app.seesNo(/^Keep /);
    await type(app, { diameter: '48' });
    await app.tapId('unit-diameter');
    await app.holds('input-diameter', '576');
    await app.tap('Keep 48 in');
    await app.holds('input-diameter', '48');
    await app.seesNo(/^Keep /);
    await app.tapId('unit-diameter');
    await app.holds('input-diameter', '1.2192');
    await app.sees('Keep 48 m');
    await app.tap('Reset inputs');
    await app.seesNo(/^Keep /);
  },

  'an offer stays on its own screen, and ends when another field is typed in': async (app) => {
    await app.launch('/tool/converter');
    await type(app, { pressure: '1,200' });
    await app.tap('Atmosphere: 14.696 psia');
    await app.seesNo('1200 psig');
    await tapEach(app, 'Back', '1.2 psig');
    await app.holds('input-pressure', '1.2');
    await app.launch('/tool/vessel');
    await type(app, { diameter: '48' });
    await app.tapId('unit-diameter');
    await app.tapId('input-length');
    await app.sees('Keep 48 in');
    await app.keys('9');
    await app.seesNo(/^Keep /);
  },

  'an atmosphere typed under the wrong unit can be kept': async (app) => {
    await app.launch('/settings');
    await keyIn(app, 'atmosphere', '93');
    await app.tapId('unit-atmosphere');
    await tapEach(app, 'Keep 93 kPaa', 'Done');
    await app.sees(/^In use: 13\.489 psia/);
  },

  'a chip never answers the comma question': async (app) => {
    await app.launch('/tool/purge');
    await app.tapId('unit-cf');
    await type(app, { cf: '1,000' });
    await app.tapId('unit-cf');
    await app.reads('error-cf', '1000 or 1?');
    await app.tap('1000 ppm');
    await app.tapId('unit-cf');
    await app.holds('input-cf', '0.1');
  },

  'an empty field follows the unit system, and the rest of its case stays': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { pressure: '700' });
    await switchSystem(app, 'SI', 'hydrate');
    await app.reads('unit-temperature', /^°C/);
    await app.reads('unit-pressure', /^psig/);
  },

  'an empty field stored in °F follows the system, until its chip is tapped': async (app) => {
    await app.launch('/tool/hydrate', {
      ...SI,
      ...remembering('hydrate', { temperature: { value: '', unit: 'degF' } }),
    });
    await app.reads('unit-temperature', /^°C/);
    await app.tapId('unit-temperature');
    await app.tap('Back');
    await app.relaunch('/tool/hydrate');
    await app.reads('unit-temperature', /^°F/);
  },

  'a field emptied on the way to a new number keeps its unit': async (app) => {
    await app.launch('/tool/hydrate', { ...HOLDING_60, ...SI });
    await type(app, { temperature: '' });
    await app.reads('unit-temperature', /^°F/);
  },

  'the defaults of a hidden mode stay with their case': async (app) => {
    await app.launch('/tool/purge');
    await type(app, { volume: '600' });
    await switchSystem(app, 'SI', 'purge');
    await app.tap('Pressure cycles');
    await app.reads('unit-charge', /^psig/);
  },

  'pasted cells, and feet and inches, are refused with their cause': async (app) => {
    await app.launch('/tool/vessel');
    for (const [length, cause] of [
      ['80\n100', /line break/],
      ["12'6", /feet and inches/],
      ['80\t100', /tab/],
    ] as const) {
      await type(app, { length });
      await app.reads('error-length', cause);
    }
    await type(app, { length: '80\n' });
    await app.lacks('error-length');
  },

  'Undo after two resets restores the typed case': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { pressure: '777' });
    await tapEach(app, 'Reset inputs', 'Reset inputs', 'Undo');
    await app.holds('input-pressure', '777');
  },

  'the converter resets within its category, and prints an extreme value short': async (app) => {
    await app.launch('/tool/converter');
    await app.tap('Length');
    await type(app, { length: '1e-40' });
    await app.reads('output-m', '3.048e-41');
    await app.tap('Reset inputs');
    await app.holds('input-length', '1');
  },

  'tapping the unit system in use keeps the standard conditions': async (app) => {
    const rows = accepted({ stdCondition: 'si' });
    await app.launch('/settings', rows);
    await tapEach(app, 'Field (US)', 'Back');
    assert.deepEqual(await app.storedRows(), rows);
  },
};
