import range from 'lodash/range';
import reject from 'lodash/reject';
import sumBy from 'lodash/sumBy';
import { cornersAround, likelyRange, type Interval, type LikelyFit, type Position } from '@/domain/likelyFit';
import type { Point } from './points';

export interface FitPlan<Axis extends PropertyKey = string> {
  /** For each quantity that the tool places a case by, the grid's values. */
  knots: Record<Axis, number[]>;
  /** The share of errors left out at each end. */
  tail: number;
  /** Added each way, in °F or as a share of the estimate, for gases unlike the table's. */
  allowance: number;
  /** Added to the low end alone, where missing it is the unsafe way. */
  lowGuard?: number;
}

/** An unflagged answer, with the error that would turn it into its reference. */
interface Miss {
  point: Point;
  at: Position;
  /** Its likely range under a fit. */
  rangeBy: (fit: LikelyFit) => Interval;
  error: number;
}

const FOLDS = 5;
/** A corner with less weight of rows than this cannot show its own tails. */
const FEW_ROWS = 15;
const SIGMAS = 3;
/** A corner with fewer rows near it than this takes the whole table's bounds. */
const NEXT_TO_NO_ROWS = 10;

function missesOf(points: readonly Point[], isRatio: boolean): Miss[] {
  return points.flatMap((point) => {
    const { isFlagged, estimate, reference, placing } = point;
    if (isFlagged || estimate === null || !placing) return [];
    const { at, withError } = placing;
    // A range may be built around another figure than the estimate.
    const centre = withError?.(isRatio ? 1 : 0, 'high') ?? estimate;
    const error = isRatio ? reference / centre : reference - centre;
    return { point, at, error, rangeBy: (fit: LikelyFit) => likelyRange(fit, at, estimate, withError) };
  });
}

/** The errors that bound a corner's rows, each weighted by how near it lies. */
function bounds(near: { error: number; share: number }[], tail: number): Interval {
  const weight = sumBy(near, 'share');
  const sorted = [...near].sort((a, b) => a.error - b.error);
  const past = (rows: typeof near): number => {
    let passed = 0;
    return rows.find(({ share }) => (passed += share) > tail * weight)?.error ?? NaN;
  };
  const [low, high] = [past(sorted), past(sorted.reverse())];
  if (weight >= FEW_ROWS) return { low, high };
  const mean = sumBy(near, ({ error, share }) => error * share) / weight;
  const spread = SIGMAS * Math.sqrt(sumBy(near, ({ error, share }) => share * (error - mean) ** 2) / weight);
  return { low: Math.min(low, mean - spread), high: Math.max(high, mean + spread) };
}

function fitTo(
  misses: readonly Miss[],
  { knots, tail, allowance, lowGuard = 0 }: FitPlan,
  isRatio: boolean,
): LikelyFit {
  const size = Object.values(knots).reduce((count, axis) => count * axis.length, 1);
  const near = Array.from({ length: size }, (): { error: number; share: number }[] => []);
  // A share is squared, so that a corner follows the rows nearest to it.
  for (const { at, error } of misses) {
    for (const { index, share } of cornersAround(knots, at))
      if (share > 0) near[index]?.push({ error, share: share * share });
  }
  const whole = misses.map(({ error }) => ({ error, share: 1 }));
  const corners = near.map((rows) => bounds(rows.length < NEXT_TO_NO_ROWS ? whole : rows, tail));
  const rounded = (error: number): number => Number(error.toFixed(isRatio ? 4 : 1)) || 0;
  return {
    isRatio,
    knots,
    low: corners.map(({ low }) => rounded(low - allowance - lowGuard)),
    high: corners.map(({ high }) => rounded(high + allowance)),
  };
}

/** How a point fared under a fit to the other four fifths of the points. */
export interface Verdict {
  isHeld: boolean;
  /** In °F, or in percent of the estimate. */
  width: number;
}

export function fitAndJudge(
  points: readonly Point[],
  plan: FitPlan,
  isRatio: boolean,
): { fit: LikelyFit; verdicts: [Point, Verdict][] } {
  const misses = missesOf(points, isRatio);
  const verdicts = range(FOLDS).flatMap((fold) => {
    const isUnseen = (_: Miss, row: number): boolean => row % FOLDS === fold;
    const fit = fitTo(reject(misses, isUnseen), plan, isRatio);
    return misses.filter(isUnseen).map(({ point, rangeBy }): [Point, Verdict] => {
      const { low, high } = rangeBy(fit);
      const width = (high - low) * (isRatio ? 100 / Number(point.estimate) : 1);
      return [point, { isHeld: point.reference >= low && point.reference <= high, width }];
    });
  });
  return { fit: fitTo(misses, plan, isRatio), verdicts };
}
