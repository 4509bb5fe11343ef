/** The enthalpy and entropy of a stream at a pressure and temperature. */
import { wilsonLnK } from './kValues';
import { split, type Share } from './phaseSplit';
import { residuals, termsOf } from './srk';
import type { Mixture } from './mixture';

/** For one mole of the whole stream. Every figure but the temperature is NaN where the split did not settle. */
export interface Stream {
  kelvin: number;
  /** H/R, in kelvin. */
  enthalpy: number;
  /** S/R */
  entropy: number;
  /** The mole fraction that has separated as liquid. */
  liquidFraction: number;
  /** The share of its volume that its molecules take up, b/v. A pure fluid has 0.26 at its critical point. */
  packing: number;
}

/** Each starts from Wilson's K-value. */
function sharesOf({ parts }: Mixture, psia: number, kelvin: number): Share[] {
  return parts.map(({ component, z }) => {
    const { a, b, d } = termsOf(component, psia, kelvin);
    return { a, b, d, z, lnK: wilsonLnK(component, psia, 1.8 * kelvin), k: 1, change: 0 };
  });
}

/** The residual H/RT of a phase, its residual S/R with that of mixing, and its Z and B. */
function phaseOf(
  shares: readonly Share[],
  fractionOf: (share: Share) => number,
): Record<'h' | 's' | 'Z' | 'B', number> {
  const mean = { a: 0, b: 0, d: 0 };
  let mixing = 0;
  for (const share of shares) {
    const x = fractionOf(share);
    mean.a += x * share.a;
    mean.b += x * share.b;
    mean.d += x * share.d;
    if (x > 0) mixing -= x * Math.log(x);
  }
  const { enthalpy, entropy, Z } = residuals(mean);
  return { h: enthalpy, s: entropy + mixing, Z, B: mean.b };
}

function streamOf(
  gas: Mixture,
  psia: number,
  kelvin: number,
  shares: readonly Share[],
  vapour: number,
): Stream {
  const liquidFraction = vapour === 0 ? 0 : 1 - vapour;
  const inLiquid = ({ z, k }: Share): number => z / (liquidFraction + vapour * k);
  const upper = phaseOf(shares, liquidFraction === 0 ? ({ z }) => z : (share) => share.k * inLiquid(share));
  const lower = liquidFraction === 0 ? upper : phaseOf(shares, inLiquid);

  const [c0, c1, c2] = gas.cp;
  const idealH = kelvin * (c0 + kelvin * (c1 / 2 + (kelvin * c2) / 3));
  const idealS = c0 * Math.log(kelvin) + kelvin * (c1 + (kelvin * c2) / 2) - Math.log(psia);
  const vapourFraction = 1 - liquidFraction;
  return {
    kelvin,
    enthalpy: idealH + kelvin * (vapourFraction * upper.h + liquidFraction * lower.h),
    entropy: idealS + vapourFraction * upper.s + liquidFraction * lower.s,
    liquidFraction,
    packing:
      (vapourFraction * upper.B + liquidFraction * lower.B) /
      (vapourFraction * upper.Z + liquidFraction * lower.Z),
  };
}

/** As if nothing condensed. It needs no search, so it makes a cheap first guess. */
export function asOnePhase(gas: Mixture, psia: number, kelvin: number): Stream {
  return streamOf(gas, psia, kelvin, sharesOf(gas, psia, kelvin), 1);
}

export function atEquilibrium(gas: Mixture, psia: number, kelvin: number): Stream {
  const shares = sharesOf(gas, psia, kelvin);
  return streamOf(gas, psia, kelvin, shares, split(shares));
}
