import type { MethodId } from '@/domain/methods/types';
import { kareemCompressibility, pitzerAbbottCompressibility } from '../correlations/compressibility';
import { reducedState, suttonCriticals } from '../correlations/pseudoCriticals';
import type { Estimate, Readings } from '../estimate';

export interface ChosenZ {
  methodId: MethodId;
  derived: Readings;
  z?: number;
  refusal?: string;
}

export function liquidLike(derived: Readings): ChosenZ {
  const refusal =
    'No result: at this pressure and temperature the fluid is liquid or close to it, and has no Z.';
  return { methodId: 'virialZ', derived, refusal };
}

/** The virial equation for low pressure and vapours, and Kareem for the rest. */
export function chooseZ(tpr: number, ppr: number, omega: number): ChosenZ {
  const virial = pitzerAbbottCompressibility(tpr, ppr, omega);
  if (tpr < 1.05 && !(virial >= 0.7)) return liquidLike({ noZTpr: tpr });
  if (tpr < 1.05 || ((ppr < 0.2 || tpr < 1.15) && virial >= 0.8)) {
    return { methodId: 'virialZ', derived: { virialZ: virial }, z: virial };
  }
  const z = kareemCompressibility(tpr, ppr);
  const derived = { ppr, omega };
  return ppr <= 20 && z >= 0.2 && z <= 3
    ? { methodId: 'kareemZ', derived, z }
    : {
        methodId: 'kareemZ',
        derived,
        refusal: 'No result: the Z correlation breaks down at these conditions.',
      };
}

export interface GasState {
  pressure: number;
  temperature: number;
  sg: number;
  z?: number;
}

/** Runs a formula with the typed Z or, when Z is empty, with one estimated from gravity. */
export function withZ(
  { pressure, temperature, sg, z }: GasState,
  formula: (z: number) => Readings,
): Estimate {
  if (z !== undefined) return { outputs: formula(z), derived: { z, typedZ: z } };
  const { tpr, ppr } = reducedState(suttonCriticals(sg), pressure, temperature);
  const chosen = chooseZ(tpr, ppr, 0);
  return {
    outputs: chosen.z === undefined ? {} : formula(chosen.z),
    derived: { ...chosen.derived, tpr, z: chosen.z },
    alsoUsed: chosen.methodId,
    studyId: 'zGravity',
    refusal: chosen.refusal,
  };
}
