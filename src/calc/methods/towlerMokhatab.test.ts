import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { towlerMokhatab } from './towlerMokhatab';

const GAS = { pressure: 500, sg: 0.7 };

test('500 psia at gravity 0.7', () => {
  expect(runMethod(towlerMokhatab, GAS).out.hydrateTemp).toBeCloseTo(54.85, 2);
});

testRanges(towlerMokhatab, GAS, [
  'published sg from 0.55 to 1',
  'checked sg from 0.55',
  'checked sg from 0.555 to 0.9',
  'checked pressure from 50 to 5000',
]);
