import { systemUnit } from './form';
import type { Measure } from './measures';
import type { CalcSettings, UnitSystem } from './settings';
import type { ToolValues } from './toolDef';

/** Results with the same default unit share one choice, so that a tool's temperatures or times switch together. */
export function resultUnitKey(measure: Measure): string {
  return `result:${measure.defaultUnit}`;
}

/** Standard volumes and flows follow the standard conditions; every other result follows the unit system. */
function governingSystem({ dimension }: Measure, settings: CalcSettings): UnitSystem {
  if (dimension !== 'standardVolume' && dimension !== 'standardFlow') return settings.unitSystem;
  return settings.stdCondition === 'si' ? 'si' : 'field';
}

/** The entry records the system in force, and counts only under it: a change in Settings always reaches results. */
export function chooseResultUnit(measure: Measure, unit: string, settings: CalcSettings): ToolValues {
  return { [resultUnitKey(measure)]: { value: governingSystem(measure, settings), unit } };
}

/** The user's pick, or else the unit that suits a result of this size, or else the system's own. */
export function resultUnit(
  measure: Measure,
  values: ToolValues,
  settings: CalcSettings,
  size?: number,
): string {
  const system = governingSystem(measure, settings);
  const entry = values[resultUnitKey(measure)];
  if (entry?.value === system && measure.units.includes(entry.unit)) return entry.unit;
  return (
    measure.bySize?.find(({ from }) => size !== undefined && size >= from)?.unit ??
    systemUnit(measure, system)
  );
}

/** Of the results that share a choice of unit, the first carries the chip, and its size sets the unit of them all. */
export function unitLeader<Result extends Measure>(result: Result, results: readonly Result[]): Result {
  return results.find(({ defaultUnit }) => defaultUnit === result.defaultUnit) ?? result;
}

export function ownsUnitChip(result: Measure, results: readonly Measure[]): boolean {
  return result.units.length > 1 && unitLeader(result, results) === result;
}
