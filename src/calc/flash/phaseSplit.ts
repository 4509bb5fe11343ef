/** How a stream divides into vapour and liquid, by successive substitution of K = y/x = φ(liquid)/φ(vapour). */
import { vapourFraction, type Volatile } from './kValues';
import { fugacityIn, type Fugacity, type Terms } from './srk';

/** A component of the stream. For speed, the split changes it in place and counts its loops. */
export interface Share extends Terms, Volatile {
  lnK: number;
  /** The last change of `lnK`. */
  change: number;
}

const MOST_ROUNDS = 300;
/** The K-values have settled when a round changes ln K by less than this. */
const SETTLED = 5e-5;
/** Where no drop would grow, only that verdict is used, and it settles much sooner than K does. */
const SETTLED_AS_GAS = 3e-3;
/** A rough share of vapour serves, since each round starts from the last one's. */
const ROUGHLY = 0.05;
/** With ln K this near to 0, the two phases are one. */
const ALIKE = 0.01;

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
function leapFor(ratio: number, lastRatio: number, reach: number): number {
  if (!(ratio > 0 && Math.abs(ratio - lastRatio) < 0.1 * Math.abs(1 - ratio))) return 0;
  return Math.min(ratio < 1 ? ratio / (1 - ratio) : Infinity, reach);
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
    vapour = vapourFraction(shares, vapour, ROUGHLY);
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
    leap = leapFor(ratio, lastRatio, Math.min(longestLeap, 0.3 * Math.sqrt(size / moved)));
    lastRatio = leap > 0 ? NaN : ratio;
  }
  return NaN;
}
