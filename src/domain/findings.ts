import type { WithError } from './likelyFit';
import type { MethodDef, ValidityRange } from './methodDef';
import type { PlantLimit } from './plantLimit';
import type { ToolResult } from './result';
import type { Placing } from './studies';

/** Why a field cannot be used: a sentence, or a hard limit in engine units. */
export type FieldFault =
  | { error: string; alternatives?: readonly string[] }
  | {
      mustBe: 'above' | 'at least' | 'at most';
      limit: number;
      limitIs?: 'vacuum' | 'absoluteZero' | 'height';
    };

/** A value outside one of a method's ranges. */
export interface RangeFinding {
  method: MethodDef;
  range: ValidityRange;
  side: 'below' | 'above';
  /** As the plain quantity, where the range has one. */
  value: number;
  limit: number;
  inputKey: string | undefined;
  /** The one output that it qualifies, where it does not bear on the whole result. */
  outputKey?: string;
}

/** A method's arguments and results together. */
export type Readings = Readonly<Record<string, unknown>>;

export interface MethodRun {
  method: MethodDef;
  readings: Readings;
}

/** One case's value of a quantity, and the ends of the ranges that bear on it. */
export interface Standing {
  value: number;
  ends: { range: ValidityRange; limit: number; isCrossed: boolean }[];
}

/** A value that crosses or nears one of the plant's limits. */
export interface LimitFinding {
  rule: PlantLimit;
  isNear: boolean;
  value: number;
  limit: number;
}

/** An output that has a likely range. */
export type Spread = Placing & { output: string; withError?: WithError };

/** A result in numbers. Its sentences still hold `amount()` figures. */
export interface Assessment extends Pick<
  ToolResult,
  | 'outputs'
  | 'rows'
  | 'likely'
  | 'nearestLikely'
  | 'isForSweetGas'
  | 'marks'
  | 'methods'
  | 'constraints'
  | 'notes'
  | 'error'
  | 'inputs'
  | 'total'
  | 'context'
  | 'handOffWarning'
> {
  spreads: readonly Spread[];
  faults: Record<string, FieldFault>;
  outside: readonly RangeFinding[];
  /** Ranges that qualify one output alone. */
  asides: readonly RangeFinding[];
  /** Those crossed, then those close. */
  limits: readonly LimitFinding[];
  /** What each method was given and gave, once for each time that it ran. */
  runs: readonly MethodRun[];
}
