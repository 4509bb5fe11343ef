import { unitAfter } from '@/domain/form';
import type { Entry, InputDef } from '@/domain/toolDef';
import { fromEngine, toEngine, type UnitContext } from '@/domain/units';
import { EXACT_FIGURES, toFieldText } from '@/format/number';
import { parseEntry } from './checkEntry';

/**
 * The same quantity in another unit, or null if it cannot be worked out. Text that does not parse is kept, but never
 * in a unit that would settle its comma question without asking.
 */
function restate(input: InputDef, entry: Entry, unit: string, context: UnitContext): Entry | null {
  const parsed = parseEntry(input, entry);
  const kept = { value: entry.value, unit };
  if (unit === entry.unit) return kept;
  if ('error' in parsed) return 'error' in parseEntry(input, kept) ? kept : null;
  const value = fromEngine(
    toEngine(parsed.value, input.dimension, entry.unit, context),
    input.dimension,
    unit,
    context,
  );
  return Number.isFinite(value) ? { value: toFieldText(value, EXACT_FIGURES), unit } : null;
}

export interface ChipStep {
  entry: Entry;
  /** What the user last typed. Converting from it keeps rounding from building up over a cycle. */
  typed: Entry;
}

/** One tap on an input's unit chip. */
export function stepUnit(
  input: InputDef,
  entry: Entry,
  lastTyped: Entry | undefined,
  context: UnitContext,
): ChipStep {
  // The typed text stands for the field only while it still converts to what the field shows.
  const typed =
    lastTyped && restate(input, lastTyped, entry.unit, context)?.value === entry.value ? lastTyped : entry;
  for (let unit = unitAfter(input, entry.unit); unit !== entry.unit; unit = unitAfter(input, unit)) {
    const next = restate(input, typed, unit, context);
    if (next) return { entry: next, typed };
  }
  return { entry, typed };
}
