import { quantity, type Quantity } from '@/domain/measures';
import type { RangeCondition, RangeKind, RangeLimits, Restatable, ValidityRange } from '@/domain/methodDef';
import { exceeds, fallsShort } from '../numeric/tolerance';

const rangeOf =
  (kind: RangeKind) =>
  <const Of extends Restatable, const Limits extends RangeLimits>(
    of: Of,
    limits: Limits,
  ): NoInfer<Of & Limits> & { kind: RangeKind } => ({ ...of, ...limits, kind });

export const published = rangeOf('published');
export const checked = rangeOf('checked');

const conditionOf =
  (side: RangeCondition['side']) =>
  <Key extends string>(of: Restatable<Key>, limit: number): RangeCondition<NoInfer<Key>> => ({
    ...of,
    side,
    limit,
  });

export const under = conditionOf('under');
export const over = conditionOf('over');

export const GRAVITY = quantity('sg', 'Gas gravity', 'unitless');
export const INLET_PRESSURE = quantity('p1', 'Inlet pressure', 'pressure');
export const HEAT_RATIO = quantity('k', 'Heat capacity ratio k', 'unitless');

type Reduced<Key extends string, By extends string> = Quantity<Key> & {
  plain: { as: Quantity; by: By; holdsFor: string };
};

export const PPR: Reduced<'ppr', 'ppc'> = {
  ...quantity('ppr', 'Ppr (how compressed the gas is)', 'unitless'),
  plain: { as: quantity('pressure', 'Pressure', 'pressure'), by: 'ppc', holdsFor: 'this gas' },
};

/** A Tpr on the method's page, and the temperature that it stands for in a flag. */
export function reducedTemperature<Key extends string>(
  key: Key,
  name: string,
  label: string,
): Reduced<NoInfer<Key>, 'tpc'> {
  return {
    ...quantity(key, `${name} (how far the gas is from turning liquid)`, 'unitless'),
    plain: { as: quantity(key, label, 'temperature'), by: 'tpc', holdsFor: 'this gas' },
  };
}

export const TPR = reducedTemperature('tpr', 'Tpr', 'Temperature');
export const PRESSURE = quantity('pressure', 'Pressure', 'pressure');
export const TEMPERATURE = quantity('temperature', 'Temperature', 'temperature');

export const NOT_COMPARED = 'The method was not compared with a reference there, and can be off either way.';

/** The ends of the reference table behind a method's likely range. */
export function tabled<Key extends string>(
  of: Quantity<Key>,
  min: number,
  max: number,
): ValidityRange<NoInfer<Key>, never> {
  return checked(of, { min, max, below: NOT_COMPARED, above: NOT_COMPARED });
}

const NATURAL_GAS = { min: 0.55, max: 0.9 };

export const NO_LIGHTER_THAN_METHANE = checked(GRAVITY, {
  min: NATURAL_GAS.min,
  below: 'That is lighter than methane, so not natural gas. Check the number.',
});

/** The gravities of natural gas, for methods that know the gas by its gravity alone. */
export function naturalGasGravity(advice: string): ValidityRange<'sg', never> {
  return {
    ...NO_LIGHTER_THAN_METHANE,
    max: NATURAL_GAS.max,
    above: `That is heavier than ordinary natural gas. ${advice}`,
  };
}

export function isNaturalGas(sg: number): boolean {
  return !fallsShort(sg, NATURAL_GAS.min) && !exceeds(sg, NATURAL_GAS.max);
}

/** For a formula that is exact for any gas. */
export const GAS_TEMPERATURE = checked(TEMPERATURE, {
  min: -150,
  max: 500,
  below: 'This cold, the gas may be liquid, and the result is for gas only.',
  above: 'That is far hotter than plant gas; check the number and its unit.',
});
