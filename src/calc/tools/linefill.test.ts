import { fromEngine } from '@/domain/units';
import { expectNear } from '@tests/support/expectNear';
import { handedTo } from '@tests/support/handOver';
import { psia, run } from '@tests/support/run';
import { atmosphereIn, expectOutputs, fieldsIn } from '@tests/support/tableRows';
import {
  testFieldErrors,
  testMarks,
  testNamedMethods,
  testNoResult,
  testSlips,
  testTrends,
} from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

test('the defaults with Z 0.92', () => {
  const { outputs } = run('linefill', { z: 0.92 });
  expect(outputs.actual).toBeCloseTo(88.405, 3);
  expect(outputs.standard).toBeCloseTo(3365.4, 1);
});

test('Z from gravity', () => {
  expect(run('linefill', { pressure: psia(1000) }).outputs.z).toBeCloseTo(0.80338, 5);
});

test('linefill.csv', () => {
  for (const row of readTable('linefill')) {
    const fields = fieldsIn(row, {
      id: 'idIn',
      length: 'lengthFt',
      pressure: 'psig',
      temperature: 'tempF',
      z: 'z',
    });
    const result = run('linefill', fields, atmosphereIn(row));
    expectOutputs(result, row, { actual: 'actualFt3', standard: 'scf' }, 2e-4);
    expectNear(
      fromEngine(result.outputs.standard, 'standardVolume', 'Sm3', result.context),
      row.number('sm3'),
      2e-4,
    );
  }
});

test('"4,026" in is 4.026', () => {
  expect(run('linefill', { id: '4,026' }).value).toBeCloseTo(88.405, 3);
});

test('a typed Z needs no gravity', () => {
  expect(run('linefill', { z: 0.92, sg: '' })).toMatchObject({
    value: expect.any(Number),
    methodIds: ['linePack'],
  });
});

test('the lowest likely Z gives the highest likely volume, and a typed Z has no range', () => {
  const { outputs, likely } = run('linefill', { pressure: 1000 });
  expectNear(likely.standard.high * likely.z.low, outputs.standard * outputs.z, 1e-9);
  expectNear(likely.standard.low * likely.z.high, outputs.standard * outputs.z, 1e-9);
  expect(run('linefill', { z: 0.9 }).likely).toEqual({});
});

testFieldErrors('linefill', [
  [{ id: ['4,026', 'mm'] }, 'id', '4026 or 4.026?'],
  [{ z: 0.19 }, 'z', 'Must be at least 0.2.'],
  [{ sg: '' }, 'sg', 'Enter the gravity, or a Z.'],
  [{ z: 0.9, sg: 6.5 }, 'sg', 'Must be at most 3.'],
]);

testNoResult('linefill', [
  [{ sg: 1.5, pressure: 500 }, 'checked'],
  [{ pressure: 14000 }, 'published'],
]);

testMarks('linefill', [
  [{ temperature: -35 }, 'tpr', 'temperature'],
  [{ pressure: 11000 }, 'ppr', 'pressure'],
  [{ pressure: 1500, temperature: 0 }, 'denseZ', 'pressure'],
  [{ pressure: 300, temperature: -30, sg: 0.8 }, 'z', 'pressure'],
  [{ sg: 0.065 }, 'tpr', 'sg'],
  [{ z: 0.65, sg: 0.065 }, 'sg', 'sg'],
  [{ z: 1.4 }, 'typedZ', 'z'],
  [{ z: 0.8, temperature: -35 }, 'naturalTpr', 'temperature'],
]);

const DENSE = { pressure: 1150, temperature: 35, sg: 0.8 };

testSlips('linefill', [
  ['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }],
  ['a typed Z that does not fit', { z: 0.65 }, 'checked', 'z', { z: 0.92 }],
  ['a liquid with a typed Z', { z: 0.9, sg: 1.5 }, 'checked', 'temperature', { pressure: 50 }],
  [
    'liquid propane',
    { z: 0.9, sg: 1.52, pressure: 300, temperature: 80 },
    'checked',
    'pressure',
    { pressure: 100 },
  ],
  ['dense gas from gravity alone', DENSE, 'checked', 'temperature', { sg: 0.65 }],
  ['the same, with a typed Z', { ...DENSE, z: 0.55 }, 'checked', 'temperature', { sg: 0.65, z: 0.73 }],
]);

testNamedMethods('linefill', [
  [{}, ['linePack', 'sutton', 'kareemZ']],
  [{ pressure: 20 }, ['linePack', 'sutton', 'virialZ']],
  [{ length: '' }, ['linePack', 'sutton']],
]);

test('blowdown gets the line as a pipeline, and purge its actual volume', () => {
  expect(handedTo('blowdown', 'linefill', { length: [2, 'km'], sg: 0.7 })).toEqual({
    system: 'pipeline',
    id: ['4.026', 'in'],
    length: ['2', 'km'],
    p1: ['500', 'psig'],
    t1: ['60', 'degF'],
    sg: '0.7',
    n2: ['', '%'],
    co2: ['', '%'],
    z: '',
  });
  expect(handedTo('purge', 'linefill')).toEqual({ volume: ['88.4', 'ft3'] });
});

testTrends('linefill', [
  ['pressure', 0, 2000, 'rises', 'standard'],
  ['temperature', 0, 250, 'falls', 'standard'],
]);
