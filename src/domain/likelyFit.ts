export interface Interval {
  low: number;
  high: number;
}

/** A method's error on a grid over a few quantities of the case. `npm run accuracy` fits it. */
export interface LikelyFit {
  /** The error is reference ÷ estimate. Otherwise it is reference − estimate, in °F. */
  isRatio: boolean;
  /** For each quantity, the grid's values in rising order. */
  knots: Readonly<Record<string, readonly number[]>>;
  /** At each corner of the grid, the last quantity changing fastest. */
  low: readonly number[];
  high: readonly number[];
}

/** A case's value of each of those quantities. */
export type Position = Readonly<Record<string, number>>;

/** The corners of the grid around a case, each with its share. They add up to 1, and change with no jump. */
export function cornersAround(knots: LikelyFit['knots'], at: Position): { index: number; share: number }[] {
  let corners = [{ index: 0, share: 1 }];
  for (const [quantity, axis] of Object.entries(knots)) {
    const value = at[quantity] ?? NaN;
    const next = axis.findIndex((knot) => knot > value);
    const upper = next < 0 ? axis.length - 1 : Math.max(1, next);
    const [from = NaN, to = NaN] = [axis[upper - 1], axis[upper]];
    const along = Math.min(1, Math.max(0, (value - from) / (to - from)));
    corners = corners.flatMap(({ index, share }) => [
      { index: index * axis.length + upper - 1, share: share * (1 - along) },
      { index: index * axis.length + upper, share: share * along },
    ]);
  }
  return corners;
}

function likelyError({ knots, low, high }: LikelyFit, at: Position): Interval {
  const error = { low: 0, high: 0 };
  for (const { index, share } of cornersAround(knots, at)) {
    error.low += share * (low[index] ?? NaN);
    error.high += share * (high[index] ?? NaN);
  }
  return error;
}

/** Turns the error at one end of a range into that end's value. */
export type WithError = (error: number, end: keyof Interval) => number;

/** The range that a case's errors give. It always holds the estimate itself. */
export function likelyRange(
  fit: LikelyFit,
  at: Position,
  estimate: number,
  withError: WithError = (error) => (fit.isRatio ? estimate * error : estimate + error),
): Interval {
  const { low, high } = likelyError(fit, at);
  const ends = [withError(low, 'low'), withError(high, 'high')];
  return { low: Math.min(estimate, ...ends), high: Math.max(estimate, ...ends) };
}
