import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { moshfeghian } from './moshfeghian';

test.each([
  [1000, 10, 25, 12.81],
  [900, 40, 27.5, 33.74],
  [300, 50, 15, 44.14],
])('%d psia, %d °F and %d wt% lose %d lb/MMscf', (pressure, temperature, strength, loss) => {
  expect(runMethod(moshfeghian, { pressure, temperature, strength }).out.lbPerMmscf).toBeCloseTo(loss, 2);
});

testRanges(moshfeghian, { pressure: 900, temperature: 40, strength: 25 }, [
  'checked pressure from 100 to 1215',
  'checked temperature from -10 to 100',
]);
