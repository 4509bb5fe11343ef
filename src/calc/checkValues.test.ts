import { expectNear } from '@tests/support/expectNear';
import { psia, run } from '@tests/support/run';
import { kareemCompressibility } from './methods/kareemZ';

test('hydrate: 500 psia at gravity 0.7', () => {
  const { outputs } = run('hydrate', { pressure: psia(500), sg: 0.7, temperature: 70 });
  expect(outputs.hydrateTemp).toBeCloseTo(54.85, 2);
  expect(outputs.margin).toBeCloseTo(15.15, 2);
});

test.each([
  ['methanol', 21.51, 14.53],
  ['glycol', 34.69, 29.25],
])('%s: 20 °F on 1 bbl/d', (tool, wtPct, rate) => {
  expect(run(tool, { depression: 20, flow: '' })).toMatchObject({
    unit: 'gal/d',
    value: expect.closeTo(rate, 2),
    outputs: { wtPct: expect.closeTo(wtPct, 2) },
  });
});

test('a depression of 10 °C is 18 °F', () => {
  expect(run('methanol', { depression: [10, 'degC'] }).outputs.wtPct).toBeCloseTo(19.8, 1);
});

test('glycol holds a rich strength only when it is above the minimum', () => {
  // 70 wt% rich from 80 wt% lean takes 7 lb of lean per lb of water, and a barrel of water is 350.154 lb.
  expect(run('glycol', { rich: 70 })).toMatchObject({
    outputs: { massRate: expect.closeTo(7 * 350.154, 2) },
    rows: [{ label: 'Rate to hold the rich strength' }, {}, {}, {}],
  });
  expect(run('glycol', { depression: 20, rich: 20 })).toMatchObject({ value: expect.closeTo(29.25, 2) });
});

test('Kareem’s Z, and Z from gravity', () => {
  expect(kareemCompressibility(1.5006, 3.1995)).toBeCloseTo(0.7667583, 6);
  expect(run('linefill', { pressure: psia(1000) }).outputs.z).toBeCloseTo(0.80338, 5);
});

test('propane at 60 °F is a vapour at 50 psia and a liquid at 200', () => {
  const at = (pressure) => run('gas', { gas: 'C3', pressure });
  expect(at(psia(50))).toMatchObject({ value: expect.closeTo(0.93795, 5), methodId: 'virialZ', flags: [] });
  for (const liquid of [at(psia(200)), at(200), run('gas', { ...EMPTY_ANALYSIS, C3: 100, pressure: 200 })]) {
    expect(liquid).toMatchObject({
      value: null,
      error: expect.stringMatching(/liquid/),
      flags: [{ kind: 'checked' }],
      outputs: { z: null, molarMass: 44.0956, tpc: 665.8 },
    });
  }
});

const EMPTY_ANALYSIS = { gas: 'mixture', C1: '', C2: '', C3: '', nC4: '', N2: '', CO2: '' };

test('letdown: 1000 psia and 80 °F to 300 psia', () => {
  const { outputs } = run('letdown', { p1: psia(1000), t1: 80, p2: psia(300) });
  expect(outputs.t2).toBeCloseTo(33.661, 3);
  expect(outputs.drop).toBeCloseTo(46.339, 3);
  expect(outputs.mu).toBeCloseTo(46.339 / 700, 5);
});

test('expander: 900 psia and −30 °F to 300 psia at 85 %', () => {
  expect(run('expander', { p1: psia(900), p2: psia(300), efficiency: 85 }).value).toBeCloseTo(-111.8, 1);
  const { outputs } = run('expander', { efficiency: 100 });
  expect(outputs.t2).toBeCloseTo(outputs.t2s, 9);
});

test.each([
  [100, 572.3, 504.9],
  [0, 1182, 1192],
])('blowdown to %d psig', (target, isothermal, adiabatic) => {
  const { outputs } = run('blowdown', { z: 0.85, target });
  expectNear(outputs.time, isothermal, 4e-4);
  expectNear(outputs.otherTime, adiabatic, 4e-4);
  expect(run('blowdown', { z: 0.85, target, mode: 'adiabatic' }).value).toBe(outputs.otherTime);
});

test('the guideline time runs to half the gauge design pressure, where the vessel passes it', () => {
  expectNear(run('blowdown', { z: 0.85, design: 200 }).outputs.guidelineTime, 572.3, 4e-4);
  expect(run('blowdown', { design: 2400 }).outputs.guidelineTime).toBeNull();
  expect(run('blowdown').outputs.guidelineTime).toBeNull();
});

test('dilution by a factor of 10 takes 2.303 volumes, and less nitrogen at altitude', () => {
  const { outputs } = run('purge', { c0: 20, cf: [20000, 'ppm'] }, { atmPressureKpa: 101.325 * 0.8 });
  expect(outputs.changes).toBeCloseTo(2.302585, 6);
  expect(outputs.purgeVolume).toBeCloseTo(1151.29, 2);
  expect(outputs.nitrogen).toBeCloseTo(921.03, 1);
});

test('a pressure ratio of exactly 3 takes 21 % to 7 % in one cycle', () => {
  const cycle = (cf) =>
    run('purge', { mode: 'cycles', c0: 21, cf, charge: [3, 'bara'] }, { atmPressureKpa: 100 });
  expect(cycle(7)).toMatchObject({
    methodId: 'cyclePurge',
    outputs: { cycles: 1, residual: expect.closeTo(7, 9), nitrogen: expect.closeTo(986.92, 1) },
  });
  expect(cycle(6.99).value).toBe(2);
});

test('propane: 1 MMBtu/h at −40 °F from liquid at 100 °F', () => {
  const { outputs } = run('propane', { evaporator: -40 });
  expect(outputs.boiloff).toBeCloseTo(5493, 0);
  expect(outputs.circulation).toBeCloseTo(10211, 0);
  expect(outputs.chillerPressure).toBeCloseTo(16.1, 1);
});

test('line fill with Z 0.92', () => {
  const { outputs } = run('linefill', { z: 0.92 });
  expect(outputs.actual).toBeCloseTo(88.405, 3);
  expect(outputs.standard).toBeCloseTo(3365.4, 1);
});

test('vessel: vertical, 2:1 heads, 132 in × 120 in, level 60 in', () => {
  const { value } = run('vessel', {
    orientation: 'vertical',
    diameter: [132, 'in'],
    length: [120, 'in'],
    level: [60, 'in'],
  });
  expect((value * 1728) / 231).toBeCloseTo(2902.83, 2);
});

test('velocity with Z 0.88', () => {
  expect(run('velocity', { z: 0.88 }).outputs).toMatchObject({
    velocity: expect.closeTo(19.0, 1),
    erosional: expect.closeTo(57.6, 1),
  });
});

test('flare: the example of API RP 521', () => {
  const flow = ((100000 / 46.1) * 379.48276 * 24) / 1e6;
  const { outputs } = run('flare', { flow, sg: 46.1 / 28.9655, temperature: 760 - 459.67, k: 1.1, tip: 18 });
  expect(outputs.mach).toBeCloseTo(0.199, 3);
  expect(outputs.massRate).toBeCloseTo(100000, 3);
});

test.each(['flare', 'velocity'])('%s gives the flow at the limit even at zero flow', (tool) => {
  expect(run(tool, { flow: 0 })).toMatchObject({ value: 0, outputs: { maxFlow: run(tool).outputs.maxFlow } });
});
