import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { towlerMokhatab } from './towlerMokhatab';

const GAS = { pressure: 500, sg: 0.7 };

test('500 psia at gravity 0.7', () => {
  expect(runMethod(towlerMokhatab, GAS).out.hydrateTemp).toBeCloseTo(54.85, 2);
});

const formingAt = (degF) => ({
  pressure: Math.exp((degF + 20.35 - 34.27 * Math.log(0.7)) / (13.47 - 1.675 * Math.log(0.7))),
});

testRanges(towlerMokhatab, GAS, [
  'published sg from 0.55 to 1',
  'checked sg from 0.55',
  'checked sg from 0.59 to 0.9',
  ['checked hydrateTemp from 32 to 65', formingAt],
  'checked pressure from 100 to 1500',
]);
