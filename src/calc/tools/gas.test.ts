import { GAS_COMPONENTS } from '@/domain/gasComponents';
import { TOOL_LIST } from '@/calc/tools';
import { expectNear } from '@tests/support/expectNear';
import { analysis } from '@tests/support/gasStates';
import { deliveries, handedTo } from '@tests/support/handOver';
import { psia, run } from '@tests/support/run';
import { fieldsIn } from '@tests/support/tableRows';
import {
  testFieldErrors,
  testMarks,
  testNamedMethods,
  testNoResult,
  testTrends,
} from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

test('z.csv: every liquid row is flagged', () => {
  const columns = Object.fromEntries(GAS_COMPONENTS.map(({ id }) => [id, id]));
  const liquids = readTable('z').filter((row) => row.text('phase') === 'liquid');
  const unflagged = liquids
    .map((row) => ({
      ...analysis(fieldsIn(row, columns)),
      ...fieldsIn(row, { pressure: 'P_psia', temperature: 'T_F' }),
    }))
    .filter((fields) => run('gas', fields).flags.length === 0);
  expect(liquids).toHaveLength(59);
  expect(unflagged).toEqual([]);
});

test('propane at 60 °F is a vapour at 50 psia and a liquid at 200', () => {
  const at = (pressure) => run('gas', { gas: 'C3', pressure });
  expect(at(psia(50))).toMatchObject({ value: expect.closeTo(0.93795, 5), methodId: 'virialZ', flags: [] });
  for (const liquid of [at(psia(200)), at(200), run('gas', { ...analysis({ C3: 100 }), pressure: 200 })]) {
    expect(liquid).toMatchObject({
      value: null,
      error: expect.stringMatching(/liquid/),
      flags: [{ kind: 'checked' }],
      outputs: { z: null, molarMass: 44.0956, tpc: 665.8 },
    });
  }
});

test('an analysis with helium', () => {
  const { outputs, flags } = run('gas', analysis({ C1: 73.5, N2: 17.5, C2: 5, C3: 2.5, nC4: 1, He: 0.5 }));
  expect(outputs.sg).toBeCloseTo(0.687, 3);
  expectNear(outputs.z, 0.929, 0.02);
  expect(flags).toEqual([]);
  expect(run('gas', { gas: 'mixture', C1: 86.82, He: 0.18 })).toMatchObject({
    value: expect.any(Number),
    flags: [],
  });
});

test('CO2 at 500 psig and 60 °F, which is really 0.762, is flagged or has that in its range', () => {
  const { value, outOfRange, likely } = run('gas', { gas: 'CO2' });
  expect(value).toBeCloseTo(0.801, 3);
  expect(outOfRange.length > 0 || likely.z.low <= 0.762).toBe(true);
});

test.each([
  [85, false],
  [86.89, false],
  [86.9, true],
  [87.1, true],
  [87.11, false],
])('an analysis with %d %% methane and 13 %% of others: accepted is %s', (C1, accepted) => {
  const { error, outputs } = run('gas', { gas: 'mixture', C1 });
  expect(error).toBe(accepted ? null : 'Total must be 100 %');
  expect(Object.values(outputs).filter((value) => value !== null)).toHaveLength(accepted ? 8 : 0);
});

test('an analysis a little off 100 % is normalised', () => {
  expect(run('gas', analysis({ C1: 99.9 })).outputs.molarMass).toBeCloseTo(16.0428, 9);
});

test('a single gas ignores the analysis', () => {
  expect(run('gas', { C2: 'x' }).value).toBe(run('gas').value);
});

testFieldErrors('gas', [
  [{ gas: 'mixture', He: -1 }, 'He', 'Must be at least 0 mol%.'],
  [{ gas: 'mixture', H2: 101 }, 'H2', 'Must be at most 100 mol%.'],
]);

testNoResult('gas', [[{ gas: 'mixture', C1: 0, C3: 90, pressure: 600 }, 'checked']]);

const DENSE = { pressure: 1500, temperature: 250 };

testMarks('gas', [
  [{ gas: 'C3', pressure: 90 }, 'saturation', 'pressure'],
  [{ gas: 'CO2', pressure: 0, temperature: -75 }, 'co2Temperature', 'temperature'],
  [analysis({ C1: 85, nC5: 15 }), 'liquidShare', 'temperature'],
  [{ ...analysis({ C1: 60, nC5: 40 }), pressure: 20 }, 'coldLiquidShare', 'temperature'],
  [analysis({ C1: 94, He: 6 }), 'He', 'He'],
  [{ ...analysis({ C1: 40, CO2: 60 }), ...DENSE }, 'mixtureCO2', 'CO2'],
  [{ ...analysis({ C1: 20, H2S: 80 }), ...DENSE }, 'mixtureH2S', 'H2S'],
  [{ gas: 'C2', ...DENSE }, 'omega', null],
]);

testNamedMethods('gas', [
  [{ gas: 'mixture' }, ['kareemZ', 'kay']],
  [{ pressure: 20 }, ['virialZ', 'kay']],
]);

test('the gravity goes to every tool that has one, in one tap', () => {
  // 16.0428 ÷ 28.9655
  const withGravity = TOOL_LIST.filter(({ inputs }) => inputs.some(({ key }) => key === 'sg'));
  expect(deliveries('gas').map(({ to }) => to)).toEqual([withGravity]);
  expect(handedTo('flare', 'gas')).toEqual({ sg: '0.554' });
  expect(handedTo('hydrate', 'gas')).toEqual({
    sg: '0.554',
    n2: ['0', '%'],
    co2: ['0', '%'],
    h2s: ['0', 'vol%'],
  });
  expect(deliveries('gas', { gas: 'mixture', C1: 80 })).toEqual([]);
});

test.each([
  [{ C1: 70, N2: 20, CO2: 4, H2S: 6 }, null],
  [{ C1: 99, He: 0.5, H2: 0.5 }, null],
  [{ C1: 98.9, He: 0.5, H2: 0.6 }, expect.stringMatching('helium and hydrogen')],
])('the hand-off of %j warns only of what other tools cannot be told', (parts, warning) => {
  expect(run('gas', analysis(parts)).handOffWarning).toEqual(warning);
});

testTrends('gas', [['temperature', -40, 250, 'rises']]);

test('with no Z, neither Z method is named', () => {
  expect(run('gas', { gas: 'mixture', C1: 80 })).toMatchObject({ methodId: null, methodIds: [] });
});

test('a condensate is said to be mostly liquid, with no limit on its temperature', () => {
  const { value, flags } = run('gas', analysis({ C1: 5, C3: 10, nC4: 20, nC5: 25, C6plus: 40 }));
  expect([value, flags.map(({ message }) => message)]).toEqual([
    null,
    ['The sample is mostly liquid. Z is for gas only, so there is none.'],
  ]);
});
