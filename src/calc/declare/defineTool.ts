import type { PlantLimit, Remedy } from '@/domain/plantLimit';
import type {
  ChoiceDef,
  HandOff,
  InputDef,
  InputField,
  InputLinks,
  OutputDef,
  ToolFacts,
  ToolLogic,
  ToolWork,
} from '@/domain/toolDef';

type ChosenFrom<Choice extends ChoiceDef> = { [C in Choice as C['key']]: C['options'][number]['id'] };

/** The choice, if any, that shows and hides these inputs or outputs. */
type Governing<Item> = Item extends { shownFor: infer Options } ? keyof Options : never;

/** One member for each option of the governing choice, so that testing the option narrows the keys. */
type Modes<Options, Key> = [Key] extends [never]
  ? Options
  : Key extends keyof Options
    ? { [Id in Options[Key] & string]: Omit<Options, Key> & Record<Key, Id> }[Options[Key] & string]
    : never;

type KeyIn<Mode, Item extends { key: string }> = Item extends { shownFor: infer Options }
  ? Mode extends Options
    ? Item['key']
    : never
  : Item['key'];

type ValueOf<Input> = Input extends { required: false } | { replacedBy: string } ? number | null : number;

type GivenIn<Mode, Input extends InputDef> = Mode extends unknown
  ? Mode & { atmosphere: number } & { [I in Input as KeyIn<Mode, I>]: ValueOf<I> }
  : never;

type OutputsIn<Mode, Output extends OutputDef> = Mode extends unknown
  ? { [O in Output as KeyIn<Mode, O>]: number | null }
  : never;

/** All that names a key, held to the keys that the tool declares. */
type Linked<Options, Input extends InputDef, Output extends OutputDef> = ToolLogic<
  Input['key'],
  Options,
  GivenIn<Modes<Options, Governing<Input>>, Input>,
  ToolWork<Input['key'], Output['key']>,
  OutputsIn<Modes<Options, Governing<Output>>, Output>
> & {
  inputs: readonly (InputField & InputLinks<Input['key'], Partial<Options>>)[];
  outputs: readonly OutputDef<Input['key'], Partial<Options>>[];
} & Watched<Input['key'], Input['key'] | Output['key'], Options>;

interface Watched<Input extends string, Key extends string, Options> {
  limits?: readonly PlantLimit<Input, Key, Record<Key, number | null> & Options>[];
  remedy?: Remedy<Input, Key, Record<Key, number | null> & Options>;
  handOffs?: readonly HandOff<Key>[];
}

type Tool<Id, Choice extends ChoiceDef, Input extends InputDef, Output extends OutputDef> = ToolFacts & {
  id: Id;
  methodId: string | null;
  choices?: readonly Choice[];
  inputs: readonly Input[];
  outputs: readonly Output[];
} & Omit<Linked<ChosenFrom<Choice>, Input, Output>, 'inputs' | 'outputs'>;

/** Fields are read in order, so a rule against a later one would never be checked. */
function refuseForwardRules(inputs: readonly InputDef[]): void {
  const earlier = new Set(['atmosphere']);
  for (const { key, rules = [] } of inputs) {
    for (const { other } of rules)
      if (!earlier.has(other))
        throw new Error(`A rule of "${key}" names "${other}", which must come before it`);
    earlier.add(key);
  }
}

/** A shared key would carry one field's number into the other. */
function refuseSharedKeys(fields: readonly { key: string }[]): void {
  const shared = fields.find(({ key }, at) => fields.findIndex((other) => other.key === key) < at);
  if (shared) throw new Error(`Two fields have the key "${shared.key}"`);
}

/** Takes the types of a tool's computation, limits and hand-offs from its own inputs and outputs. */
export function defineTool<
  const Id extends string,
  const Inputs extends readonly InputDef[],
  const Outputs extends readonly OutputDef[],
  const Choices extends readonly ChoiceDef[] = [],
>(
  spec: ToolFacts & { id: Id; choices?: Choices; inputs: Inputs; outputs: Outputs } & NoInfer<
      Linked<ChosenFrom<Choices[number]>, Inputs[number], Outputs[number]>
    >,
): Tool<Id, Choices[number], Inputs[number], Outputs[number]> {
  const { choices = [] } = spec;
  refuseForwardRules(spec.inputs);
  refuseSharedKeys([...spec.inputs, ...choices]);
  const opening = Object.fromEntries(choices.map(({ key, defaultOption }) => [key, defaultOption]));
  const [main] = spec.methods(opening as ChosenFrom<Choices[number]>, () => false);
  return { ...spec, methodId: main?.id ?? null };
}
