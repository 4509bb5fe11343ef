/** Finds the temperature at which a stream has a given enthalpy or entropy. Both rise with temperature. */
import { asOnePhase, atEquilibrium, type Stream } from './stream';
import type { Mixture } from './mixture';

/** Kelvin. Methane freezes at 90.7, and the heat capacities mean little far above their fit. */
export const COLDEST = 90;
export const HOTTEST = 600;

const TOLERANCE = 0.005;
/** A first guess need only be this near. */
const ROUGHLY = 2;
/** Enthalpy jumps where pure methane boils, and the search then closes in on that point. */
const FINELY = 5e-4;
const MOST_STEPS = 60;
/** cp/R of no stream here is under this, so it turns a miss into the most that the temperature can be off. */
const LEAST_CP = 4;

type Conserved = 'enthalpy' | 'entropy';

export const NOT_FOUND: Stream = {
  kelvin: NaN,
  enthalpy: NaN,
  entropy: NaN,
  liquidFraction: NaN,
  packing: NaN,
};

/** On the straight line through two streams. Across the boiling point of pure methane, that is the lever rule. */
function between(from: Stream, to: Stream, key: Conserved, target: number): Stream {
  const along = (target - from[key]) / (to[key] - from[key]);
  const blend = (of: keyof Stream): number => from[of] + along * (to[of] - from[of]);
  return {
    kelvin: blend('kelvin'),
    enthalpy: blend('enthalpy'),
    entropy: blend('entropy'),
    liquidFraction: Math.min(1, Math.max(0, blend('liquidFraction'))),
    packing: blend('packing'),
  };
}

/** Secant steps inside a bracket, which is halved instead where a step would leave it or gains too little. */
function solve(
  streamAt: (kelvin: number) => Stream,
  key: Conserved,
  target: number,
  first: Stream,
  narrowest: number,
): Stream {
  let cold: Stream | undefined;
  let warm: Stream | undefined;
  let last: Stream | undefined;
  let stream = first;
  for (let step = 0; step < MOST_STEPS; step += 1) {
    const { kelvin } = stream;
    const miss = stream[key] - target;
    if (Number.isNaN(miss)) break;
    const mostOff = (key === 'entropy' ? miss * kelvin : miss) / LEAST_CP;
    if (Math.abs(mostOff) < Math.max(TOLERANCE, narrowest))
      return last ? between(last, stream, key, target) : stream;

    if (miss < 0) cold = stream;
    else warm = stream;
    if (cold && warm && warm.kelvin - cold.kelvin < narrowest) return between(cold, warm, key, target);
    const low = cold?.kelvin ?? COLDEST;
    const high = warm?.kelvin ?? HOTTEST;
    if (!(cold && warm) && high - low < TOLERANCE) break;

    const secant = last ? between(last, stream, key, target).kelvin : kelvin - mostOff / 3;
    const isStalling = last && cold && warm && Math.abs(miss) > 0.7 * Math.abs(last[key] - target);
    last = stream;
    stream = streamAt(secant > low && secant < high && !isStalling ? secant : (low + high) / 2);
  }
  return NOT_FOUND;
}

/** The stream that has the target's enthalpy or entropy, from another at the same pressure. All NaN if none is found. */
export function searchFrom(near: Stream, gas: Mixture, psia: number, key: Conserved, target: number): Stream {
  return solve((kelvin) => atEquilibrium(gas, psia, kelvin), key, target, near, FINELY);
}

/** The inlet at another pressure, with the same enthalpy or entropy. The search starts where it would end with no liquid. */
export function flashTo(inlet: Stream, gas: Mixture, psia: number, key: Conserved): Stream {
  const dryAt = (kelvin: number): Stream => asOnePhase(gas, psia, kelvin);
  const dry = solve(dryAt, key, inlet[key], dryAt(inlet.kelvin), ROUGHLY);
  const guess = Math.min(HOTTEST, Math.max(COLDEST, dry.kelvin || inlet.kelvin));
  return searchFrom(atEquilibrium(gas, psia, guess), gas, psia, key, inlet[key]);
}
