import type { GasComponent } from '@/domain/gasComponents';
import { rankine } from './basics';
import type { Constituent } from './pseudoCriticals';

/** Lee and Kesler (1975): vapour pressure in psia, below the critical temperature. */
export function leeKeslerVapourPressure({ tcR, pcPsia, omega }: GasComponent, degF: number): number {
  const tr = rankine(degF) / tcR;
  const simple = 5.92714 - 6.09648 / tr - 1.28862 * Math.log(tr) + 0.169347 * tr ** 6;
  const correction = 15.2518 - 15.6875 / tr - 13.4721 * Math.log(tr) + 0.43577 * tr ** 6;
  return pcPsia * Math.exp(simple + omega * correction);
}

const HALVINGS = 32;

/** The mole fraction that is liquid, by Wilson's K-values and bisection of the Rachford–Rice sum. */
export function wilsonLiquidFraction(mixture: readonly Constituent[], psia: number, degF: number): number {
  const terms = mixture.map(({ y, tcR, pcPsia, omega }) => ({
    y,
    k: (pcPsia / psia) * Math.exp(5.37 * (1 + omega) * (1 - tcR / rankine(degF))),
  }));
  let low = 0;
  let high = 1;
  for (let step = 0; step < HALVINGS; step += 1) {
    const f = (low + high) / 2;
    let sum = 0;
    for (const { y, k } of terms) sum += (y * (k - 1)) / (f + (1 - f) * k);
    if (sum < 0) low = f;
    else high = f;
  }
  return low;
}
