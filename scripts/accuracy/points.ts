import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { assess } from '@/calc/engine/assess';
import type { Spread } from '@/domain/findings';
import { formOf, type Fields } from '@tests/support/run';
import { readTable, type Row } from '../../reference/table';
import { fieldsOf, type Comparison, type Estimate } from './comparisons';

/** The engine's answer beside a reference answer. */
export interface Point {
  /** The method that led. */
  methodId?: string;
  /** It raises a range flag. */
  isFlagged: boolean;
  estimate: number | null;
  reference: number;
  ruleOfThumb?: number;
  /** Where it falls in the fit of a likely range. */
  placing?: Spread;
}

export function pointOf(comparison: Comparison, row: Row, more?: Fields): Point {
  const { tool, reference, ruleOfThumb } = comparison;
  const { outputs, outside, spreads, rows, methods } = assess(
    formOf(tool, { ...fieldsOf(comparison, row), ...more }),
  );
  const output = comparison.output ?? rows[0]?.key ?? '';
  return {
    methodId: methods[0]?.id,
    isFlagged: outside.length > 0,
    estimate: outputs[output] ?? null,
    reference: row.number(reference),
    ruleOfThumb: ruleOfThumb?.(row),
    placing: spreads.find((spread) => spread.output === output),
  };
}

export function tablePoints(comparison: Comparison, table: string): Point[] {
  return readTable(table).map((row) => pointOf(comparison, row));
}

/** By table. They are the same objects each time, so that a table can look up how its points fared in a fit. */
export const pointsByTable = memoize((estimate: Estimate): Record<string, Point[]> =>
  mapValues(estimate.tables, (_, table) => tablePoints(estimate, table)),
);
