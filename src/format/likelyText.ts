import type { Interval } from '@/domain/likelyFit';
import { withUnit, type Shown } from './display';
import { ESTIMATE_FIGURES, roundToFigures, toFigures } from './number';

/** Forgives floating-point noise, so that 0.29 is not rounded down to 0.28. */
const NOISE = 1e-9;

const placeOf = (value: number): number => Math.floor(Math.log10(Math.abs(value)) + NOISE);

interface End {
  value: number;
  text: string;
}

/**
 * Rounded away from the middle of a range, or to the safe side of a setting. Degrees go to a whole number. An end near
 * zero, which its own figures would make falsely precise, stops at the second figure of the range's width.
 */
export function roundToward(
  side: keyof Interval,
  { value: end, inTenths }: Omit<Shown, 'label'>,
  figures: number,
  width: number = 0,
): End {
  const outward = side === 'low' ? -1 : 1;
  const lastPlace = (value: number): number =>
    inTenths ? 0 : Math.max(placeOf(value) + 1 - figures, placeOf(width) - 1);
  const step = 10 ** lastPlace(end);
  const value = step > 0 ? outward * Math.ceil((outward * end) / step - NOISE) * step : end;
  return { value, text: toFigures(value, Math.max(1, placeOf(value) + 1 - lastPlace(value))) };
}

/** To two figures, or three where two would not tell the ends apart. */
export function printLikely(low: Shown, high: Shown): string | undefined {
  const width = high.value - low.value;
  if (!(width > 0)) return undefined;
  const figures = roundToFigures(low.value, 2) === roundToFigures(high.value, 2) ? ESTIMATE_FIGURES : 2;
  const [from, to] = [roundToward('low', low, figures, width), roundToward('high', high, figures, width)];
  return withUnit(`Likely ${from.text} to ${to.text}`, low.label);
}
