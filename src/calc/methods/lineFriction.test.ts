import { runMethod } from '@tests/support/runMethod';
import { testRanges } from '@tests/support/testRanges';
import { lineFriction } from './lineFriction';

const LINE = { id: 1, length: 5 * 5280, orifice: 4.026 / 12, cd: 0.85, sg: 0.6, p1: 800, t1: 60, target: 15 };
const correctionOf = (args) => runMethod(lineFriction, { ...LINE, ...args }).out.correction;

test('12 in, 5 mi, vented through 4.026 in', () => {
  expect(correctionOf({})).toBeCloseTo(1.1857, 4);
});

test('friction never shortens the time', () => {
  for (const length of [1, 100, 1000, 1e4]) expect(correctionOf({ length })).toBeGreaterThanOrEqual(1);
});

const ventOf = (areaRatio) => ({ orifice: 1 / Math.sqrt(0.85 * areaRatio) });

const lengthOf = (resistance) => ({ length: resistance * (2 * Math.log10((3.7 * 12) / 0.0007)) ** 2 });

testRanges(lineFriction, LINE, [
  ['published areaRatio from 3', ventOf],
  [
    'published areaRatio to 30 when frictionNumber over 1.5',
    (ratio, n) => ({ ...ventOf(ratio), ...lengthOf(n * ratio ** 2) }),
  ],
  ['checked areaRatio to 2000', ventOf],
  [
    'checked fall to 0.55 when frictionNumber over 1.5',
    (fall, n) => ({ target: 800 * fall, ...ventOf(10), ...lengthOf(100 * n) }),
  ],
  ['checked fall to 0.95', (fall) => ({ target: 800 * fall })],
  'checked sg to 0.8',
  'checked p1 from 45 to 1500',
  'checked t1 from 25 to 120',
  ['checked resistance to 7000', lengthOf],
]);
