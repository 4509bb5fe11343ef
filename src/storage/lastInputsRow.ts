import { enums, is, min, number, optional, record, string, type, union, unknown } from 'superstruct';
import { resultUnitKey } from '@/domain/resultUnits';
import { UNIT_SYSTEMS, type UnitSystem } from '@/domain/settings';
import type { Entry, ToolDef, ToolValues } from '@/domain/toolDef';
import { migrate } from './migrate';
import { followRow } from './otherWindows';
import { readRow, removeRow, removeRowsUnder, writeRow } from './rows';

const PREFIX = 'lastInputs:';

export const FORMAT = 4;

/** It may have any shape. */
const NEWER = type({ format: min(number(), FORMAT, { exclusive: true }) });
/** A format 1 row has no `format`. */
const KNOWN = type({ format: unknown(), values: record(string(), unknown()) });

const ENTRY = type({
  value: string(),
  unit: string(),
  system: optional(enums(UNIT_SYSTEMS)),
  origin: unknown(),
});

function isKnown({ inputs, choices = [], outputs }: ToolDef, key: string, { value, unit }: Entry): boolean {
  return (
    inputs.some((input) => input.key === key && input.units.includes(unit)) ||
    choices.some((choice) => choice.key === key && choice.options.some(({ id }) => id === value)) ||
    outputs.some((output) => resultUnitKey(output) === key && output.units.includes(unit))
  );
}

const ORIGIN = enums(['default', 'example', 'lastCase']);

/** Any other origin, such as format 3's `sent`, counts as typed. */
function soundEntry(stored: unknown): Entry | undefined {
  if (!is(stored, ENTRY)) return undefined;
  const { value, unit, system, origin } = stored;
  return { value, unit, ...(system && { system }), ...(is(origin, ORIGIN) && { origin }) };
}

/** Why a row gives no values, and must be left as it is: a newer release wrote it, or the read failed. */
export type Hold = 'newer' | 'unread';

/** An entry of the wrong shape, or that the tool does not know, is dropped, and the rest are kept. */
export async function readLastInputs(tool: ToolDef, system: UnitSystem): Promise<ToolValues | Hold> {
  const row = await readRow(PREFIX + tool.id, union([NEWER, KNOWN]));
  if (!row) return {};
  if (row === 'unread') return row;
  if (is(row, NEWER)) return 'newer';
  const values: Record<string, Entry> = {};
  for (const [key, stored] of Object.entries(row.values)) {
    const entry = soundEntry(stored);
    if (entry) values[key] = entry;
  }
  const current = migrate(tool.id, typeof row.format === 'number' ? row.format : 1, values, system);
  return Object.fromEntries(Object.entries(current).filter(([key, entry]) => isKnown(tool, key, entry)));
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
