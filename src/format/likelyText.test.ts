import * as fc from 'fast-check';
import { printLikely } from './likelyText';
import { roundToFigures } from './number';

const print = ({ low, high }, label, inTenths) =>
  printLikely({ value: low, label, inTenths }, { value: high, label, inTenths });

test.each([
  [27.6, 33.2, '27 to 34'],
  [-25.4, -13.6, '−26 to −13'],
  [8.17, 9.96, '8.1 to 10'],
  [3312, 3549, '3,300 to 3,600'],
  [0.29, 0.57, '0.29 to 0.57'],
  [0.8962, 0.9038, '0.896 to 0.904'],
  [18.45, 19.42, '18 to 20'],
  [101.2, 103.2, '101 to 104'],
  [-0.034, 5.21, '−0.1 to 5.3'],
  [-7.7, -0.02, '−7.7 to 0'],
  [0, 12.5, '0 to 13'],
])('%d to %d is printed as %s', (low, high, text) => {
  expect(print({ low, high }, 'min')).toBe(`Likely ${text} min`);
});

test.each([
  [-118.4, -103.2, '−119 to −103'],
  [-0.034, 5.21, '−1 to 6'],
  [-7.7, -0.02, '−8 to 0'],
  [101.2, 126.3, '101 to 127'],
])('%d to %d degrees is printed as %s', (low, high, text) => {
  expect(print({ low, high }, '°F', true)).toBe(`Likely ${text} °F`);
});

test('a range with no width is not printed', () => {
  expect(print({ low: 0, high: 0 }, 'ft/s')).toBeUndefined();
});

test('the printed ends differ, and hold the range and any estimate in it as it is printed', () => {
  const thousandths = (min, max) => fc.integer({ min, max }).map((count) => count / 1000);
  fc.assert(
    fc.property(thousandths(-5e5, 5e7), thousandths(1, 1e6), (low, width) => {
      const high = low + width;
      const [from, to] = print({ low, high }, '')
        .replace(/Likely |,/g, '')
        .replace(/−/g, '-')
        .split(' to ')
        .map(Number);
      expect(from).toBeLessThan(to);
      expect(from).toBeLessThanOrEqual(Math.min(low, roundToFigures(low, 3)) + 1e-6);
      expect(to).toBeGreaterThanOrEqual(Math.max(high, roundToFigures(high, 3)) - 1e-6);
    }),
  );
});
