import type { IconName } from './icons';
import type { Quantity } from './measures';
import type { MethodId } from './methods/types';
import type { UnitSystem } from './settings';

export type GroupId = 'hydrates' | 'pressureTemp' | 'volumesFlow' | 'reference';

/** A field as typed. A choice has its option id as the value, and no unit. */
export interface Entry {
  value: string;
  unit: string;
  /** The unit of an empty field holds only under this system. */
  system?: UnitSystem;
}

export type ToolValues = Readonly<Record<string, Entry>>;

/** The chosen option of each choice. */
export type Chosen = Readonly<Record<string, string>>;

interface Conditional {
  /** Shown only while these options are chosen. */
  shownFor?: Chosen;
}

/** A rule against an earlier input, or against `atmosphere`. */
export interface InputRule {
  is: 'below' | 'above' | 'atLeast' | 'atMost';
  other: string;
  message: string;
}

export interface InputDef extends Quantity, Conditional {
  /** Hard limits, in engine units. They block only the impossible or the absurd. */
  min: number;
  max: number;
  excludesMin?: boolean;
  /** The maximum is the vessel's inside height. */
  withinSpan?: boolean;
  required: boolean;
  /** The default text in each system's default unit; empty if absent. */
  defaults?: Record<UnitSystem, string>;
  /** What an empty optional field means. */
  whenEmpty?: string;
  /** The method that stands in for it while it is empty. */
  estimatedBy?: MethodId;
  hint?: string;
  /** Has a ± key. */
  signed?: boolean;
  /** Sits under "More inputs". */
  folded?: boolean;
  /** Ignored while this other input is filled in. */
  replacedBy?: string;
  /** One of a set of percentages that must total 100. */
  share?: boolean;
  rules?: readonly InputRule[];
}

export interface ChoiceOption {
  id: string;
  label: string;
  /** Replaces the tool's method. */
  methodId?: MethodId;
  alsoUses?: MethodId;
  /** Shown with the methods' own constraints. */
  constraint?: string;
}

export interface ChoiceDef {
  key: string;
  label: string;
  options: readonly ChoiceOption[];
  defaultOption: string;
  hint?: string;
  /** Opens a picker sheet, in place of side-by-side options. */
  picker?: boolean;
  /** Narrows the options by the other choices. `fallback` is always offered. */
  narrowing?: { offers: (optionId: string, chosen: Chosen) => boolean; fallback: string };
}

export interface OutputDef extends Quantity, Conditional {
  /** An estimate has three significant figures. An exact value has six, or these decimals in each unit. */
  digits?: 'whole' | 'six' | Readonly<Record<string, number>>;
  /** The optional input without which it reads "not checked". */
  needs?: string;
  /** Shown in the result bar too, where the first output is not the whole answer. */
  inBar?: boolean;
}

/** A limit of the plant, not of the method: the estimate stands, and crosses it. */
export interface PlantLimit {
  subject: Quantity;
  /** An input, an output, or `atmosphere`. */
  against: { key: string; label: string };
  flagsWhen: 'below' | 'atOrBelow' | 'above';
  heading: string;
  consequence: string;
  /** The heading when the subject clears the limit by less than the method's error. */
  nearHeading?: string;
  /** The input to mark. */
  input: string;
  /** What reads "not checked" while that input is empty. */
  name?: string;
}

export interface ToolDef {
  id: string;
  group: GroupId;
  name: string;
  icon: IconName;
  keywords: readonly string[];
  methodId: MethodId | null;
  /** A second method, whose flags and constraints apply too. */
  alsoUses?: MethodId;
  choices?: readonly ChoiceDef[];
  inputs: readonly InputDef[];
  outputs: readonly OutputDef[];
  limits?: readonly PlantLimit[];
  diagram?: 'vessel' | 'pipe';
  /** The formula takes the local atmosphere even when no gauge pressure is typed. */
  usesAtmosphere?: boolean;
  /** Sends an output to the input of the same key in other tools. */
  handOff?: { key: string; to: readonly string[] };
}
