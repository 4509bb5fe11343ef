import { enums, is, min, number, optional, record, string, type, union, unknown } from 'superstruct';
import { resultUnitKey } from '@/domain/resultUnits';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/settings';
import type { Entry, ToolDef, ToolValues } from '@/domain/toolDef';
import { migrate } from './migrate';
import { followRow } from './otherWindows';
import { readRow, removeRow, removeRowsUnder, writeRow } from './rows';

const PREFIX = 'lastInputs:';

export const FORMAT = 3;

/** It may have any shape. */
const NEWER = type({ format: min(number(), FORMAT, { exclusive: true }) });
/** A format 1 row has no `format`. */
const KNOWN = type({ format: unknown(), values: record(string(), unknown()) });

const ENTRY = type({
  value: string(),
  unit: string(),
  system: optional(enums(UNIT_SYSTEMS)),
  origin: optional(enums(['default', 'sent'])),
  replaced: unknown(),
});

function isKnown({ inputs, choices = [], outputs }: ToolDef, key: string, { value, unit }: Entry): boolean {
  return (
    inputs.some((input) => input.key === key && input.units.includes(unit)) ||
    choices.some((choice) => choice.key === key && choice.options.some(({ id }) => id === value)) ||
    outputs.some((output) => resultUnitKey(output) === key && output.units.includes(unit))
  );
}

/** Undefined for an entry of the wrong shape, or that the tool does not know. */
function soundEntry(tool: ToolDef, key: string, stored: unknown): Entry | undefined {
  if (!is(stored, ENTRY)) return undefined;
  const { replaced: under, ...entry } = stored;
  const replaced = soundEntry(tool, key, under);
  return isKnown(tool, key, entry) ? { ...entry, ...(replaced && { replaced }) } : undefined;
}

/** An unsound entry is dropped, and the rest are kept. Null for a row that a newer release wrote. */
export async function readLastInputs(tool: ToolDef, system: UnitSystem): Promise<ToolValues | null> {
  const row = await readRow(PREFIX + tool.id, union([NEWER, KNOWN]));
  if (!row) return {};
  if (is(row, NEWER)) return null;
  const values: Record<string, Entry> = {};
  for (const [key, stored] of Object.entries(row.values)) {
    const entry = soundEntry(tool, key, stored);
    if (entry) values[key] = entry;
  }
  return migrate(tool.id, typeof row.format === 'number' ? row.format : 1, values, system);
}

export function writeLastInputs(toolId: string, values: ToolValues): void {
  if (Object.keys(values).length === 0) removeRow(PREFIX + toolId);
  else writeRow(PREFIX + toolId, { format: FORMAT, toolId, values, updatedAt: new Date().toISOString() });
}

export function followLastInputs(toolId: string, onChange: () => void): void {
  followRow(PREFIX + toolId, onChange);
}

export function removeAllLastInputs(): Promise<boolean> {
  return removeRowsUnder(PREFIX);
}
