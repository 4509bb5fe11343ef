import type { FitId } from '@/domain/studies';
import type { Fitted } from './fit';
import { overreaches } from './reach';
import { WIDE_TABLES, widePoints, type WideName } from './wideTables';

const LEAST_HELD_PERCENT = 95;

/** How the likely range does over one table. */
export interface Coverage {
  name: string;
  unit: string;
  rows: number;
  heldPercent: number;
  width: number;
  maxWidth: number;
  flaggedPercent: number;
  maxFlaggedPercent: number;
  faults: string[];
}

export function coverageOf(name: WideName, fitted: Record<FitId, Fitted>): Coverage {
  const { maxWidth, maxFlaggedPercent } = WIDE_TABLES[name];
  const points = widePoints(name);
  const fits = [...new Set(points.flatMap(({ placing }) => placing?.fit ?? []))].map((id) => fitted[id]);
  const unflagged = points.filter(({ isFlagged }) => !isFlagged).length;
  // An unflagged row with no range counts as a miss.
  const overall = (key: 'heldPercent' | 'width'): number =>
    fits.reduce((sum, fit) => sum + fit[key] * fit.rows, 0) / unflagged;
  const [heldPercent, width] = [overall('heldPercent'), overall('width')];
  const flaggedPercent = 100 * (1 - unflagged / points.length);
  const faults = [
    ...(heldPercent >= LEAST_HELD_PERCENT ? [] : ['the likely range holds too few unseen answers']),
    ...(width <= maxWidth ? [] : ['the likely range is too wide']),
    ...(flaggedPercent <= maxFlaggedPercent ? [] : ['too many rows are flagged']),
    ...overreaches(name),
  ];
  return {
    name,
    unit: fits[0]?.fit.isRatio ? '%' : '°F',
    rows: points.length,
    heldPercent,
    width,
    maxWidth,
    flaggedPercent,
    maxFlaggedPercent,
    faults,
  };
}

/** Each fit must hold on its own too, so that a small one cannot hide behind a large one. */
export function weakFits(fitted: Record<FitId, Fitted>): string[] {
  return Object.entries(fitted).flatMap(([id, { heldPercent }]) =>
    heldPercent >= LEAST_HELD_PERCENT ? [] : `${id}: its likely range holds too few unseen answers.`,
  );
}
