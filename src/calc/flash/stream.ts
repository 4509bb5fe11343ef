/** The enthalpy and entropy of a stream at a pressure and temperature. */
import { wilsonLnK } from './kValues';
import { split, type Share } from './phaseSplit';
import { residuals, termsOf } from './srk';
import type { Gas } from './typicalGas';

/** For one mole of the whole stream. Every figure but the temperature is NaN where the split did not settle. */
export interface Stream {
  kelvin: number;
  /** H/R, in kelvin. */
  enthalpy: number;
  /** S/R */
  entropy: number;
  /** The mole fraction that has separated as liquid. */
  liquidFraction: number;
}

/** Each starts from Wilson's K-value. */
function sharesOf({ parts }: Gas, psia: number, kelvin: number): Share[] {
  return parts.map(({ component, z }) => {
    const { a, b, d } = termsOf(component, psia, kelvin);
    return { a, b, d, z, lnK: wilsonLnK(component, psia, 1.8 * kelvin), k: 1, change: 0 };
  });
}

/** The residual H/RT of a phase, and its residual S/R with that of mixing. */
function phaseOf(shares: readonly Share[], fractionOf: (share: Share) => number): { h: number; s: number } {
  const mean = { a: 0, b: 0, d: 0 };
  let mixing = 0;
  for (const share of shares) {
    const x = fractionOf(share);
    mean.a += x * share.a;
    mean.b += x * share.b;
    mean.d += x * share.d;
    if (x > 0) mixing -= x * Math.log(x);
  }
  const { enthalpy, entropy } = residuals(mean);
  return { h: enthalpy, s: entropy + mixing };
}

function streamOf(gas: Gas, psia: number, kelvin: number, shares: readonly Share[], vapour: number): Stream {
  const liquidFraction = vapour === 0 ? 0 : 1 - vapour;
  const inLiquid = ({ z, k }: Share): number => z / (liquidFraction + vapour * k);
  const upper = phaseOf(shares, liquidFraction === 0 ? ({ z }) => z : (share) => share.k * inLiquid(share));
  const lower = liquidFraction === 0 ? upper : phaseOf(shares, inLiquid);

  const [c0, c1, c2] = gas.cp;
  const idealH = kelvin * (c0 + kelvin * (c1 / 2 + (kelvin * c2) / 3));
  const idealS = c0 * Math.log(kelvin) + kelvin * (c1 + (kelvin * c2) / 2) - Math.log(psia);
  return {
    kelvin,
    enthalpy: idealH + kelvin * ((1 - liquidFraction) * upper.h + liquidFraction * lower.h),
    entropy: idealS + (1 - liquidFraction) * upper.s + liquidFraction * lower.s,
    liquidFraction,
  };
}

/** As if nothing condensed. It needs no search, so it makes a cheap first guess. */
export function asOnePhase(gas: Gas, psia: number, kelvin: number): Stream {
  return streamOf(gas, psia, kelvin, sharesOf(gas, psia, kelvin), 1);
}

export function atEquilibrium(gas: Gas, psia: number, kelvin: number): Stream {
  const shares = sharesOf(gas, psia, kelvin);
  return streamOf(gas, psia, kelvin, shares, split(shares));
}
