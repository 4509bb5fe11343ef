import type { Interval } from '@/domain/likelyFit';
import { withUnit } from './display';
import { ESTIMATE_FIGURES, roundToFigures, toFigures } from './number';

/** Forgives floating-point noise, so that 0.29 is not rounded down to 0.28. */
const NOISE = 1e-9;

const placeOf = (value: number): number => Math.floor(Math.log10(Math.abs(value)) + NOISE);

interface End {
  value: number;
  figures: number;
}

/** An end near zero, which its own figures would make falsely precise, stops at the second figure of the width. */
function roundEnd(end: number, figures: number, width: number, outward: 1 | -1): End {
  const lastPlace = (value: number): number => Math.max(placeOf(value) + 1 - figures, placeOf(width) - 1);
  const step = 10 ** lastPlace(end);
  const value = step > 0 ? outward * Math.ceil((outward * end) / step - NOISE) * step : end;
  return { value, figures: value === 0 ? 1 : Math.max(1, placeOf(value) + 1 - lastPlace(value)) };
}

/** To two figures, or three where two would not tell the ends apart. */
export function roundedOutward({ low, high }: Interval): Record<keyof Interval, End> {
  const figures = roundToFigures(low, 2) === roundToFigures(high, 2) ? ESTIMATE_FIGURES : 2;
  return { low: roundEnd(low, figures, high - low, -1), high: roundEnd(high, figures, high - low, 1) };
}

/** "Likely 27 to 34 °F" */
export function printLikely(range: Interval, unitLabel: string): string | undefined {
  if (!(range.high > range.low)) return undefined;
  const { low, high } = roundedOutward(range);
  return withUnit(
    `Likely ${toFigures(low.value, low.figures)} to ${toFigures(high.value, high.figures)}`,
    unitLabel,
  );
}
