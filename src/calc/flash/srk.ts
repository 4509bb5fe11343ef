/** The Soave–Redlich–Kwong equation of state, with no interaction parameters. Symbols are those of the method's page. */
import type { GasComponent } from '@/domain/gasComponents';

/** One component's terms at a pressure and temperature, or a phase's mole averages of them. */
export interface Terms {
  a: number;
  b: number;
  /** The change of `a` with temperature, for enthalpy and entropy. */
  d: number;
}

export function termsOf({ tcR, pcPsia, omega }: GasComponent, psia: number, kelvin: number): Terms {
  const tr = (1.8 * kelvin) / tcR;
  const pr = psia / pcPsia;
  const m = 0.48 + 1.574 * omega - 0.176 * omega * omega;
  const scale = Math.sqrt(0.42748 * pr) / tr;
  const rootTr = Math.sqrt(tr);
  return { a: scale * (1 + m * (1 - rootTr)), b: (0.08664 * pr) / tr, d: (-scale * m * rootTr) / 2 };
}

/** Residual G/RT. */
const gibbs = (Z: number, A: number, B: number): number =>
  Z - 1 - Math.log(Z - B) - (A / B) * Math.log1p(B / Z);

/** The root of Z³ − Z² + (A − B − B²)Z − AB = 0. Of a liquid's and a vapour's, the stable one has less Gibbs energy. */
function compressibility(A: number, B: number): number {
  const linear = A - B - B * B;
  const q = (1 - 3 * linear) / 9;
  const r = (2 - 9 * linear + 27 * A * B) / 54;
  const discriminant = r * r - q * q * q;
  const largest =
    discriminant > 0
      ? 1 / 3 + Math.cbrt(r + Math.sqrt(discriminant)) + Math.cbrt(r - Math.sqrt(discriminant))
      : 1 / 3 + 2 * Math.sqrt(q) * Math.cos(Math.acos(Math.min(1, Math.max(-1, r / q ** 1.5))) / 3);

  // The other two roots, from their product and sum. This keeps a liquid's tiny Z exact at low pressure.
  const product = (A * B) / largest;
  const sum = (linear - product) / largest;
  const smallest = (2 * product) / (sum + Math.sqrt(sum * sum - 4 * product));
  return smallest > B && gibbs(smallest, A, B) < gibbs(largest, A, B) ? smallest : largest;
}

/** ln φi = constant + perA × ai + perB × bi, which is the page's equation with its terms collected. */
export interface Fugacity {
  constant: number;
  perA: number;
  perB: number;
}

export function fugacityIn(a: number, B: number): Fugacity {
  const A = a * a;
  const Z = compressibility(A, B);
  const L = Math.log1p(B / Z) / B;
  return { constant: -Math.log(Z - B), perA: -2 * a * L, perB: (Z - 1 + A * L) / B };
}

/** A phase's residual H/RT and S/R, and its Z. */
export function residuals({ a, b: B, d }: Terms): { enthalpy: number; entropy: number; Z: number } {
  const A = a * a;
  const D = 2 * a * d;
  const Z = compressibility(A, B);
  const L = Math.log1p(B / Z) / B;
  return { enthalpy: Z - 1 + (D - A) * L, entropy: Math.log(Z - B) + D * L, Z };
}
