import assert from 'node:assert/strict';
import { tapEach, type, type Journeys } from './operator';

export const resultCard: Journeys = {
  'the methanol dose counts what the gas takes': async (app) => {
    await app.launch('/tool/methanol');
    await app.tap('Known rate');
    for (const chip of ['pressure', 'water', 'water']) await app.tapId(`unit-${chip}`);
    await app.reads('unit-pressure', /^psia/);
    await app.reads('unit-water', /^lb\/d/);
    await type(app, { flow: '12.2', pressure: '830', temperature: '35.6', depression: '26.4', water: '21' });
    await app.reads('result-value', /^(5[5-9]|60)\.\d$/);
    // 21 lb/d of water at 26.6 wt% takes 7.60 lb/d, at 6.6 lb/gal.
    await app.lacks('output-rate');
    await app.tap('Copy result');
    assert.match(await app.clipboard(), /Rate for the water phase: 1\.15 gal\/d/);
    await app.tapId('fold-working');
    await app.reads('output-rate', '1.15 gal/d');
    await app.reads('methods', /Hammerschmidt.*Moshfeghian/);
  },

  'a result’s unit chip leaves Undo on offer, and its pick stays': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { pressure: '610' });
    await app.tap('Reset inputs');
    await app.tapId('result-unit');
    await app.tap('Undo');
    await app.holds('input-pressure', '610');
    await app.reads('result-unit', /^°C/);
  },

  'a letdown warns of hydrates without being asked': async (app) => {
    await app.launch('/tool/letdown');
    await app.lacks('flag-limit');
    await type(app, { p1: '800', t1: '60', p2: '400', sg: '0.65' });
    await app.reads('result-value', '31.3');
    await app.reads('result-panel', /31\.3.*Hydrates can form.*Temperature drop/);
    await app.reads('output-hydrateEstimate', '50.4 °F');
  },

  'a likely range follows the headline’s unit, is copied, and goes when a range flag is raised': async (
    app,
  ) => {
    await app.launch('/tool/letdown');
    await type(app, { p1: '800', t1: '60', p2: '400', sg: '0.65' });
    // The estimate is 31.3 °F, or −0.4 °C.
    await app.reads('result-likely', /^Likely 26 to 37\s°F for a typical sweet gas$/);
    await app.tapId('result-unit');
    await app.reads('result-likely', /^Likely −4 to 3\s°C for/);
    await app.tap('Copy result');
    assert.match(await app.clipboard(), /Outlet temperature: -0\.4 °C\. Likely -4 to 3 °C/);
    await type(app, { p1: '7000' });
    await app.reads('result-panel', /Outside checked range/);
    await app.lacks('result-likely');
  },

  'a limit inside the likely range is flagged, though the estimate clears it': async (app) => {
    await app.launch('/tool/letdown');
    await type(app, { p1: '2000', t1: '34', p2: '900', sg: '0.599', mdmt: '-30' });
    await app.reads('result-value', /^−2[23]\.\d$/);
    await app.reads('result-panel', /Close to your MDMT/);
  },

  'Line fill’s exact volume has no range, and its standard volume has': async (app) => {
    await app.launch('/tool/linefill');
    await app.reads('result-panel', /88\.4(?!.*Likely.*Standard volume).*Standard volume.*Likely/);
    await app.reads('result-likely', /^Likely 3,\d\d0 to 3,\d\d0\sscf for a typical sweet gas$/);
    await type(app, { z: '0.92' });
    await app.lacks('result-likely');
  },

  'the scale shows the plant’s limits in order, and only beside a value': async (app) => {
    await app.launch('/tool/letdown');
    await type(app, { p1: '800', t1: '60', p2: '400', sg: '0.65', mdmt: '-20' });
    await app.reads('result-scale', /^MDMT −20\s°F.*Hydrates 50\.4\s°F$/);
    await type(app, { p1: '' });
    await app.lacks('result-scale');
    await app.relaunch('/tool/hydrate');
    await app.lacks('result-scale');
    await type(app, { temperature: '70' });
    await app.reads('result-scale', /70\s°F$/);
    await app.relaunch('/tool/flare');
    await app.reads('result-scale', /0\.5$/);
    await app.relaunch('/tool/velocity');
    await app.reads('result-scale', /\d\sft\/s$/);
    await app.relaunch('/tool/blowdown');
    await app.lacks('result-scale');
  },

  'one row names every method, and opens each': async (app) => {
    await app.launch('/tool/letdown');
    await app.reads('methods', /^Real-gas JT coefficient\s*with SRK flash.*Sutton.*Kareem/);
    await app.tapId('methods');
    await app.tapId('method-sutton');
    await app.seesNo('Methods behind this result');
    await app.sees(/pseudo-critical/i);
    await app.tap('Back');
    await app.sees('Joule–Thomson letdown');
  },

  'an analysis is cleared in one action, which can be undone, and its total counts helium': async (app) => {
    await app.launch('/tool/gas');
    await app.tapId('choice-gas');
    await tapEach(app, 'Mixture', 'More inputs');
    await type(app, { He: '0.18', pressure: '650' });
    await app.reads('total', 'Total 100.18 mol%');
    await app.tap('Clear analysis');
    await app.reads('total', 'Total 0 mol%');
    await app.holds('input-He', '');
    await app.holds('input-pressure', '650');
    await app.tap('Undo');
    await app.holds('input-He', '0.18');
    await type(app, { C1: '86.82' });
    await app.reads('result-value', /^0\.\d{3}$/);
  },

  'a method’s page shows the case that it was opened from against each range': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { sg: '0.95', pressure: '750' });
    await app.tapId('methods');
    await app.reads('case-sg', 'This case: 0.95');
    await app.reads('scale-sg', /^Published\s0\.55Checked\s0\.9Checked\s0\.555Published\s1$/);
    await app.reads('case-pressure', 'This case: 750 psig');
    await app.lacks('case-h2s');
    await app.relaunch('/methods/towlerMokhatab');
    await app.lacks('case-sg');
  },

  'example values are marked, named and copied until each is typed, even as the same number': async (app) => {
    await app.launch('/tool/hydrate');
    await app.reads('result-examples', 'Still an example: pressure, gravity.');
    await app.tapId('unit-pressure');
    await type(app, { temperature: '70' });
    await app.relaunch('/tool/hydrate');
    await app.reads('example-pressure', 'Example');
    await app.lacks('example-temperature');
    await app.tapId('input-sg');
    await app.keys('0.65');
    await app.lacks('example-sg');
    await app.tap('Copy result');
    assert.match(await app.clipboard(), /^Still an example: pressure\.$/m);
    await type(app, { pressure: '600' });
    await app.lacks('result-examples');
  },

  'a result’s range flags share one banner': async (app) => {
    await app.launch('/tool/letdown');
    await type(app, { p1: '1000', t1: '400', p2: '400', sg: '0.95' });
    await app.reads(
      'flag-checked',
      /^\W*Outside checked range(?=.*Gas gravity is 0\.95)(?=.*Inlet temperature is 400)/,
    );
  },

  'Hydrate temperature warns of ice, and dry gas gets a dew point in place of the flag': async (app) => {
    await app.launch('/tool/hydrate');
    await type(app, { pressure: '30', temperature: '28' });
    await app.reads('flag-limit', /Water can freeze/);
    await app.relaunch('/tool/letdown');
    await type(app, { t1: '70' });
    await app.reads('flag-limit', /Hydrates can form/);
    await app.tap('Dry gas');
    await app.lacks('flag-limit');
    await app.reads('result-status', /water dew point under \d+ °F/);
  },

  'each of several choices has a label': async (app) => {
    await app.launch('/tool/blowdown');
    await app.reads('page', /System\s*Vessel.*Model\s*Isothermal/);
  },
};
