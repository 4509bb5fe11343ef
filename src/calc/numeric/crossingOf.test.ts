import { crossingOf } from './crossingOf';

const HUNT = { from: 1, low: 0, high: 10, slope: 1, tolerance: 1e-9 };

test.each([
  ['a rising curve', (x) => x ** 3 - 27, 1, 3],
  ['a falling one', (x) => Math.exp(-x) - 0.01, -1, Math.log(100)],
  ['a jump', (x) => (x < 4 ? -1 : 1), 1, 4],
])('%s', (_, valueAt, slope, root) => {
  const found = crossingOf(valueAt, { ...HUNT, slope, tolerance: 1e-7 });
  expect(found).toBeCloseTo(root, 4);
  expect(valueAt(found)).toBeGreaterThan(-1e-7);
});

test.each([(x) => x - 11, (x) => x + 1, () => NaN])('no crossing in the span is NaN', (valueAt) => {
  expect(crossingOf(valueAt, HUNT)).toBeNaN();
});
