import { RANKINE_OFFSET } from '@/domain/constants';
import type { FieldFault } from '@/domain/findings';
import type { Entry, InputDef } from '@/domain/toolDef';
import { fromEngine, toEngine, type UnitContext } from '@/domain/units';
import { EXACT_FIGURES, roundToFigures } from '@/format/number';
import { parseNumber, type Parsed } from './parseNumber';
import { exceeds, fallsShort, sameButForRounding } from '../numeric/tolerance';

export type Checked = { value: number } | FieldFault;

export function parseEntry(input: InputDef, { value, unit }: Entry): Parsed {
  return parseNumber(value, input.commaIsDecimalIn?.includes(unit) ?? false);
}

function underMinimum({ dimension, min, excludesMin }: InputDef): FieldFault {
  const fault = { mustBe: excludesMin ? 'above' : 'at least', limit: min } as const;
  if (dimension === 'pressure' && min === 0) return { ...fault, limitIs: 'vacuum' };
  return dimension === 'temperature' && min === -RANKINE_OFFSET
    ? { ...fault, limitIs: 'absoluteZero' }
    : fault;
}

/** One field's value in engine units, or why it cannot be used. */
export function checkEntry(input: InputDef, entry: Entry, context: UnitContext): Checked {
  if (!input.units.includes(entry.unit)) return { error: 'This field does not have that unit.' };
  const parsed = parseEntry(input, entry);
  if ('error' in parsed) return parsed;

  const value = toEngine(parsed.value, input.dimension, entry.unit, context);
  if (Number.isNaN(value)) return { error: 'A level in % needs the vessel’s size above.' };

  // A limit typed just as its message prints it is accepted.
  const isAt = (limit: number): boolean =>
    parsed.value === roundToFigures(fromEngine(limit, input.dimension, entry.unit, context), EXACT_FIGURES);

  const { min, max } = input;
  const span = input.withinSpan ? context.span : undefined;
  if (input.excludesMin ? !exceeds(value, min) : fallsShort(value, min) && !isAt(min))
    return underMinimum(input);
  if (span !== undefined && value > span && !sameButForRounding(value, span)) {
    return { mustBe: 'at most', limit: span, limitIs: 'height' };
  }
  if (exceeds(value, max) && !isAt(max)) return { mustBe: 'at most', limit: max };
  return { value: Math.min(Math.max(value, min), span ?? max) };
}
