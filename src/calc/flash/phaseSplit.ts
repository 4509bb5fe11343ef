/** How a stream divides into vapour and liquid, by successive substitution of K = y/x = φ(liquid)/φ(vapour). */
import { fugacityIn, type Fugacity, type Terms } from './srk';

/** A component of the stream. For speed, the split changes it in place and counts its loops. */
export interface Share extends Terms {
  /** Mole fraction in the whole stream. */
  z: number;
  lnK: number;
  k: number;
  /** The last change of `lnK`. */
  change: number;
}

const MOST_ROUNDS = 120;
/** The K-values have settled when a round changes ln K by less than this. */
const SETTLED = 5e-5;
/** Where no drop would grow, only that verdict is used, and it settles much sooner than K does. */
const SETTLED_AS_GAS = 3e-3;
/** With ln K this near to 0, the two phases are one. */
const ALIKE = 0.01;

/** The vapour's share V, from Rachford and Rice's Σ z(K − 1)/(1 − V + VK) = 0. It is 0 or 1 where K gives one phase. */
function vapourFraction(shares: readonly Share[], guess: number): number {
  let bubble = 0;
  let dew = 0;
  for (let i = 0; i < shares.length; i += 1) {
    const { z, k } = shares[i] as Share;
    bubble += z * k;
    dew += z / k;
  }
  if (dew <= 1) return 1;
  if (bubble <= 1) return 0;

  let low = 0;
  let high = 1;
  let vapour = guess > 0 && guess < 1 ? guess : 0.9;
  while (high - low > 1e-12) {
    let sum = 0;
    let slope = 0;
    for (let i = 0; i < shares.length; i += 1) {
      const { z, k } = shares[i] as Share;
      const term = (k - 1) / (1 - vapour + vapour * k);
      sum += z * term;
      slope += z * term * term;
    }
    if (sum > 0) low = vapour;
    else high = vapour;
    const newton = vapour + sum / slope;
    // A rough answer serves, since each round of the split starts from the last one's.
    if (Math.abs(newton - vapour) < 0.05 * Math.min(vapour, 1 - vapour)) return newton;
    vapour = newton > low && newton < high ? newton : (low + high) / 2;
  }
  return vapour;
}

/** ln K = ln φ(liquid) − ln φ(vapour). An absent phase is tried as a first drop or bubble, to see if it would grow. */
function equilibriumOf(shares: readonly Share[], vapour: number): Fugacity {
  let xSum = 0;
  let xa = 0;
  let xb = 0;
  let ySum = 0;
  let ya = 0;
  let yb = 0;
  for (let i = 0; i < shares.length; i += 1) {
    const { z, k, a, b } = shares[i] as Share;
    const x = z / (1 - vapour + vapour * k);
    const y = k * x;
    xSum += x;
    xa += x * a;
    xb += x * b;
    ySum += y;
    ya += y * a;
    yb += y * b;
  }
  const liquid = fugacityIn(xa / xSum, xb / xSum);
  const gas = fugacityIn(ya / ySum, yb / ySum);
  return {
    constant: liquid.constant - gas.constant,
    perA: liquid.perA - gas.perA,
    perB: liquid.perB - gas.perB,
  };
}

/**
 * Near the critical point each change is a steady `ratio` of the one before, and hundreds of rounds would be needed.
 * This is how many changes to add at once: the sum of that series, but no more than `reach`.
 */
function leapFor(ratio: number, lastRatio: number, reach: number, isGas: boolean): number {
  const drift = Math.abs(ratio - lastRatio);
  if (ratio > 0 && drift < 0.1 * Math.abs(1 - ratio))
    return Math.min(ratio < 1 ? ratio / (1 - ratio) : Infinity, reach);
  // Just outside the dew point the ratio creeps through 1. That series has no sum, but a short leap is safe.
  return isGas && ratio > 0.8 && drift < 0.03 ? Math.min(5, reach) : 0;
}

/** Improves the shares' first K-values until they settle. It returns the vapour's share, or NaN if they do not. */
export function split(shares: readonly Share[]): number {
  let vapour = 1;
  let leap = 0;
  let longestLeap = 20;
  let lastRatio = NaN;
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    for (let i = 0; i < shares.length; i += 1) {
      const share = shares[i] as Share;
      share.lnK += leap * share.change;
      share.k = Math.exp(share.lnK);
    }
    vapour = vapourFraction(shares, vapour);
    const { constant, perA, perB } = equilibriumOf(shares, vapour);

    // Sums of squares, of ln K and of its change, and the product of this change with the last.
    let size = 0;
    let moved = 0;
    let along = 0;
    for (let i = 0; i < shares.length; i += 1) {
      const share = shares[i] as Share;
      const lnK = constant + perA * share.a + perB * share.b;
      const change = lnK - share.lnK;
      size += lnK * lnK;
      moved += change * change;
      along += change * share.change;
      share.lnK = lnK;
      share.change = change;
    }
    if (size < ALIKE * ALIKE) return 1;
    const settled = vapour === 1 ? SETTLED_AS_GAS : SETTLED;
    if (moved < settled * settled * Math.min(1, size)) return vapour;

    const ratio = moved / along;
    // A leap that overshot is followed by a change that is reversed or much larger.
    if (leap > 0) longestLeap = ratio > 0 && ratio < 3 ? Math.max(longestLeap, 2 * leap) : leap / 2;
    leap = leapFor(ratio, lastRatio, Math.min(longestLeap, 0.3 * Math.sqrt(size / moved)), vapour === 1);
    lastRatio = leap > 0 ? NaN : ratio;
  }
  return NaN;
}
