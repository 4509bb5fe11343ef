import { run } from '@tests/support/run';
import { testFieldErrors, testMarks, testNamedMethods, testSlips, testTrends } from '@tests/support/testTool';

const CYCLES = { mode: 'cycles' };

test('dilution by a factor of 10 takes 2.303 volumes, and less nitrogen at altitude', () => {
  const { outputs } = run('purge', { c0: 20, cf: [20000, 'ppm'] }, { atmPressureKpa: 101.325 * 0.8 });
  expect(outputs.changes).toBeCloseTo(2.302585, 6);
  expect(outputs.purgeVolume).toBeCloseTo(1151.29, 2);
  expect(outputs.nitrogen).toBeCloseTo(921.03, 1);
});

test('a dilution into a 5 psig header takes the same volume changes, of denser nitrogen', () => {
  // 500 × ln(20.9/2) = 1,173.3 ft³, and × 19.696/14.696 = 1,572.5 scf.
  expect([0, 5].map((vent) => run('purge', { vent }).outputs)).toMatchObject([
    { purgeVolume: expect.closeTo(1173.3, 1), nitrogen: expect.closeTo(1173.3, 1) },
    { purgeVolume: expect.closeTo(1173.3, 1), nitrogen: expect.closeTo(1572.5, 1) },
  ]);
});

test('a dilution leads with the nitrogen to order, and then the purge volume', () => {
  // 800 × ln(100) = 3,684 ft³, and × 29.696/14.696 = 7,444 scf.
  const { value, unit, rows, outputs } = run('purge', { volume: 800, c0: 100, cf: 1, vent: 15 });
  expect([value, unit, rows[1].key]).toEqual([expect.closeTo(7444.5, 0), 'scf', 'purgeVolume']);
  expect(outputs.purgeVolume).toBeCloseTo(3684.1, 1);
});

test('a pressure ratio of exactly 3 takes 21 % to 7 % in one cycle', () => {
  const cycle = (cf) => run('purge', { ...CYCLES, c0: 21, cf, charge: [3, 'bara'] }, { atmPressureKpa: 100 });
  expect(cycle(7)).toMatchObject({
    methodId: 'cyclePurge',
    outputs: { cycles: 1, residual: expect.closeTo(7, 9), nitrogen: expect.closeTo(986.92, 1) },
  });
  expect(cycle(6.99).value).toBe(2);
});

test('venting to a 5 psig header takes 7 cycles, where the atmosphere takes 5', () => {
  const vented = (vent) => run('purge', { ...CYCLES, volume: 622, c0: 100, cf: 0.5, charge: 30, vent }).value;
  expect([vented(5), vented(0)]).toEqual([7, 5]);
});

test('nitrogen with 3 % oxygen takes 1096 ft³ to reach 5 %', () => {
  expect(run('purge', { cf: 5, impurity: 3 }).value).toBeCloseTo(1096, 0);
});

test.each([{}, CYCLES, { cf: '' }])('%j has the two life-safety notes before all others', (fields) => {
  expect(run('purge', fields).constraints.slice(0, 2)).toEqual([
    expect.stringMatching(/suffocates/),
    expect.stringMatching(/LEL sensor reads falsely low/),
  ]);
});

test('an input of the other mode is ignored', () => {
  expect(run('purge', { charge: 'x' }).value).toBe(run('purge').value);
  expect(run('purge', { charge: 50, vent: 60 }).fieldErrors).toEqual({});
});

testFieldErrors('purge', [
  [{ cf: 20.9 }, 'cf', /below the start/],
  [{ ...CYCLES, charge: 0 }, 'charge', /above atmospheric/],
  [{ ...CYCLES, vent: '' }, 'vent', 'Enter a number.'],
  [{ vent: -1 }, 'vent', /below atmospheric/],
  [{ ...CYCLES, vent: -1 }, 'vent', /below atmospheric/],
  [{ ...CYCLES, vent: 50 }, 'vent', /below the charge/],
  [{ cf: 2, impurity: 2 }, 'impurity', /never reach the target/],
  [{ ...CYCLES, cf: 2, impurity: 3 }, 'impurity', /never reach the target/],
  [{ impurity: -1 }, 'impurity', 'Must be at least 0 vol%.'],
]);

testMarks('purge', [[{ ...CYCLES, charge: 2100 }, 'charge', 'charge']]);

testSlips('purge', [
  ['a target beyond the nitrogen', { cf: [1, 'ppm'] }, 'checked', 'cf', { cf: [100, 'ppm'] }],
  ['the same, by cycles', { ...CYCLES, cf: [1, 'ppm'] }, 'checked', 'cf', { impurity: [0.5, 'ppm'] }],
]);

testNamedMethods('purge', [[{ ...CYCLES, cf: '' }, ['cyclePurge']]]);

testTrends('purge', [
  ['cf', 0.01, 20, 'falls'],
  ['volume', 1, 1e4, 'rises'],
  ['impurity', 0, 1.9, 'rises'],
]);
