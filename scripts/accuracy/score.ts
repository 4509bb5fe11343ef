import average from 'lodash/mean';
import type { Study, StudyFigures } from '@/domain/studies';
import { roundToFigures } from '@/format/number';
import type { Point } from './points';
import type { Trial } from './trials';

/** Unrounded. A missing answer counts as NaN, which no target accepts. */
export function score(points: Point[], measure: Study['measure']): StudyFigures {
  const unflagged = points.filter(({ isFlagged }) => !isFlagged);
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

export function missedTargets({ band, mostMean }: Trial, { lowest, highest, mean }: StudyFigures): string[] {
  const [least, most] = band ?? [-Infinity, Infinity];
  return [
    ...(lowest >= least && highest <= most ? [] : [`an unflagged error is outside ${least} to ${most}`]),
    ...(mean <= (mostMean ?? Infinity) ? [] : [`the mean error is over ${mostMean}`]),
  ];
}
