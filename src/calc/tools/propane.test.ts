import { expectNear } from '@tests/support/expectNear';
import { psia, run } from '@tests/support/run';
import {
  testFieldErrors,
  testLimits,
  testMarks,
  testNamedMethods,
  testSlips,
  testTrends,
} from '@tests/support/testTool';

const GAS = { mode: 'gas' };

test('1 MMBtu/h at −40 °F from liquid at 100 °F', () => {
  expect(run('propane', { evaporator: -40 })).toMatchObject({
    value: expect.closeTo(5493, 0),
    outputs: { circulation: expect.closeTo(10211, 0), chillerPressure: expect.closeTo(16.1, 1) },
  });
});

test('the duty from a gas flow is its moles × its heat capacity × its cooling', () => {
  // cp/R is 7.60921 for gravity 0.6 at 1200 psia and 30 °F.
  const { outputs } = run('propane', { ...GAS, flow: 10, pressure: psia(1200), gasIn: 31, gasOut: 29 });
  expectNear(outputs.duty, (1e7 / 24 / 379.48276) * 1.985875 * 7.60921 * 2, 1e-3);
});

test('only a gas flow has a likely range, and it is the same share of the duty and both rates', () => {
  expect(run('propane').likely).toEqual({});
  const { outputs, likely } = run('propane', GAS);
  for (const key of ['boiloff', 'circulation'])
    expectNear(likely[key].high / outputs[key], likely.duty.high / outputs.duty, 1e-9);
});

testFieldErrors('propane', [
  [{ liquid: -21 }, 'liquid', /colder than the evaporator/],
  [{ evaporator: -100, liquid: 200 }, 'liquid', /Too warm/],
  [{ evaporator: -101 }, 'evaporator', 'Must be at least −100 °F.'],
  [{ ...GAS, gasOut: 60 }, 'gasOut', /colder than it enters/],
  [{ ...GAS, gasOut: -21 }, 'gasOut', /colder than the evaporator/],
]);

// Propane boils at −43.8 °F at sea level.
testLimits('propane', [
  [{ evaporator: -44 }, ['Chiller under vacuum: evaporator']],
  [{ evaporator: -43.5 }, []],
]);

test('at altitude the same chiller is not under vacuum', () => {
  expect(run('propane', { evaporator: -44 }, { atmPressureKpa: 85 }).flags).toEqual([]);
});

testMarks('propane', [
  [{ liquid: 150 }, 'liquid', 'liquid'],
  [{ ...GAS, evaporator: -40, gasOut: -34, sg: 0.65 }, 'outletTpr', 'gasOut'],
  [{ ...GAS, pressure: 1300 }, 'pressure', 'pressure'],
]);

testSlips('propane', [
  ['gravity lighter than methane', { ...GAS, sg: 0.065 }, 'checked', 'sg', { sg: 0.6 }],
  [
    'dense gas from gravity alone',
    { ...GAS, pressure: 1150, gasOut: 35, sg: 0.8 },
    'checked',
    'sg',
    { sg: 0.6 },
  ],
]);

testNamedMethods('propane', [[GAS, ['latentHeat', 'kareemHeat', 'sutton']]]);

testTrends('propane', [
  ['duty', 0, 20, 'rises'],
  ['evaporator', -40, 40, 'rises'],
  ['liquid', 0, 140, 'rises', 'circulation'],
]);
