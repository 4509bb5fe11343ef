import { entryIn, systemUnit, type ToolForm } from './form';
import type { UnitSystem } from './settings';
import type { Entry, InputDef, ToolDef, ToolValues } from './toolDef';

/** A new unit only restates what the field held, which keeps its origin. Any other edit is the operator's own. */
function edited(input: InputDef, was: Entry, { value, unit }: Entry, system: UnitSystem): Entry {
  const { origin } = was;
  return {
    value,
    unit,
    ...(unit !== was.unit && origin && { origin }),
    ...(value === '' && unit !== systemUnit(input, system) && { system }),
  };
}

/** Fixes the tool's defaults, hidden or not, in their present units, so that a change of unit system cannot alter the case. */
export function withDefaultsPinned({ inputs }: ToolDef, values: ToolValues, system: UnitSystem): ToolValues {
  const pins = inputs
    .filter(({ defaults }) => defaults)
    .map((input) => [input.key, entryIn({}, input, system)]);
  return { ...Object.fromEntries(pins), ...values };
}

export function applyEdits(
  tool: ToolDef,
  values: ToolValues,
  edits: ToolValues,
  system: UnitSystem,
): ToolValues {
  const pins = !tool.hasSeparateCases && tool.inputs.some(({ key }) => key in edits);
  const next: Record<string, Entry> = {
    ...(pins ? withDefaultsPinned(tool, values, system) : values),
    ...edits,
  };
  for (const input of tool.inputs) {
    const edit = edits[input.key];
    if (edit) next[input.key] = edited(input, entryIn(values, input, system), edit, system);
  }
  return next;
}

/** What Reset leaves: nothing, or the other cases of a tool that keeps several. */
export function keptOnReset({ tool, values, inputs }: ToolForm): ToolValues {
  const others = Object.entries(values).filter(([key]) => !inputs.some((input) => input.key === key));
  return tool.hasSeparateCases ? Object.fromEntries(others) : {};
}

/**
 * Follows another window's row, and keeps what this one has changed since `synced` but not yet stored. A default that was
 * only pinned here gives way to the other window's entry.
 */
export function mergeEdits(synced: ToolValues, here: ToolValues, stored: ToolValues): ToolValues {
  const merged: Record<string, Entry> = {};
  for (const key of Object.keys({ ...stored, ...here })) {
    const isPinned = here[key]?.origin === 'default' && !(key in synced);
    const entry = isPinned ? (stored[key] ?? here[key]) : here[key] === synced[key] ? stored[key] : here[key];
    if (entry) merged[key] = entry;
  }
  return merged;
}

/** Marks every number of the operator's own that describes a case. */
export function asLastCase({ inputs }: ToolDef, values: ToolValues): ToolValues {
  const marked: Record<string, Entry> = { ...values };
  for (const { key, role } of inputs) {
    const entry = values[key];
    if (entry && role !== 'constant' && entry.value.trim() !== '')
      marked[key] = { origin: 'lastCase', ...entry };
  }
  return marked;
}
