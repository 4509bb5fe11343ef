import type { Interval } from '@/domain/likelyFit';
import { withUnit } from './display';
import { ESTIMATE_FIGURES, roundToFigures, toDecimals } from './number';

/** Forgives floating-point noise, so that 0.29 is not rounded down to 0.28. */
const NOISE = 1e-9;

const placeOf = (value: number): number => Math.floor(Math.log10(Math.abs(value)) + NOISE);

/** An end near zero, which its own figures would make falsely precise, stops at the second figure of the width. */
function printEnd(end: number, figures: number, width: number, outward: 1 | -1): string {
  const lastPlace = (value: number): number => Math.max(placeOf(value) + 1 - figures, placeOf(width) - 1);
  const step = 10 ** lastPlace(end);
  const rounded = outward * Math.ceil((outward * end) / step - NOISE) * step;
  return rounded === 0 ? '0' : toDecimals(rounded, Math.max(0, -lastPlace(rounded)));
}

/** "Likely 27 to 34 °F": rounded outward to two figures, or three where two would not tell the ends apart. */
export function printLikely({ low, high }: Interval, unitLabel: string): string | undefined {
  const width = high - low;
  if (!(width > 0)) return undefined;
  const figures = roundToFigures(low, 2) === roundToFigures(high, 2) ? ESTIMATE_FIGURES : 2;
  return withUnit(
    `Likely ${printEnd(low, figures, width, -1)} to ${printEnd(high, figures, width, 1)}`,
    unitLabel,
  );
}
