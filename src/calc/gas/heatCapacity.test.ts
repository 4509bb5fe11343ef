import { suttonPpc } from '@tests/support/gasStates';
import { heatCapacityOverR } from './heatCapacity';

test('gravity 0.6 at 1200 psia and 30 °F, worked from the equations apart from the engine', () => {
  const tpc = 354.856;
  expect(heatCapacityOverR(0.6, tpc, 489.67 / tpc, 1200 / suttonPpc(0.6))).toBeCloseTo(7.60921, 5);
});
