import type { GasComponent } from '@/domain/gasComponents';
import { rankine } from './basics';

export interface CriticalPoint {
  /** °R */
  tpc: number;
  /** psia */
  ppc: number;
}

export interface Constituent extends GasComponent {
  /** Mole fraction. */
  y: number;
}

export function reducedState(
  { tpc, ppc }: CriticalPoint,
  psia: number,
  degF: number,
): { tpr: number; ppr: number } {
  return { tpr: rankine(degF) / tpc, ppr: psia / ppc };
}

/** Sutton (2007), from gas gravity. */
export function suttonCriticals(sg: number): CriticalPoint {
  return { tpc: 120.1 + 429 * sg - 62.9 * sg * sg, ppc: 671.1 + 14 * sg - 34.3 * sg * sg };
}

/** Kay (1936): mole averages. */
export function kayAverages(
  mixture: readonly Constituent[],
): CriticalPoint & { molarMass: number; omega: number } {
  const mean = (key: 'tcR' | 'pcPsia' | 'molarMass' | 'omega'): number =>
    mixture.reduce((sum, part) => sum + part.y * part[key], 0);
  return { tpc: mean('tcR'), ppc: mean('pcPsia'), molarMass: mean('molarMass'), omega: mean('omega') };
}

/** Wichert and Aziz (1972), from the mole fractions of CO2 and H2S. */
export function wichertAzizCriticals({ tpc, ppc }: CriticalPoint, co2: number, h2s: number): CriticalPoint {
  const acid = co2 + h2s;
  const shift = 120 * (acid ** 0.9 - acid ** 1.6) + 15 * (h2s ** 0.5 - h2s ** 4);
  return { tpc: tpc - shift, ppc: (ppc * (tpc - shift)) / (tpc + h2s * (1 - h2s) * shift) };
}
