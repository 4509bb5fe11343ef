import type { Assessment, LimitFinding } from '@/domain/findings';
import type { ScaleMark } from '@/domain/result';
import type { PlantLimit, Values } from '@/domain/toolDef';
import { exceeds, fallsShort } from '../numeric/tolerance';

const MOST_MARKS = 3;

const CROSSES: Record<PlantLimit['flagsWhen'], (value: number, limit: number) => boolean> = {
  below: fallsShort,
  atOrBelow: (value, limit) => !exceeds(value, limit),
  above: exceeds,
};

type Likely = Assessment['likely'];

/** Either side may be an estimate, and each is taken at the end of its range that is nearer the other. */
function isClose(
  { subject, against, flagsWhen, near }: PlantLimit,
  value: number,
  limit: number,
  likely: Likely,
): boolean {
  if (!near) return false;
  if (!exceeds(Math.abs(value - limit), near.ofEstimate ?? -1)) return true;
  const [ofValue, ofLimit] = [likely[subject.key], 'key' in against ? likely[against.key] : undefined];
  const gap =
    flagsWhen === 'above'
      ? (ofLimit?.low ?? limit) - (ofValue?.high ?? value)
      : (ofValue?.low ?? value) - (ofLimit?.high ?? limit);
  return (ofValue ?? ofLimit) !== undefined && !exceeds(gap, near.ofRange);
}

/** The plant's limits that apply to a case: those crossed, then those close, and all of them as marks against the headline. */
export function checkLimits(
  rules: readonly PlantLimit[],
  values: Values,
  likely: Likely,
  headline: string | undefined,
): Pick<Assessment, 'limits' | 'marks'> {
  const [crossed, near]: [LimitFinding[], LimitFinding[]] = [[], []];
  const marks: ScaleMark[] = [];
  for (const rule of rules) {
    const { subject, against, mark } = rule;
    const [value, limit] = [values[subject.key], 'key' in against ? values[against.key] : against.value];
    if (typeof value !== 'number' || typeof limit !== 'number' || rule.appliesTo?.(values) === false)
      continue;
    const isCrossed = CROSSES[rule.flagsWhen](value, limit);
    const isNear = !isCrossed && isClose(rule, value, limit, likely);
    if (isCrossed || isNear) (isNear ? near : crossed).push({ rule, isNear, value, limit });
    if (mark)
      marks.push({
        label: mark,
        value: subject.key === headline ? limit : value,
        flagged: isCrossed || isNear,
      });
  }
  const spare =
    marks.length > MOST_MARKS ? (marks.find(({ flagged }) => !flagged) ?? marks[MOST_MARKS]) : undefined;
  return { limits: [...crossed, ...near], marks: marks.filter((mark) => mark !== spare) };
}
