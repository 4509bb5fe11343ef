import type { Measure } from './measures';
import { UNIT_SYSTEMS, type CalcSettings, type UnitSystem } from './settings';
import type {
  ChoiceDef,
  ChoiceOption,
  Chosen,
  Entry,
  InputDef,
  Mark,
  OutputDef,
  ToolDef,
  ToolValues,
} from './toolDef';

/** A tool with its values filled in from the defaults, and only what its choices show. */
export interface ToolForm {
  tool: ToolDef;
  values: ToolValues;
  settings: CalcSettings;
  chosen: Chosen;
  choices: readonly ChoiceDef[];
  inputs: readonly InputDef[];
  outputs: readonly OutputDef[];
}

export type FormFields = Pick<ToolForm, 'values' | 'settings' | 'inputs'>;

export function buildForm(tool: ToolDef, values: ToolValues, settings: CalcSettings): ToolForm {
  const chosen: Record<string, string> = {};
  for (const { key, defaultOption } of tool.choices ?? []) chosen[key] = values[key]?.value ?? defaultOption;
  const isShown = ({ shownFor }: ChoiceDef | InputDef | OutputDef): boolean =>
    !shownFor || Object.keys(shownFor).every((key) => chosen[key] === shownFor[key]);
  return {
    tool,
    values,
    settings,
    chosen,
    choices: tool.choices?.filter(isShown) ?? [],
    inputs: tool.inputs.filter(isShown),
    outputs: tool.outputs.filter(isShown),
  };
}

export function systemUnit(measure: Measure, system: UnitSystem): string {
  return system === 'si' ? measure.siUnit : measure.defaultUnit;
}

function defaultEntry(input: InputDef, system: UnitSystem): Entry {
  return { value: input.defaults?.[system] ?? '', unit: systemUnit(input, system), origin: 'default' };
}

/** An empty field follows the unit system, unless its unit was chosen under that system. */
export function entryIn(values: ToolValues, input: InputDef, system: UnitSystem): Entry {
  const entry = values[input.key] ?? defaultEntry(input, system);
  return entry.value === '' && entry.system !== system
    ? { ...entry, unit: systemUnit(input, system) }
    : entry;
}

export function entryOf({ values, settings }: FormFields, input: InputDef): Entry {
  return entryIn(values, input, settings.unitSystem);
}

export function isUnused(form: FormFields, { replacedBy }: InputDef): boolean {
  return replacedBy !== undefined && isFilled(form, replacedBy);
}

/** An empty or unused field has none. */
export function markOf(form: FormFields, input: InputDef): Mark | undefined {
  const { value, origin } = entryOf(form, input);
  if (value.trim() === '' || isUnused(form, input)) return undefined;
  return origin === 'default' ? (input.role ? undefined : 'example') : origin;
}

/** The names of the fields on show that have this mark. */
export function markedFields(form: FormFields, mark: Mark): string[] {
  return [
    ...new Set(form.inputs.filter((input) => markOf(form, input) === mark).map(({ called }) => called)),
  ];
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

/** The edits for picking an option, with any other choice moved to its fallback if the pick rules it out. */
export function pickOption({ tool, chosen }: ToolForm, key: string, optionId: string): ToolValues {
  const next = { ...chosen, [key]: optionId };
  const edits: Record<string, Entry> = { [key]: { value: optionId, unit: '' } };
  for (const choice of tool.choices ?? []) {
    if (choice.narrowing && !chosenOption(choice, next))
      edits[choice.key] = { value: choice.narrowing.fallback, unit: '' };
  }
  return edits;
}

/** In either unit system, since a tool keeps the defaults that it was first edited with. */
export function isAtDefault(form: FormFields, input: InputDef): boolean {
  const { value, unit } = entryOf(form, input);
  return UNIT_SYSTEMS.map((system) => defaultEntry(input, system)).some(
    (entry) => entry.value === value && entry.unit === unit,
  );
}
