import type { MethodDef, MethodWork } from '@/domain/methodDef';
import type { Placing } from '@/domain/studies';
import { isNaturalGas } from '../declare/ranges';
import { kareemZ } from '../methods/kareemZ';
import { sutton, type GravityState } from '../methods/sutton';
import { virialZ } from '../methods/virialZ';
import type { ReducedState } from '../physics';
import { pickZ } from './pickZ';

interface Fluid extends ReducedState {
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

/** Runs the method that `pickZ` picks. Z is NaN where there is none. */
export function chooseZ<Field extends string>(
  { apply, refuse }: MethodWork<Field>,
  fluid: Fluid,
  { pressure, temperature }: Fields<NoInfer<Field>>,
): { z: number; method: MethodDef } {
  const { tpr, ppr } = fluid;
  const omega = fluid.omega ?? 0;
  if (pickZ(tpr, ppr, omega).isVirial) {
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
  // A gravity that is not natural gas is a likelier slip than the conditions that it then puts out of range.
  const { pressure, temperature } = isNaturalGas(state.sg)
    ? fields
    : ({ pressure: 'sg', temperature: 'sg' } as const);
  const reduced = work.apply(
    sutton,
    { ...state, givesZ: true },
    { ...fields, sg: 'sg', tpr: temperature, denseTpr: temperature, denseZ: pressure },
  );
  return chooseZ(
    work,
    { ...reduced, omega: null, isLiquid: false, saturation: null },
    { pressure, temperature },
  ).z;
}

export const gravityZPlacing = (z: number, sg: number): Placing => ({ fit: 'zGravity', at: { z, sg } });
