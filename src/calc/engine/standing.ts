import type { Readings, Standing } from '@/domain/findings';
import type { ValidityRange } from '@/domain/methodDef';
import { applies, checkRange } from './checkRanges';

/** Without the ends that a tighter range of the same kind would always reach first. */
function tightest(ranges: readonly ValidityRange[]): ValidityRange[] {
  const tightened = ranges.map((range) => {
    const rivals = ranges.filter(({ kind }) => kind === range.kind);
    const { min, max } = range;
    return {
      ...range,
      min: rivals.some((rival) => Number(rival.min) > Number(min)) ? undefined : min,
      max: rivals.some((rival) => Number(rival.max) < Number(max)) ? undefined : max,
    };
  });
  return tightened.filter(({ min, max }) => (min ?? max) !== undefined);
}

interface Placed {
  bearing: readonly ValidityRange[];
  /** Those that would bear on it at another pressure, say, or for another gas. */
  elsewhere: readonly ValidityRange[];
  standing?: Standing;
}

/**
 * Where a case stands against the ranges of one quantity. Of a method's runs it takes one outside them, if there is one.
 * With no run, every range bears.
 */
export function standingIn(ranges: readonly ValidityRange[], runs: readonly Readings[]): Placed {
  const readings = runs.find((run) => ranges.some((range) => checkRange(range, run))) ?? runs[0];
  if (!readings) return { bearing: ranges, elsewhere: [] };
  const bearing = tightest(ranges.filter((range) => applies(range, readings)));
  const elsewhere = ranges.filter(
    (range) => !applies(range, readings) && applies({ ...range, when: [] }, readings),
  );
  const ends = bearing.flatMap((range) => {
    const crossed = checkRange(range, readings)?.side;
    const sides = [
      ['below', range.min],
      ['above', range.max],
    ] as const;
    return sides.flatMap(([side, limit]) =>
      limit === undefined ? [] : { range, limit, isCrossed: side === crossed },
    );
  });
  const [first] = bearing;
  return { bearing, elsewhere, standing: first && { value: Number(readings[first.key]), ends } };
}
