import { expectNear } from '@tests/support/expectNear';
import { run } from '@tests/support/run';
import { atmosphereIn, expectOutputs, fieldsIn, shareOf } from '@tests/support/tableRows';
import { testLimits, testMarks, testNamedMethods, testSlips, testTrends } from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

test('the defaults with Z 0.88', () => {
  expect(run('velocity', { z: 0.88 })).toMatchObject({
    outputs: { velocity: expect.closeTo(19.0, 1), erosional: expect.closeTo(57.6, 1) },
  });
});

test('the flow at the limit is given even at zero flow', () => {
  expect(run('velocity', { flow: 0 })).toMatchObject({
    value: 0,
    outputs: { maxFlow: run('velocity').outputs.maxFlow },
  });
});

test('velocity.csv', () => {
  const columns = {
    flow: 'mmscfd',
    id: 'idIn',
    pressure: 'psig',
    temperature: 'tempF',
    z: 'z',
    sg: 'sg',
    c: 'c',
  };
  for (const row of readTable('velocity')) {
    const result = run('velocity', fieldsIn(row, columns), atmosphereIn(row));
    expectOutputs(
      result,
      row,
      { velocity: 'velocityFtS', erosional: 'erosionalFtS', maxFlow: 'mmscfdAtErosional' },
      2e-4,
    );
    expect(result.flags.filter(({ kind }) => kind === 'limit')).toHaveLength(row.number('overErosional'));
  }
});

test('a bore too fine to compute with has no result', () => {
  expect(run('velocity', { id: '1e-200' })).toMatchObject({
    value: null,
    error: 'Cannot compute with these inputs.',
  });
});

const { value, outputs, likely } = run('velocity');
const highEndAtLimit = (outputs.maxFlow * value) / likely.velocity.high;

testLimits('velocity', [
  [{ flow: outputs.maxFlow * 1.0001 }, ['Above the erosional limit: flow']],
  [{ flow: highEndAtLimit * 1.0001 }, ['Close to the erosional limit: flow']],
  [{ flow: highEndAtLimit * 0.9999 }, []],
  [{ flow: outputs.maxFlow, z: outputs.z }, []],
]);

test('a flow that is over the limit at the real Z is flagged', () => {
  const unranged = readTable('wide/z_gravity').flatMap((row) => {
    const line = fieldsIn(row, { pressure: 'p_psia', temperature: 't_f', sg: 'sg' });
    const flow = 1.0001 * run('velocity', { ...line, z: row.number('z') }).outputs.maxFlow;
    const result = run('velocity', { ...line, flow });
    return result.outOfRange.length > 0 ? [] : result;
  });
  // The likely range may miss one case in forty on this side.
  expect(shareOf(unranged, ({ flags }) => flags.length === 0)).toBeLessThanOrEqual(0.025);
});

testMarks('velocity', [
  [{ flow: 900 }, 'mach', 'flow'],
  [{ c: 251 }, 'c', 'c'],
  [{ z: 0.8, temperature: -35 }, 'naturalTpr', 'temperature'],
]);

testSlips('velocity', [
  ['liquid propane', { flow: 1, z: 0.9, sg: 1.52, pressure: 300 }, 'checked', 'pressure', { pressure: 100 }],
  ['gravity lighter than methane', { sg: 0.065 }, 'checked', 'sg', { sg: 0.65 }],
  ['the same, with a typed Z', { sg: 0.065, z: 0.88 }, 'checked', 'sg', { sg: 0.65 }],
  ['a typed Z that does not fit', { z: 0.65 }, 'checked', 'z', { z: 0.88 }],
  ['a liquid with a typed Z', { z: 0.9, sg: 1.5, flow: 1 }, 'checked', 'temperature', { pressure: 50 }],
  [
    'dense gas from gravity alone',
    { pressure: 1150, temperature: 35, sg: 0.8 },
    'checked',
    'temperature',
    { sg: 0.65 },
  ],
  ['flow that cannot exist', { flow: 20, id: 3.826, pressure: 0 }, 'checked', 'pressure', { pressure: 800 }],
]);

testNamedMethods('velocity', [[{ z: 0.9 }, ['erosional']]]);

testTrends('velocity', [
  ['flow', 0, 50, 'rises'],
  ['pressure', 200, 2000, 'falls'],
  ['id', 4, 48, 'falls'],
]);

test('8 MMSCFD in 6.065 in at 30 psig is past the guide for noise', () => {
  const note = 'Past RP 14E’s guide of 60 ft/s for noise. Pressure drop is not checked.';
  expect(run('velocity', { flow: 8, pressure: 30 }).notes).toEqual([note]);
  expect(run('velocity', { flow: 3, pressure: 30 }).notes).toEqual([]);
});

test('a flow in Nm³/h is at 0 °C', () => {
  // 1,000 Nm³/h is 44.615 kmol/h, and a million scf is 1,195.3 kmol.
  expectNear(run('velocity', { flow: [1000, 'Nm3/h'] }).inputs.flow, (44.615 * 24) / 1195.3, 1e-4);
});
