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
    const [value, limit] = [values[rule.subject.key], values[rule.against.key]];
    if (typeof value !== 'number' || typeof limit !== 'number') return [];
    const isCrossed = CROSSES[rule.flagsWhen](value, limit);
    const isNear = !isCrossed && rule.nearHeading !== undefined && !exceeds(value - limit, NEAR_MARGIN);
    return isCrossed || isNear ? { rule, isNear, value, limit } : [];
  });
}
