const MOST_STEPS = 40;

export interface Hunt {
  /** Where to start, and the function's value there if that is known. */
  from: number;
  known?: number;
  /** The ends of the span to look in. */
  low: number;
  high: number;
  /** Roughly how fast the function rises, for the first step. Negative if it falls. */
  slope: number;
  /** How near to zero its value must come. */
  tolerance: number;
}

/**
 * Where a function that only rises, or only falls, crosses zero: secant steps, halving where one would leave the bracket.
 * At a jump across zero it gives the positive side. NaN if there is no crossing in the span.
 */
export function crossingOf(valueAt: (x: number) => number, hunt: Hunt): number {
  const { low, high, tolerance } = hunt;
  let { from: x, known: value = valueAt(x), slope } = hunt;
  let [negative, positive] = [NaN, NaN];
  for (let step = 0; step < MOST_STEPS && !Number.isNaN(value); step += 1) {
    if (Math.abs(value) <= tolerance) return x;
    if (value < 0) negative = x;
    else positive = x;
    if (Math.abs((positive - negative) * hunt.slope) < tolerance) return positive;

    const secant = Math.min(high, Math.max(low, x - value / slope));
    const next = (secant - negative) * (secant - positive) >= 0 ? (negative + positive) / 2 : secant;
    if (next === x) break;
    const nextValue = valueAt(next);
    const measured = (nextValue - value) / (next - x);
    if (measured * slope > 0) slope = measured;
    [x, value] = [next, nextValue];
  }
  return NaN;
}
