import type { Entry, InputDef } from '@/domain/toolDef';
import { toEngine, type UnitContext } from '@/domain/units';
import { printShown, showIn } from '@/format/display';
import { EXACT_FIGURES, roundToFigures } from '@/format/number';
import { RANKINE_OFFSET } from '@/domain/constants';
import { parseNumber, type Parsed } from './parseNumber';
import { exceeds, fallsShort, sameButForRounding } from './tolerance';

export function parseEntry(input: InputDef, { value, unit }: Entry): Parsed {
  return parseNumber(value, input.commaIsDecimalIn?.includes(unit) ?? false);
}

function nameOfMinimum({ dimension, min }: InputDef): string {
  if (dimension === 'pressure' && min === 0) return ' (a perfect vacuum)';
  return dimension === 'temperature' && min === -RANKINE_OFFSET ? ' (absolute zero)' : '';
}

/** One field's value in engine units, or why it cannot be used. */
export function readEntry(input: InputDef, entry: Entry, context: UnitContext): Parsed {
  if (!input.units.includes(entry.unit)) return { error: 'This field does not have that unit.' };
  const parsed = parseEntry(input, entry);
  if ('error' in parsed) return parsed;

  const value = toEngine(parsed.value, input.dimension, entry.unit, context);
  if (Number.isNaN(value)) return { error: 'A level in % needs the vessel’s size above.' };

  const show = (limit: number): ReturnType<typeof showIn> =>
    showIn(limit, input.dimension, entry.unit, context);
  const print = (limit: number): string => printShown(show(limit), EXACT_FIGURES);
  // A limit typed just as its message prints it is accepted.
  const isAt = (limit: number): boolean => parsed.value === roundToFigures(show(limit).value, EXACT_FIGURES);

  const { min, max } = input;
  const span = input.withinSpan ? context.span : undefined;
  if (input.excludesMin && !exceeds(value, min))
    return { error: `Must be above ${print(min)}${nameOfMinimum(input)}.` };
  if (fallsShort(value, min) && !isAt(min))
    return { error: `Must be at least ${print(min)}${nameOfMinimum(input)}.` };
  if (span !== undefined && value > span && !sameButForRounding(value, span)) {
    return { error: `Must be at most ${print(span)}, the inside height.` };
  }
  if (exceeds(value, max) && !isAt(max)) return { error: `Must be at most ${print(max)}.` };
  return { value: Math.min(Math.max(value, min), span ?? max) };
}
