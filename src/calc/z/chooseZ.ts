import type { MethodDef, MethodWork } from '@/domain/methodDef';
import { isNaturalGas } from '../declare/ranges';
import { describeGas, type GasFields } from '../gas/description';
import { isDescribedBy, type GasKey } from '../gas/inputs';
import { GAS_BLAME } from '../gas/ranges';
import { correctedSutton } from '../methods/correctedSutton';
import { kareemZ } from '../methods/kareemZ';
import { sutton } from '../methods/sutton';
import { virialZ } from '../methods/virialZ';
import type { ReducedState } from '../physics';
import { pickZ } from './pickZ';

interface Fluid extends ReducedState {
  /** Null where only the gravity is known. */
  omega: number | null;
  isLiquid: boolean;
  saturation: number | null;
}

/** The pressure and temperature, or the tool's own keys for them. */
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

/** By Sutton, corrected for a described gas. */
export function zFromGravity<Field extends string>(
  work: MethodWork<Field | GasKey>,
  gas: GasFields,
  { pressure: psia, temperature: degF }: Fields<number>,
  fields: Fields<Field>,
): number {
  const { isDescribed, hydrocarbonGravity } = describeGas(gas);
  // A gravity that is not natural gas is a likelier slip than the conditions that it then puts out of range.
  const { pressure, temperature } = isNaturalGas(hydrocarbonGravity)
    ? fields
    : ({ pressure: 'sg', temperature: 'sg' } as const);
  const state = { ...gas, pressure: psia, temperature: degF, givesZ: true };
  const blame = { ...fields, sg: 'sg', tpr: temperature, denseTpr: temperature, denseZ: pressure } as const;
  const { whole } = isDescribed
    ? work.apply(correctedSutton, state, { ...GAS_BLAME, ...blame })
    : work.apply(sutton, state, blame);
  return chooseZ(
    work,
    { ...whole, omega: null, isLiquid: false, saturation: null },
    { pressure, temperature },
  ).z;
}

/** The same choice, as far as the filled fields tell. A typed Z needs neither. */
export function zMethods(isFilled: (key: GasKey | 'z') => boolean): MethodDef[] {
  const isDescribed = isDescribedBy(isFilled);
  return isFilled('z') || isDescribed === undefined ? [] : [isDescribed ? correctedSutton : sutton];
}
