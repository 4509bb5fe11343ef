import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { kareemZ } from './kareemZ';

const STATE = { tpr: 1.5006, ppr: 3.1995, tpc: 370, ppc: 670, omega: null };

test('Tpr 1.5006 and Ppr 3.1995', () => {
  expect(runMethod(kareemZ, STATE).out.z).toBeCloseTo(0.7667583, 6);
});

testRanges(kareemZ, STATE, [
  'published tpr from 1.15 to 3',
  'published ppr from 0.2 to 15',
  'checked omega to 0.09 when ppr over 1',
]);
