import { formOf } from '@tests/support/run';
import { shareOf } from '@tests/support/tableRows';
import { readTable } from '../../reference/table';
import { ESTIMATES, fieldsOf } from '../../scripts/accuracy/comparisons';
import { assess } from './engine/assess';

/** Estimate ÷ reference, on the rows of an estimate's tables that raise the flag with this sentence. */
function ratiosUnder(estimate, sentence) {
  return Object.keys(estimate.tables)
    .flatMap((table) => readTable(table))
    .flatMap((row) => {
      const { outputs, outside } = assess(formOf(estimate.tool, fieldsOf(estimate, row)));
      const isSaid = outside.some(({ range, side }) => sentence.test(range[side]));
      return (isSaid && outputs[estimate.output] / row.number(estimate.reference)) || [];
    });
}

test.each([
  ['zAnalysis', /usually high/, 1],
  ['pipeline', /real time can be much longer/, -1],
  ['pipeline', /real time can be over twice as long/, -1],
])('most rows of %s err as their flag says: %s', (name, sentence, sign) => {
  const ratios = ratiosUnder(ESTIMATES[name], sentence);
  expect(shareOf(ratios, (ratio) => (ratio - 1) * sign > 0)).toBeGreaterThan(0.75);
});

test('the far end of a long line does take over twice as long', () => {
  expect(Math.min(...ratiosUnder(ESTIMATES.pipeline, /over twice as long/))).toBeLessThan(0.5);
});
