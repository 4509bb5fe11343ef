import { virialSlope } from '@tests/support/gasStates';
import { pickZ } from './pickZ';

const pprFor = (z, tpr) => (z - 1) / virialSlope(tpr);

test.each([
  [1.5, 0.199, true],
  [1.5, 0.2, false],
  [1.149, 0.3, true],
  [1.15, 0.3, false],
  [1.1, pprFor(0.801, 1.1), true],
  [1.1, pprFor(0.799, 1.1), false],
  [1.049, 2, true],
  [1.05, 2, false],
])('at Tpr %d and Ppr %d, the virial equation is picked over Kareem: %s', (tpr, ppr, isVirial) => {
  expect(pickZ(tpr, ppr, 0).isVirial).toBe(isVirial);
});
