import { type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import { resultUnit } from '@/domain/resultUnits';
import type { OutputDef } from '@/domain/toolDef';
import { fromEngine, unitDef } from '@/domain/units';
import { withUnit } from './display';
import { ESTIMATE_FIGURES, EXACT_FIGURES, toDecimals, toFigures, upToFigures } from './number';

const NO_VALUE = '—';

export interface OutputText {
  output: OutputDef;
  /** With the base of a standard volume or flow. */
  label: string;
  /** The digits, or words that say why there are none. */
  text: string;
  hasValue: boolean;
  unit: string;
  unitLabel: string;
  flagged: boolean;
}

function digitsOf(value: number, { digits }: OutputDef, unit: string): string {
  if (digits === undefined) return toFigures(value, ESTIMATE_FIGURES);
  if (digits === 'six') return upToFigures(value, EXACT_FIGURES);
  if (digits === 'whole') return upToFigures(value, 15);
  return toDecimals(value, digits[unit] ?? 0);
}

export function describeOutputs(form: ToolForm, result: ToolResult): OutputText[] {
  return result.rows.map((output) => {
    const value = result.outputs[output.key] ?? null;
    const unit = resultUnit(output, form.values, form.settings);
    const { label: unitLabel, base } = unitDef(output.dimension, unit);
    const { label } = output;
    return {
      output,
      label: base ? `${label}, at ${base}` : label,
      text:
        value === null
          ? NO_VALUE
          : digitsOf(fromEngine(value, output.dimension, unit, result.context), output, unit),
      hasValue: value !== null,
      unit,
      unitLabel,
      flagged: result.flags.some(({ quantityKey }) => quantityKey === output.key),
    };
  });
}

export function printOutput({ text, hasValue, unitLabel }: OutputText): string {
  return hasValue ? withUnit(text, unitLabel) : text;
}
