import type { IconName } from './icons';
import type { Interval, WithError } from './likelyFit';
import type { Quantity } from './measures';
import type { MethodDef, MethodWork } from './methodDef';
import type { PlantLimit, Remedy, Values } from './plantLimit';
import type { Placing } from './studies';
import type { UnitContext } from './units';

export type GroupId = 'hydrates' | 'pressureTemp' | 'volumesFlow' | 'reference';

/** What a field is tagged with while its number is made up, or left from an earlier case. */
export type Mark = 'example' | 'lastCase';

/** A field as typed. A choice has its option id as the value, and no unit. */
export interface Entry {
  value: string;
  unit: string;
  /** The unit of an empty field holds only under this system. */
  system?: 'field' | 'si';
  /** Why it may not be this case's own number: the tool's default, or a mark from a hand-off. Typing removes it. */
  origin?: 'default' | Mark;
}

export type ToolValues = Readonly<Record<string, Entry>>;

/** The chosen option of each choice. */
export type Chosen = Readonly<Record<string, string>>;

/** A rule against an earlier input, or against `atmosphere`. */
export interface InputRule<Key extends string = string> {
  is: 'below' | 'above' | 'atLeast' | 'atMost';
  other: Key | 'atmosphere';
  message: string;
  /** Goes on the other field instead, when that one is below atmospheric and so the likelier slip. */
  ifOtherIsVacuum?: string;
}

export interface InputField<Key extends string = string> extends Quantity<Key> {
  /** Hard limits, in engine units. They block only the impossible or the absurd. */
  min: number;
  max: number;
  excludesMin?: boolean;
  /** A height in the tool's `frame`, whose `span` is its maximum. */
  withinSpan?: boolean;
  required: boolean;
  /** The default text in each system's default unit; empty if absent. */
  defaults?: { field: string; si: string };
  /**
   * Without one, the field describes a case and its default is an example. A `usual` field describes a case too, but
   * its default holds for most. A `constant` outlives cases. An `estimate` stands in for one that the tool can make.
   */
  role?: 'usual' | 'constant' | 'estimate';
  /** Its name in a list of marked fields. */
  called: string;
  /** What an empty optional field means. */
  whenEmpty?: string;
  hint?: string;
  /** Sits under "More inputs". */
  folded?: boolean;
  /** Sits in the fold under the gravity. */
  inGasFold?: boolean;
  /** One of a set of percentages that must total 100. */
  share?: boolean;
}

/** The parts of an input that name the tool's other inputs and choices. */
export interface InputLinks<Key extends string = string, Options = Chosen> {
  /** Shown only while these options are chosen. */
  shownFor?: Options;
  /** Not used while this other input is filled in. */
  replacedBy?: Key;
  rules?: readonly InputRule<Key>[];
}

export type InputDef = InputField & InputLinks;

export interface ChoiceOption {
  id: string;
  label: string;
}

export interface ChoiceDef {
  key: string;
  label: string;
  options: readonly ChoiceOption[];
  defaultOption: string;
  /** Shown only while these other options are chosen. */
  shownFor?: Chosen;
  hint?: string;
  /** Its options do not say what is being chosen, so it shows its label even as a tool's only choice. */
  labelled?: boolean;
  /** Opens a picker sheet, in place of side-by-side options. */
  picker?: boolean;
  /** Narrows the options by the other choices. `fallback` is always offered. */
  narrowing?: { offers: (optionId: string, chosen: Chosen) => boolean; fallback: string };
}

export interface OutputDef<Input extends string = string, Options = Chosen> extends Quantity {
  shownFor?: Options;
  /** Its row shows only while these optional inputs are filled in. */
  onlyWith?: readonly Input[];
  /** Its row shows only while these are empty. */
  onlyWithout?: readonly Input[];
  /** It has no row. A limit or a hand-off uses it. */
  unlisted?: boolean;
  /** Its row shows only while it has a value, other than zero. */
  hiddenAtZero?: boolean;
  /** It is a setting to make. It shows the end of its likely range on this side, rounded the same way. */
  safeSide?: 'low' | 'high';
  /** Its row is part of the working, which is folded away. */
  isWorking?: boolean;
  /** An estimate has three significant figures. An exact value has six, or these decimals in each unit. */
  digits?: 'whole' | 'six' | Readonly<Record<string, number>>;
  /** It can be negative. A temperature need not say so. */
  anySign?: boolean;
  /** It keeps its value when the tool has no answer. */
  standsAlone?: boolean;
  /** The inputs that it is worked out from, where that is not all of them. A hand-off passes on their marks. */
  restsOn?: readonly Input[];
  /** Shown in the result bar too, where the first output is not the whole answer. */
  inBar?: boolean;
}

/** One of the sender's inputs or outputs, or one of the receiver's options. */
export interface Sent<Key extends string = string> {
  from?: Key;
  option?: string;
  /** The low end of the output's likely range goes, in place of the estimate. */
  coldEnd?: boolean;
  /** An empty input is not sent, so the receiver keeps its own. */
  unlessEmpty?: boolean;
}

/** "Use in…": fills in another tool from this one. */
export interface HandOff<Key extends string = string> {
  /** A value fills its fields and no others. A case also empties or marks what an earlier case left. */
  kind: 'value' | 'case';
  /** Without one, it goes to every tool that has any of these inputs. */
  to?: ToolDef;
  /** By the receiver's keys. */
  sends: Readonly<Record<string, Sent<Key>>>;
}

/** What a tool's computation may do besides return its outputs. */
export interface ToolWork<
  Input extends string = string,
  Output extends string = string,
> extends MethodWork<Input> {
  /** Work on one output, whose methods' ranges qualify it alone. It can neither lead nor refuse the whole result. */
  aside: (output: Output) => ToolWork<Input, Output>;
  /** Gives an output a likely range. `withError` is for one that does not simply carry the table's own error. */
  likely: (output: Output, placing: Placing, withError?: WithError) => void;
  /** Makes a method that ran the main one, and its output the headline, in place of the tool's first. */
  lead: (method: MethodDef, output?: Output) => void;
  /** An error on a field, found only by working the case out. It returns NaN. */
  reject: (input: Input, message: string) => number;
  relabel: (output: Output, label: string) => void;
  /** A sentence about this result. It may quote the likely ranges, or the nearest ones where none shows. */
  note: (text: string | ((likely: Partial<Record<Output, Interval>>) => string)) => void;
  /** Why other tools may not suit this gas, for the "Use in…" sheet. */
  warnOnHandOff: (text: string) => void;
}

export interface ToolFacts {
  group: GroupId;
  name: string;
  icon: IconName;
  keywords: readonly string[];
  diagram?: 'vessel' | 'pipe';
  /** The formula takes the local atmosphere even when no gauge pressure is typed. */
  usesAtmosphere?: boolean;
  /** The numbers decide which method leads, so none is named until one has run. */
  picksMethod?: boolean;
  /** Each input is a case of its own, which neither typing in another nor its Reset touches. */
  hasSeparateCases?: boolean;
  /** Its result is one value, listed in every unit. */
  listsUnits?: boolean;
}

/** What a tool works out, as functions of its own keys. */
export interface ToolLogic<Input extends string, Options, Given, Work, Outputs> {
  /** The methods that the choices call for, the main one first. They are named while the tool cannot run. */
  methods(chosen: Options, isFilled: (input: Input) => boolean): readonly MethodDef[];
  /** Shown after the methods' own. */
  constraints?(chosen: Options, isFilled: (input: Input) => boolean): readonly string[];
  /** The heights that a level is measured in, from the inputs read so far. */
  frame?(chosen: Options, read: Partial<Record<Input, number>>): Omit<UnitContext, 'atmosphere'>;
  compute(given: Given, work: Work): Outputs;
}

/** Any tool. `defineTool` checks each one against its own keys. */
export interface ToolDef
  extends ToolFacts, ToolLogic<string, Chosen, Values, ToolWork, Readonly<Record<string, number | null>>> {
  id: string;
  /** The main method as the tool first opens. The glossary has none. */
  methodId: string | null;
  choices?: readonly ChoiceDef[];
  inputs: readonly InputDef[];
  outputs: readonly OutputDef[];
  limits?: readonly PlantLimit[];
  remedy?: Remedy;
  handOffs?: readonly HandOff[];
}
