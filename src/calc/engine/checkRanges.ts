import type { RangeFinding, Readings } from '@/domain/findings';
import type { MethodDef, RangeCondition, ValidityRange } from '@/domain/methodDef';
import { fahrenheit } from '../physics';
import { exceeds, fallsShort } from '../numeric/tolerance';

function holds({ key, side, limit }: RangeCondition, readings: Readings): boolean {
  const value = readings[key];
  return typeof value === 'number' && (side === 'under' ? fallsShort : exceeds)(value, limit);
}

/** A reduced value as the plain quantity that it stands for. */
function restated(reduced: number, { plain }: ValidityRange, readings: Readings): number {
  if (!plain) return reduced;
  const absolute = reduced * Number(readings[plain.by]);
  return plain.as.dimension === 'temperature' ? fahrenheit(absolute) : absolute;
}

/** Whether a range bears on this case. */
export function applies({ key, when = [], only }: ValidityRange, readings: Readings): boolean {
  return (
    Number.isFinite(readings[key]) &&
    (!only || !!readings[only]) &&
    when.every((condition) => holds(condition, readings))
  );
}

/** The one check behind every published and checked flag. It takes a method's arguments and results together. */
export function checkRange(
  range: ValidityRange,
  readings: Readings,
): Pick<RangeFinding, 'side' | 'value' | 'limit'> | null {
  const { key, min, max } = range;
  const value = readings[key];
  if (typeof value !== 'number') return null;
  const side =
    min !== undefined && fallsShort(value, min)
      ? 'below'
      : max !== undefined && exceeds(value, max)
        ? 'above'
        : null;
  if (!side || !applies(range, readings)) return null;
  const limit = (side === 'below' ? min : max) ?? NaN;
  return { side, value: restated(value, range, readings), limit: restated(limit, range, readings) };
}

/** Whether a case is inside every range of a method. It names no method and raises no flag. */
export function isInRange({ validity }: MethodDef, readings: Readings): boolean {
  return !validity.some((range) => checkRange(range, readings));
}

/** One cause raises one flag of each kind, however many methods see it. */
export function distinct(findings: readonly RangeFinding[]): RangeFinding[] {
  const causes = findings.map(({ range, side, inputKey }) => {
    const { dimension, label } = range.plain?.as ?? range;
    return [range.kind, side, dimension, dimension === 'unitless' ? range.key : (inputKey ?? label)].join();
  });
  return findings.filter((_, at) => causes.indexOf(causes[at] ?? '') === at);
}
