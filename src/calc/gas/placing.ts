import type { Position } from '@/domain/likelyFit';
import type { AxisOf, FitId, GravityFit, Placing } from '@/domain/studies';
import { describeGas, type GasFields } from './description';

type Axes<Id extends GravityFit> = Exclude<AxisOf<Id> | AxisOf<`${Id}Described` & FitId>, 'sg' | 'acidGas'>;

/** Places a case in the table for its kind of gas. The gas itself gives the quantities `sg` and `acidGas`. */
export function placingFor<Id extends GravityFit>(
  fields: GasFields,
  fit: Id,
  at: Record<Axes<Id>, number>,
): Placing {
  const { isDescribed, hydrocarbonGravity: sg, co2, h2s } = describeGas(fields);
  const position: Position = { ...at, sg, acidGas: co2 + h2s };
  return { fit: isDescribed ? `${fit}Described` : fit, at: position } as Placing;
}
