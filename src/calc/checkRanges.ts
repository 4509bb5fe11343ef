import type { RangeFinding } from '@/domain/findings';
import type { RangeCondition, ValidityRange } from '@/domain/methodDef';
import { exceeds, fallsShort } from './tolerance';

type Readings = Readonly<Record<string, unknown>>;

function holds({ key, side, limit }: RangeCondition, readings: Readings): boolean {
  const value = readings[key];
  return typeof value === 'number' && (side === 'under' ? fallsShort : exceeds)(value, limit);
}

/** The one check behind every published and checked flag. It takes a method's arguments and results together. */
export function checkRange(
  { key, min, max, when, only }: ValidityRange,
  readings: Readings,
): Pick<RangeFinding, 'side' | 'value' | 'limit'> | null {
  const value = readings[key];
  if (typeof value !== 'number' || !Number.isFinite(value)) return null;
  if ((only && !readings[only]) || when?.some((condition) => !holds(condition, readings))) return null;
  if (min !== undefined && fallsShort(value, min)) return { side: 'below', value, limit: min };
  if (max !== undefined && exceeds(value, max)) return { side: 'above', value, limit: max };
  return null;
}
