import memoize from 'lodash/memoize';
import { assess } from '@/calc/assess';
import type { Placing } from '@/domain/studies';
import { formOf, type Fields } from '@tests/support/run';
import { readTable, type Row } from '../../reference/table';
import { fieldsOf, WIDE_TABLES, type Comparison, type WideName } from './wideTables';

/** The engine's answer beside a reference answer. */
export interface Point {
  /** It raises a range flag. */
  isFlagged: boolean;
  estimate: number | null;
  reference: number;
  ruleOfThumb?: number;
  /** Where it falls in the fit of a likely range. */
  placing?: Placing;
}

export function pointOf(comparison: Comparison, row: Row, more?: Fields): Point {
  const { tool, output, reference, ruleOfThumb } = comparison;
  const { outputs, outside, spreads } = assess(formOf(tool, { ...fieldsOf(comparison, row), ...more }));
  return {
    isFlagged: outside.length > 0,
    estimate: outputs[output] ?? null,
    reference: row.number(reference),
    ruleOfThumb: ruleOfThumb?.(row),
    placing: spreads.find((spread) => spread.output === output),
  };
}

/** The same objects each time, so that a table can look up how its points fared in a fit. */
export const widePoints = memoize((name: WideName): Point[] =>
  readTable(`wide/${name}`).map((row) => pointOf(WIDE_TABLES[name], row)),
);
