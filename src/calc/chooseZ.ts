import type { MethodDef, MethodWork } from '@/domain/methodDef';
import { kareemZ } from './methods/kareemZ';
import { sutton, type GravityState } from './methods/sutton';
import { pitzerAbbottCompressibility, virialZ } from './methods/virialZ';

interface Fluid {
  tpr: number;
  ppr: number;
  /** Null where only the gravity is known. */
  omega: number | null;
  isLiquid: boolean;
  saturation: number | null;
}

/** The tool's own keys for the pressure and temperature. */
interface Fields<Field> {
  pressure: Field;
  temperature: Field;
}

/** The virial equation for low pressure and vapours, and Kareem for the rest. Z is NaN where there is none. */
export function chooseZ<Field extends string>(
  { apply, refuse }: MethodWork<Field>,
  fluid: Fluid,
  { pressure, temperature }: Fields<NoInfer<Field>>,
): { z: number; method: MethodDef } {
  const { tpr, ppr } = fluid;
  const omega = fluid.omega ?? 0;
  if (tpr < 1.05 || ((ppr < 0.2 || tpr < 1.15) && pitzerAbbottCompressibility(tpr, ppr, omega) >= 0.8)) {
    return {
      z: apply(virialZ, { ...fluid, omega }, { z: pressure, liquidTpr: temperature }).z,
      method: virialZ,
    };
  }
  const { z } = apply(kareemZ, fluid, { tpr: temperature, ppr: pressure, omega: null });
  const holds = ppr <= 20 && z >= 0.2 && z <= 3;
  return {
    z: holds ? z : refuse('No result: the Z correlation breaks down at these conditions.'),
    method: kareemZ,
  };
}

export function zFromGravity<Field extends string>(
  work: MethodWork<Field | 'sg'>,
  state: GravityState,
  fields: Fields<Field>,
): number {
  const { tpr, ppr } = work.apply(sutton, state, { sg: 'sg', tpr: fields.temperature });
  return chooseZ(work, { tpr, ppr, omega: null, isLiquid: false, saturation: null }, fields).z;
}
