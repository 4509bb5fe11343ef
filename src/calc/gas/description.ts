/** What an operator knows of a natural gas, and what the app assumes of the rest. */
import { AIR_MOLAR_MASS } from '@/domain/constants';
import { componentOf } from '@/domain/gasComponents';
import { exceeds } from '../numeric/tolerance';

/** In mol%. */
export type Amounts = Record<'n2' | 'co2' | 'h2s', number>;

/** The gravity, and each amount or null. */
export type GasFields = { sg: number } & { [Key in keyof Amounts]?: number | null };

/** An empty amount holds what is assumed for it. */
export interface NaturalGas extends Amounts {
  sg: number;
  isDescribed: boolean;
  /** That of what is left without the three. While the gas is not described, it is the whole gravity. */
  hydrocarbonGravity: number;
}

/** mol%: a gas with more H2S than this is sour. */
export const SWEET_H2S = 0.5;

export const NON_HYDROCARBONS = [
  { key: 'n2', component: componentOf('N2') },
  { key: 'co2', component: componentOf('CO2') },
  { key: 'h2s', component: componentOf('H2S') },
] as const;

export const totalOf = ({ n2, co2, h2s }: Amounts): number => n2 + co2 + h2s;

/** The part of a gas's molar mass that is hydrocarbon. */
export function hydrocarbonMass(gas: Amounts & { sg: number }): number {
  let mass = gas.sg * AIR_MOLAR_MASS;
  for (const { key, component } of NON_HYDROCARBONS) mass -= (gas[key] / 100) * component.molarMass;
  return mass;
}

export function describeGas({ sg, n2 = null, co2 = null, h2s = null }: GasFields): NaturalGas {
  const isDescribed = n2 !== null || co2 !== null || exceeds(h2s ?? 0, SWEET_H2S);
  const typical = 1.1 * Math.min(1, Math.max(0, (sg - 0.554) / 0.06));
  const gas = {
    sg,
    isDescribed,
    n2: n2 ?? typical,
    co2: co2 ?? typical,
    h2s: isDescribed ? (h2s ?? 0) : 0,
    hydrocarbonGravity: sg,
  };
  if (isDescribed) gas.hydrocarbonGravity = hydrocarbonMass(gas) / (1 - totalOf(gas) / 100) / AIR_MOLAR_MASS;
  return gas;
}
