import type { FieldFault } from '@/domain/findings';
import type { Dimension, UnitContext } from '@/domain/units';
import { printShown, showIn } from './display';
import { EXACT_FIGURES } from './number';

const LIMIT_NAMES = {
  vacuum: ' (a perfect vacuum)',
  absoluteZero: ' (absolute zero)',
  height: ', the inside height',
};

/** A hard limit is given in the field's own unit. */
export function describeFault(
  fault: FieldFault,
  dimension: Dimension,
  unit: string,
  context: UnitContext,
): { error: string; alternatives?: readonly string[] } {
  if ('error' in fault) return fault;
  const limit = printShown(showIn(fault.limit, dimension, unit, context), EXACT_FIGURES);
  return { error: `Must be ${fault.mustBe} ${limit}${fault.limitIs ? LIMIT_NAMES[fault.limitIs] : ''}.` };
}
