import type { Measure } from './measures';
import type { CalcSettings, UnitSystem } from './settings';
import type {
  ChoiceDef,
  ChoiceOption,
  Chosen,
  Entry,
  InputDef,
  OutputDef,
  ToolDef,
  ToolValues,
} from './tools/types';

/** A tool with its values filled in from the defaults, and only what its choices show. */
export interface ToolForm {
  tool: ToolDef;
  values: ToolValues;
  settings: CalcSettings;
  chosen: Chosen;
  inputs: readonly InputDef[];
  outputs: readonly OutputDef[];
}

export type FormFields = Pick<ToolForm, 'values' | 'settings' | 'inputs'>;

export function buildForm(tool: ToolDef, values: ToolValues, settings: CalcSettings): ToolForm {
  const chosen: Record<string, string> = {};
  for (const { key, defaultOption } of tool.choices ?? []) chosen[key] = values[key]?.value ?? defaultOption;
  const isShown = ({ shownFor }: InputDef | OutputDef): boolean =>
    !shownFor || Object.keys(shownFor).every((key) => chosen[key] === shownFor[key]);
  return {
    tool,
    values,
    settings,
    chosen,
    inputs: tool.inputs.filter(isShown),
    outputs: tool.outputs.filter(isShown),
  };
}

export function systemUnit(measure: Measure, system: UnitSystem): string {
  return system === 'si' ? measure.siUnit : measure.defaultUnit;
}

export function defaultEntry(input: InputDef, system: UnitSystem): Entry {
  return { value: input.defaults?.[system] ?? '', unit: systemUnit(input, system) };
}

export function entryOf(form: FormFields, input: InputDef): Entry {
  return form.values[input.key] ?? defaultEntry(input, form.settings.unitSystem);
}

export function isFilled(form: FormFields, key: string): boolean {
  return form.inputs.some((input) => input.key === key && entryOf(form, input).value.trim() !== '');
}

export function offeredOptions(choice: ChoiceDef, chosen: Chosen): readonly ChoiceOption[] {
  const { options, narrowing } = choice;
  return narrowing ? options.filter(({ id }) => narrowing.offers(id, chosen)) : options;
}

export function chosenOption(choice: ChoiceDef, chosen: Chosen): ChoiceOption | undefined {
  return offeredOptions(choice, chosen).find(({ id }) => id === chosen[choice.key]);
}

export function unitAfter(measure: Measure, unit: string): string {
  return measure.units[(measure.units.indexOf(unit) + 1) % measure.units.length] ?? unit;
}
