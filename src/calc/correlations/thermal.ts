import { kareemCompressibility } from './compressibility';
import { reducedState, suttonCriticals } from './pseudoCriticals';

export const LOWEST_PPR = 0.2;
const LOWEST_TPR = 1.2;

/** The reduced state, held inside the region where both of Kareem's fits behave. */
function heldState(sg: number, psia: number, degF: number): Record<'tpr' | 'ppr' | 'tpc' | 'ppc', number> {
  const point = suttonCriticals(sg);
  const { tpr, ppr } = reducedState(point, psia, degF);
  return { tpc: point.tpc, ppc: point.ppc, tpr: Math.max(tpr, LOWEST_TPR), ppr: Math.max(ppr, LOWEST_PPR) };
}

/** Kareem, Iwalewa and Omeke (2014): cp/R of a natural gas. NaN where the fit is not positive. */
export function kareemHeatCapacity(sg: number, psia: number, degF: number): number {
  const { tpr, ppr, tpc } = heldState(sg, psia, degF);
  const kelvin = (tpr * tpc) / 1.8;
  const x = ppr / tpr;
  const ideal =
    25.9033 -
    10.9602 * sg +
    (0.21517 * sg - 0.068687) * kelvin +
    (8.6387e-5 - 1.3337e-4 * sg) * kelvin ** 2 +
    (3.1474e-8 * sg - 2.8396e-8) * kelvin ** 3;
  const a = (4.80828 * x * Math.exp(-4.01563 * (1 - 1 / tpr) ** 2)) ** 2;
  const d = 7.71784 - 3.82421 * x + 2.36642 * x * x + 0.0567 * x ** 3;
  const ratio = ideal / 8.314462 + (1 + a) / d + (0.0700681 * a * x ** 6) / d ** 3;
  return ratio > 0 ? ratio : NaN;
}

const TPR_STEP = 1e-4;

/** °F/psi at one point. */
function jouleThomsonCoefficient(sg: number, psia: number, degF: number): number {
  const { tpr, ppr, tpc, ppc } = heldState(sg, psia, degF);
  const slope =
    (kareemCompressibility(tpr + TPR_STEP, ppr) - kareemCompressibility(tpr - TPR_STEP, ppr)) /
    (2 * TPR_STEP);
  return ((tpc / ppc) * ((tpr * tpr) / ppr) * slope) / kareemHeatCapacity(sg, psia, degF);
}

const LETDOWN_STEPS = 16;

/** °F after a throttle, by midpoint steps: the coefficient changes too much for its inlet value to serve. */
export function throttledTemperature(
  sg: number,
  inletPsia: number,
  inletDegF: number,
  outletPsia: number,
): number {
  const drop = (inletPsia - outletPsia) / LETDOWN_STEPS;
  let degF = inletDegF;
  for (let step = 0; step < LETDOWN_STEPS; step += 1) {
    const psia = inletPsia - step * drop;
    const halfway = degF - (jouleThomsonCoefficient(sg, psia, degF) * drop) / 2;
    degF -= jouleThomsonCoefficient(sg, psia - drop / 2, halfway) * drop;
  }
  return degF;
}
