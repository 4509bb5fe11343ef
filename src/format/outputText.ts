import { type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import { resultUnit, unitLeader } from '@/domain/resultUnits';
import type { OutputDef } from '@/domain/toolDef';
import { unitDef } from '@/domain/units';
import { showEstimate, shownDigits, withUnit, type Shown } from './display';
import { printLikely, roundToward } from './likelyText';
import { ESTIMATE_FIGURES, EXACT_FIGURES, NO_VALUE, toDecimals, upToFigures } from './number';

export interface OutputText {
  output: OutputDef;
  /** With the base of a standard volume or flow. */
  label: string;
  /** The digits, or a dash. */
  text: string;
  hasValue: boolean;
  likely: string | undefined;
  /** The first likely range says which gases it holds for. */
  likelyScope?: string;
  unit: string;
  unitLabel: string;
  flagged: boolean;
}

function digitsOf(shown: Shown, { digits, safeSide }: OutputDef, unit: string): string {
  const { value } = shown;
  if (safeSide) return roundToward(safeSide, shown, ESTIMATE_FIGURES).text;
  if (digits === undefined) return shownDigits(shown, ESTIMATE_FIGURES);
  if (digits === 'six') return upToFigures(value, EXACT_FIGURES);
  if (digits === 'whole') return upToFigures(value, 15);
  return toDecimals(value, digits[unit] ?? 0);
}

export function describeOutputs(form: ToolForm, result: ToolResult): OutputText[] {
  const firstEstimate = result.rows.find(({ key }) => key in result.likely);
  return result.rows.map((output) => {
    const { key, label, dimension, safeSide } = output;
    const value = (safeSide && result.nearestLikely[key]?.[safeSide]) ?? result.outputs[key] ?? null;
    const range = result.likely[key];
    const size = result.outputs[unitLeader(output, result.rows).key] ?? undefined;
    const unit = resultUnit(output, form.values, form.settings, size);
    const { label: unitLabel, base } = unitDef(dimension, unit);
    const shown = (inEngineUnits: number): Shown =>
      showEstimate(inEngineUnits, dimension, unit, result.context);
    return {
      output,
      label: base ? `${label}, at ${base}` : label,
      text: value === null ? NO_VALUE : digitsOf(shown(value), output, unit),
      hasValue: value !== null,
      likely: range && printLikely(shown(range.low), shown(range.high)),
      likelyScope: result.isForSweetGas && output === firstEstimate ? ' for a typical sweet gas' : undefined,
      unit,
      unitLabel,
      flagged: result.flags.some(({ quantityKey }) => quantityKey === key),
    };
  });
}

export function printOutput({ text, hasValue, unitLabel }: OutputText): string {
  return hasValue ? withUnit(text, unitLabel) : text;
}

export function likelyLine({ likely, likelyScope = '' }: OutputText): string | undefined {
  return likely && likely + likelyScope;
}
