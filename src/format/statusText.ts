import { entryOf, systemUnit, type ToolForm } from '@/domain/form';
import type { ToolResult } from '@/domain/result';
import { ATMOSPHERE_INPUT, type CalcSettings } from '@/domain/settings';
import type { Entry } from '@/domain/toolDef';
import { fromEngine, unitContext, unitDef } from '@/domain/units';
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
export function faultText({ error, fieldErrors }: ToolResult): string | null {
  return Object.keys(fieldErrors).length > 0 ? 'Correct the marked field to get a result.' : error;
}

/** The atmosphere and standard bases behind the numbers, where they matter and are not printed beside them. */
export function basisLines(form: ToolForm, outputs: readonly OutputText[]): string[] {
  const inputUnits = form.inputs.map((input) => unitDef(input.dimension, entryOf(form, input).unit));
  const outputUnits = outputs.map(({ output, unit }) => unitDef(output.dimension, unit));
  const usesAtmosphere =
    form.tool.usesAtmosphere ||
    [...inputUnits, ...outputUnits].some(({ relativeTo }) => relativeTo === 'atmosphere');
  return [
    ...(usesAtmosphere ? [`Atmosphere in use: ${printAtmosphere(form.settings)}.`] : []),
    ...inputUnits
      .filter(({ base }) => base && !outputUnits.some((printed) => printed.base === base))
      .map(({ label, base }) => `${label} is at ${base}.`),
  ];
}
