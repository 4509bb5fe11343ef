import assert from 'node:assert/strict';
import { accepted, keyIn, tapEach, type, type Journeys } from './operator';

export const referenceTools: Journeys = {
  'Home finds tools by operators’ words': async (app) => {
    await app.launch('/');
    await app.fill('search', 'meoh');
    await app.lacks('tile-hydrate');
    assert.deepEqual(await app.tiles(), ['methanol']);
    await app.fill('search', 'xyzzy');
    await app.sees(/No tool matches/);
    await app.tap('Clear search');
    await app.sees('Reference');
    assert.equal((await app.tiles()).length, 16);
  },

  'the theme toggle sets the opposite of the visible theme': async (app) => {
    await app.launch('/');
    await app.tap('Switch to dark theme');
    assert.equal(await app.pageColour(), '#0E1322');
    await app.tap('Switch to light theme');
    assert.deepEqual(await app.storedRows(), accepted({ theme: 'light' }));
  },

  'a pipe size offers only its own schedules, and hands off every digit in SI': async (app) => {
    await app.launch('/tool/pipe', accepted({ unitSystem: 'si' }));
    await app.tapId('choice-nps');
    await app.tap('22 in');
    await app.sees('Sch 40 is not listed here. Showing STD.');
    await app.tapId('choice-schedule');
    await app.seesNo('Sch 40');
    await app.tap('Sch 10S');
    await app.reads('result-value', '547.73');
    await tapEach(app, 'Use in…', 'Line fill');
    await app.holds('input-id', '547.7256');
  },

  'the converter lists every unit, and refuses less than a vacuum': async (app) => {
    await app.launch('/tool/converter');
    await type(app, { pressure: '0' });
    await app.tapId('unit-pressure');
    await app.tap('bara');
    await app.reads('output-barg', '−1.01325');
    await type(app, { pressure: '-1' });
    await app.reads('error-pressure', /perfect vacuum/);
    await app.tap('Temperature');
    await keyIn(app, 'temperature', '40-');
    await app.reads('output-degC', '−40');
    await app.tap('Flow');
    await app.reads('output-Sm3/d', '28,262.5');
    await app.tap('Gas volume');
    await app.reads('output-Sm3', '28.2625');
    await app.tap('Liquid rate');
    await type(app, { liquidRate: '1440' });
    await app.reads('output-gal/min', '1');
    await app.reads('output-L/min', '3.78541');
    await app.reads('methods', /NIST SP 811/);
  },

  'the atmosphere reaches results, and a refused one changes nothing': async (app) => {
    await app.launch('/tool/converter');
    await app.tap('Atmosphere: 14.696 psia');
    await type(app, { atmosphere: '12,250' });
    await app.tap('Back');
    await app.reads('output-psia', '112.25');
    await app.tap('Atmosphere: 12.25 psia');
    await app.tapId('unit-atmosphere');
    await keyIn(app, 'atmosphere', '1013');
    await app.reads('error-atmosphere', 'Must be at most 110 kPaa.');
    await app.tap('Back');
    await app.reads('output-psia', '112.25');
  },

  'a time reads in its natural unit until one is picked, and the chip steps on from it': async (app) => {
    await app.launch('/tool/blowdown');
    await app.reads('result-unit', /^min/);
    await type(app, { volume: '30' });
    await app.reads('result-unit', /^s/);
    await app.reads('result-likely', / s for/);
    await app.tapId('result-unit');
    await app.reads('result-unit', /^h/);
    await app.tapId('result-unit');
    await type(app, { volume: '30000' });
    await app.relaunch('/tool/blowdown');
    await app.reads('result-unit', /^min/);
  },

  'a glossary term is found by its abbreviation, and links to its tool': async (app) => {
    await app.launch('/tool/glossary');
    await app.fill('search', 'meg');
    await app.tap('Ethylene glycol (EG)');
    await app.sees(/stays in the water phase/);
    await app.tap('Ethylene glycol injection');
    await app.holds('input-lean', '80');
  },

  'SI reaches results and unedited tools, and never a typed number': async (app) => {
    await app.launch('/');
    await app.tapId('tile-hydrate');
    await app.tap('Back');
    await app.tapId('tile-linefill');
    await type(app, { z: '0.92' });
    await app.tapId('result-unit');
    await tapEach(app, 'Back', 'Settings', 'SI', 'Back');
    assert.deepEqual(Object.keys(await app.storedRows()).sort(), ['lastInputs:linefill', 'settings']);
    await app.tapId('tile-linefill');
    await app.holds('input-pressure', '500');
    await app.reads('result-value', '2.50');
    await app.reads('output-standard', '95.1');
    await app.tap('Back');
    await app.tapId('tile-hydrate');
    await app.holds('input-pressure', '4000');
  },
};
