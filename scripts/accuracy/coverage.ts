import meanBy from 'lodash/meanBy';
import type { Verdict } from './fit';
import { widePoints, type Point } from './points';
import { overreaches } from './reach';
import { WIDE_TABLES, type WideName, type WideTable } from './wideTables';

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

/** How the likely range does over one table. */
export interface Coverage extends Holding, WideTable {
  name: WideName;
  unit: string;
  rows: number;
  flaggedPercent: number;
  faults: string[];
}

export function coverageOf(name: WideName, verdicts: Verdicts): Coverage {
  const table: WideTable = WIDE_TABLES[name];
  const points = widePoints(name);
  const holding = holdingOf(points, verdicts);
  const flaggedPercent = 100 * meanBy(points, ({ isFlagged }) => Number(isFlagged));
  const faults = [
    ...holdsTooFew(holding),
    ...(holding.width <= table.maxWidth ? [] : ['the likely range is too wide']),
    ...(flaggedPercent <= table.maxFlaggedPercent ? [] : ['too many rows are flagged']),
    ...overreaches(name),
  ];
  const unit = table.reference.endsWith('_f') ? '°F' : '%';
  return { ...table, ...holding, name, unit, rows: points.length, flaggedPercent, faults };
}
