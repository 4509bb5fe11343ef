import { entryOf, systemUnit, type ToolForm } from '@/domain/form';
import type { Measure } from '@/domain/measures';
import { hasFieldError, type ToolResult } from '@/domain/result';
import { ATMOSPHERE_INPUT, INITIAL_SETTINGS, type CalcSettings } from '@/domain/settings';
import type { Entry } from '@/domain/toolDef';
import { fromEngine, unitContext, unitDef, type UnitDef } from '@/domain/units';
import { withUnit } from './display';
import { EXACT_FIGURES, toFieldText, upToFigures } from './number';
import { type OutputText } from './outputText';

/** The atmosphere in the unit system's own unit, to three decimals at sea level: 14.696 psia or 101.325 kPaa. */
export function atmosphereEntry({ atmPressureKpa, unitSystem }: CalcSettings): Entry {
  const context = unitContext(atmPressureKpa);
  const unit = systemUnit(ATMOSPHERE_INPUT, unitSystem);
  const value = fromEngine(context.atmosphere, 'pressure', unit, context);
  return { value: toFieldText(value, unitSystem === 'si' ? EXACT_FIGURES : EXACT_FIGURES - 1), unit };
}

export function printAtmosphere(settings: CalcSettings): string {
  const { value, unit } = atmosphereEntry(settings);
  return withUnit(value, unitDef('pressure', unit).label);
}

export function printTotal(total: number): string {
  return `Total ${upToFigures(total, EXACT_FIGURES)} mol%`;
}

/** Why there is no value. */
export function faultText(result: ToolResult): string | null {
  return hasFieldError(result) ? 'Correct the marked field to get a result.' : result.error;
}

export function atmosphereLine(settings: CalcSettings): string {
  return `Atmosphere in use: ${printAtmosphere(settings)}.`;
}

/** Above this gauge pressure, a wrong atmosphere moves an estimate by less than its own error. */
const LOW_PSIG = 150;

function atmosphereMatters(form: ToolForm, result: ToolResult, outputs: readonly OutputText[]): boolean {
  const isOffSeaLevel = Math.abs(form.settings.atmPressureKpa - INITIAL_SETTINGS.atmPressureKpa) > 0.01;
  const isSwayed = ({ dimension }: Measure, unit: string, psia?: number | null, isExact?: boolean): boolean =>
    unitDef(dimension, unit).relativeTo === 'atmosphere' &&
    typeof psia === 'number' &&
    (isOffSeaLevel || isExact || psia < LOW_PSIG + result.context.atmosphere);
  return (
    form.tool.usesAtmosphere ||
    form.inputs.some((input) => isSwayed(input, entryOf(form, input).unit, result.inputs[input.key])) ||
    outputs.some(({ output, unit }) => isSwayed(output, unit, result.outputs[output.key], !!output.digits))
  );
}

/** The conditions at which the standard volumes and flows among these units are stated, a sentence for each. */
export function baseLines(units: readonly UnitDef[]): string[] {
  const bases = new Set(units.flatMap(({ base }) => base ?? []));
  return [...bases].map((base) => {
    const labels = [...new Set(units.filter((unit) => unit.base === base).map(({ label }) => label))];
    return `${labels.join(' and ')} ${labels.length > 1 ? 'are' : 'is'} at ${base}.`;
  });
}

export function typedUnits(form: ToolForm, result: ToolResult): UnitDef[] {
  return form.inputs
    .filter(({ key }) => key in result.inputs)
    .map((input) => unitDef(input.dimension, entryOf(form, input).unit));
}

/** The small print under the outputs: the result's own notes, then one of the standard conditions and atmosphere. */
export function noteLines(form: ToolForm, result: ToolResult, outputs: readonly OutputText[]): string[] {
  // The headline's label holds its base, as does every row of the converter.
  const labelled = form.tool.listsUnits ? outputs : outputs.slice(0, 1);
  const unitOf = ({ output, unit }: OutputText): UnitDef => unitDef(output.dimension, unit);
  const stated = labelled.map((output) => unitOf(output).base);
  const units = [...outputs.map(unitOf), ...typedUnits(form, result)];
  const basis = [
    ...baseLines(units.filter(({ base }) => !stated.includes(base))),
    ...(atmosphereMatters(form, result, outputs) ? [atmosphereLine(form.settings)] : []),
  ];
  return basis.length > 0 ? [...result.notes, basis.join('\n')] : result.notes;
}
