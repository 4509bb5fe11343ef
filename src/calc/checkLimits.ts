import { NEAR_MARGIN, type LimitFinding } from '@/domain/findings';
import type { PlantLimit, Values } from '@/domain/toolDef';
import { exceeds, fallsShort } from './tolerance';

const CROSSES: Record<PlantLimit['flagsWhen'], (value: number, limit: number) => boolean> = {
  below: fallsShort,
  atOrBelow: (value, limit) => !exceeds(value, limit),
  above: exceeds,
};

export function checkLimits(rules: readonly PlantLimit[], values: Values): LimitFinding[] {
  return rules.flatMap((rule) => {
    const { subject, against } = rule;
    const [value, limit] = [values[subject.key], 'key' in against ? values[against.key] : against.value];
    if (typeof value !== 'number' || typeof limit !== 'number' || rule.appliesTo?.(values) === false)
      return [];
    const isCrossed = CROSSES[rule.flagsWhen](value, limit);
    const isNear = !isCrossed && rule.nearHeading !== undefined && !exceeds(value - limit, NEAR_MARGIN);
    return isCrossed || isNear ? { rule, isNear, value, limit } : [];
  });
}
