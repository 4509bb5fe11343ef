import { degFAt } from '@tests/support/gasStates';
import { testTypedZ } from './typedZ';

test('a typed Z is compared with the estimate, either way', () => {
  // The estimate for gravity 0.65 at 1000 psia and 60 °F is 0.80338.
  for (const share of [0.85, 1.15])
    expect(testTypedZ(0.80338 * share, { sg: 0.65 }, 1000, 60).zMismatch).toBeCloseTo(15, 2);
});

test.each([
  [0.549, false],
  [0.55, true],
  [0.9, true],
  [0.901, false],
])('gravity %d judges a typed Z: %s', (sg, isJudged) => {
  const { zMismatch, naturalTpr } = testTypedZ(1, { sg }, 300, 150);
  expect([zMismatch !== null, naturalTpr !== null]).toEqual([isJudged, isJudged]);
});

test.each([
  [0.721, 701, true],
  [0.72, 701, false],
  [0.721, 700, false],
  [0.97, 701, false],
])('gravity %d at %d psia is tested as rich gas: %s', (sg, psia, isRich) => {
  expect(testTypedZ(0.7, { sg }, psia, degFAt(1.2, sg)).richTpr !== null).toBe(isRich);
});

// Vapour pressures at 80 °F, in psia: ethane 630, propane 144, isobutane 53, isopentane 14.
test.each([
  ['ethane', 1.038, 550, 720],
  ['propane', 1.52, 144, 160],
  ['isobutane', 2.007, 53, 60],
  ['isopentane', 2.49, 14, 17],
])('%s is a vapour up to its vapour pressure, and a liquid above it', (_, sg, vapour, liquid) => {
  const [below, above] = [vapour, liquid].map((psia) => testTypedZ(0.9, { sg }, psia, 80));
  expect([below.condensing < 1.05, below.liquidTpr, above.condensing > 1.05]).toEqual([true, null, true]);
});

test.each([0.967, 1])('nitrogen and air (%d) are not taken for a paraffin', (sg) => {
  expect(testTypedZ(1, { sg }, 400, 0).condensing).toBeNaN();
});

test('a typed Z is compared with the corrected estimate for a described gas', () => {
  // The estimate is 0.843, where the gravity alone gives 0.760.
  expect(testTypedZ(0.843, { sg: 0.7, n2: 16, co2: 0.5 }, 1014.696, 60).zMismatch).toBeLessThan(0.1);
});
