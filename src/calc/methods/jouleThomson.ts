import { amount, quantity } from '@/domain/measures';
import type { MethodWork } from '@/domain/methodDef';
import { isInRange } from '../engine/checkRanges';
import { defineMethod } from '../declare/defineMethod';
import { checked, GRAVITY, INLET_PRESSURE, over, reducedTemperature } from '../declare/ranges';
import { heatCapacityOverR } from '../gas/heatCapacity';
import { rankine, type CriticalPoint } from '../physics';
import { kareemCompressibility, kareemZ } from './kareemZ';
import { RICH_GAS, sutton, suttonCriticals } from './sutton';

export interface Throttling {
  sg: number;
  /** psia */
  p1: number;
  p2: number;
  /** °F */
  t1: number;
}

/** The fits behave only above these. */
const LOWEST_TPR = 1.2;
const LOWEST_PPR = 0.2;
const TPR_STEP = 1e-4;
const STEPS = 16;

/** °F: it leads only this near to the flash, so the outlet steps by no more where the method changes. */
export const NEAR_THE_FLASH = 3;

/** °F after a throttle, by midpoint steps: the coefficient changes too much for its inlet value to serve. */
function march(
  { sg, p1, t1, p2 }: Throttling,
  { tpc, ppc }: CriticalPoint,
  inletZ: typeof kareemCompressibility,
): number {
  const coefficientAt = (psia: number, degF: number, zAt = kareemCompressibility): number => {
    const tpr = Math.max(rankine(degF) / tpc, LOWEST_TPR);
    const ppr = Math.max(psia / ppc, LOWEST_PPR);
    const slope = (zAt(tpr + TPR_STEP, ppr) - zAt(tpr - TPR_STEP, ppr)) / (2 * TPR_STEP);
    return ((tpc / ppc) * ((tpr * tpr) / ppr) * slope) / heatCapacityOverR(sg, tpc, tpr, ppr);
  };
  const drop = (p1 - p2) / STEPS;
  let degF = t1;
  for (let step = 0; step < STEPS; step += 1) {
    const psia = p1 - step * drop;
    const halfway = degF - (coefficientAt(psia, degF, step === 0 ? inletZ : undefined) * drop) / 2;
    degF -= coefficientAt(psia - drop / 2, halfway) * drop;
  }
  return degF;
}

const FLASHED = 'Letdown uses the Soave–Redlich–Kwong flash instead.';
const BEYOND = { below: FLASHED, above: FLASHED };
const INLET_TPR = reducedTemperature('inletTpr', 'Inlet Tpr', 'Inlet temperature');

export const jouleThomson = defineMethod({
  id: 'jouleThomson',
  name: 'Real-gas JT coefficient',
  shortName: 'JT coefficient',
  estimates: 'The temperature of natural gas after a valve, choke or regulator.',
  equations: [
    'T2 = T1 − mu × (P1 − P2)',
    'mu = (Tpc/Ppc) × (Tpr²/Ppr) × (dZ/dTpr) / (cp/R)',
    'cp/R = cp0/8.314462 + (1 + a)/d + 0.0700681 a x^6/d³',
    'cp0 = (25.9033 − 10.9602 SG) + (0.21517 SG − 0.068687) K + (8.6387e-5 − 1.3337e-4 SG) K² + (3.1474e-8 SG − 2.8396e-8) K³',
    'a = (4.80828 x × exp(−4.01563 (1 − 1/Tpr)²))²',
    'd = 7.71784 − 3.82421 x + 2.36642 x² + 0.0567 x³',
  ],
  symbols: [
    'T1, T2: inlet and outlet temperature, °F',
    'P1, P2: inlet and outlet pressure, psia',
    'mu: JT coefficient, °F/psi, averaged over 16 steps down the pressure drop',
    'Tpc, Ppc: from gravity (Sutton 2007); Z: Kareem 2016; cp/R: Kareem 2014',
    'cp0: ideal-gas heat capacity, J/(mol·K); K: temperature, kelvin; SG: gas gravity',
    'Tpr = T/Tpc and Ppr = P/Ppc, both absolute; x = Ppr/Tpr',
    'Tpr is held at 1.2 or more, and Ppr at 0.2 or more.',
  ],
  compute: (given: Throttling, { apply }: MethodWork<keyof Throttling>) => {
    const {
      tpc,
      ppc,
      tpr: inletTpr,
    } = apply(
      sutton,
      { sg: given.sg, pressure: given.p1, temperature: given.t1, givesZ: false },
      { tpr: 't1', pressure: 'p1', temperature: 't1', denseTpr: 't1', denseZ: 'p1' },
    );
    // The first step's Z is worked out by name, and the rest by the same equation.
    const blame = { tpr: 't1', ppr: 'p1', omega: null } as const;
    const t2 = march(
      given,
      { tpc, ppc },
      (tpr, ppr) => apply(kareemZ, { tpc, ppc, tpr, ppr, omega: null }, blame).z,
    );
    return { t2, tpc, inletTpr, outletTpr: rankine(t2) / tpc };
  },
  validity: [
    checked(GRAVITY, { min: 0.55, max: 0.9, ...BEYOND }),
    checked(INLET_PRESSURE, { min: 100, max: 1500, ...BEYOND }),
    checked(quantity('t1', 'Inlet temperature', 'temperature'), { min: 0, max: 160, ...BEYOND }),
    checked(INLET_TPR, { min: LOWEST_TPR, below: FLASHED }),
    checked(INLET_TPR, {
      min: RICH_GAS.tpr,
      when: [over(INLET_PRESSURE, RICH_GAS.psia), over(GRAVITY, RICH_GAS.sg)],
      below: FLASHED,
    }),
    checked(reducedTemperature('outletTpr', 'Outlet Tpr', 'Outlet temperature'), {
      min: LOWEST_TPR,
      below: FLASHED,
    }),
  ],
  constraints: [],
  notes: [
    'Each part is published, but their assembly is this app’s own: no single published approximation was accurate enough.',
    `It leaves out any liquid, which warms the outlet. So it leads only within ${amount(NEAR_THE_FLASH, 'difference')} of the Soave–Redlich–Kwong flash, which always runs and places the likely range. Where the method changes, the outlet steps by no more than that.`,
  ],
  accuracy: { kind: 'measured', studies: ['letdownCoefficient', 'letdown'] },
  citation:
    'Kareem, Iwalewa & Omeke (2014), J. Nat. Gas Sci. Eng. 19, 74–83. With Sutton (2007) and Kareem, Iwalewa & Al-Marhoun (2016).',
  shortCitation: 'Kareem et al., 2014',
  sourceUrl: 'https://doi.org/10.1016/j.jngse.2014.04.011',
  linkNote: 'The link is the paper for the heat capacity. The other parts link from their own pages.',
});

/** The outlet in °F, and whether the case is inside every range above. It names no method and raises no flag. */
export function tryCoefficient(given: Throttling): { t2: number; isInRange: boolean } {
  const criticals = suttonCriticals(given.sg);
  const t2 = march(given, criticals, kareemCompressibility);
  const [inletTpr, outletTpr] = [rankine(given.t1) / criticals.tpc, rankine(t2) / criticals.tpc];
  return { t2, isInRange: t2 > -Infinity && isInRange(jouleThomson, { ...given, inletTpr, outletTpr }) };
}
