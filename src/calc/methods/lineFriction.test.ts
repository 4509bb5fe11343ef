import { runMethod } from '@tests/support/runMethod';
import { solve, testRanges } from '@tests/support/testRanges';
import { isLikeMeasuredLines, lineFriction } from './lineFriction';

const LINE = { id: 1, length: 5 * 5280, orifice: 4.026 / 12, cd: 0.85 };
const correctionOf = (args) => runMethod(lineFriction, { ...LINE, ...args }).out.correction;

test('12 in, 5 mi, vented through 4.026 in', () => {
  expect(correctionOf({})).toBeCloseTo(1.1857, 4);
});

test('friction never shortens the time', () => {
  for (const length of [1, 100, 1000, 1e4]) expect(correctionOf({ length })).toBeGreaterThanOrEqual(1);
});

const ventOf = (areaRatio) => ({ orifice: 1 / Math.sqrt(0.85 * areaRatio) });

testRanges(lineFriction, LINE, [
  ['published areaRatio from 3', ventOf],
  [
    'published areaRatio to 30 when correction over 1.1',
    (ratio, correction) => ({
      ...ventOf(ratio),
      length: solve((length) => correctionOf({ ...ventOf(ratio), length }), correction, 1e4, 1e7),
    }),
  ],
  [
    'checked resistance to 7000',
    (resistance) => ({ length: resistance * (2 * Math.log10((3.7 * 12) / 0.0007)) ** 2 }),
  ],
]);

test.each([
  ['sg', 0.68, 0.69],
  ['p1', 150, 149],
  ['p1', 1400, 1401],
  ['t1', 40, 39],
  ['t1', 110, 111],
  ['target', 500, 520],
])('the measured lines have %s of %d, and not %d', (key, inside, outside) => {
  const isLike = (value) => isLikeMeasuredLines({ sg: 0.6, p1: 1000, t1: 60, target: 15, [key]: value });
  expect([isLike(inside), isLike(outside)]).toEqual([true, false]);
});
