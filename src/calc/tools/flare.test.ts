import { run } from '@tests/support/run';
import { atmosphereIn, expectOutputs, fieldsIn } from '@tests/support/tableRows';
import { testFieldErrors, testLimits, testSlips, testTrends } from '@tests/support/testTool';
import { readTable } from '../../../reference/table';

test('the flow at the limit is given even at zero flow', () => {
  expect(run('flare', { flow: 0 })).toMatchObject({
    value: 0,
    outputs: { maxFlow: run('flare').outputs.maxFlow },
  });
});

test('flare.csv', () => {
  for (const row of readTable('flare')) {
    const fields = fieldsIn(row, {
      flow: 'mmscfd',
      tip: 'tipIdIn',
      temperature: 'tempF',
      k: 'k',
      limit: 'machLimit',
    });
    const result = run('flare', { ...fields, sg: row.number('molarMass') / 28.9655 }, atmosphereIn(row));
    expectOutputs(
      result,
      row,
      { mach: 'mach', velocity: 'velocityFtS', massRate: 'lbPerH', maxFlow: 'mmscfdAtLimit' },
      2e-4,
    );
    expect(result.flags.filter(({ kind }) => kind === 'limit')).toHaveLength(row.number('overLimit'));
    expect(result.outOfRange).toHaveLength(row.number('sonic'));
  }
});

testFieldErrors('flare', [[{ limit: 1.1 }, 'limit', 'Must be at most 1.']]);

const { maxFlow } = run('flare').outputs;

testLimits('flare', [
  [{ flow: maxFlow }, []],
  [{ flow: maxFlow * 1.0001 }, ['Above your Mach limit: flow']],
]);

testSlips('flare', [
  ['gravity lighter than methane', { flow: 60, sg: 0.065 }, 'checked', 'sg', { sg: 0.65, tip: 16 }],
  ['flow that cannot exist', { flow: 200 }, 'checked', 'flow', { flow: 20 }],
]);

testTrends('flare', [
  ['flow', 0, 40, 'rises'],
  ['tip', 9, 60, 'falls'],
]);
