import { quantity, type Quantity } from '../measures';
import { engineUnit } from '../units';
import type { RangeCondition, RangeKind, ValidityRange } from './types';

type Limits = Omit<ValidityRange, keyof Quantity | 'kind' | 'unit'>;

const rangeOf =
  (kind: RangeKind) =>
  (of: Quantity, limits: Limits): ValidityRange => ({
    ...of,
    kind,
    unit: engineUnit(of.dimension),
    ...limits,
  });

export const published = rangeOf('published');
export const checked = rangeOf('checked');

export const under = (of: Quantity, limit: number): RangeCondition => ({ ...of, side: 'under', limit });
export const over = (of: Quantity, limit: number): RangeCondition => ({ ...of, side: 'over', limit });

export const GRAVITY = quantity('sg', 'Gas gravity', 'unitless');
export const INLET_PRESSURE = quantity('p1', 'Inlet pressure', 'pressure');
export const HEAT_RATIO = quantity('k', 'Heat capacity ratio k', 'unitless');
export const PPR = quantity('ppr', 'Ppr (how compressed the gas is)', 'unitless');

export function reducedTemperature(key: string, name: string): Quantity {
  return quantity(key, `${name} (how far the gas is from turning liquid)`, 'unitless');
}

export const TPR = reducedTemperature('tpr', 'Tpr');

/** The gravities of natural gas, for methods that know the gas by its gravity alone. */
export function naturalGasGravity(advice: string): ValidityRange {
  return checked(GRAVITY, {
    min: 0.55,
    max: 0.9,
    below: `That is lighter than methane, so not natural gas. ${advice}`,
    above: `That is heavier than ordinary natural gas. ${advice}`,
  });
}

export function gasTemperature(key: string, label: string): ValidityRange {
  return checked(quantity(key, label, 'temperature'), {
    min: -150,
    max: 500,
    below: 'This cold, the gas may be liquid, and the result is for gas only.',
    above: 'That is far hotter than plant gas; check the number and its unit.',
  });
}

export const TYPED_Z = checked(quantity('typedZ', 'Typed Z', 'unitless'), {
  min: 0.5,
  max: 1.3,
  below: 'A Z this low suggests a dense fluid or liquid, and the result is for gas only.',
  above: 'That is unusually high for plant gas; check the number.',
  inputs: ['z'],
});
