import { is, record, string, type, unknown } from 'superstruct';
import { resultUnitKey } from '@/domain/resultUnits';
import type { UnitSystem } from '@/domain/settings';
import type { Entry, ToolDef, ToolValues } from '@/domain/toolDef';
import { fromFormat1 } from './fromFormat1';
import { readRow, removeRow, removeRowsUnder, writeRow } from './rows';

const PREFIX = 'lastInputs:';

const FORMAT = 2;

/** A format 1 row has no `format`. */
const SHAPE = type({ format: unknown(), values: record(string(), unknown()) });
const ENTRY = type({ value: string(), unit: string() });

function isKnown({ inputs, choices = [], outputs }: ToolDef, key: string, { value, unit }: Entry): boolean {
  return (
    inputs.some((input) => input.key === key && input.units.includes(unit)) ||
    choices.some((choice) => choice.key === key && choice.options.some(({ id }) => id === value)) ||
    outputs.some((output) => resultUnitKey(output) === key && output.units.includes(unit))
  );
}

/** An entry of the wrong shape, or that the tool does not know, is dropped, and the rest are kept. */
export async function readLastInputs(tool: ToolDef, system: UnitSystem): Promise<ToolValues> {
  const row = await readRow(PREFIX + tool.id, SHAPE);
  if (!row) return {};
  const values: ToolValues = Object.fromEntries(
    Object.entries(row.values).flatMap(([key, entry]) =>
      is(entry, ENTRY) && isKnown(tool, key, entry) ? [[key, entry]] : [],
    ),
  );
  return row.format === undefined ? fromFormat1(tool.id, values, system) : values;
}

export function writeLastInputs(toolId: string, values: ToolValues): void {
  if (Object.keys(values).length === 0) removeRow(PREFIX + toolId);
  else writeRow(PREFIX + toolId, { format: FORMAT, toolId, values, updatedAt: new Date().toISOString() });
}

export function removeAllLastInputs(): void {
  removeRowsUnder(PREFIX);
}
