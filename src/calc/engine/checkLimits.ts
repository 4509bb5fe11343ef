import type { Assessment, LimitFinding } from '@/domain/findings';
import type { PlantLimit, Values } from '@/domain/plantLimit';
import type { ScaleMark } from '@/domain/result';
import { exceeds, fallsShort } from '../numeric/tolerance';

const MOST_MARKS = 3;

const CROSSES: Record<PlantLimit['flagsWhen'], (value: number, limit: number) => boolean> = {
  below: fallsShort,
  atOrBelow: (value, limit) => !exceeds(value, limit),
  above: exceeds,
};

/** What a unit conversion can leave of a gap that is really nothing. */
const NOISE = 1e-8;

type Likely = Assessment['likely'];

interface LimitCheck extends LimitFinding {
  isCrossed: boolean;
  /** How far the value is on the safe side of the limit, and how far of being close to it. */
  margin: number;
  clearance: number;
}

function check(rule: PlantLimit, values: Values, likely: Likely): LimitCheck | [] {
  const { subject, against, flagsWhen, near } = rule;
  const [value, limit] = [values[subject.key], 'key' in against ? values[against.key] : against.value];
  if (typeof value !== 'number' || typeof limit !== 'number' || rule.appliesTo?.(values) === false) return [];

  // Either side may be an estimate, and each is taken at the end of its range that is nearer the other.
  const [ofValue, ofLimit] = [likely[subject.key], 'key' in against ? likely[against.key] : undefined];
  const [margin, gap] =
    flagsWhen === 'above'
      ? [limit - value, (ofLimit?.low ?? limit) - (ofValue?.high ?? value)]
      : [value - limit, (ofValue?.low ?? value) - (ofLimit?.high ?? limit)];
  const room = Math.min(
    margin - (near?.ofEstimate ?? -Infinity),
    near && (ofValue ?? ofLimit) ? gap - near.ofRange : Infinity,
  );
  const isCrossed = CROSSES[flagsWhen](value, limit);
  const isNear = !isCrossed && room <= NOISE;
  return { rule, value, limit, isCrossed, isNear, margin, clearance: Math.min(margin, room) };
}

/** The limits that apply to a case. */
export function checkEach(rules: readonly PlantLimit[], values: Values, likely: Likely): LimitCheck[] {
  return rules.flatMap((rule) => check(rule, values, likely));
}

export const isFlagged = ({ isCrossed, isNear }: LimitCheck): boolean => isCrossed || isNear;

/** Any crossing is worse than none, and a deeper one is worse. Of two that are not crossed, the nearer is. */
function isWorse(a: LimitCheck, b: LimitCheck): boolean {
  return a.isCrossed || b.isCrossed ? a.margin < b.margin : a.clearance < b.clearance;
}

function marksOf(checked: LimitCheck, headline: string | undefined): ScaleMark[] {
  const { rule, value, limit } = checked;
  const ticks = [
    { label: rule.mark, value: rule.subject.key === headline ? limit : value },
    { label: isFlagged(checked) && rule.against.mark, value: limit },
  ];
  return ticks.flatMap(({ label, value }) => (label ? { label, value, flagged: isFlagged(checked) } : []));
}

/** The plant's limits that a case crosses, then those that it is close to, and all of them as marks against the headline. */
export function checkLimits(
  rules: readonly PlantLimit[],
  values: Values,
  likely: Likely,
  headline: string | undefined,
): Pick<Assessment, 'limits' | 'marks'> {
  const all = checkEach(rules, values, likely);
  const shown = all.filter((checked, at) => {
    const { hazard } = checked.rule;
    const outranks = (other: LimitCheck, place: number): boolean =>
      other.rule.hazard === hazard && (isWorse(other, checked) || (place < at && !isWorse(checked, other)));
    return !hazard || !all.some(outranks);
  });
  const marks = shown.flatMap((checked) => marksOf(checked, headline));
  const spare =
    marks.length > MOST_MARKS ? (marks.find(({ flagged }) => !flagged) ?? marks[MOST_MARKS]) : undefined;
  return {
    limits: [...shown.filter(({ isCrossed }) => isCrossed), ...shown.filter(({ isNear }) => isNear)],
    marks: marks.filter((mark) => mark !== spare),
  };
}
