import { sendTo, tapEach, type, type Journeys, type Operator } from './operator';

async function typeAnalysis(app: Operator, parts: Record<string, string>): Promise<void> {
  await app.launch('/tool/gas');
  await app.tapId('choice-gas');
  await tapEach(app, 'Mixture', 'Clear analysis');
  await type(app, parts);
}

async function hasNoRangeFlag(app: Operator): Promise<void> {
  await app.lacks('flag-checked');
  await app.lacks('flag-published');
}

export const ownGas: Journeys = {
  'a sour analysis gives a hydrate temperature, a letdown and a methanol rate, with no range flag': async (
    app,
  ) => {
    await typeAnalysis(app, { C1: '80', C2: '5.8', C3: '2.7', nC4: '1.5', N2: '1', CO2: '3', H2S: '6' });
    await sendTo(app, 'all');

    await app.relaunch('/tool/hydrate');
    await app.reads('fold-gas', /^N2 1 %, CO2 3 %, H2S 6 %/);
    await type(app, { pressure: '800' });
    await app.reads('result-value', '67.4');
    await app.reads('result-likely', /^Likely 6\d to 7\d °F$/);
    await app.reads('methods', /^Munck/);
    await hasNoRangeFlag(app);

    await app.relaunch('/tool/letdown');
    await type(app, { p1: '1000', t1: '90', p2: '500' });
    await app.reads('methods', /^Soave–Redlich–Kwong flash of your gas\s*with Munck/);
    await app.reads('result-likely', /^Likely 5\d to 6\d °F$/);
    await hasNoRangeFlag(app);

    await sendTo(app, 'methanol');
    await app.reads('result-value', /^[1-9]\d\.\d$/);
    await app.reads('methods', /^Hammerschmidt\s*with Munck/);
    await hasNoRangeFlag(app);
  },

  'the gas is folded under its gravity, and opens by itself to ask for the CO2': async (app) => {
    await app.launch('/tool/linefill');
    await app.lacks('input-n2');
    await app.tap('Assumes typical N2 and CO2, no H2S');
    await type(app, { pressure: '1000', sg: '0.7', h2s: '4' });
    await app.relaunch('/tool/linefill');
    await app.reads('flag-checked', /Enter the CO2/);
    await type(app, { n2: '16', co2: '0.5', h2s: '' });
    await app.reads('output-z', '0.843');
    await app.tapId('methods');
    await app.tapId('method-correctedSutton');
    await app.reads('case-n2', 'This case: 16 mol%');
  },

  'a laboratory’s 100.53 % has no Z until it is scaled, which can be undone': async (app) => {
    await typeAnalysis(app, { C1: '90.53', C2: '10' });
    await app.reads('result-error', 'Total must be 100 %');
    await app.tap('Scale to 100 %');
    await app.holds('input-C2', '9.9473');
    await app.reads('result-value', /^0\.\d{3}$/);
    await app.tap('Undo');
    await app.holds('input-C1', '90.53');
    await type(app, { C1: '80' });
    await app.seesNo('Scale to 100 %');
  },
};
