/** Fails unless `actual` is within a share of `expected`. */
export function expectNear(actual: number | null | undefined, expected: number, share: number): void {
  const slack = share * Math.abs(expected) + 1e-12;
  expect(actual).toBeGreaterThanOrEqual(expected - slack);
  expect(actual).toBeLessThanOrEqual(expected + slack);
}
