import type { Study, StudyFigures } from '@/domain/studies';
import { roundToFigures } from '@/format/number';
import type { Point } from './points';
import type { Trial } from './trials';

const isFlagged = (point: Point): boolean => point.isFlagged;
const average = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Unrounded. A missing answer counts as NaN, which no target accepts. */
export function score(all: Point[], measure: Study['measure']): StudyFigures {
  const points = all.filter(({ reference }) => !Number.isNaN(reference));
  const unflagged = points.filter((point) => !isFlagged(point));
  const errorsOf = (key: 'estimate' | 'ruleOfThumb'): number[] =>
    unflagged.map(
      (point) =>
        ((point[key] ?? NaN) - point.reference) * (measure === 'percent' ? 100 / point.reference : 1),
    );
  const errors = errorsOf('estimate');
  return {
    points: points.length,
    flaggedPercent: 100 * (1 - unflagged.length / points.length),
    mean: average(errors.map(Math.abs)),
    bias: average(errors),
    lowest: Math.min(...errors),
    highest: Math.max(...errors),
    ruleOfThumbMean: average(errorsOf('ruleOfThumb').map(Math.abs)) || undefined,
  };
}

export function rounded({ points, flaggedPercent, ...errors }: StudyFigures): StudyFigures {
  const entries = Object.entries(errors).map(([key, error]) => [key, error && roundToFigures(error, 2)]);
  return { points, flaggedPercent: Math.round(flaggedPercent), ...Object.fromEntries(entries) };
}

export function missedTargets({ points, target }: Trial, figures: StudyFigures): string[] {
  if (!target) return [];
  const { band, maxFlaggedPercent = 100, beatsRuleBy } = target;
  const met = {
    'an unflagged answer is outside the band': figures.lowest >= band[0] && figures.highest <= band[1],
    'a liquid is not flagged': points.every((point) => !point.mustFlag || isFlagged(point)),
    'too many points are flagged': figures.flaggedPercent <= maxFlaggedPercent,
    'it does not beat the rule of thumb by enough':
      !beatsRuleBy || figures.mean * beatsRuleBy <= (figures.ruleOfThumbMean ?? 0),
  };
  return Object.entries(met).flatMap(([miss, isMet]) => (isMet ? [] : miss));
}
