import { keyIn, type, type Journeys } from './operator';

export const settingsToMake: Journeys = {
  'a freezing choke says what to heat its inlet to, and that clears it': async (app) => {
    await app.launch('/tool/letdown');
    await app.lacks('output-inletNeeded');
    await type(app, { p1: '2800', p2: '850', sg: '0.68' });
    await app.reads('output-inletNeeded', '150 °F');
    await keyIn(app, 't1', '147');
    await app.reads('bar-second', 'Heat the inlet to 150 °F');
    await keyIn(app, 't1', '150');
    await app.lacks('flag-limit');
    await app.lacks('output-inletNeeded');
  },

  'a line in hydrates says what pressure clears it': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { temperature: '45' });
    await app.reads('output-clearBelow', '171');
    await app.reads('result-status', /from both sides/);
    await type(app, { pressure: '171' });
    await app.lacks('flag-limit');
  },

  'a chiller’s gauge takes the place of its temperature, until it is emptied': async (app) => {
    await app.launch('/tool/propane');
    await app.reads('result-unit-chillerPressure', /^psig/);
    await type(app, { suction: '8' });
    await app.reads('output-evaporator', '−25.2');
    await app.reads('unused-evaporator', 'Not used');
    await type(app, { suction: '' });
    await app.lacks('output-evaporator');
    await app.reads('example-evaporator', 'Example');
  },

  'a line’s gas can be read in Nm³': async (app) => {
    await app.launch('/tool/blowdown');
    await app.reads('output-vented', '36,300');
    for (let tap = 0; tap < 5; tap += 1) await app.tapId('result-unit-vented');
    // A normal cubic metre is 37.33 scf.
    await app.reads('output-vented', /^97[1-3]$/);
    await app.reads('result-status', /Nm³ is at 0\s°C/);
  },
};
