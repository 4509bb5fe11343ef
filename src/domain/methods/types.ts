import type { Quantity } from '../measures';
import type { StudyId } from '../studies';

export type MethodId =
  | 'towlerMokhatab'
  | 'hammerschmidtMethanol'
  | 'hammerschmidtGlycol'
  | 'jouleThomson'
  | 'isentropic'
  | 'orificeDischarge'
  | 'dilutionPurge'
  | 'cyclePurge'
  | 'latentHeat'
  | 'kareemHeat'
  | 'linePack'
  | 'tankGeometry'
  | 'erosional'
  | 'tipMach'
  | 'kareemZ'
  | 'virialZ'
  | 'sutton'
  | 'kay'
  | 'asmePipe'
  | 'nistFactors';

/** `published`: the method's authors or the product specification state it. `checked`: it is this app's own. */
export type RangeKind = 'published' | 'checked';

/** Holds while a value is strictly on one side of a limit. */
export interface RangeCondition extends Quantity {
  side: 'under' | 'over';
  limit: number;
}

/** Inclusive limits on an input, an output or a derived value, named by `key`. */
export interface ValidityRange extends Quantity {
  kind: RangeKind;
  min?: number;
  max?: number;
  /** The engine unit, in which `min` and `max` are written. */
  unit: string;
  /** What goes wrong under `min`, and over `max`. */
  below?: string;
  above?: string;
  /** Opens the flag's sentence, in place of "<label> is". */
  lead?: string;
  /** The range applies only while all of these hold. */
  when?: readonly RangeCondition[];
  /** For the method page: the cases in which the value is worked out at all. */
  scope?: string;
  /** For a derived value: the inputs that drive it. The one that the tool has is marked. */
  inputs?: readonly string[];
}

export type Accuracy =
  | { kind: 'measured'; studies: readonly [StudyId, ...StudyId[]] }
  | { kind: 'exact' | 'unmeasured'; statement: string };

export interface Method {
  id: MethodId;
  name: string;
  /** Used where it is named after a result's main method. */
  shortName?: string;
  /** One sentence: what it estimates. */
  estimates: string;
  equations: readonly string[];
  symbols: readonly string[];
  validity: readonly ValidityRange[];
  /** Short sentences, shown with every result. */
  constraints: readonly string[];
  /** Detail for the method page. */
  notes?: readonly string[];
  /** Methods used inside this one. They are named on its results, and its own limits cover them. */
  builtFrom?: readonly MethodId[];
  accuracy: Accuracy;
  citation: string;
  shortCitation: string;
  sourceUrl: string;
  /** What `sourceUrl` points to. */
  linkNote: string;
}
