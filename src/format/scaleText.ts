import type { ToolResult } from '@/domain/result';
import { printShown, showIn } from './display';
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

/** A temperature has no natural zero, so its scale is centred on what it shows. Any other starts from zero. */
function ruler(values: readonly number[], isTemperature: boolean): (value: number) => number {
  const [least, most] = [isTemperature ? Math.min(...values) : 0, Math.max(...values)];
  const span = Math.max(most - least, isTemperature ? LEAST_TEMPERATURE_SPAN : Number.MIN_VALUE);
  return (value) => Math.round(50 + (100 * (value - (least + most) / 2)) / span);
}

/** The headline and its likely range against the plant's limits, where there are any. */
export function describeScale(result: ToolResult, headline: OutputText | undefined): Scale | null {
  const { value, context } = result;
  if (value === null || !headline || result.marks.length === 0) return null;
  const { key, dimension } = headline.output;
  const likely = result.likely[key];
  const marks = [...result.marks].sort((a, b) => a.value - b.value);
  const ends = likely ? [likely.low, likely.high] : [];
  const place = ruler([value, ...ends, ...marks.map((mark) => mark.value)], dimension === 'temperature');

  const limits = marks.map(({ label, value: limit, flagged }) => ({
    name: label,
    reading: printShown(showIn(limit, dimension, headline.unit, context), ESTIMATE_FIGURES),
    at: place(limit),
    flagged,
  }));
  const sides = marks.map(({ value: limit }) => (value === limit ? 'At' : value > limit ? 'Above' : 'Below'));
  const sentences = [
    `${headline.label} ${printOutput(headline)}`,
    headline.likely,
    ...limits.map(({ name, reading }, index) => `${sides[index]} the mark “${name} ${reading}”`),
  ];
  return {
    estimateAt: place(value),
    band: likely && { from: place(likely.low), to: place(likely.high) },
    limits,
    description: `${sentences.filter(Boolean).join('. ')}.`,
  };
}
