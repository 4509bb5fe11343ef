import { likelyRange } from './likelyFit';

const fit = { isRatio: false, knots: { size: [0, 10] }, low: [-2, 3], high: [-1, 8] };

test.each([
  ['between knots, it blends their errors', 2, { low: 49, high: 50.8 }],
  ['with every error low, it still holds the estimate', 0, { low: 48, high: 50 }],
  ['with every error high, it still holds the estimate', 10, { low: 50, high: 58 }],
  ['past the last knot, it grows no further', 30, { low: 50, high: 58 }],
])('a likely range: %s', (_, at, expected) => {
  expect(likelyRange(fit, { size: at }, 50)).toEqual(expected);
});
