import { quantity, type Quantity } from '@/domain/measures';
import type { RangeCondition, RangeKind, RangeLimits, ValidityRange } from '@/domain/methodDef';

const rangeOf =
  (kind: RangeKind) =>
  <Key extends string, const Limits extends RangeLimits>(
    of: Quantity<Key>,
    limits: Limits,
  ): Quantity<Key> & NoInfer<Limits> & { kind: RangeKind } => ({ ...of, ...limits, kind });

export const published = rangeOf('published');
export const checked = rangeOf('checked');

const conditionOf =
  (side: RangeCondition['side']) =>
  <Key extends string>(of: Quantity<Key>, limit: number): RangeCondition<NoInfer<Key>> => ({
    ...of,
    side,
    limit,
  });

export const under = conditionOf('under');
export const over = conditionOf('over');

export const GRAVITY = quantity('sg', 'Gas gravity', 'unitless');
export const INLET_PRESSURE = quantity('p1', 'Inlet pressure', 'pressure');
export const HEAT_RATIO = quantity('k', 'Heat capacity ratio k', 'unitless');
export const PPR = quantity('ppr', 'Ppr (how compressed the gas is)', 'unitless');

export function reducedTemperature<Key extends string>(key: Key, name: string): Quantity<NoInfer<Key>> {
  return quantity(key, `${name} (how far the gas is from turning liquid)`, 'unitless');
}

export const TPR = reducedTemperature('tpr', 'Tpr');

/** The gravities of natural gas, for methods that know the gas by its gravity alone. */
export function naturalGasGravity(advice: string): ValidityRange<'sg', never> {
  return checked(GRAVITY, {
    min: 0.55,
    max: 0.9,
    below: `That is lighter than methane, so not natural gas. ${advice}`,
    above: `That is heavier than ordinary natural gas. ${advice}`,
  });
}

export function gasTemperature<Key extends string>(
  key: Key,
  label: string,
): ValidityRange<NoInfer<Key>, never> {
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
});
