import { expectNear } from '@tests/support/expectNear';
import { run } from '@tests/support/run';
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

test('a rich gas takes CoolProp’s 131,000 Btu/h for each MMSCFD, with what condenses', () => {
  const { outputs, outOfRange } = run('propane', {
    ...GAS,
    flow: 10,
    pressure: 800,
    gasIn: 45,
    gasOut: -15,
    sg: 0.72,
  });
  expectNear(outputs.duty, 1310000, 0.02);
  expect(outOfRange).toEqual([]);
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
  [{ ...GAS, evaporator: -50, gasOut: -45 }, 't2', 'gasOut'],
  [{ ...GAS, pressure: 1300 }, 'p1', 'pressure'],
  [{ ...GAS, gasIn: 130 }, 't1', 'gasIn'],
]);

testSlips('propane', [['gravity lighter than methane', { ...GAS, sg: 0.065 }, 'checked', 'sg', { sg: 0.6 }]]);

testNamedMethods('propane', [[GAS, ['latentHeat', 'soaveFlash']]]);

testTrends('propane', [
  ['duty', 0, 20, 'rises'],
  ['evaporator', -40, 40, 'rises'],
  ['liquid', 0, 140, 'rises', 'circulation'],
]);

test('a gauge of 8 psig is an evaporator at −25.2 °F, whatever that field holds', () => {
  const { outputs, rows, examples, inputs, constraints } = run('propane', { suction: 8, evaporator: 'x' });
  expect(outputs.evaporator).toBeCloseTo(-25.2, 1);
  expectNear(outputs.circulation, run('propane', { evaporator: -25.2 }).outputs.circulation, 1e-3);
  expect(rows.map(({ key }) => key)).toEqual(['boiloff', 'circulation', 'duty', 'evaporator']);
  expect(inputs).not.toHaveProperty('evaporator');
  expect(examples).not.toContain('evaporator temperature');
  expect(constraints.join()).toMatch('Ethane in it makes the chiller colder');
});

test('the gauge is held to the same rules as the temperature', () => {
  expect(run('propane', { suction: -3 }).flags).toMatchObject([
    { heading: 'Chiller under vacuum', inputKey: 'suction' },
  ]);
  expect(run('propane', { ...GAS, suction: 8, gasOut: -30 }).fieldErrors).toEqual({
    gasOut: 'The gas cannot leave colder than the evaporator, which is at −25.2 °F.',
  });
  expect(Object.keys(run('propane', { suction: 600 }).fieldErrors)).toEqual(['suction']);
  for (const suction of [-11.8, 555]) expect(run('propane', { suction, liquid: 200 }).error).toBeNull();
});
