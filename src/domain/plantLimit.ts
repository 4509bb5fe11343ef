import type { Quantity } from './measures';

/** Options and numbers in engine units, by key. Null is an input left empty, or an output that does not apply. */
export type Values = Readonly<Record<string, string | number | null>>;

/** A limit of the plant, not of the method: the estimate stands, and crosses it. */
export interface PlantLimit<Input extends string = string, Key extends string = string, Case = Values> {
  id: string;
  subject: Quantity<Key>;
  /** One of the tool's values, which is not checked while it is null, or a fixed figure in engine units. */
  against: {
    label: string;
    /** The words before its figure, in place of "<label> of". */
    lead?: string;
    /** Names it on the scale while it is flagged, where the subject's own mark would not say which limit that is. */
    mark?: string;
  } & ({ key: Key | 'atmosphere' } | { value: number });
  /** It is checked only in these cases. */
  appliesTo?(values: Case): boolean;
  /** Of the limits that share this, only the worst is flagged and drawn. */
  hazard?: string;
  flagsWhen: 'below' | 'atOrBelow' | 'above';
  heading: string;
  /** What crossing it means. */
  consequence: string | ((value: number, limit: number) => string);
  /** Stands in for the figures, where they would say nothing. */
  finding?: string;
  /** It is close when its estimate, or its likely range, clears the limit by no more than this, in the subject's engine unit. */
  near?: { heading: string; ofEstimate?: number; ofRange: number };
  /** The input to mark. */
  input: Input;
  /** A word or two that puts it on the scale under the headline. */
  mark?: string;
  /** What reads "not checked" while that input is empty. */
  name?: string;
}

/** The setting of one input that clears some limits. The engine searches for it while one of them is crossed or close. */
export interface Remedy<Input extends string = string, Key extends string = string, Case = Values> {
  input: Input;
  output: Key;
  clears: readonly PlantLimit<Input, Key, Case>[];
  /** Where to look, in the input's engine unit. */
  span: { low: number; high: number };
  /** The limits follow the input's logarithm, so the search does too. */
  isLogarithmic?: boolean;
  /** Roughly the °F of room that they gain as that rises by 1. */
  slope: number;
  /** A sentence to go with the setting, or with the lack of one. */
  note(values: Case, isFound: boolean): string | false;
}
