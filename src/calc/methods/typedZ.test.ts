import { degFAt } from '@tests/support/gasStates';
import { testTypedZ } from './typedZ';

test('a typed Z is compared with the estimate, either way', () => {
  // The estimate for gravity 0.65 at 1000 psia and 60 °F is 0.80338.
  for (const share of [0.85, 1.15])
    expect(testTypedZ(0.80338 * share, 0.65, 1000, 60).zMismatch).toBeCloseTo(15, 2);
});

test.each([
  [0.549, false],
  [0.55, true],
  [0.9, true],
  [0.901, false],
])('gravity %d judges a typed Z: %s', (sg, isJudged) => {
  const { zMismatch, naturalTpr } = testTypedZ(1, sg, 300, 150);
  expect([zMismatch !== null, naturalTpr !== null]).toEqual([isJudged, isJudged]);
});

test.each([
  [0.721, 701, true],
  [0.72, 701, false],
  [0.721, 700, false],
  [0.97, 701, false],
])('gravity %d at %d psia is tested as rich gas: %s', (sg, psia, isRich) => {
  expect(testTypedZ(0.7, sg, psia, degFAt(1.2, sg)).richTpr !== null).toBe(isRich);
});
