import {
  AIR_MOLAR_MASS,
  R_SPEED,
  RANKINE_OFFSET,
  SCF_PER_LBMOL,
  STANDARD_PSIA,
  STANDARD_RANKINE,
} from '@/domain/constants';

export const rankine = (degF: number): number => degF + RANKINE_OFFSET;
export const fahrenheit = (degR: number): number => degR - RANKINE_OFFSET;

export const circleArea = (diameter: number): number => (Math.PI / 4) * diameter * diameter;

export const molarMassOf = (sg: number): number => sg * AIR_MOLAR_MASS;

export const lbmolPerHour = (mmscfd: number): number => (mmscfd * 1e6) / 24 / SCF_PER_LBMOL;

/** The real-gas law: scf held in one actual ft³. */
export function scfPerCubicFoot(psia: number, degF: number, z: number): number {
  return ((psia / STANDARD_PSIA) * (STANDARD_RANKINE / rankine(degF))) / z;
}

/** The ft/s that each MMSCFD gives in a bore of this diameter, in ft. */
export function speedPerMmscfd(diameter: number, psia: number, degF: number, z: number): number {
  return 1e6 / 86400 / scfPerCubicFoot(psia, degF, z) / circleArea(diameter);
}

/** ft/s */
export function speedOfSound(k: number, z: number, degF: number, sg: number): number {
  return Math.sqrt((k * z * R_SPEED * rankine(degF)) / molarMassOf(sg));
}

export interface CriticalPoint {
  /** °R */
  tpc: number;
  /** psia */
  ppc: number;
}

export interface ReducedState extends CriticalPoint {
  tpr: number;
  ppr: number;
}

export function reducedState({ tpc, ppc }: CriticalPoint, psia: number, degF: number): ReducedState {
  return { tpc, ppc, tpr: rankine(degF) / tpc, ppr: psia / ppc };
}
