import type { MethodDef } from '@/domain/methodDef';
import type { ToolWork } from '@/domain/toolDef';
import { munck } from '../methods/munck';
import { towlerMokhatab } from '../methods/towlerMokhatab';
import { describeGas, type GasFields } from './description';
import { isDescribedBy, type GasKey } from './inputs';
import { GAS_BLAME } from './ranges';

/** °F, by the Katz chart or for a described gas by Munck. `field` is the tool's key for the pressure. */
export function estimateHydrates<Field extends string>(
  { apply }: Pick<ToolWork<Field | GasKey>, 'apply'>,
  gas: GasFields,
  pressure: number,
  field: NoInfer<Field>,
): number {
  const blame = { pressure: field, sg: 'sg' } as const;
  return describeGas(gas).isDescribed
    ? apply(munck, { ...gas, pressure }, { ...GAS_BLAME, ...blame }).hydrateTemp
    : apply(towlerMokhatab, { sg: gas.sg, pressure }, blame).hydrateTemp;
}

/** The same choice, as far as the filled fields tell. */
export function hydrateMethods(isFilled: (key: GasKey) => boolean): MethodDef[] {
  const isDescribed = isDescribedBy(isFilled);
  return isDescribed === undefined ? [] : [isDescribed ? munck : towlerMokhatab];
}
