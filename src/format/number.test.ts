import { toDecimals, toFigures, upToFigures } from './number';

test.each([
  [3365.4, '3,370'],
  [1234567, '1,230,000'],
  [19.004, '19.0'],
  [999.6, '1,000'],
  [0.80338, '0.803'],
  [-37.99, '−38.0'],
  [0.00012345, '0.000123'],
  [1.5e12, '1,500,000,000,000'],
  [1.5e21, '1.50e21'],
  [-1e-100, '−1.00e-100'],
  [0, '0'],
  [-0, '0'],
])('%d is %s to three figures', (value, text) => {
  expect(toFigures(value, 3)).toBe(text);
});

test('exact values keep their digits and drop only trailing zeros', () => {
  expect([1014.696, 1000, 100.0000001, -1.01325].map((value) => upToFigures(value, 6))).toEqual([
    '1,014.7',
    '1,000',
    '100',
    '−1.01325',
  ]);
  expect(toDecimals(0.28, 3)).toBe('0.280');
});

test.each([
  [1e-40, '1e-40'],
  [-6.894757e-40, '−6.89476e-40'],
  [1.609344e18, '1.60934e18'],
  [6.213712e-7, '0.000000621371'],
  [1e12, '1,000,000,000,000'],
])('the exact value %d is %s', (value, text) => {
  expect(upToFigures(value, 6)).toBe(text);
});
