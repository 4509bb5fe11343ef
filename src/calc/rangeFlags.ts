import type { Method, RangeCondition, ValidityRange } from '@/domain/methods/types';
import type { ResultFlag } from '@/domain/result';
import { inUserUnits, type Display } from '@/format/display';
import { conditionText, originOf, printPair, RANGE_HEADINGS } from '@/format/flagText';
import type { Readings } from './estimate';
import { exceeds, fallsShort } from './tolerance';

function holds({ key, side, limit }: RangeCondition, readings: Readings): boolean {
  return (side === 'under' ? fallsShort : exceeds)(readings[key] ?? NaN, limit);
}

function crossing(
  { min, max, below, above }: ValidityRange,
  value: number,
): [number, string, string?] | undefined {
  if (min !== undefined && fallsShort(value, min)) return [min, 'down to', below];
  if (max !== undefined && exceeds(value, max)) return [max, 'up to', above];
  return undefined;
}

/** The one check behind every published and checked flag. A range whose value was not worked out does not apply. */
export function rangeFlags(method: Method, readings: Readings, display: Display): ResultFlag[] {
  const isInput = (key: string): boolean => display.inputs.some((input) => input.key === key);

  return method.validity.flatMap((range) => {
    const value = readings[range.key] ?? NaN;
    const crossed = Number.isFinite(value) && crossing(range, value);
    if (!crossed || range.when?.some((condition) => !holds(condition, readings))) return [];

    const [limit, side, consequence = ''] = crossed;
    const [valueText, limitText] = printPair(
      range,
      [
        { value, origin: originOf(range.key, display) },
        { value: limit, origin: 'limit' },
      ],
      display,
    );
    const finding = `${range.lead ?? `${range.label} is`} ${valueText}; ${range.kind} ${side} ${limitText}${conditionText(range, display)}.`;
    return {
      key: [method.id, range.key, range.kind, ...(range.when ?? []).map((condition) => condition.key)].join(
        '.',
      ),
      kind: range.kind,
      heading: RANGE_HEADINGS[range.kind],
      finding,
      message: `${finding} ${inUserUnits(consequence, display)}`,
      quantityKey: range.key,
      inputKey: [range.key, ...(range.inputs ?? [])].find(isInput),
    };
  });
}
