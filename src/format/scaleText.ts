import type { Standing } from '@/domain/findings';
import type { Quantity } from '@/domain/measures';
import type { ToolResult } from '@/domain/result';
import { printShown, showEstimate, type Display } from './display';
import { printLimit, RANGE_KINDS } from './flagText';
import { groupsOf } from './groups';
import { ESTIMATE_FIGURES } from './number';
import { printOutput, type OutputText } from './outputText';

/** °F. Without a least span, a limit one degree away would be drawn as far off as one a hundred away. */
const LEAST_TEMPERATURE_SPAN = 40;

/** Positions are whole percents of the scale's length. */
export interface ScaleLimit {
  name: string;
  reading: string;
  at: number;
  flagged: boolean;
}

export interface Scale {
  estimateAt: number;
  band?: { from: number; to: number };
  /** From left to right. */
  limits: ScaleLimit[];
  /** The same, for a screen reader. */
  description: string;
}

/** Centred on what it shows, and at least this long. */
function ruler(values: readonly number[], leastSpan: number = Number.MIN_VALUE): (value: number) => number {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(most - least, leastSpan);
  return (value) => Math.round(50 + (100 * (value - (least + most) / 2)) / span);
}

function sideOf(value: number, limit: number, { name, reading }: ScaleLimit): string {
  return `${value === limit ? 'At' : value > limit ? 'Above' : 'Below'} the mark “${name} ${reading}”`;
}

/** The headline and its likely range against the plant's limits, where there are any. */
export function describeScale(result: ToolResult, headline: OutputText | undefined): Scale | null {
  const { value, context } = result;
  if (value === null || !headline || result.marks.length === 0) return null;
  const { key, dimension } = headline.output;
  const likely = result.likely[key];
  const marks = [...result.marks].sort((a, b) => a.value - b.value);
  const ends = likely ? [likely.low, likely.high] : [];
  const drawn = [value, ...ends, ...marks.map((mark) => mark.value)];
  // A temperature has no natural zero. Any other scale starts from it.
  const place = dimension === 'temperature' ? ruler(drawn, LEAST_TEMPERATURE_SPAN) : ruler([0, ...drawn]);

  const limits = marks.map(({ label, value: limit, flagged }) => ({
    name: label,
    reading: printShown(showEstimate(limit, dimension, headline.unit, context), ESTIMATE_FIGURES),
    at: place(limit),
    flagged,
  }));
  const sentences = [
    `${headline.label} ${printOutput(headline)}`,
    headline.likely,
    ...limits.map((limit, index) => sideOf(value, marks[index]?.value ?? NaN, limit)),
  ];
  return {
    estimateAt: place(value),
    band: likely && { from: place(likely.low), to: place(likely.high) },
    limits,
    description: `${sentences.filter(Boolean).join('. ')}.`,
  };
}

/** A case's value of one quantity against the ends of a method's ranges. An end that two ranges share is drawn once. */
export function describeStanding(
  { value, ends }: Standing,
  of: Quantity,
  display: Display,
): Scale & { reading: string } {
  const marks = groupsOf(ends, ({ limit }) => limit)
    .map(([end]) => end)
    .sort((a, b) => a.limit - b.limit);
  const limitValues = marks.map(({ limit }) => limit);
  // One end alone would put the value at the far edge however near it was.
  const leastSpan =
    of.dimension === 'temperature'
      ? LEAST_TEMPERATURE_SPAN
      : marks.length > 1
        ? undefined
        : Math.abs(limitValues[0] ?? 1);
  const place = ruler([value, ...limitValues], leastSpan);
  const limits = marks.map(({ range, limit, isCrossed }) => ({
    name: RANGE_KINDS[range.kind],
    reading: printLimit(limit, range, display),
    at: place(limit),
    flagged: isCrossed,
  }));
  const reading = `This case: ${printLimit(value, of, display)}`;
  const sides = limits.map((limit, index) => sideOf(value, limitValues[index] ?? NaN, limit));
  return { reading, estimateAt: place(value), limits, description: `${[reading, ...sides].join('. ')}.` };
}

/** Two labels share a line only from opposite halves of the scale. Each then stands under its own tick. */
export function labelLines(limits: readonly ScaleLimit[]): ScaleLimit[][] {
  const lines: ScaleLimit[][] = [];
  for (const limit of limits) {
    const shared = limit.at > 50 && lines.find((line) => line.every(({ at }) => at < 50));
    if (shared) shared.push(limit);
    else lines.push([limit]);
  }
  return lines;
}
