import type { Quantity } from './measures';
import type { StudyId } from './studies';

/** `published`: the method's authors or the product specification state it. `checked`: it is this app's own. */
export type RangeKind = 'published' | 'checked';

/** A value that an operator would not know, such as Tpr. Multiplied by the value `by`, it is the plain quantity `as`. */
export interface Restatable<Key extends string = string, By extends string = string> extends Quantity<Key> {
  plain?: { as: Quantity; by: By; holdsFor: string };
}

/** Holds while a value is strictly on one side of a limit. */
export interface RangeCondition<Key extends string = string> extends Restatable<Key> {
  side: 'under' | 'over';
  limit: number;
}

export interface RangeLimits<Key extends string = string, Switch extends string = string> {
  /** Inclusive, in engine units. */
  min?: number;
  max?: number;
  /** What goes wrong under `min`, and over `max`. */
  below?: string;
  above?: string;
  /** Opens the flag's sentence, in place of "<label> is". */
  lead?: string;
  /** Stands in for that whole sentence, where its figures would mislead. */
  finding?: string;
  /** The range applies only while all of these hold. */
  when?: readonly RangeCondition<Key>[];
  /** The range applies only while this argument or result is true. */
  only?: Switch;
  /** For the method page: the cases in which the range applies. */
  scope?: string;
}

/** Limits on one of a method's arguments or results. A null value means that the range does not apply. */
export interface ValidityRange<Key extends string = string, Switch extends string = string>
  extends Restatable<Key, Key>, RangeLimits<Key, Switch> {
  kind: RangeKind;
}

export type Accuracy =
  | { kind: 'measured'; studies: readonly [StudyId, ...StudyId[]] }
  | { kind: 'exact' | 'unmeasured'; statement: string };

/** All of a method but its formula. */
export interface MethodDef {
  id: string;
  name: string;
  /** Used where it is named after a result's main method. */
  shortName?: string;
  /** Tells it from another method of the same name, where both are listed. */
  variant?: string;
  /** One sentence: what it estimates. */
  estimates: string;
  equations: readonly string[];
  symbols: readonly string[];
  validity: readonly ValidityRange[];
  /** Short sentences, the worst first. They show with every result that names this method. */
  constraints: readonly string[];
  /** Detail for the method page. */
  notes?: readonly string[];
  accuracy: Accuracy;
  citation: string;
  shortCitation: string;
  sourceUrl: string;
  /** What `sourceUrl` points to. */
  linkNote: string;
}

export interface Method<Args, Out, Checked extends string> extends MethodDef {
  validity: readonly (ValidityRange & { key: Checked })[];
  compute(args: Args, work: MethodWork<keyof Args & string>): Out;
}

/**
 * The caller's field to mark for each value that a method checks, or null for none. A value named like one of the
 * caller's fields marks that field unless it is listed.
 */
export type Blame<Checked extends string, Field extends string> = {
  [Key in Exclude<Checked, Field>]: Field | null;
} & { [Key in Checked]?: Field | null };

/** Runs a method, names it on the result and checks its ranges. */
export type Apply<Field extends string> = <Args, Out, Checked extends string>(
  method: Method<Args, Out, Checked>,
  args: NoInfer<Args>,
  blame: NoInfer<Blame<Checked, Field>>,
) => Out;

export interface MethodWork<Field extends string> {
  apply: Apply<Field>;
  /** Says why a number would be nonsense. It returns NaN, to stand in for that number. */
  refuse: (reason: string) => number;
}
