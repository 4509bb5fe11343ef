import assert from 'node:assert/strict';
import { holdsEach, sendTo, type, type Journeys, type Operator } from './operator';

async function sendLineToMethanol(app: Operator): Promise<void> {
  await app.relaunch('/tool/hydrate');
  await type(app, { pressure: '600', temperature: '45', sg: '0.65' });
  await sendTo(app, 'methanol');
}

const VALUES: Record<string, (app: Operator) => Promise<void>> = {
  pipe: async (app) => {
    await app.relaunch('/tool/pipe');
    await app.tapId('choice-nps');
    await app.tap('4 in');
    await app.tapId('choice-schedule');
    await app.tap('Sch 80');
    await sendTo(app, 'velocity');
  },
  gas: async (app) => {
    await app.relaunch('/tool/gas');
    await sendTo(app, 'all');
  },
};

export const secondCases: Journeys = {
  'Known rate asks for the water, and leaves the free water as it was': async (app) => {
    await app.launch('/tool/glycol');
    await type(app, { freeWater: '1' });
    await app.tap('Known rate');
    await app.reads('error-water', /Enter all the water/);
    await app.reads('result-value', '—');
    await type(app, { water: '9' });
    await app.tap('Saturated gas');
    await app.holds('input-freeWater', '1');
  },

  'a well’s saturation pressure does not outlive the next line': async (app) => {
    await app.launch('/tool/methanol');
    await type(app, { inletPressure: '2800' });
    await sendLineToMethanol(app);
    await type(app, { flow: '10', inletTemp: '100' });
    await app.holds('input-inletPressure', '');
    await app.reads('result-value', '67.8');
  },

  'a line sent after a letdown stays on Saturated gas': async (app) => {
    await app.launch('/tool/methanol');
    await app.tap('Known rate');
    await type(app, { water: '1' });
    await app.relaunch('/tool/letdown');
    await sendTo(app, 'methanol');
    await sendLineToMethanol(app);
    await type(app, { flow: '10', inletTemp: '100' });
    await app.reads('result-value', '67.8');
  },

  ...Object.fromEntries(
    [
      ['pipe', 'gas'],
      ['gas', 'pipe'],
    ].map((order): [string, Journeys[string]] => [
      `a ${order.join(' and then a ')} both stay in Gas velocity`,
      async (app) => {
        await app.launch('/tool/velocity');
        await type(app, { flow: '30' });
        for (const sender of order) await VALUES[sender]?.(app);
        await app.relaunch('/tool/velocity');
        await holdsEach(app, { id: '3.826', sg: '0.554', flow: '30' });
        await app.reads('flag-limit', /Above the erosional limit/);
        await app.lacks('example-flow');
      },
    ]),
  ),

  'a line’s example conditions arrive in Blowdown as examples': async (app) => {
    await app.launch('/tool/linefill');
    await type(app, { id: '7.981', length: '5000' });
    await sendTo(app, 'blowdown');
    await app.reads(
      'result-examples',
      'Still an example: orifice diameter, start pressure, start temperature, target pressure, gravity.',
    );
    await app.reads('example-p1', 'Example');
  },

  'a methanol dose says when it counts no free water': async (app) => {
    await app.launch('/tool/methanol');
    await type(app, { pressure: '400', temperature: '40', sg: '0.68', flow: '2', inletTemp: '90' });
    await app.reads('result-value', '14.8');
    await app.reads('result-status', /No free water is counted/);
    await app.reads('result-examples', 'Still an example: free water.');
    await type(app, { freeWater: '5' });
    await app.reads('result-value', '74.8');
    await app.seesNo(/No free water/);
  },

  'the last case is marked, unfolded, named and copied until it is typed, even as the same number': async (
    app,
  ) => {
    await app.launch('/tool/methanol');
    await app.tap('More inputs');
    await type(app, { flow: '2.2', condensate: '30' });
    await sendLineToMethanol(app);
    await app.reads('example-flow', 'Last case');
    await app.reads('example-condensate', 'Last case');
    await app.reads('result-examples', /^Last case: gas flow, condensate rate\.\s*Still an example: sat/);
    await app.relaunch('/tool/methanol');
    await type(app, { flow: '2.2' });
    await app.lacks('example-flow');
    await app.tap('Copy result');
    assert.match(await app.clipboard(), /^Last case: condensate rate\.$/m);
  },

  'an expander far from its formula leads with the flash': async (app) => {
    await app.launch('/tool/expander');
    await type(app, { p1: '1000', t1: '60', p2: '350', sg: '0.58' });
    await app.reads('result-value', '−46.2');
    await app.reads('output-t2', '−27.4 °F');
    await app.reads('methods', /^Soave–Redlich–Kwong flash/);
    await type(app, { k: '1.28' });
    await app.reads('methods', /^Ideal-gas isentropic/);
  },

  'Letdown names no method while a field is invalid': async (app) => {
    await app.launch('/tool/letdown');
    await type(app, { p1: '3000', t1: '' });
    await app.reads('methods', /named with the result/);
    await app.seesNo('Real-gas JT coefficient');
  },
};
