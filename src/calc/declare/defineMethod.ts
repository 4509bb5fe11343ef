import type { Method, MethodDef, MethodWork, ValidityRange } from '@/domain/methodDef';

type KeyOf<Values, Type> = { [Key in keyof Values]-?: Values[Key] extends Type ? Key : never }[keyof Values] &
  string;

/** A range may name only the method's own arguments and results, and none that can be left out. */
type RangeOver<Values> = ValidityRange<KeyOf<Values, number | null>, KeyOf<Values, boolean>>;

type MethodSpec<Id, Args, Out, Range> = Omit<MethodDef, 'id' | 'validity'> & {
  id: Id;
  compute: (args: Args, work: MethodWork<keyof Args & string>) => Out;
  validity: readonly Range[];
};

export function defineMethod<const Id extends string, Args, Out, Range extends RangeOver<Args & Out> = never>(
  spec: MethodSpec<Id, Args, Out, Range>,
): Method<Args, Out, Range['key']> & { id: Id } {
  return spec;
}
