import assert from 'node:assert/strict';
import { keyIn, tapEach, type, type Journeys } from './operator';

export const calculators: Journeys = {
  'a depression of 10 °C gives 19.8 wt%': async (app) => {
    await app.launch('/tool/methanol');
    await type(app, { depression: '20' });
    await app.tapId('unit-depression');
    await app.holds('input-depression', '11.1111');
    await type(app, { depression: '10' });
    await app.reads('output-wtPct', '19.8 wt%');
    await app.tapId('unit-depression');
    await app.holds('input-depression', '18');
  },

  '−30 is entered by touch alone': async (app) => {
    await app.launch('/tool/letdown');
    await keyIn(app, 'mdmt', '-30');
    await app.holds('input-mdmt', '-30');
    await app.lacks('error-mdmt');
  },

  '"1,200" psig is asked about, and "4,026" in is not': async (app) => {
    await app.launch('/tool/linefill');
    await type(app, { id: '4,026', pressure: '1,200' });
    await app.lacks('error-id');
    await app.reads('error-pressure', '1200 or 1.2?');
    await app.reads('result-value', '—');
    await app.tap('1200 psig');
    await app.holds('input-pressure', '1200');
    await app.reads('result-value', '88.4');
  },

  'bad input keeps its text, the method, the constraints and the estimate line': async (app) => {
    await app.launch('/tool/glycol');
    await type(app, { depression: '2..0' });
    await app.holds('input-depression', '2..0');
    await app.reads('error-depression', /one decimal mark/);
    await app.reads('result-panel', /—.*Hammerschmidt.*can freeze.*Estimate only/);
    await type(app, { depression: '85', lean: '65' });
    await app.reads('error-lean', /Too weak/);
    await app.reads('result-value', '—');
  },

  'a full cycle of a chip returns the typed text': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { pressure: '612,34567' });
    for (let tap = 0; tap < 6; tap += 1) await app.tapId('unit-pressure');
    await app.holds('input-pressure', '612,34567');
  },

  'a vessel filled to the top in mixed units is 100 % full': async (app) => {
    await app.launch('/tool/vessel');
    for (const chip of ['diameter', 'level', 'level', 'level']) await app.tapId(`unit-${chip}`);
    await type(app, { diameter: '72', level: '1828.8' });
    await app.reads('output-percentFull', '100 %');
    await app.reads('output-vapour', '0 ft³');
  },

  'a letdown tells a plant limit from a checked range, and copies both': async (app) => {
    await app.launch('/tool/letdown');
    await type(app, { p1: '900', t1: '-15', p2: '500', mdmt: '-20' });
    await app.reads('result-panel', /Below your MDMT.*below your MDMT of −20 °F.*Outside checked range/);
    await app.tap('Copy result');
    await app.sees('Result copied');
    const copied = await app.clipboard();
    for (const line of [
      /^Joule–Thomson letdown$/m,
      /Inlet pressure: 900 psig/,
      /Atmosphere in use: 14.696 psia/,
      /Outlet temperature: -4\d\.\d °F/,
      /Method: Soave–Redlich–Kwong flash; Katz/,
      /Below your MDMT\./,
      /Outside checked range\./,
      /Assumes sweet natural gas/,
      /Estimate only\. Check against your facility’s approved methods\.$/,
    ]) {
      assert.match(copied, line);
    }
  },

  'propane at 200 psig and 60 °F is liquid and has no Z': async (app) => {
    await app.launch('/tool/gas');
    await app.tapId('choice-gas');
    await app.tap('Propane (C3)');
    await type(app, { pressure: '200' });
    await app.reads('result-value', '—');
    await app.reads('result-error', /liquid/);
    await app.reads('output-molarMass', '44.1 g/mol');
  },

  'an analysis with 0.9 % C6+ is typed as printed': async (app) => {
    await app.launch('/tool/gas');
    await app.tapId('choice-gas');
    await app.tap('Mixture');
    await type(app, { C1: '86.1', C6plus: '0.9' });
    await app.reads('total', 'Total 100 mol%');
    await app.reads('result-value', /^0\.\d{3}$/);
  },

  'More inputs opens by itself when one of them is at fault': async (app) => {
    await app.launch('/tool/blowdown');
    await app.lacks('input-back');
    await app.tap('More inputs');
    await type(app, { back: '150' });
    await app.relaunch('/tool/blowdown');
    await app.reads('error-back', /cannot be above the target/);
    await type(app, { back: '0', z: '0.85' });
    await app.reads('result-value', '9.54');
    await app.tapId('result-unit');
    await app.reads('output-otherTime', '505 s');
  },

  'a mode changes the inputs and the method, and is remembered': async (app) => {
    await app.launch('/tool/purge');
    await app.lacks('input-charge');
    await app.tap('Pressure cycles');
    await app.relaunch('/tool/purge');
    await app.reads('methods', /Pressure-cycle purge/);
    await app.reads('result-value', '2');
  },

  'Reset inputs can be undone': async (app) => {
    await app.launch('/tool/flare');
    await type(app, { tip: '18' });
    await app.tap('Reset inputs');
    await app.holds('input-tip', '12');
    await app.tap('Undo');
    await app.holds('input-tip', '18');
  },

  'Undo outlasts a copy, and ends at the next edit or on leaving its tool': async (app) => {
    await app.launch('/');
    await app.tapId('tile-flare');
    await type(app, { tip: '18' });
    await tapEach(app, 'Reset inputs', 'Copy result', 'Undo');
    await app.holds('input-tip', '18');
    await app.tap('Reset inputs');
    await type(app, { flow: '7' });
    await app.seesNo('Undo');
    await tapEach(app, 'Reset inputs', 'Back');
    await app.seesNo('Undo');
  },

  'a length of 1e-100 is answered, and opens again': async (app) => {
    await app.launch('/tool/linefill');
    await type(app, { length: '1e-100' });
    await app.relaunch('/tool/linefill');
    await app.reads('result-value', '8.84e-102');
  },

  'a method’s name opens its page, in the units of the tool’s chips': async (app) => {
    await app.launch('/tool/expander');
    await app.tapId('unit-p1');
    await app.tapId('methods');
    await app.tapId('method-isentropic');
    await app.sees(/^Checked from .* to 1,415\spsia$/);
    await app.sees(
      /^Checked down to 1\.25 when inlet pressure is over 700\spsia and hydrocarbon gravity is over 0\.72$/,
    );
    await app.sees('No published range.');
    await app.sees(/^Expander outlet, by the ideal-gas formula, against CoolProp.*: 1500 points/);
    await app.relaunch('/settings');
    await tapEach(app, 'SI', 'About and method list');
    await app.tapId('method-towlerMokhatab');
    await app.sees('Published from 0.55 to 1');
    await app.sees(/^Checked from 243\.4\skPag to 34,370\skPag$/);
    await app.sees(/a review of these chart fits, not the original paper/);
  },
};
