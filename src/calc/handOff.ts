import { entryOf, systemUnit, type ToolForm } from '@/domain/form';
import { hasFieldError, type ToolResult } from '@/domain/result';
import { resultUnit } from '@/domain/resultUnits';
import type { Entry, HandOff, ToolDef, ToolValues } from '@/domain/toolDef';
import { fromEngine, unitDef } from '@/domain/units';
import { withUnit } from '@/format/display';
import { EXACT_FIGURES, toFieldText, TYPED_FIGURES } from '@/format/number';
import { TOOL_LIST } from './tools';

/** What one choice in the "Use in…" sheet does. */
export interface Delivery {
  /** The one tool that it fills in and opens, or every tool that takes these values. */
  to: readonly ToolDef[];
  edits: ToolValues;
  /** What the receiver's fields will hold. */
  lines: readonly string[];
}

/** An input goes as typed, and an output in the unit that it is shown in. Null while an output has no value. */
function entryFrom(form: ToolForm, result: ToolResult, key: string): Entry | null {
  const input = form.inputs.find((shown) => shown.key === key);
  if (input) {
    const { value, unit } = entryOf(form, input);
    return { value, unit };
  }
  const output = form.outputs.find((shown) => shown.key === key);
  const value = result.outputs[key] ?? null;
  if (!output || value === null) return null;
  const unit = resultUnit(output, form.values, form.settings);
  const figures = output.digits ? TYPED_FIGURES : EXACT_FIGURES;
  return { value: toFieldText(fromEngine(value, output.dimension, unit, result.context), figures), unit };
}

function deliver({ to, sends }: HandOff, form: ToolForm, result: ToolResult): Delivery | null {
  const takesAll = ({ inputs }: ToolDef): boolean =>
    Object.keys(sends).every((key) => inputs.some((input) => input.key === key));
  const receivers = to ? [to] : TOOL_LIST.filter(takesAll);
  const { inputs = [], choices = [] } = receivers[0] ?? {};
  const edits: Record<string, Entry> = {};
  const lines: string[] = [];

  for (const { key, label, options } of choices) {
    const option = options.find(({ id }) => id === sends[key]?.option);
    if (!option) continue;
    edits[key] = { value: option.id, unit: '' };
    lines.push(`${label}: ${option.label}`);
  }
  for (const input of inputs) {
    const sent = sends[input.key];
    if (!sent) continue;
    const entry = sent.from
      ? entryFrom(form, result, sent.from)
      : { value: '', unit: systemUnit(input, form.settings.unitSystem) };
    if (!entry) return null;
    edits[input.key] = entry;
    const text =
      entry.value.trim() === ''
        ? 'emptied'
        : withUnit(entry.value, unitDef(input.dimension, entry.unit).label);
    lines.push(`${input.label}: ${text}`);
  }
  return { to: receivers, edits, lines };
}

/** Nothing is sent while a field is at fault. */
export function deliveriesFrom(form: ToolForm, result: ToolResult): Delivery[] {
  if (hasFieldError(result)) return [];
  return (form.tool.handOffs ?? []).flatMap((handOff) => deliver(handOff, form, result) ?? []);
}
