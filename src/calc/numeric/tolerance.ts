/** Whether `value` is over `limit` by more than a unit conversion's floating-point noise. */
export function exceeds(value: number, limit: number): boolean {
  return value > limit + 1e-9 * Math.abs(limit);
}

export function fallsShort(value: number, limit: number): boolean {
  return exceeds(-value, -limit);
}

/**
 * Whether two fields could hold one value after their chips rounded each to six figures, as with 0 psig and
 * 14.6959 psia. The floor of 10 covers temperatures near 0 °F, which are not near zero in °C.
 */
export function sameButForRounding(a: number, b: number): boolean {
  return Math.abs(a - b) <= 1e-5 * Math.max(Math.abs(b), 10);
}
