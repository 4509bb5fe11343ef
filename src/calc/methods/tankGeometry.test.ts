import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { tankGeometry } from './tankGeometry';

const TANK = {
  orientation: 'vertical',
  heads: 'elliptical',
  diameter: 132,
  length: 120,
  level: 60,
  ofSpan: null,
};

test('vertical, 2:1 heads, 132 in × 120 in, level 60 in', () => {
  expect(runMethod(tankGeometry, TANK).out.liquid / 231).toBeCloseTo(2902.83, 2);
});

testRanges(
  tankGeometry,
  { ...TANK, diameter: 11, length: 10, level: 5 },
  ['checked ofSpan from 0 to 100', 'checked diameter to 20 if isSquat'],
  { heads: 'flat' },
);
