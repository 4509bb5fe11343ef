import type { Interval } from './likelyFit';
import type { MethodDef, RangeKind } from './methodDef';
import type { OutputDef } from './toolDef';
import type { UnitContext } from './units';

export type FlagKind = RangeKind | 'limit';

export interface ResultFlag {
  key: string;
  kind: FlagKind;
  heading: string;
  /** The quantity, its value and the limit, in the user's units. */
  finding: string;
  /** What that means for the answer. */
  meaning: string;
  /** Both, in that order. */
  message: string;
  /** The value that crossed the limit; an output with this key is marked. */
  quantityKey: string;
  /** The input behind the flag, where there is one. */
  inputKey?: string;
}

export interface ScaleMark {
  /** A word or two, such as "MDMT". */
  label: string;
  /** In the headline's engine unit. */
  value: number;
  /** The limit is crossed, or close. */
  flagged: boolean;
}

export interface ToolResult {
  /** The headline, or null when there is no answer. */
  value: number | null;
  unit: string;
  /** Unrounded, in engine units. */
  outputs: Record<string, number | null>;
  /** The outputs to show, the headline first. */
  rows: readonly OutputDef[];
  /** By output key, in engine units. Absent where the result is exact, unmeasured or outside a range. */
  likely: Record<string, Interval>;
  /** The same, with the nearest range that was measured wherever a range flag leaves none to show. */
  nearestLikely: Record<string, Interval>;
  /** The likely ranges hold only for a typical sweet gas, since the gas is not described. */
  isForSweetGas: boolean;
  /** What the fields that still hold an example are called. */
  examples: string[];
  /** The same, for those left from the last case. */
  lastCase: string[];
  /** The plant's limits, to draw against the headline. */
  marks: readonly ScaleMark[];
  /** Sentences about this result: what was not checked, what is missing, a guideline. */
  notes: string[];
  /** The methods of `methodIds`. */
  methods: readonly MethodDef[];
  /** The main method; null for the glossary, and while the numbers that would pick it are missing. */
  methodId: string | null;
  /** Every method that contributed, the main one first. */
  methodIds: string[];
  /** Plant limits first, since the result bar has room for only one. */
  flags: ResultFlag[];
  /** The keys of the published and checked flags. */
  outOfRange: string[];
  constraints: string[];
  /** Why there is no value, when no field is at fault. */
  error: string | null;
  fieldErrors: Record<string, string>;
  /** For a field such as "1,200": the two texts it could mean. */
  alternatives: Record<string, readonly string[]>;
  /** The inputs that were read, in engine units. */
  inputs: Record<string, number>;
  /** The sum of a mixture's mole percents. */
  total: number | null;
  /** Why other tools may not suit this gas. */
  handOffWarning: string | null;
  context: UnitContext;
}

export function hasFieldError({ fieldErrors }: Pick<ToolResult, 'fieldErrors'>): boolean {
  return Object.keys(fieldErrors).length > 0;
}

export function isInputFlagged({ flags }: ToolResult, key: string): boolean {
  return flags.some(({ inputKey }) => inputKey === key);
}
