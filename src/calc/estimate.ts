import type { MethodId } from '@/domain/methods/types';
import type { StudyId } from '@/domain/studies';

/** Values by key, in engine units. */
export type Readings = Readonly<Record<string, number | null | undefined>>;

/** What a tool's formula returns, before the shared checks. */
export interface Estimate {
  /** An output that is left out has no value. */
  outputs: Readings;
  /** Derived values that the methods' ranges check. Inputs and outputs are checked without being listed. */
  derived?: Readings;
  /** Replaces the tool's main method. */
  mainMethodId?: MethodId;
  /** A method that the inputs called for, beyond those that the tool's definition names. */
  alsoUsed?: MethodId;
  studyId?: StudyId;
  outputLabels?: Record<string, string>;
  fieldErrors?: Record<string, string>;
  /** Why the number would be nonsense. */
  refusal?: string;
}
