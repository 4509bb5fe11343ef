import { cornersAround, likelyRange, type LikelyFit } from '@/domain/likelyFit';
import type { Interval } from '@/domain/result';
import type { Point } from './points';

export interface FitPlan {
  /** For each quantity that the tool places a case by, the grid's values. */
  knots: number[][];
  /** The share of errors left out at each end. */
  tail: number;
  /** Added each way, in °F or as a share of the estimate, for gases unlike the table's. */
  allowance: number;
}

/** An unflagged answer, with the error that would turn it into its reference. */
interface Miss {
  at: readonly number[];
  error: number;
}

const FOLDS = 5;
/** A corner with less weight of rows than this cannot show its own tails. */
const FEW_ROWS = 15;
const SIGMAS = 3;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

function missesOf(points: readonly Point[], isRatio: boolean): Miss[] {
  return points.flatMap(({ isFlagged, estimate, reference, placing }) =>
    isFlagged || estimate === null || !placing
      ? []
      : { at: placing.at, error: isRatio ? reference / estimate : reference - estimate },
  );
}

/** The errors that bound a corner's rows, each weighted by how near it lies. */
function bounds(near: { error: number; share: number }[], tail: number): Interval {
  const weight = sum(near.map(({ share }) => share));
  const sorted = [...near].sort((a, b) => a.error - b.error);
  const past = (rows: typeof near): number => {
    let passed = 0;
    return rows.find(({ share }) => (passed += share) > tail * weight)?.error ?? NaN;
  };
  const [low, high] = [past(sorted), past(sorted.reverse())];
  if (weight >= FEW_ROWS) return { low, high };
  const mean = sum(near.map(({ error, share }) => error * share)) / weight;
  const spread =
    SIGMAS * Math.sqrt(sum(near.map(({ error, share }) => share * (error - mean) ** 2)) / weight);
  return { low: Math.min(low, mean - spread), high: Math.max(high, mean + spread) };
}

function fitTo(misses: readonly Miss[], { knots, tail, allowance }: FitPlan, isRatio: boolean): LikelyFit {
  const size = knots.reduce((count, axis) => count * axis.length, 1);
  const near = Array.from({ length: size }, (): { error: number; share: number }[] => []);
  // A share is squared, so that a corner follows the rows nearest to it.
  for (const { at, error } of misses) {
    for (const { index, share } of cornersAround(knots, at))
      if (share > 0) near[index]?.push({ error, share: share * share });
  }
  // A corner with next to no rows takes the whole table's bounds.
  const whole = misses.map(({ error }) => ({ error, share: 1 }));
  const corners = near.map((rows) => bounds(rows.length < 10 ? whole : rows, tail));
  const rounded = (error: number): number => Number(error.toFixed(isRatio ? 4 : 1)) || 0;
  return {
    isRatio,
    knots,
    low: corners.map(({ low }) => rounded(low - allowance)),
    high: corners.map(({ high }) => rounded(high + allowance)),
  };
}

export interface Fitted {
  fit: LikelyFit;
  /** Over the unflagged rows, each judged by a fit to the other four fifths of them. */
  heldPercent: number;
  width: number;
  rows: number;
}

export function fitAndCheck(points: readonly Point[], plan: FitPlan, isRatio: boolean): Fitted {
  const misses = missesOf(points, isRatio);
  const unseen = Array.from({ length: FOLDS }, (_, fold) => {
    const fit = fitTo(
      misses.filter((__, row) => row % FOLDS !== fold),
      plan,
      isRatio,
    );
    return misses
      .filter((__, row) => row % FOLDS === fold)
      .map(({ at, error }) => ({ error, ...likelyRange(fit, at, isRatio ? 1 : 0) }));
  }).flat();
  return {
    fit: fitTo(misses, plan, isRatio),
    heldPercent:
      (100 * unseen.filter(({ error, low, high }) => error >= low && error <= high).length) / unseen.length,
    width: ((isRatio ? 100 : 1) * sum(unseen.map(({ low, high }) => high - low))) / unseen.length,
    rows: unseen.length,
  };
}
