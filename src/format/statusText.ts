import { entryOf, isFilled, systemUnit, type ToolForm } from '@/domain/form';
import { METHODS } from '@/domain/methods';
import type { Method } from '@/domain/methods/types';
import type { ToolResult } from '@/domain/result';
import { ATMOSPHERE_INPUT, type CalcSettings } from '@/domain/settings';
import type { Entry } from '@/domain/toolDef';
import { fromEngine, unitContext, unitDef } from '@/domain/units';
import { inUserUnits, withUnit } from './display';
import { hasPublishedRange, NO_PUBLISHED_RANGE } from './methodText';
import { EXACT_FIGURES, toFieldText, upToFigures } from './number';
import { NOT_CHECKED, type OutputText } from './outputText';
import { studyLine } from './studyText';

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

function rangeStatus(main: Method, result: ToolResult): string {
  if (hasPublishedRange(main)) return 'Within the published and checked ranges.';
  const hasRanges = result.methodIds.some((id) => METHODS[id].validity.length > 0);
  return hasRanges ? `${NO_PUBLISHED_RANGE} Within the checked ranges.` : NO_PUBLISHED_RANGE;
}

function errorLine({ accuracy }: Method, { studyId }: ToolResult): string {
  if (accuracy.kind === 'measured') return studyLine(studyId ?? accuracy.studies[0]);
  return studyId ? `${accuracy.statement} ${studyLine(studyId)}` : accuracy.statement;
}

/** Range status and measured error, which hold only in range; then the plant limits left empty. */
export function statusLines(form: ToolForm, result: ToolResult): string[] {
  if (result.value === null || result.methodId === null) return [];
  const main = METHODS[result.methodId];
  const isLookup = form.outputs.every(({ digits }) => digits !== undefined);
  const inRange = [
    ...(isLookup ? [] : [rangeStatus(main, result)]),
    inUserUnits(errorLine(main, result), { ...form, context: result.context }),
  ];
  const unchecked = (form.tool.limits ?? []).filter(({ name, input }) => name && !isFilled(form, input));
  return [
    ...(result.outOfRange.length > 0 ? [] : inRange),
    ...unchecked.map(({ name }) => `${name}: ${NOT_CHECKED}.`),
  ];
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
