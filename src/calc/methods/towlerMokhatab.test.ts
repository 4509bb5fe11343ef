import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { readTable } from '../../../reference/table';
import { towlerMokhatab } from './towlerMokhatab';

const GAS = { pressure: 500, sg: 0.7, h2s: null };

test('500 psia at gravity 0.7', () => {
  expect(runMethod(towlerMokhatab, GAS).out.hydrateTemp).toBeCloseTo(54.85, 2);
});

testRanges(towlerMokhatab, GAS, [
  'published sg from 0.55 to 1',
  'checked sg from 0.55',
  'checked sg from 0.555 to 0.9',
  'checked pressure from 50 to 5000',
  'checked h2s to 0.5',
]);

test.each([
  [2, 6],
  [5, 10],
  [15, 13],
])(
  'sour_hydrate.csv: up to %d %% H2S, hydrates form up to about %d °F warmer, as the flag says',
  (h2s, warmer) => {
    const misses = readTable('service/sour_hydrate')
      .filter((row) => row.number('h2s_pct') <= h2s)
      .map(
        (row) =>
          row.number('t_f') -
          runMethod(towlerMokhatab, { pressure: row.number('p_psia'), sg: row.number('sg'), h2s }).out
            .hydrateTemp,
      );
    expect(Math.max(...misses)).toBeLessThan(warmer + 0.25);
    expect(Math.max(...misses)).toBeGreaterThan(warmer - 1);
    expect(runMethod(towlerMokhatab, { ...GAS, h2s }).outside[0].range.above).toMatch(
      new RegExp(`:${warmer}}[a-z ]* at ${h2s} %`),
    );
  },
);
