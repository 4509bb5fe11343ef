import type { Measure } from './measures';
import { UNIT_SYSTEMS, type CalcSettings, type UnitSystem } from './settings';
import type {
  ChoiceDef,
  ChoiceOption,
  Chosen,
  Entry,
  InputDef,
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
  return { value: input.defaults?.[system] ?? '', unit: systemUnit(input, system) };
}

/** An empty field follows the unit system, unless its unit was chosen under that system. */
export function entryOf({ values, settings: { unitSystem } }: FormFields, input: InputDef): Entry {
  const entry = values[input.key] ?? defaultEntry(input, unitSystem);
  return entry.value === '' && entry.system !== unitSystem
    ? { value: '', unit: systemUnit(input, unitSystem) }
    : entry;
}

/**
 * Editing one field adopts the other defaults of its case, hidden or not, so that a later change of unit system
 * cannot alter the case.
 */
export function applyEdits(
  tool: ToolDef,
  values: ToolValues,
  edits: ToolValues,
  system: UnitSystem,
): ToolValues {
  const next: Record<string, Entry> = { ...values, ...edits };
  const edited = tool.inputs.filter(({ key }) => key in edits);
  for (const input of edited) {
    const entry = edits[input.key];
    if (entry?.value === '' && entry.unit !== systemUnit(input, system))
      next[input.key] = { ...entry, system };
  }
  // Each category of the converter is a case of its own.
  const adopted = edited.length === 0 || tool.id === 'converter' ? [] : tool.inputs;
  for (const input of adopted) if (input.defaults) next[input.key] ??= defaultEntry(input, system);
  return next;
}

/** What Reset leaves: the converter stays in its category. */
export function keptOnReset(tool: ToolDef, { category }: ToolValues): ToolValues {
  return tool.id === 'converter' && category ? { category } : {};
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
