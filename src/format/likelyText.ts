import type { Interval } from '@/domain/result';
import { withUnit } from './display';
import { toDecimals } from './number';

/** Forgives floating-point noise, so that 0.29 is not rounded down to 0.28. */
const NOISE = 1e-9;

const placeOf = (value: number): number => Math.floor(Math.log10(Math.abs(value)) + NOISE);

/**
 * Two figures, or three where the range is narrower than the second. An end near zero, which two figures would make
 * falsely precise, stops at the second figure of the range's width.
 */
function printEnd(end: number, width: number, outward: 1 | -1): string {
  const [own, ofWidth] = [placeOf(end), placeOf(width)];
  const place = Math.max(Math.min(own - 1, ofWidth), own - 2, ofWidth - 1);
  const step = 10 ** place;
  const rounded = outward * Math.ceil((outward * end) / step - NOISE) * step;
  return rounded === 0 ? '0' : toDecimals(rounded, Math.max(0, -place));
}

/** "Likely 27 to 34 °F", rounded outward. A range with no width says nothing. */
export function printLikely({ low, high }: Interval, unitLabel: string): string | undefined {
  const width = high - low;
  if (!(width > 0)) return undefined;
  return withUnit(`Likely ${printEnd(low, width, -1)} to ${printEnd(high, width, 1)}`, unitLabel);
}
