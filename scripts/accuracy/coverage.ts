import meanBy from 'lodash/meanBy';
import { assess } from '@/calc/engine/assess';
import { formOf } from '@tests/support/run';
import { readTable } from '../../reference/table';
import { fieldsOf, type Estimate, type Targets } from './comparisons';
import type { Verdict } from './fit';
import { pointsByTable, tablePoints, type Point } from './points';
import { score } from './score';

const LEAST_HELD_PERCENT = 95;

type Verdicts = ReadonlyMap<Point, Verdict>;

interface Holding {
  heldPercent: number;
  width: number;
}

/** Over the unflagged points. One with no range counts as a miss. */
export function holdingOf(points: readonly Point[], verdicts: Verdicts): Holding {
  const unflagged = points.filter(({ isFlagged }) => !isFlagged);
  const judged = unflagged.flatMap((point) => verdicts.get(point) ?? []);
  return {
    heldPercent: (100 * judged.filter(({ isHeld }) => isHeld).length) / unflagged.length,
    width: meanBy(judged, 'width'),
  };
}

export function holdsTooFew({ heldPercent }: Holding): string[] {
  return heldPercent >= LEAST_HELD_PERCENT ? [] : ['the likely range holds too few unseen answers'];
}

/** The rows whose reference, typed as the plant's limit, raises no flag of any kind. */
function unflaggedCrossings(estimate: Estimate, table: string): number {
  const { tool, limit, reference } = estimate;
  if (!limit) return 0;
  return readTable(table).filter((row) => {
    const { outside, limits } = assess(
      formOf(tool, { ...fieldsOf(estimate, row), [limit]: row.number(reference) }),
    );
    return outside.length === 0 && !limits.some(({ rule }) => rule.input === limit);
  }).length;
}

/** How an estimate and its likely range do over one table. */
export interface Coverage extends Holding {
  table: string;
  targets: Targets;
  unit: string;
  meanError: number;
  noRange: number;
  faults: string[];
}

export function coverageOf(estimate: Estimate, verdicts: Verdicts): Coverage[] {
  const isTemperature = estimate.reference.endsWith('_f');
  return Object.entries(estimate.tables).map(([table, targets]) => {
    const points = pointsByTable(estimate)[table] ?? [];
    const holding = holdingOf(points, verdicts);
    const best = estimate.bestOutput
      ? tablePoints({ ...estimate, output: estimate.bestOutput }, table)
      : points;
    const meanError = score(best, isTemperature ? 'difference' : 'percent').mean;
    const noRange = 100 * meanBy(points, (point) => Number(!verdicts.has(point)));
    const crossings = unflaggedCrossings(estimate, table);
    const faults = [
      ...holdsTooFew(holding),
      ...(meanError <= (targets.meanError ?? Infinity) ? [] : ['the mean error is too large']),
      ...(holding.width <= targets.width ? [] : ['the likely range is too wide']),
      ...(noRange <= targets.noRange ? [] : ['too many rows have no likely range']),
      ...(crossings === 0 ? [] : [`${crossings} limits that the reference reaches raise no flag`]),
    ];
    const unit = isTemperature ? '°F' : '%';
    return { ...holding, table, targets, unit, meanError, noRange, faults };
  });
}
